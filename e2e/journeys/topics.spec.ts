import topics from '../../assets/content/topics.json';
import { getButton, getVisibleText, pressButton, startAsNewLearner } from '../support/actions';
import { expect, test } from '../support/test';
import {
  createPrepList,
  drawTopics,
  getStarCheckboxes,
  openPocketCard,
  openPrepLists,
  openTopicGenerator,
  savePrepList,
  starTopics,
} from '../support/topicsActions';

/** The part of a small phone's screen that remains above the keyboard. */
const KEYBOARD_VIEWPORT = { width: 320, height: 320 };

async function listShownTopics(page) {
  const labels = await getStarCheckboxes(page).evaluateAll((checkboxes) =>
    checkboxes.map((checkbox) => checkbox.ariaLabel),
  );
  return labels.map((label) => topics.find(({ text }) => label === `Star ${text}`));
}

test.beforeEach(({ page }) => startAsNewLearner(page));

test('check 9: topic generator', async ({ page }) => {
  await openTopicGenerator(page);
  await drawTopics(page, { eventType: 'Conference', count: 7 });
  await expect(getStarCheckboxes(page)).toHaveCount(7);
  const shownTopics = await listShownTopics(page);
  expect(new Set(shownTopics).size).toBe(7);
  for (const { eventTypes } of shownTopics) expect(eventTypes).toContain('conference');

  await starTopics(page, 3);
  await savePrepList(page, 'Expo');
  await page.reload();

  await openPrepLists(page);
  await expect(getButton(page, 'Expo Conference · 3 topics')).toBeVisible();
  await openPocketCard(page, 'Expo');
  await expect(page.getByRole('group', { name: /Follow up:/ })).toContainText(
    shownTopics.slice(0, 3).map(({ starter }) => starter),
  );
});

test('2,000 characters of notes can be saved above the keyboard of a small phone', async ({
  page,
}) => {
  const notes = 'Remember. '.repeat(199) + 'Last word.';
  await createPrepList(page);
  await pressButton(page, /^Add your notes/);
  await page.setViewportSize(KEYBOARD_VIEWPORT);
  await page.getByRole('textbox', { name: 'Notes' }).fill(notes);
  await expect(page.getByRole('textbox', { name: 'Notes' })).toBeInViewport({ ratio: 1 });
  await pressButton(page, 'Save');
  await expect(getButton(page, 'Close sheet')).toBeHidden();
  await expect(getVisibleText(page, notes)).toBeVisible();
});

test('a double tap on Save stores one list', async ({ page }) => {
  await openTopicGenerator(page);
  await starTopics(page, 1);
  await pressButton(page, 'Save 1 to a prep list');
  await page.getByRole('textbox', { name: 'List name' }).fill('Expo');
  await getButton(page, 'Save').dblclick();
  await expect(getVisibleText(page, 'Saved to your prep lists')).toBeVisible();
  await page.reload();
  await openPrepLists(page);
  await expect(getButton(page, 'Options for Expo')).toHaveCount(1);
});
