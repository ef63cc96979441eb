import {
  finishLesson,
  getButton,
  openApp,
  openTab,
  pressButton,
  startAsNewLearner,
} from '../support/actions';
import { auditScreen } from '../support/auditScreen';
import { expect, test } from '../support/test';

test('onboarding screens pass the audit', async ({ page }) => {
  await openApp(page);
  for (const cardName of ['learn', 'rehearse', 'reflect', 'name', 'goal']) {
    await expect(getButton(page, 'Continue')).toBeVisible();
    await auditScreen(page, `onboarding-${cardName}`);
    await pressButton(page, 'Continue');
  }
  await page.getByRole('switch').click();
  await auditScreen(page, 'onboarding-reminder');
  await pressButton(page, 'Get started');
  await expect(getButton(page, 'Take it on')).toBeVisible();
  await auditScreen(page, 'home-new');
});

test('lesson cards pass the audit', async ({ page }) => {
  await startAsNewLearner(page);
  await pressButton(page, /A warm hello/);
  await auditScreen(page, 'lesson-concept');
  await pressButton(page, 'Next');
  await auditScreen(page, 'lesson-why');
  await pressButton(page, /and its limits/);
  await auditScreen(page, 'lesson-source');
  await pressButton(page, 'Close sheet');
  await pressButton(page, 'Next');
  await auditScreen(page, 'lesson-example');
  await pressButton(page, 'Next');
  await pressButton(page, 'Next');
  await getButton(page, /^"/).first().click();
  await auditScreen(page, 'lesson-check');
});

test('track screens pass the audit', async ({ page }) => {
  await startAsNewLearner(page);
  await openTab(page, 'Learn');
  await auditScreen(page, 'learn-new');
  await pressButton(page, /First Words/);
  await pressButton(page, /A warm hello/);
  await finishLesson(page);
  await auditScreen(page, 'track');
});
