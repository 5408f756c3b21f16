import { randomUUID } from 'node:crypto';
import { writeSeason } from '../../dev/demo/season/writeSeason.js';
import { db } from '../../dev/emulators/admin.js';
import { DAY_MS } from '../../functions/domain/days.js';
import { createCoach, createPlayer } from '../support/fixtures/accounts.js';
import { recordResult } from '../support/fixtures/results.js';
import {
  addAssistant,
  addRosterPlayer,
  createAssignment,
  createDrill,
  createTeam,
  createWorkout,
  DRILL_FIELDS,
} from '../support/fixtures/teams.js';

async function createTeamThroughServer() {
  const team = await createTeam();
  await addAssistant(team);
  const player = await addRosterPlayer(team);
  const drills = [await createDrill(team)];
  const workout = await createWorkout(team, { drills });
  await recordResult(await createAssignment(team, { workout, drills, players: [player] }), player);
  return team.id;
}

async function createTeamThroughWriter() {
  const teamId = randomUUID();
  const now = Date.now();
  const createdAt = now - DAY_MS;
  const coach = await createCoach();
  const rosterFields = { jersey: null, position: null, addedAt: createdAt, removedAt: null };
  const players = [{ ...(await createPlayer()), ...rosterFields }];
  const drill = { id: randomUUID(), ...DRILL_FIELDS };
  const workout = {
    id: randomUUID(),
    version: 1,
    name: 'Warm-up',
    description: '',
    drills: [drill],
  };

  await writeSeason({
    teamId,
    teamFields: { name: 'Varsity', season: '2026–27' },
    now,
    createdAt,
    headCoach: coach,
    assistants: [{ ...(await createCoach()), addedAt: createdAt }],
    players,
    drills: [drill],
    workouts: [workout],
    schedule: [{ coach, createdAt, workout, players, dueTimes: [now] }],
    getSets: () => [
      { drillId: drill.id, zone: drill.zone, made: 14, attempted: 20, recordedAt: now },
    ],
  });
  return teamId;
}

/** Returns one "field:Type …" text per document, without the field that the push stand-in adds. */
async function getDocumentShapes(collection, teamId) {
  const documents =
    collection === 'teams'
      ? [await db.collection('teams').doc(teamId).get()]
      : (await db.collection(collection).where('teamId', '==', teamId).get()).docs;
  const shapes = documents.map((document) =>
    Object.entries(document.data())
      .filter(([field]) => field !== 'pushes')
      .map(([field, value]) => `${field}:${value?.constructor.name}`)
      .sort()
      .join(' '),
  );
  return shapes.sort();
}

let serverTeamId;
let writtenTeamId;

beforeAll(async () => {
  serverTeamId = await createTeamThroughServer();
  writtenTeamId = await createTeamThroughWriter();
});

test.each([
  'teams',
  'teamCoaches',
  'rosterEntries',
  'drills',
  'workouts',
  'workoutItems',
  'assignments',
  'assignmentTargets',
  'shotResults',
  'ledgers',
  'feedEvents',
])('writeSeason gives %s the fields and types that the server does', async (collection) => {
  const expectedShapes = await getDocumentShapes(collection, serverTeamId);

  expect(expectedShapes).not.toEqual([]);
  expect(await getDocumentShapes(collection, writtenTeamId)).toEqual(expectedShapes);
});
