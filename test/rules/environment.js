import { db } from '../support/fixtures/isolatedProject.js';
import { readFile } from 'node:fs/promises';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { createTeamWithRoles, ROLES } from '../support/fixtures/roles.js';
import { createAssignment, createDrill, createWorkout } from '../support/fixtures/teams.js';

/** Loads firestore.rules into an isolated project and seeds one team. Import this first. */

export { db };

/** Holds {team, otherTeam, users, drill, workout, assignment} once the tests start. */
export const seed = {};

const clientsByUser = new Map();
let environment;

beforeAll(async () => {
  // The SDK logs every denied write.
  setLogLevel('silent');
  const rules = await readFile(require.resolve('../../firestore.rules'), 'utf8');
  environment = await initializeTestEnvironment({ projectId: db.projectId, firestore: { rules } });

  const { team, otherTeam, users } = await createTeamWithRoles();
  const drill = await createDrill(team);
  const drills = [drill];
  const workout = await createWorkout(team, { drills });
  const assignment = await createAssignment(team, { workout, drills, players: [users.player] });
  Object.assign(seed, { team, otherTeam, users, drill, workout, assignment });
});

afterAll(() => environment.cleanup());

function createContext(user) {
  if (!user) return environment.unauthenticatedContext();
  const claims = { email: user.email, email_verified: user.isEmailVerified };
  return environment.authenticatedContext(user.id, claims);
}

/** Returns a Firestore client that is subject to the rules. A null `user` is signed out. */
export function getClient(user) {
  if (!clientsByUser.has(user)) clientsByUser.set(user, createContext(user).firestore());
  return clientsByUser.get(user);
}

export async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') throw error;
    return false;
  }
}

/** Calls `sendRequest(client, user)` as each role, and returns the roles that the rules allow. */
export async function getAllowedRoles(sendRequest) {
  const allowedRoles = [];
  for (const role of ROLES) {
    const user = seed.users[role];
    if (await isAllowed(sendRequest(getClient(user), user))) allowedRoles.push(role);
  }
  return allowedRoles;
}
