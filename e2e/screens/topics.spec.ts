import { getButton, getVisibleText, pressButton, startAsNewLearner } from '../support/actions';
import { auditScreen } from '../support/auditScreen';
import { expect, test } from '../support/test';
import {
  createPrepList,
  drawTopics,
  getStarCheckboxes,
  openPrepLists,
  openTopicGenerator,
  starTopics,
  writeIntroduction,
  writeNotes,
} from '../support/topicsActions';

const LONGEST_NAME = "Aunt Wilhelmina's ninetieth birthday tea";

test.beforeEach(({ page }) => startAsNewLearner(page));

test('the topic generator passes the audit', async ({ page }) => {
  await openTopicGenerator(page);
  await page.getByRole('button', { expanded: false }).first().click();
  await auditScreen(page, 'topics-expanded');
  await drawTopics(page, { eventType: 'Conference', count: 7 });
  await starTopics(page, 3);
  await auditScreen(page, 'topics');
  await drawTopics(page, { eventType: 'Conference', count: 3 });
  await pressButton(page, 'Reshuffle');
  await getStarCheckboxes(page).last().scrollIntoViewIfNeeded();
  await auditScreen(page, 'topics-starred-earlier');
});

test('the sheets of the topic generator pass the audit', async ({ page }) => {
  await openTopicGenerator(page);
  await starTopics(page, 2);
  await pressButton(page, 'Go back');
  await auditScreen(page, 'topics-unsaved');
  await pressButton(page, 'Stay here');
  await pressButton(page, 'Save 2 to a prep list');
  await pressButton(page, 'Save');
  await auditScreen(page, 'topics-name-error');
});

test('the pocket card passes the audit', async ({ page }) => {
  await createPrepList(page);
  await expect(getVisibleText(page, 'Saved to your prep lists')).toBeHidden();
  await auditScreen(page, 'pocket-card-new');
  await writeIntroduction(page, "I'm Sam. I help libraries choose their software.");
  await auditScreen(page, 'pocket-card');
  await writeNotes(page, 'Find Priya after her talk at two.');
  await getVisibleText(page, 'Ways to leave politely').evaluate((heading) =>
    heading.scrollIntoView(),
  );
  await auditScreen(page, 'pocket-card-end');
  await pressButton(page, 'Edit your notes');
  await page.getByRole('textbox', { name: 'Notes' }).fill('Ask about the workshop.');
  await pressButton(page, 'Close sheet');
  await auditScreen(page, 'pocket-card-unsaved-notes');
});

test('the prep lists pass the audit', async ({ page }) => {
  await openPrepLists(page);
  await auditScreen(page, 'prep-lists-empty');
  await pressButton(page, 'Go back');
  await createPrepList(page, { name: LONGEST_NAME, eventType: 'Family' });
  await expect(getVisibleText(page, 'Saved to your prep lists')).toBeHidden();
  await auditScreen(page, 'pocket-card-long-name');
  await pressButton(page, 'Go back');
  await createPrepList(page);
  await pressButton(page, 'Go back');
  await openPrepLists(page);
  await pressButton(page, 'Options for Expo');
  await expect(getVisibleText(page, 'Saved to your prep lists')).toBeHidden();
  await auditScreen(page, 'prep-lists');
  await pressButton(page, 'Delete');
  await expect(getButton(page, 'Delete list')).toBeVisible();
  await auditScreen(page, 'prep-lists-delete');
});
