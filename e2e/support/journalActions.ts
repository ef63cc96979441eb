import { getButton, pressButton } from './actions';
import { expect } from './test';

export const EMPTY_JOURNAL_MESSAGE = 'No reflections yet — write about your last conversation.';

export function getTextbox(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

/** `comfort` is 1 to 5. `question` is the label of the scale. */
export function chooseComfort(page, comfort, question = 'How comfortable did you feel?') {
  return page
    .getByRole('radiogroup', { name: question })
    .getByRole('radio', { name: new RegExp(`^${comfort},`) })
    .click();
}

/** Fills in the given fields of the open editor. `setting` is 'party' or 'Party'; `date` is ISO. */
export async function fillReflection(page, { wentWell, improve, who, comfort, setting, date }) {
  if (comfort !== undefined) await chooseComfort(page, comfort);
  if (wentWell !== undefined) await getTextbox(page, 'What went well').fill(wentWell);
  if (improve !== undefined) await getTextbox(page, 'What to improve').fill(improve);
  if (setting !== undefined) await page.getByRole('radio', { name: setting }).click();
  if (date !== undefined) await page.getByLabel('When was it?').fill(date);
  if (who !== undefined) await getTextbox(page, 'Who (optional)').fill(who);
}

export async function saveReflection(page) {
  await pressButton(page, 'Save');
  await expect(getButton(page, 'Save')).toBeHidden();
}

/** Starts and ends on the journal list. Takes the fields of `fillReflection`. */
export async function addReflection(page, fields = {}) {
  await pressButton(page, 'Add a reflection');
  await fillReflection(page, { wentWell: 'I said hello first.', comfort: 3, ...fields });
  await saveReflection(page);
}

/** The list row that contains `text`. */
export function getReflection(page, text) {
  return page.getByRole('button').filter({ hasText: text });
}

/** Deletes the entry that the editor shows. */
export async function deleteReflection(page) {
  await pressButton(page, 'Delete reflection');
  await pressButton(page, 'Delete');
  await expect(getButton(page, 'Save')).toBeHidden();
}

export function searchReflections(page, searchText) {
  return page.getByRole('searchbox', { name: 'Search reflections' }).fill(searchText);
}
