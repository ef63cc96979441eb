import { getVisibleText, pressButton, resumeAt, startAsNewLearner } from '../support/actions';
import { auditScreen } from '../support/auditScreen';
import {
  completeChallenge,
  fillChallenge,
  markChallengeDone,
  openChallenge,
} from '../support/challengeActions';
import { expect, test } from '../support/test';

const FEAR = "They'll think I'm odd for speaking to them.";
const NOTE = 'She smiled and told me about her allotment.';

test('an open challenge and its result pass the audit', async ({ page }) => {
  await startAsNewLearner(page);
  await openChallenge(page);
  await auditScreen(page, 'challenge');
  await fillChallenge(page, { expectedComfort: 2, fear: FEAR, actualComfort: 4, note: NOTE });
  await auditScreen(page, 'challenge-filled');
  await markChallengeDone(page);
  await auditScreen(page, 'challenge-better');
});

test('the other results pass the audit', async ({ page }) => {
  await startAsNewLearner(page);
  await openChallenge(page);
  await markChallengeDone(page);
  await auditScreen(page, 'challenge-done');

  await resumeAt(page, '2027-01-09T10:00:00Z');
  await fillChallenge(page, { expectedComfort: 5, fear: FEAR, actualComfort: 1 });
  await markChallengeDone(page);
  await auditScreen(page, 'challenge-worse');
});

test('a challenge left open across midnight passes the audit', async ({ page }) => {
  await startAsNewLearner(page);
  await openChallenge(page);
  await fillChallenge(page, { note: NOTE });
  await fillChallenge(page, { actualComfort: 3 });
  await resumeAt(page, '2027-01-09T00:01:00Z');
  await expect(getVisibleText(page, 'The day has changed')).toBeInViewport();
  await auditScreen(page, 'challenge-day-changed');
  await markChallengeDone(page);
  await auditScreen(page, 'challenge-expired');
});

test('past challenges pass the audit', async ({ page }) => {
  await startAsNewLearner(page);
  await openChallenge(page);
  await pressButton(page, 'Past challenges');
  await expect(getVisibleText(page, 'Your challenges will collect here')).toBeVisible();
  await auditScreen(page, 'challenge-history-empty');
  await pressButton(page, "Back to today's challenge");
  await pressButton(page, 'Go back');

  await resumeAt(page, '2027-01-09T10:00:00Z');
  await completeChallenge(page, { expectedComfort: 2, fear: FEAR, actualComfort: 4, note: NOTE });
  await resumeAt(page, '2027-01-10T10:00:00Z');
  await openChallenge(page);
  await markChallengeDone(page);
  await pressButton(page, 'Past challenges');
  await expect(getVisibleText(page, NOTE)).toBeVisible();
  await auditScreen(page, 'challenge-history');
});
