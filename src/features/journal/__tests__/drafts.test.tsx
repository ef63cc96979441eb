import { screen } from '@testing-library/react-native';

import { pressTwice } from '../../../../test/actions/pressTwice';
import { renderApp } from '../../../../test/renderApp';
import {
  fillRequiredFields,
  listDraftCards,
  listStoredEntries,
  listXpEvents,
  openNewEntry,
  openSavedEntry,
  waitForAutosave,
} from './journalHelpers';

const DRAFT_TEXT = 'Text.'.repeat(100);

const getWentWellInput = () => screen.getByLabelText('What went well');

async function typeNewEntry() {
  const app = await openNewEntry();
  await app.fillInput('What went well', DRAFT_TEXT);
  return app;
}

async function restartOnJournal(app) {
  await app.restartApp();
  await app.openTab('Journal');
}

async function discardDraft(app) {
  await app.pressButton('Discard draft');
  await app.pressButton('Discard');
}

test('500 characters are offered again after going back, with no XP yet', async () => {
  const app = await typeNewEntry();
  await app.pressButton('Close');
  await app.pressButton(/Continue your draft/);
  expect(getWentWellInput()).toHaveDisplayValue(DRAFT_TEXT);
  expect(listXpEvents(app)).toEqual([]);
});

test('500 characters are offered again after the app is killed', async () => {
  const app = await typeNewEntry();
  await waitForAutosave(app);
  await restartOnJournal(app);
  await app.pressButton(/Continue your draft/);
  expect(getWentWellInput()).toHaveDisplayValue(DRAFT_TEXT);
});

test('backgrounding stores the draft without delay', async () => {
  const app = await typeNewEntry();
  await app.setAppState('background');
  await restartOnJournal(app);
  expect(listDraftCards()).toHaveLength(1);
});

test('leaving says that the draft is kept', async () => {
  const app = await typeNewEntry();
  await app.pressButton('Close');
  expect(screen.getByText('Draft kept in your journal.')).toBeOnTheScreen();
});

test('a double tap on Close leaves only the editor', async () => {
  const app = await typeNewEntry();
  await pressTwice(app, 'Close');
  expect(screen.getByRole('button', { name: 'Add a reflection' })).toBeOnTheScreen();
});

test('a new entry offers the unfinished one', async () => {
  const app = await typeNewEntry();
  await app.pressButton('Close');
  await app.pressButton('Add a reflection');
  await app.pressButton(/Continue your draft/);
  expect(getWentWellInput()).toHaveDisplayValue(DRAFT_TEXT);
});

test('a second unfinished entry does not replace the first', async () => {
  const app = await typeNewEntry();
  await app.pressButton('Close');
  await app.pressButton('Add a reflection');
  await app.fillInput('What went well', 'Another');
  await app.pressButton('Close');
  expect(listDraftCards()).toHaveLength(2);
});

test('an entry that starts from initial values leaves another draft intact', async () => {
  const app = await typeNewEntry();
  await app.pressButton('Close');
  await app.openTab('Home');
  for (const name of ['Take it on', 'Mark as done', 'Reflect on this']) await app.pressButton(name);
  await fillRequiredFields(app);
  await waitForAutosave(app);
  await app.pressButton('Save');
  await restartOnJournal(app);
  expect(screen.getByText(DRAFT_TEXT)).toBeOnTheScreen();
});

test('deleting all the text removes the draft', async () => {
  const app = await typeNewEntry();
  await waitForAutosave(app);
  await app.fillInput('What went well', '');
  await app.pressButton('Close');
  expect(listDraftCards()).toEqual([]);
});

test('a failed read of the drafts can be retried', async () => {
  const app = await renderApp();
  app.database.failNextStatement((sql) => sql.includes('FROM journal_drafts'));
  await app.openTab('Journal');
  await app.pressButton('Check again');
  expect(screen.queryByText("Couldn't check for drafts")).toBeNull();
});

describe('an unsaved edit', () => {
  async function reopenUnsavedEdit() {
    const app = await openSavedEntry();
    await app.fillInput('What went well', DRAFT_TEXT);
    await waitForAutosave(app);
    await restartOnJournal(app);
    await app.pressButton(/Saved text/);
    return app;
  }

  test('is restored when its entry is opened again', async () => {
    await reopenUnsavedEdit();
    expect(screen.getByText('Showing your unsaved changes')).toBeOnTheScreen();
    expect(getWentWellInput()).toHaveDisplayValue(DRAFT_TEXT);
  });

  test('can be discarded without changing the entry', async () => {
    const app = await reopenUnsavedEdit();
    await discardDraft(app);
    expect(listDraftCards()).toEqual([]);
    expect(listStoredEntries(app)).toMatchObject([{ wentWell: 'Saved text' }]);
  });

  test.each([[['Save']], [['Delete reflection', 'Delete']], [['Discard draft', 'Discard']]])(
    'is not recreated by a pending autosave after %j',
    async (buttonNames) => {
      const app = await reopenUnsavedEdit();
      await app.fillInput('What went well', 'Last words');
      for (const name of buttonNames) await app.pressButton(name);
      await app.setAppState('background');
      await waitForAutosave(app);
      expect(app.database.queryRows('SELECT * FROM journal_drafts')).toEqual([]);
    },
  );
});

describe('when a write fails', () => {
  test('the autosave is reported and can be retried', async () => {
    const app = await typeNewEntry();
    app.database.failNextWrite();
    await waitForAutosave(app);
    await app.pressButton('Retry');
    await restartOnJournal(app);
    expect(screen.getByText(DRAFT_TEXT)).toBeOnTheScreen();
  });

  test('a failed retry is reported again', async () => {
    const app = await typeNewEntry();
    app.database.failNextWrite();
    await waitForAutosave(app);
    app.database.failNextWrite();
    await app.pressButton('Retry');
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test('leaving asks first, and staying keeps the text', async () => {
    const app = await typeNewEntry();
    app.database.failNextWrite();
    await app.pressButton('Close');
    await app.pressButton('Stay here');
    expect(getWentWellInput()).toHaveDisplayValue(DRAFT_TEXT);
  });

  test('the learner can still choose to leave', async () => {
    const app = await typeNewEntry();
    app.database.failNextWrite();
    await app.pressButton('Close');
    await app.pressButton('Leave anyway');
    expect(screen.getByRole('button', { name: 'Add a reflection' })).toBeOnTheScreen();
    expect(screen.queryByText('Draft kept in your journal.')).toBeNull();
  });

  test('discarding from the list can be retried', async () => {
    const app = await typeNewEntry();
    await app.pressButton('Close');
    app.database.failNextWrite();
    await discardDraft(app);
    await app.pressButton('Retry');
    expect(listDraftCards()).toEqual([]);
  });
});
