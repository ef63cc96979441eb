import { readdirSync } from 'node:fs';

import { WRITE_CASES, XP_WRITE_CASES } from './atomicityCases';
import { runWithoutFault } from './atomicityTrials';

/** A new thunk belongs here only if it changes no record. Otherwise add it to `WRITE_CASES`. */
const NON_WRITING_THUNK_NAMES = [
  'checkExportIsDue',
  'checkSpeechAvailability',
  'deleteResidualData',
  'drawQuiz',
  'loadAttempt',
  'loadAttemptResult',
  'loadChallengeHistoryPage',
  'loadDataSummary',
  'loadEditorRecords',
  'loadInsights',
  'loadJournalDrafts',
  'loadJournalPage',
  'loadPlan',
  'loadPrepList',
  'loadPrepLists',
  'loadProgressDetails',
  'loadRehearsalScenarioId',
  'loadScenarioStatuses',
  'requestReminderPermission',
  'shareExport',
];

function listExportedThunkNames() {
  return readdirSync('src/store/thunks', { recursive: true })
    .filter((fileName) => fileName.endsWith('.ts'))
    .flatMap((fileName) => Object.values(jest.requireActual(`../thunks/${fileName}`)))
    .filter((value) => typeof value === 'function')
    .map(({ name }) => name);
}

test('every thunk has a case in WRITE_CASES or is in NON_WRITING_THUNK_NAMES', () => {
  const testedNames = Object.values(WRITE_CASES).map(({ thunk }) => thunk.name);
  const untestedNames = listExportedThunkNames().filter((name) => !testedNames.includes(name));
  expect(untestedNames.sort()).toEqual([...NON_WRITING_THUNK_NAMES].sort());
});

test.each(Object.entries(XP_WRITE_CASES))(
  'the case "%s" earns a level and a badge',
  async (_name, writeCase) => {
    const { after } = await runWithoutFault(writeCase);
    expect(after.state.celebrations).toEqual(
      expect.arrayContaining([
        { kind: 'level', level: 3 },
        { kind: 'badge', badge: expect.objectContaining({ id: 'streak-seven' }) },
      ]),
    );
  },
);
