import { addAssistant, addRosterPlayer, createTeam } from '../../support/fixtures/teams.js';
import { startDevice } from '../support/devices.js';
import { expectNotices, expectWorkoutItems } from './assertions.js';
import { getTeamSpecs } from './deviceState.js';
import { createRandom } from './random.js';
import { Simulation } from './Simulation.js';
import { generateSteps } from './steps.js';

// For a long run, set for example ARCBOOK_FAULT_SEEDS=1,2,3 ARCBOOK_FAULT_STEPS=200.
const SEEDS = (process.env.ARCBOOK_FAULT_SEEDS ?? '1').split(',').map(Number);
const STEP_COUNT = Number(process.env.ARCBOOK_FAULT_STEPS ?? 80);
const TIMEOUT_MS = 120_000 + STEP_COUNT * 5000;
const PLAYER_COUNT = 3;

if (![...SEEDS, STEP_COUNT].every(Number.isInteger)) {
  throw new Error('ARCBOOK_FAULT_SEEDS and ARCBOOK_FAULT_STEPS must hold integers.');
}

async function createSimulation(random) {
  const team = await createTeam();
  const assistant = await addAssistant(team);
  const players = [];
  while (players.length < PLAYER_COUNT) players.push(await addRosterPlayer(team));

  const specs = getTeamSpecs(team.id);
  const devicesByRole = {
    head: await startDevice(team.head, specs),
    assistant: await startDevice(assistant, specs),
  };
  const observerDevice = await startDevice(team.head, specs);
  return new Simulation({ random, teamId: team.id, players, devicesByRole, observerDevice });
}

async function expectEndState(simulation) {
  for (const coach of simulation.coaches) {
    if (!coach.device.isConnected) await simulation.connectCoach(coach);
  }
  await simulation.expectConvergence();
  await expectWorkoutItems(simulation.model);
  for (const coach of simulation.coaches) expectNotices(coach);
}

test.each(SEEDS)(
  `nothing accepted is lost or counted twice in ${STEP_COUNT} steps with faults (seed %i)`,
  async (seed) => {
    const random = createRandom(seed);
    const simulation = await createSimulation(random);
    try {
      for (const runStep of generateSteps(random, STEP_COUNT)) {
        await runStep(simulation, random.pickOne(simulation.coaches));
      }
      await expectEndState(simulation);
    } catch (cause) {
      throw new Error(`Simulation failed after:\n${simulation.trace.join('\n')}`, { cause });
    }
  },
  TIMEOUT_MS,
);
