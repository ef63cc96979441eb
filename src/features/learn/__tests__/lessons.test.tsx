import { act, screen } from '@testing-library/react-native';

import { captureButtonPress } from '../../../../test/actions/captureButtonPress';
import { createTestDevice } from '../../../../test/fakes/testDevice';
import { buildLessonProgress } from '../../../../test/records';
import { renderApp } from '../../../../test/renderApp';
import { getLesson, listTrackLessons } from '../../../content/lessons';
import { getSource } from '../../../content/sources';
import { getTrack } from '../../../content/tracks';

const lesson = getLesson('warm-hello');
const checkCard = lesson.cards.at(-1);

async function openCard(cardIndex) {
  const app = await renderApp();
  await app.pressButton(/A warm hello/);
  for (let index = 0; index < cardIndex; index += 1) await app.pressButton('Next');
  return app;
}

const openLastCard = () => openCard(lesson.cards.length - 1);

test('each track shows its count of completed lessons', async () => {
  const app = await renderApp({ data: { lessonProgress: buildLessonProgress(['warm-hello']) } });
  await app.openTab('Learn');
  expect(screen.getAllByText('1/5')).toHaveLength(1);
  expect(screen.getAllByText('0/5')).toHaveLength(7);
});

test('only the first lesson of an untouched track is open', async () => {
  const app = await renderApp();
  await app.openTab('Learn');
  await app.pressButton(/Making Friends/);
  expect(screen.getByRole('button', { name: /Become a regular/ })).toBeOnTheScreen();
  expect(screen.getAllByText(/^Locked until/)).toHaveLength(4);
});

test('a track that entitlements withhold is not listed', async () => {
  const entitlements = { isTrackUnlocked: (trackId) => trackId !== 'making-friends' };
  const app = await renderApp({ device: { ...createTestDevice(), entitlements } });
  await app.openTab('Learn');
  expect(screen.queryByText('Making Friends')).toBeNull();
});

test('a lesson cannot be completed before its last card', async () => {
  await openCard(lesson.cards.length - 2);
  expect(screen.queryByRole('button', { name: 'Complete lesson' })).toBeNull();
});

test('a citation opens the finding and its limits', async () => {
  const app = await openCard(1);
  await app.pressButton(/Sandstrom and Dunn, 2014/);
  expect(screen.getByText(getSource('sandstrom-2014').finding)).toBeOnTheScreen();
  expect(screen.getByText(getSource('sandstrom-2014').limits)).toBeOnTheScreen();
});

test('a wrong answer is explained and does not block completion', async () => {
  const app = await openLastCard();
  await app.pressButton(checkCard.choices.find((_, index) => index !== checkCard.answer));
  expect(screen.getByText(checkCard.explanation)).toBeOnTheScreen();
  await app.pressButton('Complete lesson');
  expect(screen.getByText('1 of 5 lessons done')).toBeOnTheScreen();
});

test('the first lesson is celebrated briefly', async () => {
  const app = await openLastCard();
  await app.pressButton('Complete lesson');
  expect(screen.getByText('New badge')).toBeOnTheScreen();
  await app.advanceTime(3000);
  expect(screen.queryByText('New badge')).toBeNull();
});

test('the next lesson opens on its first card', async () => {
  const app = await openLastCard();
  await app.pressButton('Complete lesson');
  await app.pressButton(/Start with what you share/);
  expect(screen.getByText(getLesson('start-with-what-you-share').cards[0].title)).toBeOnTheScreen();
});

test('going back after a lesson opened from Home leads to the track list', async () => {
  const app = await openLastCard();
  await app.pressButton('Complete lesson');
  await app.pressButton('Go back');
  expect(screen.getByText('1/5')).toBeOnTheScreen();
});

test('a failed completion is retried and pays once', async () => {
  const app = await openLastCard();
  app.database.failNextWrite();
  await app.pressButton('Complete lesson');
  await app.pressButton('Retry');
  await app.openTab('Home');
  expect(screen.getByText('20 / 50 XP')).toBeOnTheScreen();
});

test('a lesson that replaces the open one starts on its first card', async () => {
  const nextLesson = listTrackLessons(lesson.trackId)[1];
  const app = await renderApp({ data: { lessonProgress: buildLessonProgress([lesson.id]) } });
  await app.openTab('Learn');
  await app.pressButton(new RegExp(getTrack(lesson.trackId).title));
  const pressNextLesson = captureButtonPress(app, new RegExp(nextLesson.title));
  await app.pressButton(new RegExp(lesson.title));
  await app.pressButton('Next');
  await pressNextLesson();
  expect(screen.getByRole('heading', { name: nextLesson.cards[0].title })).toBeOnTheScreen();
});

test('closing a lesson while it is being completed stays on the screen below', async () => {
  const app = await openLastCard();
  const buttons = ['Complete lesson', 'Close'].map((name) => screen.getByRole('button', { name }));
  await act(async () => buttons.forEach(({ props }) => props.onClick({})));
  await app.advanceTime();
  expect(screen.getByRole('button', { name: 'Home' })).toBeSelected();
});

test('a reread on a day without XP says what would make the day count', async () => {
  const app = await renderApp({ data: { lessonProgress: buildLessonProgress([lesson.id]) } });
  await app.openTab('Learn');
  await app.pressButton(/First Words/);
  await app.pressButton(/A warm hello/);
  for (let index = 1; index < lesson.cards.length; index += 1) await app.pressButton('Next');
  await app.pressButton('Complete lesson');
  expect(screen.getByText(/would make today count/)).toBeOnTheScreen();
});
