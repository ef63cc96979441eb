import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createTestDevice } from '../../../../test/fakes/testDevice';
import { listSteps } from '../../../../test/scenarioFixtures';
import { renderPlayer, scenario } from './renderPlayer';

const RATINGS = ['okay', 'good', 'good', 'weak'];
const steps = listSteps(scenario, RATINGS);
const [firstStep, secondStep] = steps;
const lastStep = steps.at(-1);

/** The authored index of each option on screen, from top to bottom. */
function listOptionOrder({ node }) {
  const optionButtons = node.options.map(({ text }) => screen.getByRole('button', { name: text }));
  return screen
    .getAllByRole('button')
    .map((button) => optionButtons.indexOf(button))
    .filter((index) => index >= 0);
}

test('the chat opens with the situation, the aim and the first line', async () => {
  await renderPlayer();
  expect(screen.getByText(scenario.situation)).toBeOnTheScreen();
  expect(screen.getByText(scenario.aim)).toBeOnTheScreen();
  expect(screen.getByText(firstStep.node.partnerLine)).toBeOnTheScreen();
});

test('a reply shows its rating, points and explanation', async () => {
  const app = await renderPlayer();
  await app.tapReplies(['okay']);
  expect(screen.getByText('Okay')).toBeOnTheScreen();
  expect(screen.getByText(firstStep.option.feedback)).toBeOnTheScreen();
  expect(screen.getByText('Turn 2 of 4 · 5 points')).toBeOnTheScreen();
});

test('narration comes between the reaction and the next line', async () => {
  const app = await renderPlayer();
  await app.tapReplies(['okay']);
  const { option, nextNode } = firstStep;
  const expectedText = option.reaction + nextNode.narration + nextNode.partnerLine;
  expect(screen.root).toHaveTextContent(expectedText, { exact: false });
});

test("the partner's mood follows the conversation", async () => {
  const app = await renderPlayer();
  await app.tapReplies(['good']);
  expect(screen.getByLabelText('Mood: Warming up')).toBeOnTheScreen();
});

test('the feedback and the next line are announced together', async () => {
  const app = await renderPlayer();
  await app.tapReplies(['okay']);
  const [announcement] = AccessibilityInfo.announceForAccessibility.mock.lastCall;
  expect(announcement).toContain(`Okay. 5 points. ${firstStep.option.feedback}`);
  expect(announcement).toContain(firstStep.lastBubbleText);
});

test('the options are shuffled', async () => {
  let randomValue = 1;
  const getDescendingRandom = () => (randomValue *= 0.9);
  await renderPlayer({ device: { ...createTestDevice(), getRandom: getDescendingRandom } });
  expect(listOptionOrder(firstStep)).toEqual([2, 1, 0]);
});

test('the options keep their order across a change of input method', async () => {
  const device = createTestDevice();
  let randomValue = 1;
  const getRandom = jest.spyOn(device, 'getRandom').mockImplementation(() => (randomValue *= 0.9));
  const app = await renderPlayer({ device });
  getRandom.mockReturnValue(0);
  await app.pressButton('Speak your reply');
  await app.pressButton('Choose a reply');
  expect(listOptionOrder(firstStep)).toEqual([2, 1, 0]);
});

test('a double tap does not answer the next turn', async () => {
  const app = await renderPlayer();
  await app.pressButton(firstStep.option.text);
  await app.pressImmediately(secondStep.option.text);
  expect(app.listTurns()).toHaveLength(1);
});

test('a double tap on the last reply does not skip its feedback and the closing line', async () => {
  const app = await renderPlayer();
  await app.tapReplies(RATINGS);
  await app.pressImmediately('See how it went');
  expect(screen.getByText(lastStep.option.feedback)).toBeOnTheScreen();
  expect(screen.getByText(lastStep.lastBubbleText)).toBeOnTheScreen();
});

test('the last reply stores the finished attempt and its XP', async () => {
  const app = await renderPlayer();
  await app.tapReplies(RATINGS);
  const [attempt] = app.listAttempts();
  expect(attempt).toMatchObject({ status: 'finished', mode: 'tap', score: 25, maxScore: 40 });
  expect(app.listXpEvents()).toMatchObject([{ source: 'scenario', refId: attempt.id, amount: 25 }]);
});

test('a turn that could not be stored shows no feedback', async () => {
  const app = await renderPlayer();
  app.database.failNextWrite();
  await app.pressButton(firstStep.option.text);
  expect(screen.queryByText(firstStep.option.feedback)).toBeNull();
});

test('a failed turn is retried and stored once', async () => {
  const app = await renderPlayer();
  app.database.failNextWrite();
  await app.pressButton(firstStep.option.text);
  await app.pressButton('Retry');
  expect(screen.getByText(firstStep.option.feedback)).toBeOnTheScreen();
  expect(app.listTurns()).toHaveLength(1);
});

test('a failed XP write leaves the attempt unfinished, and its retry pays once', async () => {
  const app = await renderPlayer();
  app.database.failNextStatement((sql) => sql.startsWith('INSERT INTO xp_events'));
  await app.tapReplies(RATINGS);
  expect(app.listAttempts()).toMatchObject([{ status: 'in_progress' }]);
  await app.pressButton('Retry');
  expect(app.listXpEvents()).toMatchObject([{ amount: 25 }]);
});

test('tapping, speaking and typing continue one attempt', async () => {
  const app = await renderPlayer();
  await app.pressButton(steps[0].option.text);
  await app.pressButton('Speak your reply');
  await app.speakReply(steps[1].option.text);
  await app.pressButton('Type');
  await app.typeReply(steps[2].option.text);
  expect(app.listAttempts()).toMatchObject([{ mode: 'voice', maxScore: 34 }]);
  expect(app.listTurns().map(({ inputMethod }) => inputMethod)).toEqual(['tap', 'voice', 'text']);
});
