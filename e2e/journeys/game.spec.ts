import { listTrackLessons } from '../../src/content/lessons';
import { listTracks } from '../../src/content/tracks';
import {
  expectHomeXp,
  finishLesson,
  getVisibleText,
  openTab,
  pressButton,
  START_TIME,
  startAsNewLearner,
} from '../support/actions';
import { saveScreenshot } from '../support/auditScreen';
import {
  answerGameCards,
  dragGameCard,
  getGameCard,
  openGame,
  playGame,
  readGameQuestion,
  startGame,
  swipeWithMouse,
  swipeWithTouch,
} from '../support/gameActions';
import { expect, test } from '../support/test';

const HOUR_MS = 3_600_000;

async function finishTrackLessons(page, track, lessonCount) {
  await openTab(page, 'Learn');
  await page.getByRole('button', { name: track.title }).click();
  for (const lesson of listTrackLessons(track.id).slice(0, lessonCount)) {
    await page.getByRole('button', { name: lesson.title }).first().click();
    await finishLesson(page);
  }
  await pressButton(page, 'Go back');
}

/** With timers paused, the celebration that the game earns stays on screen. */
async function finishGameWithTimersPaused(page) {
  await expect(getVisibleText(page, /^New (badge|level)$/)).toBeHidden();
  await page.clock.setSystemTime(START_TIME);
  await page.clock.pauseAt(Date.parse(START_TIME) + HOUR_MS);
}

async function readCardLeft(page) {
  return Math.round((await getGameCard(page).boundingBox()).x);
}

test.beforeEach(({ page }) => startAsNewLearner(page));

test('check 10: level threshold', async ({ page }) => {
  await finishTrackLessons(page, listTracks()[0], 5);
  await finishTrackLessons(page, listTracks()[1], 4);
  await openGame(page);
  await playGame(page, { correctCount: 19 });
  await pressButton(page, 'Done');
  await expectHomeXp(page, 199);
  await expect(getVisibleText(page, 'Level 2')).toBeVisible();

  await openGame(page);
  await startGame(page);
  await answerGameCards(page, 1);
  await finishGameWithTimersPaused(page);
  await expect(getVisibleText(page, 'You reached level 3')).toBeVisible();
  await page.clock.resume();
  await saveScreenshot(page, 'level-celebration');
  await pressButton(page, 'Done');
  await expectHomeXp(page, 200);
  await expect(getVisibleText(page, 'Level 3')).toBeVisible();
});

test('check 12: game daily cap', async ({ page }) => {
  await openGame(page);
  for (const expectedXp of [15, 5, 0]) {
    await playGame(page, { correctCount: 15 });
    await expect(page.getByLabel('Score: 15 of 15')).toBeVisible();
    await expect(getVisibleText(page, `+${expectedXp} XP`)).toBeVisible();
  }
  await pressButton(page, 'Done');
  await expectHomeXp(page, 20);
});

test.describe('swiping', () => {
  test.beforeEach(async ({ page }) => {
    await openGame(page);
    await startGame(page);
  });

  for (const [pointerName, swipeCard] of [
    ['mouse', swipeWithMouse],
    ['touch', swipeWithTouch],
  ]) {
    test(`a ${pointerName} swipe answers open to the right and closed to the left`, async ({
      page,
    }) => {
      for (const [distance, swipedAnswer] of [
        [160, 'open'],
        [-160, 'closed'],
      ]) {
        const { text, answer } = await readGameQuestion(page);
        await swipeCard(page, distance);

        const verdict = answer === swipedAnswer ? 'Yes' : 'Not quite';
        await expect(getGameCard(page)).not.toHaveAccessibleName(text);
        await expect(getVisibleText(page, `${verdict}, the last one was ${answer}`)).toBeVisible();
      }
    });
  }

  test('a short drag springs back without answering', async ({ page }) => {
    const restingLeft = await readCardLeft(page);
    await dragGameCard(page, 30);
    await expect.poll(() => readCardLeft(page)).toBeGreaterThan(restingLeft);
    await page.mouse.up();

    await expect.poll(() => readCardLeft(page)).toBe(restingLeft);
    await expect(getVisibleText(page, 'Swipe, or use the buttons')).toBeVisible();
  });
});
