import {
  generateAssignment,
  generateCancellation,
  generateDeletion,
  generateDrillSave,
  generateRemoval,
  generateReturn,
  generateUpdate,
  generateWorkoutSave,
} from './generateCommands.js';
import { SENDING_FAULTS } from './sendingFaults.js';

/** A step is called with (simulation, coach). */

const OVERDUE_BY_DAYS = 3;

function createCommandStep(generateCommand) {
  return (simulation, coach) => {
    const faultName = simulation.random.pickOne([null, null, ...Object.keys(SENDING_FAULTS)]);
    return simulation.runCommand(coach, generateCommand, faultName);
  };
}

/** Runs without a fault on a coach who is online, and is skipped if neither is. */
function createOnlineStep(generateCommand) {
  return async (simulation, coach) => {
    const onlineCoach = [coach, ...simulation.coaches].find(({ device }) => device.isConnected);
    if (onlineCoach) await simulation.runCommand(onlineCoach, generateCommand);
  };
}

function toggleConnection(simulation, coach) {
  return coach.device.isConnected
    ? simulation.disconnectCoach(coach)
    : simulation.connectCoach(coach);
}

const SET_UP_STEPS = [
  generateDrillSave,
  generateDrillSave,
  generateWorkoutSave,
  generateAssignment,
].map(createOnlineStep);

/** [occurrences per round, step] */
const WEIGHTED_STEPS = [
  [1, createCommandStep(generateDrillSave)],
  [2, createCommandStep(generateWorkoutSave)],
  [9, createCommandStep(generateUpdate)],
  [2, createCommandStep(generateDeletion)],
  [3, createCommandStep(generateAssignment)],
  [2, createCommandStep(generateCancellation)],
  [1, createCommandStep(generateRemoval)],
  [2, createOnlineStep(generateReturn)],
  // Never queued: any test's status job could then run between it and the next queued command.
  [2, createOnlineStep((context) => generateAssignment(context, -OVERDUE_BY_DAYS))],
  [7, (simulation) => simulation.sendResults()],
  [6, toggleConnection],
  [2, (simulation, coach) => simulation.restartDevice(coach)],
  [1, (simulation) => simulation.runStatusJob()],
];

/** Returns the set-up steps, then `stepCount` steps drawn from shuffled rounds. */
export function generateSteps(random, stepCount) {
  const round = WEIGHTED_STEPS.flatMap(([weight, step]) => Array(weight).fill(step));
  const steps = [];
  while (steps.length < stepCount) steps.push(...random.shuffle(round));
  return [...SET_UP_STEPS, ...steps.slice(0, stepCount)];
}
