import { getButton, openTab, pressButton } from './actions';
import { chooseComfort, getTextbox } from './journalActions';
import { expect } from './test';

export async function openChallenge(page) {
  await openTab(page, 'Home');
  await pressButton(page, /^(Take it on|How did it go\?)$/);
}

/** Fills in the given fields of the open challenge. Comfort values are 1 to 5. */
export async function fillChallenge(page, { expectedComfort, fear, actualComfort, note }) {
  if (expectedComfort !== undefined) {
    await chooseComfort(page, expectedComfort, 'How comfortable do you expect to feel?');
  }
  if (fear !== undefined) await getTextbox(page, 'What do you fear might happen?').fill(fear);
  if (actualComfort !== undefined) await chooseComfort(page, actualComfort);
  if (note !== undefined) await getTextbox(page, 'Your note').fill(note);
}

/** Ends on the challenge's result. */
export async function markChallengeDone(page) {
  await pressButton(page, 'Mark as done');
  await expect(getButton(page, 'Reflect on this')).toBeVisible();
}

/** Starts on any tab and ends on Home. Takes the fields of `fillChallenge`. */
export async function completeChallenge(page, fields = {}) {
  await openChallenge(page);
  await fillChallenge(page, fields);
  await markChallengeDone(page);
  await pressButton(page, 'Go back');
}
