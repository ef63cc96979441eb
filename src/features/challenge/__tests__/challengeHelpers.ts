import { screen, within } from '@testing-library/react-native';

import { renderApp } from '../../../../test/renderApp';
import { findChallenge } from '../../../content/challenges';

export const EXPECTED_LABEL = 'How comfortable do you expect to feel?';
export const ACTUAL_LABEL = 'How comfortable did you feel?';
export const FEAR_LABEL = 'What do you fear might happen?';
export const NOTE_LABEL = 'Your note';

export async function openChallenge(options = {}) {
  const app = await renderApp(options);
  await app.pressButton('Take it on');
  return app;
}

export async function chooseComfort(app, scaleLabel, comfort) {
  const scale = within(screen.getByLabelText(scaleLabel));
  await app.user.press(scale.getByRole('radio', { name: new RegExp(`^${comfort},`) }));
  await app.advanceTime();
}

export function getStoredDay(app, date = '2027-01-08') {
  return app.database.queryRows('SELECT * FROM challenge_days WHERE date = ?', [date])[0];
}

export function getStoredChallenge(app, date = '2027-01-08') {
  return findChallenge(getStoredDay(app, date).challengeId);
}

export function listXpAmounts(app) {
  return app.database.queryRows('SELECT amount FROM xp_events').map(({ amount }) => amount);
}
