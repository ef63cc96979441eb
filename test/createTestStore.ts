import { replaceLearnerData } from '../src/storage/learnerData';
import { openSqliteRepository } from '../src/storage/sqliteRepository';
import { createStore } from '../src/store/createStore';
import { loadLearner } from '../src/store/thunks/learner';
import { createTestDatabase } from './fakes/testDatabase';
import { createTestDevice } from './fakes/testDevice';
import { buildLearnerData } from './records';

/** Stores an onboarded learner with the given records. `data: null` leaves the database as it is. */
export async function seedDatabase(database, data) {
  if (data === null) return;
  const repository = await openSqliteRepository(database);
  await repository.runTransaction((tables) => replaceLearnerData(tables, buildLearnerData(data)));
  await repository.closeConnection();
}

/** The real store and repository without screens, for property and fault-injection tests. */
export async function createTestStore({
  data = {},
  device = createTestDevice(),
  database = createTestDatabase(),
} = {}) {
  await seedDatabase(database, data);
  const repository = await openSqliteRepository(database);
  const store = createStore({ repository, device });
  await store.dispatch(loadLearner());
  return { store, repository, device, database };
}
