import { screen } from '@testing-library/react-native';

import { buildLessonProgress } from '../../../../test/records';
import {
  buildMatchingReply,
  buildPutDown,
  getUniqueKeyword,
  listSteps,
  UNMATCHED_REPLY,
} from '../../../../test/scenarioFixtures';
import { listLessons } from '../../../content/lessons';
import { SUGGESTIONS } from '../../../rules/coach/suggestions';
import { renderPlayer, scenario } from './renderPlayer';

const [goodStep, okayStep, weakStep] = ['good', 'okay', 'weak'].flatMap((rating) =>
  listSteps(scenario, [rating]),
);
const ECHOING_QUESTION = 'How did you get into signs?';
const quoteOption = ({ option }) => `“${option.text}”`;

async function sendReply(text, data = {}) {
  const app = await renderPlayer({ inputMethod: 'text', data });
  await app.typeReply(text);
  return app;
}

test.each([
  ['Closest to a good reply', '10 points', buildMatchingReply(goodStep)],
  ['No close written reply', '5 points', UNMATCHED_REPLY],
  ['Question bonus', '12 points', `${buildMatchingReply(goodStep)}?`],
  ['Fewer than 4 words', '8 points', getUniqueKeyword(goodStep)],
  ['More than 60 words', '3 points', 'zebra '.repeat(61)],
  ['Points never go below 0', '0 points', getUniqueKeyword(weakStep)],
])('the feedback names the rule "%s"', async (ruleLabel, pointsText, reply) => {
  await sendReply(reply);
  expect(screen.getByText(ruleLabel)).toBeOnTheScreen();
  expect(screen.getByText(pointsText)).toBeOnTheScreen();
});

test('the closest written reply is shown with the good one', async () => {
  await sendReply(buildMatchingReply(weakStep));
  expect(screen.getByText(quoteOption(weakStep))).toBeOnTheScreen();
  expect(screen.getByText(quoteOption(goodStep))).toBeOnTheScreen();
});

test('a closest reply that is not good is explained', async () => {
  await sendReply(buildMatchingReply(weakStep));
  expect(screen.getByText(weakStep.option.feedback)).toBeOnTheScreen();
});

test('with no overlap the feedback says which reply the conversation follows', async () => {
  await sendReply(UNMATCHED_REPLY);
  expect(screen.getByText('The conversation carries on from')).toBeOnTheScreen();
  expect(screen.getByText(quoteOption(okayStep))).toBeOnTheScreen();
  expect(screen.getByText(okayStep.lastBubbleText)).toBeOnTheScreen();
});

test("the coach's strengths are shown", async () => {
  await sendReply(ECHOING_QUESTION);
  expect(screen.getByText('Open question')).toBeOnTheScreen();
  expect(screen.getByText('Follows up')).toBeOnTheScreen();
});

test("words that pick up the partner's line are underlined", async () => {
  await sendReply(ECHOING_QUESTION);
  expect(screen.getByText('signs')).toHaveStyle({ textDecorationLine: 'underline' });
});

test('a question that the bonus missed is credited', async () => {
  await sendReply('i teach maths what brings you here');
  expect(screen.getByText(/You did ask a question/)).toBeOnTheScreen();
  expect(screen.queryByText('Question bonus')).toBeNull();
});

test.each([
  ['Good', '12 points', 'How did you get into this line of work?'],
  ['Your own way', '0 points', `${UNMATCHED_REPLY} ${getUniqueKeyword(weakStep)}`],
  ['Hard to judge', '12 points', `Big deal. ${goodStep.option.text}`],
])('a reply is headed "%s" with %s', async (title, pointsText, reply) => {
  await sendReply(reply);
  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(screen.getByText(pointsText)).toBeOnTheScreen();
});

test('a put-down gets no praise, whatever its points', async () => {
  await sendReply(buildPutDown(goodStep));
  expect(screen.getByText('12 points')).toBeOnTheScreen();
  expect(screen.queryByText(/^Good$|good reply|Open question|Follows up/)).toBeNull();
});

test('the partner is not shown warming to a put-down', async () => {
  await sendReply(buildPutDown(goodStep));
  expect(screen.queryByLabelText(/^Mood:/)).toBeNull();
});

test("a put-down's suggestion precedes its scoring rules", async () => {
  await sendReply(buildPutDown(goodStep));
  const [firstMatch] = screen.getAllByText(/put-down|Question bonus/);
  expect(firstMatch).toHaveTextContent(SUGGESTIONS.putDown.text);
});

describe("a suggestion's lesson", () => {
  const data = { lessonProgress: buildLessonProgress(listLessons().map(({ id }) => id)) };

  test('opens over the conversation, which keeps its turn and draft', async () => {
    const app = await sendReply(UNMATCHED_REPLY, data);
    await app.fillInput('Your reply', 'Half a thought');
    await app.pressButton(/The lesson behind this tip/);
    expect(screen.getByLabelText('Lesson card')).toBeOnTheScreen();
    await app.pressButton('Close');
    await app.pressButton('Send');
    expect(app.listTurns()[1]).toMatchObject({ turnIndex: 1, replyText: 'Half a thought' });
  });

  test('cancels a recording when it opens', async () => {
    const app = await sendReply(UNMATCHED_REPLY, data);
    await app.pressButton('Speak');
    await app.recordSpeech('Half a thought');
    await app.pressButton(/The lesson behind this tip/);
    expect(app.device.speech.recordings).toMatchObject([{ status: 'cancelled' }]);
  });
});
