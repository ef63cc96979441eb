import { screen } from '@testing-library/react-native';

import { listExitLines } from '../../../content/exitLines';
import { listScenarioSummaries } from '../../../content/scenarios';
import {
  buildPrepList,
  navigateToPrepLists,
  openPrepLists,
  SAVED_TOPICS,
  submitText,
} from './support';

const CONFERENCE_SCENARIOS = listScenarioSummaries().filter(
  ({ setting }) => setting === 'conference',
);

function selectList(app, name) {
  return app.pressButton(new RegExp(`${name}.*topic`));
}

async function openPocketCard(data = {}) {
  const app = await openPrepLists(data);
  await selectList(app, 'Expo');
  return app;
}

test('each starter is shown with its follow-up', async () => {
  await openPocketCard();
  for (const { starter, followUp } of SAVED_TOPICS) {
    expect(screen.getByText(starter)).toBeOnTheScreen();
    expect(screen.getByText(followUp)).toBeOnTheScreen();
  }
});

test("the exit lines suit the list's event type", async () => {
  await openPocketCard({ prepLists: [buildPrepList({ eventType: 'family' })] });
  for (const line of listExitLines('family')) expect(screen.getByText(line)).toBeOnTheScreen();
});

test('a topic that this version lacks is skipped and mentioned', async () => {
  const topicIds = ['removed-topic', SAVED_TOPICS[0].id];
  await openPocketCard({ prepLists: [buildPrepList({ topicIds })] });
  expect(screen.getByText('Conference · 1 topic')).toBeOnTheScreen();
  expect(screen.getByText(/doesn't include 1 topic/)).toBeOnTheScreen();
});

test('a failed read offers a retry', async () => {
  const app = await openPrepLists();
  app.database.failNextRead();
  await selectList(app, 'Expo');
  await app.pressButton('Try again');
  expect(screen.getByRole('heading', { name: 'Expo' })).toBeOnTheScreen();
});

test('the header renames the list', async () => {
  const app = await openPocketCard();
  await app.pressButton('Rename list');
  await submitText(app, 'List name', 'Spring expo');
  expect(screen.getByRole('heading', { name: 'Spring expo' })).toBeOnTheScreen();
});

describe.each([
  { label: 'Introduction', addName: /Add your introduction/, editName: 'Edit your introduction' },
  { label: 'Notes', addName: /Add your notes/, editName: 'Edit your notes' },
])('$label', ({ label, addName, editName }) => {
  async function openEditor() {
    const app = await openPocketCard();
    await app.pressButton(addName);
    return app;
  }

  test('saved text survives a restart', async () => {
    const app = await openEditor();
    await submitText(app, label, 'In my own words');
    await app.restartApp();
    await navigateToPrepLists(app);
    await selectList(app, 'Expo');
    expect(screen.getByText('In my own words')).toBeOnTheScreen();
  });

  test('saved text can be cleared', async () => {
    const app = await openEditor();
    await submitText(app, label, 'In my own words');
    await app.pressButton(editName);
    await submitText(app, label, ' ');
    expect(screen.getByRole('button', { name: addName })).toBeOnTheScreen();
  });

  test('2,001 characters are refused and kept in the field', async () => {
    const app = await openEditor();
    await submitText(app, label, 'a'.repeat(2001));
    expect(screen.getByText(/1 character too long/)).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveDisplayValue('a'.repeat(2001));
  });

  test('a failed save is retried', async () => {
    const app = await openEditor();
    app.database.failNextWrite();
    await submitText(app, label, 'In my own words');
    await app.pressButton('Retry');
    expect(screen.getByText('In my own words')).toBeOnTheScreen();
  });

  test('closing the sheet with unsaved text asks before discarding it', async () => {
    const app = await openEditor();
    await app.fillInput(label, 'In my own words');
    await app.pressButton('Close sheet');
    expect(screen.getByLabelText(label)).toHaveDisplayValue('In my own words');
    await app.pressButton('Discard changes');
    expect(screen.queryByLabelText(label)).toBeNull();
    expect(screen.queryByText('In my own words')).toBeNull();
  });
});

test('another list shares the introduction but not the notes', async () => {
  const app = await openPocketCard({
    prepLists: [buildPrepList(), buildPrepList({ name: 'Wedding' })],
  });
  await app.pressButton(/Add your introduction/);
  await submitText(app, 'Introduction', "I'm Sam.");
  await app.pressButton(/Add your notes/);
  await submitText(app, 'Notes', 'Find Priya.');
  await app.pressButton('Go back');
  await selectList(app, 'Wedding');
  expect(screen.getByText("I'm Sam.")).toBeOnTheScreen();
  expect(screen.queryByText('Find Priya.')).toBeNull();
});

test('Rehearse opens the easiest unfinished scenario for the event type', async () => {
  const finishedAttempt = {
    id: 'attempt-1',
    scenarioId: CONFERENCE_SCENARIOS[0].id,
    mode: 'tap',
    score: 0,
    maxScore: 40,
    startedAt: '2027-01-01T12:00:00.000Z',
    finishedAt: '2027-01-01T12:05:00.000Z',
    status: 'finished',
    currentNodeId: 'end',
  };
  const app = await openPocketCard({ attempts: [finishedAttempt] });
  await app.pressButton('Rehearse');
  expect(screen.getByRole('heading', { name: CONFERENCE_SCENARIOS[1].title })).toBeOnTheScreen();
});

test('Rehearse is retried after a failed read', async () => {
  const app = await openPocketCard();
  app.database.failNextRead();
  await app.pressButton('Rehearse');
  await app.pressButton('Retry');
  expect(screen.getByRole('heading', { name: CONFERENCE_SCENARIOS[0].title })).toBeOnTheScreen();
});

test('Reflect afterwards opens a journal entry for the event type', async () => {
  const app = await openPocketCard();
  await app.pressButton('Reflect afterwards');
  expect(screen.getByRole('radio', { name: 'Conference' })).toBeChecked();
});
