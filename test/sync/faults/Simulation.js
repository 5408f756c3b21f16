import { db } from '../../../dev/emulators/admin.js';
import { createTargets } from '../../../functions/assignments/createTargets.js';
import { runStatusJob } from '../../../functions/jobs/statusJob.js';
import { waitForVerdict } from '../../support/fixtures/results.js';
import { expectLibrary, expectTeamState } from './assertions.js';
import { generateResults } from './generateResults.js';
import { applyResult } from './model/assignments.js';
import { applyCommand, commitCommand, createModelState } from './model/commands.js';
import { SENDING_FAULTS } from './sendingFaults.js';
import { submitCommand } from './submitCommand.js';

/** Every other command's outcome depends on whether the triggers and the status job have run. */
const ORDER_INDEPENDENT_COMMANDS = ['saveItem', 'assignItem'];

/** Applies each action to one team on the emulators and to the model of that team. */
export class Simulation {
  /** One line per action, for the failure message. */
  trace = [];
  unprocessedResultIds = [];
  newAssignmentIds = [];

  /** `observerDevice` stays online, so the team can be checked while both coaches are offline. */
  constructor({ random, teamId, players, devicesByRole, observerDevice }) {
    Object.assign(this, { random, teamId, players, observerDevice });
    this.model = createModelState(players.map(({ id }) => id));
    this.coaches = Object.entries(devicesByRole).map(([role, device]) => ({
      role,
      device,
      offlineView: null,
      queuedCommands: [],
      refusedIds: [],
      overwritingNames: [],
    }));
  }

  commitToModel(coach, command) {
    const outcome = commitCommand(this.model, command);
    if (outcome === 'refused') coach.refusedIds.push(command.id);
    else if (command.type === 'assignItem') this.newAssignmentIds.push(command.id);
    if (outcome === 'overwrote') coach.overwritingNames.push(command.fields.name);
    this.trace.push(`${command.type} ${outcome} role=${coach.role} id=${command.id}`);
    return outcome;
  }

  /** `faultName` is a key of SENDING_FAULTS. It applies only to an accepted edit sent online. */
  async runCommand(coach, generateCommand, faultName) {
    const { role, device, offlineView, queuedCommands } = coach;
    const view = offlineView ?? this.model;
    const name = `Save ${this.trace.length}`;
    const command = generateCommand({ random: this.random, view, name, queuedCommands });
    if (!command) return;
    await expectLibrary(device, view);
    const submitEdit = () => submitCommand(this, device, command);

    if (offlineView) {
      this.trace.push(`${command.type} queued role=${role} id=${command.id}`);
      applyCommand(offlineView, command);
      queuedCommands.push(command);
      await submitEdit();
      return;
    }
    if (!ORDER_INDEPENDENT_COMMANDS.includes(command.type)) await this.expectConvergence();
    await device.waitForConnectionState();
    const outcome = this.commitToModel(coach, command);
    if (faultName && outcome !== 'refused') {
      this.trace.push(`fault ${faultName} role=${role}`);
      await SENDING_FAULTS[faultName](device, submitEdit);
    } else {
      await submitEdit();
    }
    await device.waitForOutbox();
  }

  async disconnectCoach(coach) {
    this.trace.push(`device disconnected role=${coach.role}`);
    await expectLibrary(coach.device, this.model);
    coach.offlineView = structuredClone(this.model);
    await coach.device.disconnect();
  }

  async connectCoach(coach) {
    await this.expectConvergence();
    this.trace.push(`device connected role=${coach.role}`);
    coach.offlineView = null;
    for (const command of coach.queuedCommands.splice(0)) this.commitToModel(coach, command);
    await coach.device.connect();
    await coach.device.waitForOutbox();
  }

  async restartDevice({ role, device }) {
    this.trace.push(`device restarted role=${role}`);
    await device.restart();
  }

  /** Does not wait for the trigger, which therefore overlaps the following steps. */
  async sendResults() {
    const writes = generateResults(this.random, this.model).map((result) => {
      this.trace.push(`result ${applyResult(this.model, result)} ${JSON.stringify(result)}`);
      return db
        .collection('shotResults')
        .add({ ...result, recordedAt: new Date(result.recordedAt) });
    });
    this.unprocessedResultIds.push(...(await Promise.all(writes)).map(({ id }) => id));
  }

  /** The job also covers other tests' documents. A failure on this team's shows as a mismatch. */
  async runStatusJob() {
    await runStatusJob({ db }).catch((error) => {
      if (!(error instanceof AggregateError)) throw error;
    });
  }

  /**
   * Firebase delivers a trigger at least once, but the emulator drops it when a listener
   * disconnects during the commit. For every other assignment this is a duplicate delivery.
   */
  async redeliverAssignmentTriggers() {
    for (const id of this.newAssignmentIds.splice(0)) await createTargets(db, id);
  }

  /** Lets the server finish its work, and expects every online device to match the model. */
  async expectConvergence() {
    await Promise.all([
      this.runStatusJob(),
      ...this.unprocessedResultIds.splice(0).map(waitForVerdict),
    ]);
    await this.redeliverAssignmentTriggers();
    const devices = [this.observerDevice, ...this.coaches.map(({ device }) => device)];
    for (const device of devices) {
      if (device.isConnected) await expectTeamState(device, this.model);
    }
  }
}
