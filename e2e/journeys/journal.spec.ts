import { readFileSync } from 'node:fs';

import {
  expectHomeXp,
  getButton,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
  startAsNewLearner,
} from '../support/actions';
import { saveScreenshot } from '../support/auditScreen';
import {
  addReflection,
  deleteReflection,
  EMPTY_JOURNAL_MESSAGE,
  fillReflection,
  getReflection,
  getTextbox,
  saveReflection,
  searchReflections,
} from '../support/journalActions';
import { exportData, openSettings } from '../support/settingsActions';
import { expect, test } from '../support/test';

const SMALL_PHONE = { width: 320, height: 568 };
const SMALL_PHONE_ABOVE_KEYBOARD = { width: 320, height: 308 };

async function openEmptyJournal(page, options = {}) {
  await startAsNewLearner(page, options);
  await openTab(page, 'Journal');
}

async function reloadJournal(page) {
  await page.reload();
  await openTab(page, 'Journal');
}

/** On a phone a tap leaves the focus in the text input, whereas a browser's click moves it. */
function tapWithoutBlur(locator) {
  return locator.dispatchEvent('click');
}

test('check 7: journal cycle', async ({ page }) => {
  await openEmptyJournal(page);
  await expect(getVisibleText(page, EMPTY_JOURNAL_MESSAGE)).toBeVisible();

  await addReflection(page, { wentWell: 'I asked about her dog.', comfort: 2, setting: 'party' });
  await expect(getReflection(page, 'I asked about her dog.')).toContainText('Uneasy · Party');
  await expect(getVisibleText(page, EMPTY_JOURNAL_MESSAGE)).toBeHidden();

  await getReflection(page, 'I asked about her dog.').click();
  await fillReflection(page, { wentWell: 'I asked about her cat.', comfort: 4 });
  await saveReflection(page);
  await expect(getReflection(page, 'I asked about her cat.')).toContainText('Comfortable · Party');
  await expect(getReflection(page, 'I asked about her dog.')).toBeHidden();

  await getReflection(page, 'I asked about her cat.').click();
  await deleteReflection(page);
  await expect(getVisibleText(page, EMPTY_JOURNAL_MESSAGE)).toBeVisible();
  await expectHomeXp(page, 0);
});

test('500 typed characters are offered again after the app is killed', async ({ page }) => {
  const text = 'Five '.repeat(100);
  await openEmptyJournal(page);
  await pressButton(page, 'Add a reflection');
  await fillReflection(page, { wentWell: text });
  // Autosave changes nothing on screen, so there is no element to wait for.
  await page.waitForTimeout(3000);

  await reloadJournal(page);
  await pressButton(page, /^Continue your draft/);
  await expect(getTextbox(page, 'What went well')).toHaveValue(text);
});

test('special characters are found and come back exactly after a restart', async ({ page }) => {
  const text = `"It's 100%" <b>a_b</b>'); --\n👩🏽‍🤝‍👨🏻 مرحبا שלום`;
  await openEmptyJournal(page);
  await addReflection(page, { wentWell: text });
  await addReflection(page, { wentWell: 'Plain words' });

  await reloadJournal(page);
  await searchReflections(page, 'مرحبا %');
  await expect(getReflection(page, 'Plain words')).toBeHidden();
  await getReflection(page, 'مرحبا').click();
  await expect(getTextbox(page, 'What went well')).toHaveValue(text);
});

test('saving an old entry keeps the scroll position in a long list', async ({ page }) => {
  await openApp(page, { query: '?sample=regular' });
  await openTab(page, 'Journal');
  const oldEntry = getReflection(page, /^\d December 2026/).first();
  await expect(async () => {
    await page.getByTestId('paged-list').evaluate((list) => (list.scrollTop += 500));
    await expect(oldEntry).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 30_000 });

  await oldEntry.click();
  await fillReflection(page, { wentWell: 'Edited a month later.' });
  await saveReflection(page);
  await expect(getReflection(page, 'Edited a month later.')).toBeInViewport();
});

test.describe('on a small phone', () => {
  test.use({ viewport: SMALL_PHONE });

  for (const label of ['What to improve', 'Who (optional)']) {
    test(`"${label}" with 2,000 characters and Save stay above the keyboard`, async ({ page }) => {
      await openEmptyJournal(page);
      await pressButton(page, 'Add a reflection');
      await fillReflection(page, { comfort: 3, wentWell: 'I stayed to the end.' });
      await getTextbox(page, label).fill('word '.repeat(399));
      await page.setViewportSize(SMALL_PHONE_ABOVE_KEYBOARD);
      await expect(getTextbox(page, label)).toBeInViewport({ ratio: 1 });

      await page.keyboard.type('ends.');
      await expect(getButton(page, 'Save')).toBeInViewport({ ratio: 1 });
      await saveScreenshot(page, 'journal-editor-keyboard');
      await saveReflection(page);
    });
  }

  test('an error above the visible fields is scrolled into view', async ({ page }) => {
    await openEmptyJournal(page);
    await pressButton(page, 'Add a reflection');
    await fillReflection(page, { wentWell: 'I said hello.', who: 'Priya' });
    await expect(getTextbox(page, 'Who (optional)')).toBeInViewport({ ratio: 1 });
    await tapWithoutBlur(getButton(page, 'Save'));
    await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
  });

  test('an error below the visible fields is scrolled into view', async ({ page }) => {
    await openEmptyJournal(page);
    await pressButton(page, 'Add a reflection');
    await fillReflection(page, { wentWell: 'I said hello.', who: 'x'.repeat(2001) });
    await fillReflection(page, { comfort: 3 });
    await expect(page.getByRole('alert')).not.toBeInViewport();
    await pressButton(page, 'Save');
    await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
  });
});

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('an entry dated 2027-01-07 shows 7 January', async ({ page }) => {
    await openEmptyJournal(page, { time: '2027-01-12T10:00:00-08:00' });
    await addReflection(page, { date: '2027-01-07' });
    await expect(getVisibleText(page, 'Thursday 7 January')).toBeVisible();
  });

  test('an evening entry defaults to the local date', async ({ page }) => {
    await openEmptyJournal(page, { time: '2027-01-07T22:00:00-08:00' });
    await pressButton(page, 'Add a reflection');
    await expect(page.getByLabel('When was it?')).toHaveValue('2027-01-07');
  });
});

test.describe('with the ar-EG locale', () => {
  test.use({ locale: 'ar-EG', timezoneId: 'Africa/Cairo' });

  test('dates and times are stored as 2027-01-07 and 09:00', async ({ page }) => {
    await openEmptyJournal(page, { time: '2027-01-07T09:00:00+02:00' });
    await addReflection(page);
    await openSettings(page);
    await page.getByRole('switch', { name: 'Daily reminder' }).click();
    await expect(page.getByLabel('Reminder time')).toBeVisible();

    const exportedJson = readFileSync(await exportData(page), 'utf8');
    expect(exportedJson).toMatch(/"date":\s*"2027-01-07",\s*"setting"/);
    expect(exportedJson).toMatch(/"localDate":\s*"2027-01-07"/);
    expect(exportedJson).toMatch(/"reminderTime":\s*"09:00"/);
  });
});
