import { screen } from '@testing-library/react-native';

import { buildAttemptRecords, listSteps } from '../../../../test/scenarioFixtures';
import { getLesson } from '../../../content/lessons';
import { renderPlayer, scenario } from './renderPlayer';

const MIXED = ['okay', 'good', 'weak', 'good'];
const ALL_GOOD = Array(4).fill('good');
const ALL_WEAK = Array(4).fill('weak');
const steps = listSteps(scenario, MIXED);

async function openDebrief(ratings, previousRatings?) {
  const data = previousRatings ? buildAttemptRecords(scenario, previousRatings) : {};
  const app = await renderPlayer({ data });
  await app.tapReplies(ratings);
  await app.pressButton('See how it went');
  return app;
}

test('the result has the outcome, the score, the XP and a new best', async () => {
  await openDebrief(MIXED);
  expect(screen.getByText(steps.at(-1).nextNode.outcome)).toBeOnTheScreen();
  expect(screen.getByLabelText('Score: 25 of 40')).toBeOnTheScreen();
  expect(screen.getByText('+25 XP')).toBeOnTheScreen();
  expect(screen.getByText('New best')).toBeOnTheScreen();
});

test('the best moment is quoted', async () => {
  await openDebrief(MIXED);
  expect(screen.getByText(`“${steps[1].option.text}”`)).toBeOnTheScreen();
});

test('the weakest turn is explained, with its lesson', async () => {
  await openDebrief(MIXED);
  const { feedback, lessonId } = steps[2].option;
  expect(screen.getByText(feedback)).toBeOnTheScreen();
  expect(screen.getByText(getLesson(lessonId).title)).toBeOnTheScreen();
});

test('equalling the best score is no new best', async () => {
  await openDebrief(MIXED, MIXED);
  expect(screen.queryByText('New best')).toBeNull();
});

test.each([
  ['the best score stands', MIXED, MIXED, /Your best here is 25/],
  ['the cap was reached', ALL_GOOD, ['good', 'good', 'good', 'weak'], /up to 30 XP/],
  ['there were no points', ALL_WEAK, undefined, /XP comes from points/],
])('a result without XP says that %s', async (_cause, ratings, previousRatings, expectedText) => {
  await openDebrief(ratings, previousRatings);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('an all-weak run has no best moment', async () => {
  await openDebrief(ALL_WEAK);
  expect(screen.queryByText('Best moment')).toBeNull();
});

test('an all-good run offers another attempt in place of a retry', async () => {
  const app = await openDebrief(ALL_GOOD);
  await app.pressButton('Play again');
  expect(screen.getByText('Turn 1 of 4 · 0 points')).toBeOnTheScreen();
});

test('the whole conversation can be reread', async () => {
  const app = await openDebrief(MIXED);
  await app.pressButton(/Reread the conversation/);
  for (const { option, lastBubbleText } of steps) {
    expect(screen.getByText(option.text)).toBeOnTheScreen();
    expect(screen.getByText(lastBubbleText)).toBeOnTheScreen();
  }
});

test('Done returns to the list, which shows the best score', async () => {
  const app = await openDebrief(MIXED);
  await app.pressButton('Done');
  expect(screen.getByText('Best 25')).toBeOnTheScreen();
});

describe('Retry that turn', () => {
  const retriedStep = listSteps(scenario, ['okay', 'good', 'good']).at(-1);

  async function openRetry() {
    const app = await openDebrief(MIXED);
    await app.pressButton('Retry that turn');
    return app;
  }

  test("shows the feedback and the partner's response without points", async () => {
    const app = await openRetry();
    await app.pressButton(retriedStep.option.text);
    expect(screen.getByText(retriedStep.option.feedback)).toBeOnTheScreen();
    expect(screen.getByText(retriedStep.lastBubbleText)).toBeOnTheScreen();
    expect(screen.queryByText('+10')).toBeNull();
  });

  test('stores nothing, even for a spoken reply', async () => {
    const app = await openRetry();
    const countChanges = () => app.database.queryRows('SELECT total_changes()');
    const expectedChanges = countChanges();
    await app.pressButton('Speak your reply');
    await app.speakReply(retriedStep.option.text);
    await app.pressButton('Done');
    expect(countChanges()).toEqual(expectedChanges);
  });

  test('can be repeated with another reply', async () => {
    const app = await openRetry();
    await app.pressButton(retriedStep.option.text);
    await app.pressButton('Try another');
    await app.pressButton(steps[2].option.text);
    expect(screen.getByText(steps[2].option.feedback)).toBeOnTheScreen();
    expect(screen.queryByText(retriedStep.option.feedback)).toBeNull();
  });
});
