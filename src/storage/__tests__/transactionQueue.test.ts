import { createTestStore } from '../../../test/createTestStore';
import { buildXpEvent } from '../../../test/records';

test('a failing transaction does not roll back one that was started alongside it', async () => {
  const { repository, database } = await createTestStore();
  await Promise.allSettled([
    repository.runTransaction(async (tables) => {
      await tables.xpEvents.insertEvent(buildXpEvent({ amount: 1 }));
      throw new Error('Simulated failure');
    }),
    repository.runTransaction((tables) => tables.xpEvents.insertEvent(buildXpEvent({ amount: 2 }))),
  ]);
  expect(database.queryRows('SELECT amount FROM xp_events')).toEqual([{ amount: 2 }]);
});

test('a query does not see the rows of an uncommitted transaction', async () => {
  const { repository } = await createTestStore();
  let pendingQuery;
  await Promise.allSettled([
    repository.runTransaction(async (tables) => {
      await tables.xpEvents.insertEvent(buildXpEvent());
      pendingQuery = repository.runQuery((queryTables) => queryTables.xpEvents.listAll());
      throw new Error('Simulated failure');
    }),
  ]);
  expect(await pendingQuery).toEqual([]);
});
