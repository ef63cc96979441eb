import { screen } from '@testing-library/react-native';

import { UNMATCHED_REPLY } from '../../../../test/scenarioFixtures';
import { MAX_TYPED_REPLY_LENGTH } from '../../../rules/scenarioReply';
import { renderPlayer } from './renderPlayer';

const renderTypingPlayer = () => renderPlayer({ inputMethod: 'text' });
const getInput = () => screen.getByLabelText('Your reply');

async function renderWithDraft() {
  const app = await renderTypingPlayer();
  await app.fillInput('Your reply', UNMATCHED_REPLY);
  return app;
}

test('a typed reply earns no voice badge', async () => {
  const app = await renderTypingPlayer();
  await app.typeReply(UNMATCHED_REPLY);
  expect(app.listAttempts()).toMatchObject([{ mode: 'tap', maxScore: 12 }]);
  expect(app.database.queryRows('SELECT * FROM earned_badges')).toEqual([]);
});

test('the field is empty at the next turn', async () => {
  const app = await renderTypingPlayer();
  await app.typeReply(UNMATCHED_REPLY);
  expect(getInput()).toHaveDisplayValue('');
});

test('a reply without words is refused', async () => {
  const app = await renderTypingPlayer();
  await app.typeReply(' ?! 🙂');
  expect(screen.getByText('Type a few words first.')).toBeOnTheScreen();
  expect(app.listTurns()).toEqual([]);
});

test('a reply at the length limit is accepted', async () => {
  const app = await renderTypingPlayer();
  await app.typeReply('a'.repeat(MAX_TYPED_REPLY_LENGTH));
  expect(app.listTurns()).toHaveLength(1);
});

test('a reply over the length limit is refused', async () => {
  const app = await renderTypingPlayer();
  await app.typeReply('a'.repeat(MAX_TYPED_REPLY_LENGTH + 1));
  expect(screen.getByText(/1 character too long/)).toBeOnTheScreen();
  expect(app.listTurns()).toEqual([]);
});

test('a failed write keeps the text', async () => {
  const app = await renderWithDraft();
  app.database.failNextWrite();
  await app.pressButton('Send');
  expect(getInput()).toHaveDisplayValue(UNMATCHED_REPLY);
});

test('a retry stores the text as edited after the failure', async () => {
  const app = await renderWithDraft();
  app.database.failNextWrite();
  await app.pressButton('Send');
  await app.fillInput('Your reply', 'An edited reply');
  await app.pressButton('Retry');
  expect(app.listTurns()).toMatchObject([{ replyText: 'An edited reply' }]);
});

test('unsent text survives a change of input method', async () => {
  const app = await renderWithDraft();
  await app.pressButton('Choose a reply');
  await app.pressButton('Type your reply');
  expect(getInput()).toHaveDisplayValue(UNMATCHED_REPLY);
});

test('leaving with unsent text can be cancelled', async () => {
  const app = await renderWithDraft();
  await app.pressButton('Close');
  await app.pressButton('Keep my reply');
  expect(getInput()).toHaveDisplayValue(UNMATCHED_REPLY);
});

test('leaving with unsent text can be confirmed', async () => {
  const app = await renderWithDraft();
  await app.pressButton('Close');
  await app.pressButton('Leave');
  expect(screen.getByText('Typing practice')).toBeOnTheScreen();
});
