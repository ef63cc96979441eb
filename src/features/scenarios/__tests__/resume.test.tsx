import { screen } from '@testing-library/react-native';

import { buildAttemptRecords, listSteps } from '../../../../test/scenarioFixtures';
import { renderPlayer, scenario } from './renderPlayer';

const steps = listSteps(scenario, ['good', 'okay', 'good']);
const halfPlayed = buildAttemptRecords(scenario, ['good', 'okay']);

test('leaving before the first reply stores no attempt', async () => {
  const app = await renderPlayer();
  await app.pressButton('Close');
  expect(app.listAttempts()).toEqual([]);
});

test('leaving after a reply marks the scenario in progress', async () => {
  const app = await renderPlayer();
  await app.tapReplies(['good']);
  await app.pressButton('Close');
  expect(screen.getByText('In progress')).toBeOnTheScreen();
});

test('reopening shows the conversation so far', async () => {
  await renderPlayer({ data: halfPlayed });
  expect(screen.getByText(steps[0].option.text)).toBeOnTheScreen();
  expect(screen.getByText(steps[1].lastBubbleText)).toBeOnTheScreen();
});

test('Resume continues the stored attempt', async () => {
  const app = await renderPlayer({ data: halfPlayed });
  await app.pressButton('Resume');
  await app.pressButton(steps[2].option.text);
  expect(app.listAttempts()).toMatchObject([{ id: halfPlayed.attempts[0].id, score: 25 }]);
});

test('Start over abandons the stored attempt and begins another', async () => {
  const app = await renderPlayer({ data: halfPlayed });
  await app.pressButton('Start over');
  await app.tapReplies(['okay']);
  expect(app.listAttempts()).toMatchObject([
    { status: 'abandoned', score: 15 },
    { status: 'in_progress', score: 5 },
  ]);
});

test('a failed Start over is retried', async () => {
  const app = await renderPlayer({ data: halfPlayed });
  app.database.failNextWrite();
  await app.pressButton('Start over');
  await app.pressButton('Retry');
  expect(screen.getByText('Turn 1 of 4 · 0 points')).toBeOnTheScreen();
});

test('a finished scenario reopens at its first turn', async () => {
  const app = await renderPlayer();
  await app.tapReplies(['good', 'good', 'good', 'good']);
  await app.pressButton('Close');
  await app.openScenario();
  expect(screen.getByText('Turn 1 of 4 · 0 points')).toBeOnTheScreen();
});

test('a failed read offers a retry and does not start a new attempt', async () => {
  const app = await renderPlayer({ data: halfPlayed });
  await app.pressButton('Close');
  app.database.failNextRead();
  await app.openScenario();
  await app.pressButton('Try again');
  expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
});

test('an attempt whose node was removed is abandoned with an explanation', async () => {
  const attempts = [{ ...halfPlayed.attempts[0], currentNodeId: 'removed-node' }];
  const app = await renderPlayer({ data: { ...halfPlayed, attempts } });
  expect(screen.getByText('This scenario has been updated')).toBeOnTheScreen();
  await app.pressButton('Start');
  await app.tapReplies(['good']);
  expect(app.listAttempts()).toMatchObject([{ status: 'abandoned' }, { status: 'in_progress' }]);
});
