import {
  createScenario,
  db,
  findEvents,
  getAssignmentStatus,
  getRefusal,
  services,
  submitResult,
} from './scenario.js';
import { getDeadline } from '../../functions/domain/statuses.js';
import { runStatusJob } from '../../functions/jobs/statusJob.js';
import { deleteTeam } from '../../functions/teams/deleteTeam.js';
import { inviteEmail } from '../support/fixtures/invites.js';
import { findRecords, getRecord } from '../support/fixtures/records.js';
import { addAssistant, createTeam } from '../support/fixtures/teams.js';

test('a wrong name deletes nothing', async () => {
  const team = await createTeam();
  const request = deleteTeam(db, team.head, { teamId: team.id, typedName: 'Junior Varsity' });

  expect(await getRefusal(request)).toBe('That doesn’t match the team’s name.');
  expect((await getRecord('teams', team.id)).deletedAt).toBeNull();
});

test('a deleted team accepts no results for an assignment that had closed', async () => {
  const { team, assignment, player } = await createScenario();
  await submitResult(assignment, player);
  await deleteTeam(db, team.head, { teamId: team.id, typedName: team.name });

  expect(await getAssignmentStatus(assignment)).toBe('closed');
  expect(await submitResult(assignment, player)).toBe('rejected: deleted-team');
});

describe('a deleted team', () => {
  let team, assignment, player, invite;
  beforeAll(async () => {
    ({ team, assignment, player } = await createScenario());
    await addAssistant(team);
    invite = await inviteEmail(team);
    await deleteTeam(db, team.head, { teamId: team.id, typedName: ' varsity ' });
  });

  test('has no members', async () => {
    expect(await findRecords('teamCoaches', { teamId: team.id })).toEqual([]);
  });

  test('has its invites revoked', async () => {
    expect((await getRecord('invites', invite.inviteId)).status).toBe('revoked');
  });

  test('gets no status changes', async () => {
    await runStatusJob(services, getDeadline(assignment));
    expect(await getAssignmentStatus(assignment)).toBe('cancelled');
    expect(await findEvents(team, 'missed')).toEqual([]);
  });

  test('accepts no results', async () => {
    expect(await submitResult(assignment, player)).toBe('rejected: deleted-team');
  });
});
