import * as fc from 'fast-check';

import { generateSampleLearner } from '../../../dev/samples/generateSampleLearner';
import { editExport } from '../../../test/actions/backupActions';
import { createTestStore } from '../../../test/createTestStore';
import { createTestDevice } from '../../../test/fakes/testDevice';
import { LEARNER_V1 } from '../../../test/fixtures/learnerV1';
import { parseBackup } from '../../rules/backup/parseBackup';
import { summarizeData } from '../../rules/backup/summary';
import { readLearnerData } from '../../storage/learnerData';
import { loadDataSummary, restoreData, shareExport } from '../thunks/backup';
import { eraseAllData } from '../thunks/erase';

const TEXT_FIELDS = {
  profile: ['displayName', 'introduction'],
  attemptTurns: ['replyText'],
  challengeDays: ['note', 'fear'],
  journalEntries: ['who', 'wentWell', 'improve'],
  journalDrafts: ['who', 'wentWell', 'improve'],
  prepLists: ['name', 'notes'],
};

/** The fixture has a challenge for this date, so loading it adds no record. */
function createStoreWithData(data) {
  return createTestStore({ data, device: createTestDevice({ time: '2027-01-07T10:30' }) });
}

function fillTextFields(text) {
  const data = JSON.parse(JSON.stringify(LEARNER_V1));
  for (const [sectionName, fieldNames] of Object.entries(TEXT_FIELDS)) {
    const [record] = [data[sectionName]].flat();
    for (const fieldName of fieldNames) record[fieldName] = text;
  }
  return data;
}

async function exportText({ store, device }) {
  await store.dispatch(shareExport());
  return device.files.sharedFiles.at(-1).json;
}

async function eraseAndRestore({ store }, text) {
  await store.dispatch(eraseAllData());
  await store.dispatch(restoreData(parseBackup(text).backup.data));
}

async function readAfterRoundTrip(data) {
  const context = await createStoreWithData(data);
  await eraseAndRestore(context, await exportText(context));
  return context.repository.runQuery(readLearnerData);
}

test('export, erase, restore, export gives the same file', async () => {
  const context = await createStoreWithData(generateSampleLearner('regular', '2027-01-07'));
  const firstText = await exportText(context);
  await eraseAndRestore(context, firstText);
  expect(await exportText(context)).toBe(firstText);
});

test.each([
  ['quotes', `"It's" ‘so’ \`x\` \\ \\"`],
  ['SQL', "'); DROP TABLE profile; --"],
  ['wildcards and placeholders', '100% _ ? ?1 :a $& %s'],
  ['markup', '<b>&amp;</b><script>'],
  ['emoji', '👩🏽‍💻 🇬🇧 ❤️'],
  ['right-to-left text', '\u200Fمرحبا שלום \u202Eabc'],
  ['white space', ' a\r\n\tb\u2028 '],
  ['a replacement character', 'caf\uFFFD e\u0301'],
])('every text field keeps %s exactly', async (_description, text) => {
  const data = fillTextFields(text);
  expect(await readAfterRoundTrip(data)).toEqual(data);
});

test('the database accepts every file that passes validation', async () => {
  const { store } = await createStoreWithData({});
  const fieldPaths = Object.entries(LEARNER_V1).flatMap(([sectionName, section]) =>
    Object.keys([section].flat()[0]).map((fieldName) => [sectionName, fieldName]),
  );
  const values = [null, true, false, -1, 0, 1.5, 13, '', 'a'.repeat(41), 'a'.repeat(2001), []];
  const backups = fc
    .tuple(fc.constantFrom(...fieldPaths), fc.constantFrom(...values))
    .map(([[sectionName, fieldName], value]) =>
      editExport(({ data }) =>
        Object.assign([data[sectionName]].flat()[0], { [fieldName]: value }),
      ),
    )
    .map((text) => parseBackup(text).backup)
    .filter(Boolean);

  await fc.assert(
    fc.asyncProperty(backups, async ({ data }) => {
      await expect(store.dispatch(restoreData(data))).resolves.toBeDefined();
    }),
  );
});

test('a file and the database are summarised alike', async () => {
  const { store } = await createTestStore({ data: LEARNER_V1 });
  expect(await store.dispatch(loadDataSummary())).toEqual(summarizeData(LEARNER_V1));
});

test.each([
  ['an export', shareExport],
  ['a restore', (onProgress) => restoreData(LEARNER_V1, onProgress)],
])('the progress of %s rises in steps to 1', async (_description, createThunk) => {
  const { store } = await createStoreWithData(LEARNER_V1);
  const fractions = [];
  await store.dispatch(createThunk((fraction) => fractions.push(fraction)));
  expect(fractions[0]).toBeLessThan(0.2);
  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  expect(fractions.at(-1)).toBe(1);
});
