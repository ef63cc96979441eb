import { expect } from './test';

/** A Friday morning in London. */
export const START_TIME = '2027-01-08T10:00:00Z';

/** Covered screens and other tabs stay in the DOM, so text is matched on the current screen only. */
export function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function pressButton(page, name) {
  return getButton(page, name).click();
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

/** Opens the app with a running clock that starts at `time`. */
export async function openApp(page, { query = '', time = START_TIME } = {}) {
  await page.clock.install({ time });
  await page.goto(`/${query}`);
}

/** Moves the clock to `time` while the app is in the background, then resumes it. */
export async function resumeAt(page, time) {
  await page.clock.setSystemTime(time);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

export async function completeOnboarding(page, { name = 'Sam', goal = 'General' } = {}) {
  await pressButton(page, 'Skip');
  await page.getByLabel('Name (optional)').fill(name);
  await pressButton(page, 'Continue');
  await page.getByRole('radio', { name: goal }).click();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Get started');
  await expect(getButton(page, 'Take it on')).toBeVisible();
}

/** Opens a fresh install and completes onboarding. Takes the options of both steps. */
export async function startAsNewLearner(page, options = {}) {
  await openApp(page, options);
  await completeOnboarding(page, options);
}

/** Steps through the open lesson and completes it. */
export async function finishLesson(page) {
  const cardCount = Number(await page.getByLabel('Lesson card').getAttribute('aria-valuemax'));
  for (let index = 1; index < cardCount; index += 1) await pressButton(page, 'Next');
  await pressButton(page, 'Complete lesson');
  await expect(getButton(page, 'Complete lesson')).toBeHidden();
}

export async function expectHomeXp(page, totalXp) {
  await openTab(page, 'Home');
  await expect(getVisibleText(page, new RegExp(`^${totalXp} / [\\d,]+ XP$`))).toBeVisible();
}
