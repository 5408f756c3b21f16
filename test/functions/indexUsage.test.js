import { randomUUID } from 'node:crypto';
import { Firestore } from 'firebase-admin/firestore';
import { fetchUsedIndexes, selectMissingIndexes } from '../indexes/indexUsage.js';

test.each([
  ['equality filters only', 0, (query) => query.where('playerId', '==', 'player')],
  ['a declared index', 0, (query) => query.orderBy('createdAt', 'desc')],
  ['a declared index in the other direction', 1, (query) => query.orderBy('createdAt')],
  ['an undeclared sort', 1, (query) => query.orderBy('playerName')],
  ['an undeclared time range', 1, (query) => query.where('updatedAt', '<', new Date())],
])('a team query with %s lacks %i indexes', async (_, expectedCount, refineQuery) => {
  const projectId = `demo-${randomUUID()}`;
  const db = new Firestore({ projectId });
  await refineQuery(db.collection('feedEvents').where('teamId', '==', 'team')).get();
  await db.terminate();

  const usedIndexes = await fetchUsedIndexes(projectId);

  expect(usedIndexes).toHaveLength(1);
  expect(selectMissingIndexes(usedIndexes)).toHaveLength(expectedCount);
});
