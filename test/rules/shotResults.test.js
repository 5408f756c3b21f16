import { getAllowedRoles, getClient, isAllowed, seed } from './environment.js';
import { buildShotResult } from '../support/fixtures/results.js';

function addResult(client, player, overrides) {
  return client.collection('shotResults').add(buildShotResult(seed.assignment, player, overrides));
}

test('only the player named in playerId creates a result', async () => {
  expect(await getAllowedRoles((client) => addResult(client, seed.users.player))).toEqual([
    'player',
  ]);
});

test('nobody creates a result for an account that is not a player', async () => {
  expect(await getAllowedRoles((client) => addResult(client, seed.users.head))).toEqual([]);
});

test('invalid values pass, so that the trigger can log their rejection', async () => {
  const { player } = seed.users;
  expect(await isAllowed(addResult(getClient(player), player, { made: 12, attempted: 10 }))).toBe(
    true,
  );
});

test.each(['status', 'teamId', 'source'])('a player cannot add the field %s', async (field) => {
  const { player } = seed.users;
  expect(await isAllowed(addResult(getClient(player), player, { [field]: 'accepted' }))).toBe(
    false,
  );
});

test('a player cannot omit a field', async () => {
  const { player } = seed.users;
  const { recordedAt, ...fields } = buildShotResult(seed.assignment, player);
  expect(await isAllowed(getClient(player).collection('shotResults').add(fields))).toBe(false);
});
