import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../../test/renderApp';
import {
  buildPrepList,
  navigateToPrepLists,
  openPrepLists,
  starTopics,
  submitText,
} from './support';

async function selectOption(app, optionName) {
  await app.pressButton('Options for Expo');
  await app.pressButton(optionName);
}

function listShownNames() {
  return screen
    .queryAllByRole('button', { name: /^Options for / })
    .map(({ props }) => props.accessibilityLabel.replace('Options for ', ''));
}

test('the empty state leads to the generator, and the new list appears on return', async () => {
  const app = await openPrepLists({ prepLists: [] });
  await app.pressButton('Find topics');
  await starTopics(app, 1);
  await app.pressButton('Save 1 to a prep list');
  await submitText(app, 'List name', 'Book club');
  await app.pressButton('Go back');
  expect(listShownNames()).toEqual(['Book club']);
});

test('the newest list comes first', async () => {
  const newerList = buildPrepList({ name: 'Wedding', createdAt: '2027-01-02T12:00:00.000Z' });
  await openPrepLists({ prepLists: [buildPrepList(), newerList] });
  expect(listShownNames()).toEqual(['Wedding', 'Expo']);
});

test('a failed read offers a retry instead of the empty state', async () => {
  const app = await renderApp({ data: { prepLists: [buildPrepList()] } });
  app.database.failNextStatement((sql) => sql.includes('FROM prep_lists ORDER BY'));
  await navigateToPrepLists(app);
  expect(screen.queryByText('No prep lists yet')).toBeNull();
  await app.pressButton('Try again');
  expect(listShownNames()).toEqual(['Expo']);
});

test('renaming updates the row', async () => {
  const app = await openPrepLists();
  await selectOption(app, 'Rename');
  await submitText(app, 'List name', 'Spring expo');
  expect(listShownNames()).toEqual(['Spring expo']);
});

test('a failed rename is retried', async () => {
  const app = await openPrepLists();
  await selectOption(app, 'Rename');
  app.database.failNextWrite();
  await submitText(app, 'List name', 'Spring expo');
  await app.pressButton('Retry');
  expect(listShownNames()).toEqual(['Spring expo']);
});

test('cancelling a deletion keeps the list', async () => {
  const app = await openPrepLists();
  await selectOption(app, 'Delete');
  await app.pressButton('Cancel');
  expect(listShownNames()).toEqual(['Expo']);
});

test('deleting the last list restores the empty state', async () => {
  const app = await openPrepLists();
  await selectOption(app, 'Delete');
  await app.pressButton('Delete list');
  expect(screen.getByText('No prep lists yet')).toBeOnTheScreen();
});

test('a failed deletion is retried and removes only that list', async () => {
  const app = await openPrepLists({
    prepLists: [buildPrepList(), buildPrepList({ name: 'Wedding' })],
  });
  await selectOption(app, 'Delete');
  app.database.failNextWrite();
  await app.pressButton('Delete list');
  await app.pressButton('Retry');
  expect(listShownNames()).toEqual(['Wedding']);
});
