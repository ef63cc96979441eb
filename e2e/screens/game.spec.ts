import { getVisibleText, pressButton, startAsNewLearner } from '../support/actions';
import { auditScreen, saveScreenshot } from '../support/auditScreen';
import {
  advanceGameTime,
  answerGameCards,
  dragGameCard,
  openGame,
  playGame,
  startGame,
} from '../support/gameActions';
import { expect, test } from '../support/test';

test.beforeEach(async ({ page }) => {
  await startAsNewLearner(page);
  await openGame(page);
});

test('a game in progress passes the audit', async ({ page }) => {
  await auditScreen(page, 'game-intro');
  await startGame(page);
  await auditScreen(page, 'game-card');
  await answerGameCards(page, 9);
  await advanceGameTime(page, 18);
  await expect(getVisibleText(page, '0:42')).toBeVisible();
  await pressButton(page, 'Pause');
  await auditScreen(page, 'game-paused');
  await pressButton(page, 'Resume');
  await answerGameCards(page, 1, { isCorrect: false });
  await advanceGameTime(page, 34);
  await expect(getVisibleText(page, '0:08')).toBeVisible();
  await auditScreen(page, 'game-missed');
  await dragGameCard(page, 60);
  await saveScreenshot(page, 'game-swipe');
});

test('game results pass the audit', async ({ page }) => {
  await playGame(page, { correctCount: 0 });
  await auditScreen(page, 'game-result-empty');
  await playGame(page, { correctCount: 11, missedCount: 3 });
  await auditScreen(page, 'game-result');
  await playGame(page, { correctCount: 12, missedCount: 1 });
  await auditScreen(page, 'game-result-capped');
});
