import { screen } from '@testing-library/react-native';

import { buildJournalEntry } from '../../../../test/records';
import { scrollToRow } from '../../../../test/actions/scrollToRow';
import { addDays } from '../../../lib/dates';
import { PAGE_SIZE } from '../../../store/usePagedQuery';
import { addEntry, EMPTY_MESSAGE, openJournal, searchEntries } from './journalHelpers';
import { renderApp } from '../../../../test/renderApp';

const isPageQuery = (sql) => sql.includes('instr(searchText');

/** "Entry 0" is the newest. */
function buildEntries(entryCount) {
  return Array.from({ length: entryCount }, (_, index) =>
    buildJournalEntry({ wentWell: `Entry ${index}`, date: addDays('2027-01-08', -index) }),
  );
}

function openJournalWith(...entryFields) {
  return openJournal({ journalEntries: entryFields.map((fields) => buildJournalEntry(fields)) });
}

test('an empty journal shows its message', async () => {
  await openJournal();
  expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
});

test('Insights can be opened from an empty journal', async () => {
  const app = await openJournal();
  await app.pressButton('Insights');
  expect(screen.getByRole('heading', { name: 'Insights' })).toBeOnTheScreen();
});

test('entries are ordered by date and then by time of writing, newest first', async () => {
  await openJournalWith(
    { wentWell: 'Entry B', date: '2027-01-05', createdAt: '2027-01-05T09:00:00.000Z' },
    { wentWell: 'Entry C', date: '2027-01-02', createdAt: '2027-01-07T09:00:00.000Z' },
    { wentWell: 'Entry A', date: '2027-01-05', createdAt: '2027-01-05T18:00:00.000Z' },
  );
  const texts = screen.getAllByText(/^Entry/).map(({ props }) => props.children);
  expect(texts).toEqual(['Entry A', 'Entry B', 'Entry C']);
});

test('a mood icon has a text label', async () => {
  await openJournalWith({ comfort: 2, setting: 'party' });
  expect(screen.getByText('Uneasy · Party')).toBeOnTheScreen();
});

test('a failed read offers a retry instead of the empty state', async () => {
  const app = await renderApp({ data: { journalEntries: buildEntries(1) } });
  app.database.failNextStatement(isPageQuery);
  await app.openTab('Journal');
  expect(screen.queryByText(EMPTY_MESSAGE)).toBeNull();
  await app.pressButton('Try again');
  expect(screen.getByText('Entry 0')).toBeOnTheScreen();
});

describe('paging', () => {
  const journalEntries = buildEntries(4 * PAGE_SIZE);

  test('opening the journal reads one page', async () => {
    const app = await openJournal({ journalEntries });
    expect(app.database.executedStatements.filter(isPageQuery)).toHaveLength(1);
  });

  test('scrolling loads later pages', async () => {
    const app = await openJournal({ journalEntries });
    await scrollToRow(app, 45);
    expect(screen.getByText('Entry 45')).toBeOnTheScreen();
  });

  test('a save keeps the loaded pages and the scroll position', async () => {
    const app = await openJournal({ journalEntries });
    await scrollToRow(app, 45);
    await app.pressButton(/Entry 45/);
    await app.fillInput('What went well', 'Edited');
    app.database.executedStatements.length = 0;
    await app.pressButton('Save');
    expect(screen.getByText('Edited')).toBeOnTheScreen();
    expect(app.database.executedStatements.filter(isPageQuery)).toHaveLength(1);
  });

  test('a failed page keeps the loaded rows and can be retried', async () => {
    const app = await openJournal({ journalEntries });
    app.database.failNextStatement(isPageQuery);
    await scrollToRow(app, 15);
    expect(screen.getByText('Entry 15')).toBeOnTheScreen();
    await app.pressButton('Try again');
    expect(screen.getByText(`Entry ${PAGE_SIZE}`)).toBeOnTheScreen();
  });
});

describe('search', () => {
  test('finds words in any order across the fields, whatever the case or accents', async () => {
    const app = await openJournalWith(
      { who: 'Zoë', wentWell: 'Met at the café', improve: 'Listen longer' },
      { who: 'Zoë', wentWell: 'Met at the gym' },
    );
    await searchEntries(app, 'listen CAFE zoe');
    expect(screen.getByText('Met at the café')).toBeOnTheScreen();
    expect(screen.queryByText('Met at the gym')).toBeNull();
  });

  test('no results leads back to every entry', async () => {
    const app = await openJournalWith({ wentWell: 'Met at the gym' });
    await searchEntries(app, 'zeppelin');
    expect(screen.queryByText(EMPTY_MESSAGE)).toBeNull();
    await app.pressButton('Show all reflections');
    expect(screen.getByText('Met at the gym')).toBeOnTheScreen();
    expect(screen.getByLabelText('Search reflections')).toHaveDisplayValue('');
  });

  test('the field stays mounted while a search without results is cleared', async () => {
    const app = await openJournalWith({ wentWell: 'Met at the gym' });
    await searchEntries(app, 'zeppelin');
    const field = screen.getByLabelText('Search reflections');
    await app.pressButton('Clear search');
    expect(await screen.findByText('Met at the gym')).toBeOnTheScreen();
    expect(field).toBeOnTheScreen();
  });

  test('does not hide an entry that was just added', async () => {
    const app = await openJournalWith({ wentWell: 'Met at the gym' });
    await searchEntries(app, 'gym');
    await addEntry(app, 'Met on the bus');
    expect(screen.getByText('Met on the bus')).toBeOnTheScreen();
  });
});
