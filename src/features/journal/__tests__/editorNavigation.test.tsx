import { captureButtonPress } from '../../../../test/actions/captureButtonPress';
import { buildJournalEntry } from '../../../../test/records';
import { listStoredEntries, openJournal } from './journalHelpers';

test('tapping two entries in quick succession does not save one over the other', async () => {
  const texts = ['First entry', 'Second entry'];
  const app = await openJournal({
    journalEntries: texts.map((wentWell) => buildJournalEntry({ wentWell })),
  });
  const pressSecondEntry = captureButtonPress(app, /Second entry/);
  await app.pressButton(/First entry/);
  await pressSecondEntry();
  await app.pressButton('Save');
  expect(listStoredEntries(app).map(({ wentWell }) => wentWell)).toEqual(texts);
});
