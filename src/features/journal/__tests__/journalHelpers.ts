import { screen } from '@testing-library/react-native';

import { buildJournalEntry } from '../../../../test/records';
import { renderApp } from '../../../../test/renderApp';
import { AUTOSAVE_DELAY_MS } from '../../../lib/autosave';
import { SEARCH_DEBOUNCE_MS } from '../components/SearchField';

export const EMPTY_MESSAGE = 'No reflections yet — write about your last conversation.';

export async function openJournal(data = {}, options = {}) {
  const app = await renderApp({ data, ...options });
  await app.openTab('Journal');
  return app;
}

export async function openNewEntry(data = {}) {
  const app = await openJournal(data);
  await app.pressButton('Add a reflection');
  return app;
}

/** Opens the editor on a stored entry that has `fields`. */
export async function openSavedEntry(fields = {}, data = {}) {
  const entry = buildJournalEntry({ wentWell: 'Saved text', ...fields });
  const app = await openJournal({ journalEntries: [entry], ...data });
  await app.pressButton(/Saved text/);
  return app;
}

export async function fillRequiredFields(app, wentWell = 'I said hello.') {
  await app.pressRole('radio', '3, All right');
  await app.fillInput('What went well', wentWell);
}

export async function addEntry(app, wentWell) {
  await app.pressButton('Add a reflection');
  await fillRequiredFields(app, wentWell);
  await app.pressButton('Save');
}

export async function searchEntries(app, searchText) {
  await app.fillInput('Search reflections', searchText);
  await app.advanceTime(SEARCH_DEBOUNCE_MS);
}

export function waitForAutosave(app) {
  return app.advanceTime(AUTOSAVE_DELAY_MS);
}

export function listDraftCards() {
  return screen.queryAllByText('Continue your draft');
}

export function listStoredEntries(app) {
  return app.database.queryRows('SELECT * FROM journal_entries');
}

export function listXpEvents(app) {
  return app.database.queryRows('SELECT amount, localDate FROM xp_events');
}
