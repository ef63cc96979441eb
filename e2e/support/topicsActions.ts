import { getButton, getVisibleText, openTab, pressButton } from './actions';
import { expect } from './test';

export async function openTopicGenerator(page) {
  await openTab(page, 'Practice');
  await pressButton(page, /^Topic generator/);
  await expect(getButton(page, 'Reshuffle')).toBeVisible();
}

/** One checkbox for each drawn topic, followed by those of topics starred in earlier draws. */
export function getStarCheckboxes(page) {
  return page.getByRole('checkbox', { name: /^Star / });
}

/** `eventType` is the visible label, such as "Conference". */
export async function drawTopics(page, { eventType, count }) {
  await page.getByRole('radio', { name: eventType }).click();
  const currentCount = parseInt(await getVisibleText(page, /^\d+ topics$/).textContent(), 10);
  for (let step = 0; step < Math.abs(count - currentCount); step += 1) {
    await pressButton(page, count > currentCount ? 'More topics' : 'Fewer topics');
  }
}

/** Stars the first `count` topics. */
export async function starTopics(page, count) {
  for (let index = 0; index < count; index += 1) await getStarCheckboxes(page).nth(index).click();
}

async function submitTextSheet(page, label, text) {
  await page.getByRole('textbox', { name: label }).fill(text);
  await pressButton(page, 'Save');
  await expect(getButton(page, 'Close sheet')).toBeHidden();
}

/** Saves the starred topics. Ends on the new list's pocket card. */
export async function savePrepList(page, name) {
  await pressButton(page, /^Save \d+ to a prep list$/);
  await submitTextSheet(page, 'List name', name);
  await expect(getButton(page, 'Rehearse')).toBeVisible();
}

/** Starts on any screen with the tab bar. Ends on the new list's pocket card. */
export async function createPrepList(
  page,
  { name = 'Expo', eventType = 'Conference', count = 7, starCount = 3 } = {},
) {
  await openTopicGenerator(page);
  await drawTopics(page, { eventType, count });
  await starTopics(page, starCount);
  await savePrepList(page, name);
}

export async function openPrepLists(page) {
  await openTab(page, 'Practice');
  await pressButton(page, /^Prep lists/);
  await expect(getButton(page, /^(New prep list|Find topics)$/)).toBeVisible();
}

/** Starts on the prep lists screen. */
export async function openPocketCard(page, name) {
  await getVisibleText(page, name).click();
  await expect(getButton(page, 'Rehearse')).toBeVisible();
}

export async function writeIntroduction(page, text) {
  await pressButton(page, /^(Add|Edit) your introduction/);
  await submitTextSheet(page, 'Introduction', text);
}

export async function writeNotes(page, text) {
  await pressButton(page, /^(Add|Edit) your notes/);
  await submitTextSheet(page, 'Notes', text);
}
