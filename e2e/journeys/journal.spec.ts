import { expectHomeXp, getVisibleText, openTab, startAsNewLearner } from '../support/actions';
import {
  addReflection,
  deleteReflection,
  EMPTY_JOURNAL_MESSAGE,
  fillReflection,
  getReflection,
  saveReflection,
} from '../support/journalActions';
import { expect, test } from '../support/test';

test('check 7: journal cycle', async ({ page }) => {
  await startAsNewLearner(page);
  await openTab(page, 'Journal');
  await expect(getVisibleText(page, EMPTY_JOURNAL_MESSAGE)).toBeVisible();

  await addReflection(page, {
    wentWell: 'I asked about her dog.',
    comfort: 2,
    setting: 'date',
    date: '2027-01-05',
  });
  await expect(getReflection(page, 'I asked about her dog.')).toContainText('Uneasy · Date');
  await expect(getVisibleText(page, EMPTY_JOURNAL_MESSAGE)).toBeHidden();

  await getReflection(page, 'I asked about her dog.').click();
  await fillReflection(page, { wentWell: 'I asked about her cat.', comfort: 4 });
  await saveReflection(page);
  await expect(getReflection(page, 'I asked about her cat.')).toContainText('Comfortable · Date');
  await expect(getReflection(page, 'I asked about her dog.')).toBeHidden();

  await getReflection(page, 'I asked about her cat.').click();
  await deleteReflection(page);
  await expect(getVisibleText(page, EMPTY_JOURNAL_MESSAGE)).toBeVisible();
  await expectHomeXp(page, 0);
});
