import {
  expectHomeXp,
  getButton,
  getVisibleText,
  openTab,
  pressButton,
  resumeAt,
  startAsNewLearner,
} from '../support/actions';
import {
  completeChallenge,
  fillChallenge,
  markChallengeDone,
  openChallenge,
} from '../support/challengeActions';
import { getReflection, getTextbox, saveReflection } from '../support/journalActions';
import { expect, test } from '../support/test';

async function startDayThreeOfStreak(page) {
  await startAsNewLearner(page);
  await completeChallenge(page);
  await resumeAt(page, '2027-01-09T10:00:00Z');
  await completeChallenge(page);
  await resumeAt(page, '2027-01-10T10:00:00Z');
  await expect(getButton(page, 'Take it on')).toBeVisible();
  await expect(page.getByLabel('Streak: 2 days')).toBeVisible();
}

test('check 6: streak across days, with activity on day 3', async ({ page }) => {
  await startDayThreeOfStreak(page);
  await completeChallenge(page);
  await expect(page.getByLabel('Streak: 3 days')).toBeVisible();
});

test('check 6: streak across days, without activity on day 3', async ({ page }) => {
  await startDayThreeOfStreak(page);
  await resumeAt(page, '2027-01-11T10:00:00Z');
  await expect(page.getByLabel('Streak: 0 days')).toBeVisible();
});

test('a prediction survives a restart, is checked and becomes a reflection', async ({ page }) => {
  await startAsNewLearner(page);
  await openChallenge(page);
  await fillChallenge(page, { expectedComfort: 2, fear: 'I will freeze.' });
  await pressButton(page, 'Go back');
  await expect(getButton(page, 'How did it go?')).toBeVisible();

  await page.reload();
  await openChallenge(page);
  await expect(getTextbox(page, 'What do you fear might happen?')).toHaveValue('I will freeze.');
  await fillChallenge(page, { actualComfort: 4, note: 'We talked for five minutes.' });
  await markChallengeDone(page);
  await expect(getVisibleText(page, 'It felt better than you expected')).toBeVisible();

  await pressButton(page, 'Reflect on this');
  await saveReflection(page);
  await pressButton(page, 'Go back');
  await expectHomeXp(page, 25);
  await openTab(page, 'Journal');
  await expect(getReflection(page, 'We talked for five minutes.')).toContainText('Comfortable');
});

test('opened at 23:59 and done at 00:01, neither day is marked', async ({ page }) => {
  await startAsNewLearner(page);
  await openChallenge(page);
  await resumeAt(page, '2027-01-08T23:59:00Z');
  await fillChallenge(page, { note: 'Just before midnight.' });
  await page.clock.setSystemTime('2027-01-09T00:01:00Z');
  await pressButton(page, 'Mark as done');
  await expect(getVisibleText(page, /counts only on its own day, so/)).toBeVisible();
  await expect(getVisibleText(page, 'Just before midnight.')).toBeVisible();

  await pressButton(page, "See today's challenge");
  await expect(getTextbox(page, 'Your note')).toHaveValue('');
  await pressButton(page, 'Go back');
  await expectHomeXp(page, 0);
});

test.describe('with the ar-EG locale', () => {
  test.use({ locale: 'ar-EG', timezoneId: 'Africa/Cairo' });

  test('two consecutive days make a streak', async ({ page }) => {
    await startAsNewLearner(page, { time: '2027-01-07T09:00:00+02:00' });
    await completeChallenge(page);
    await resumeAt(page, '2027-01-08T00:30:00+02:00');
    await completeChallenge(page);
    await expect(page.getByLabel('Streak: 2 days')).toBeVisible();
  });
});
