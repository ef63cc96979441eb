import * as fc from 'fast-check';

import { createTestStore } from '../../../test/createTestStore';
import { buildJournalEntry } from '../../../test/records';
import { getFormValues } from '../../rules/journalForm';
import { deleteJournalEntry, loadJournalPage, saveJournalEntry } from '../thunks/journalEntries';

const HOUR_MS = 3_600_000;
const ZONES = ['Asia/Tokyo', 'Europe/London', 'America/New_York', 'America/Los_Angeles'];

/** Stores one entry for each of `texts`, and resolves to those that `searchText` finds. */
async function searchTexts(texts, searchText) {
  const journalEntries = texts.map((wentWell) => buildJournalEntry({ wentWell }));
  const { store } = await createTestStore({ data: { journalEntries } });
  const page = await store.dispatch(loadJournalPage(searchText, { lastItem: null, limit: 10 }));
  return page.map(({ wentWell }) => wentWell);
}

describe('search', () => {
  test.each([
    ['zoe', 'ZOË'],
    ['Zoë', 'zoe\u0308'],
    ['STRASSE', 'Straße'],
    ['straße', 'Strasse'],
    ['soren', 'SØREN'],
    ['lukasz', 'Łukasz'],
    ['isik', 'Işık'],
    ['ΟΔΟΣ', 'οδόστρωμα'],
    ['οδοσ', 'οδός'],
    ["it's", 'It’s'],
    ['"hi"', '“hi”'],
    ['%', '100%'],
    ['_', 'a_b'],
    ['\\', 'a\\b'],
    ["' OR 1=1 --", "x' OR 1=1 --"],
    ['👩🏽‍🚀', 'met a 👩🏽‍🚀'],
    ['❤️', '❤'],
    ['مرحبا', 'مَرْحَبًا بك'],
    ['שלום', 'שָׁלוֹם'],
  ])('for %s finds only %s', async (searchText, text) => {
    expect(await searchTexts([text, 'Other words 🙂'], searchText)).toEqual([text]);
  });

  test('accepts 2,000 terms', async () => {
    const searchText = Array.from({ length: 2000 }, (_, index) => `term${index}`).join(' ');
    expect(await searchTexts(['term1'], searchText)).toEqual([]);
  });

  test('finds any text by its own words in reverse order', async () => {
    const word = fc.string({ unit: 'grapheme', minLength: 1 }).filter((text) => text.trim() !== '');
    await fc.assert(
      fc.asyncProperty(fc.array(word, { minLength: 1 }), async (words) => {
        const text = words.join(' ');
        expect(await searchTexts([text], words.toReversed().join(' '))).toEqual([text]);
      }),
    );
  });
});

test('pages of any size list each entry once, also when sort keys are equal', async () => {
  const sortKeys = fc.record({
    date: fc.constantFrom('2027-01-01', '2027-01-02'),
    createdAt: fc.constantFrom('2027-01-02T10:00:00.000Z', '2027-01-02T11:00:00.000Z'),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(sortKeys), fc.integer({ min: 1, max: 4 }), async (keys, limit) => {
      const journalEntries = keys.map((fields) => buildJournalEntry(fields));
      const { store } = await createTestStore({ data: { journalEntries } });
      const pagedEntries = [];
      for (let offset = 0; offset <= keys.length; offset += limit) {
        const lastItem = pagedEntries.at(-1) ?? null;
        pagedEntries.push(...(await store.dispatch(loadJournalPage('', { lastItem, limit }))));
      }
      const listIds = (entries) => entries.map(({ id }) => id).sort();
      expect(listIds(pagedEntries)).toEqual(listIds(journalEntries));
    }),
  );
});

test('no history of saves, deletions and zone changes pays over 20 XP on a date', async () => {
  const step = fc.record({
    entryId: fc.constantFrom('a', 'b', 'c', 'd', 'e', 'f'),
    isDeletion: fc.constantFrom(false, false, true),
    elapsedHours: fc.nat(4),
    zone: fc.constantFrom(...ZONES),
  });
  const values = getFormValues(buildJournalEntry());
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 6 }), async (steps) => {
      const { store, device, database } = await createTestStore();
      let timeMs = Date.parse('2027-11-07T00:00:00Z');
      for (const { entryId, isDeletion, elapsedHours, zone } of steps) {
        timeMs += elapsedHours * HOUR_MS;
        device.clock.setTime(new Date(timeMs).toISOString(), zone);
        await store.dispatch(
          isDeletion ? deleteJournalEntry(entryId) : saveJournalEntry(entryId, values),
        );
        expect(database.queryRows('SELECT * FROM daily_xp WHERE amount > 20')).toEqual([]);
      }
    }),
    { numRuns: 40 },
  );
});

test('the 25-hour day in New York has one cap', async () => {
  const { store, device } = await createTestStore();
  for (const time of ['00:30', '12:00', '23:45']) {
    device.clock.setTime(`2027-11-07T${time}`, 'America/New_York');
    await store.dispatch(saveJournalEntry(device.createId(), getFormValues(buildJournalEntry())));
  }
  expect(store.getState().progress.totalXp).toBe(20);
});
