import { createTestStore } from '../../../test/createTestStore';
import { loadInsights } from '../../store/thunks/insights';
import { loadPlan } from '../../store/thunks/plan';
import { loadProgressDetails } from '../../store/thunks/progress';

const HISTORY_TABLE_SCAN =
  /^SCAN (attempts|attempt_turns|quiz_answers|challenge_days|journal_entries|xp_events|daily_xp)\b/;
/** Reads the newest entries in index order and stops at a LIMIT. */
const LATEST_ENTRIES_SCAN = /INDEX journal_entries_by_date$/;

async function recordStatements(thunk) {
  const { store, database } = await createTestStore();
  const startIndex = database.executedStatements.length;
  await store.dispatch(thunk);
  return { database, statements: database.executedStatements.slice(startIndex) };
}

test('the plan takes two statements', async () => {
  const { statements } = await recordStatements(loadPlan('general'));
  expect(statements).toHaveLength(2);
});

test.each([
  ['plan', loadPlan('general')],
  ['progress', loadProgressDetails()],
  ['insights', loadInsights()],
])('the %s report scans no table that grows with history', async (_name, thunk) => {
  const { database, statements } = await recordStatements(thunk);
  const reportSql = statements.find((sql) => sql.endsWith('AS listsJson'));
  const fullScans = database
    .queryRows(`EXPLAIN QUERY PLAN ${reportSql}`)
    .filter(({ detail }) => HISTORY_TABLE_SCAN.test(detail) && !LATEST_ENTRIES_SCAN.test(detail));
  expect(fullScans).toEqual([]);
});
