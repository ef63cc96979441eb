import { fireEvent, screen } from '@testing-library/react-native';

import { navigateToPrepLists, openGenerator, starTopics, submitText } from './support';

async function openNameSheet() {
  const app = await openGenerator();
  const starredTopics = await starTopics(app, 3);
  await app.pressButton('Save 3 to a prep list');
  return { app, starredTopics };
}

function listStoredNames(app) {
  return app.database.queryRows('SELECT name FROM prep_lists').map(({ name }) => name);
}

test('saving is not offered without a star', async () => {
  await openGenerator();
  expect(screen.queryByRole('button', { name: /^Save/ })).toBeNull();
});

test('saving opens the pocket card of the starred topics', async () => {
  const { app, starredTopics } = await openNameSheet();
  await submitText(app, 'List name', 'Expo');
  expect(screen.getByRole('heading', { name: 'Expo' })).toBeOnTheScreen();
  for (const { starter } of starredTopics) expect(screen.getByText(starter)).toBeOnTheScreen();
});

test('going back from a new pocket card skips the generator', async () => {
  const { app } = await openNameSheet();
  await submitText(app, 'List name', 'Expo');
  await app.pressButton('Go back');
  expect(screen.getByText('Topic generator')).toBeOnTheScreen();
});

test('a saved list survives a restart', async () => {
  const { app } = await openNameSheet();
  await submitText(app, 'List name', 'Expo');
  await app.restartApp();
  await navigateToPrepLists(app);
  expect(screen.getByRole('button', { name: /Expo.*3 topics/ })).toBeOnTheScreen();
});

test('the list takes the event type of its stars, not the selected one', async () => {
  const app = await openGenerator();
  await app.pressRole('radio', 'Conference');
  await starTopics(app, 2);
  await app.pressRole('radio', 'Party');
  await app.pressButton('Save 2 to a prep list');
  await submitText(app, 'List name', 'Expo');
  expect(screen.getByText('Conference · 2 topics')).toBeOnTheScreen();
});

test('the first list earns a badge', async () => {
  const { app } = await openNameSheet();
  await submitText(app, 'List name', 'Expo');
  expect(screen.getByText('New badge')).toBeOnTheScreen();
});

test('the name is stored trimmed, with whole emoji', async () => {
  const { app } = await openNameSheet();
  await submitText(app, 'List name', `  ${'🎉'.repeat(40)} `);
  expect(listStoredNames(app)).toEqual(['🎉'.repeat(40)]);
});

test.each([
  ['a blank name', '  ', 'Give your list a name.'],
  ['a 41-character name', 'a'.repeat(41), "That's 1 character too long. The limit is 40."],
])('%s is refused beside the field', async (_description, name, expectedMessage) => {
  const { app } = await openNameSheet();
  await submitText(app, 'List name', name);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(listStoredNames(app)).toEqual([]);
});

test('a failed save keeps the name, and a retry stores one list', async () => {
  const { app } = await openNameSheet();
  app.database.failNextWrite();
  await submitText(app, 'List name', 'Expo');
  expect(screen.getByLabelText('List name')).toHaveDisplayValue('Expo');
  await app.pressButton('Retry');
  expect(listStoredNames(app)).toEqual(['Expo']);
  expect(screen.getByText('General · 3 topics')).toBeOnTheScreen();
});

test("the keyboard's return key saves the list", async () => {
  const { app } = await openNameSheet();
  await app.fillInput('List name', 'Expo');
  await fireEvent(screen.getByLabelText('List name'), 'submitEditing');
  await app.advanceTime();
  expect(listStoredNames(app)).toEqual(['Expo']);
});
