import { screen } from '@testing-library/react-native';

import { buildDoneChallenge } from '../../../../test/activityRecords';
import { scrollToRow } from '../../../../test/actions/scrollToRow';
import { addDays } from '../../../lib/dates';
import { getStoredChallenge, openChallenge } from './challengeHelpers';

const DAY_NOT_DONE = buildDoneChallenge({ date: '2027-01-07', done: false, doneAt: null });

async function openHistory(challengeDays) {
  const app = await openChallenge({ data: { challengeDays } });
  await app.pressButton('Past challenges');
  return app;
}

test("an empty history leads back to today's challenge", async () => {
  const app = await openHistory([]);
  await app.pressButton("Back to today's challenge");
  expect(screen.getByRole('button', { name: 'Mark as done' })).toBeOnTheScreen();
});

test('a done day shows the version that was chosen', async () => {
  const app = await openHistory([buildDoneChallenge({ date: '2027-01-07', isGentler: true })]);
  expect(screen.getByText(getStoredChallenge(app, '2027-01-07').gentler)).toBeOnTheScreen();
  expect(screen.getByText('Done')).toBeOnTheScreen();
});

test('a day that was not done shows only its date and task', async () => {
  const app = await openHistory([DAY_NOT_DONE]);
  const { text } = getStoredChallenge(app, '2027-01-07');
  expect(screen.getByTestId('paged-list')).toHaveTextContent(`Yesterday${text}`);
});

test('past days have no controls', async () => {
  await openHistory([DAY_NOT_DONE]);
  expect(screen.getByRole('button')).toHaveAccessibleName('Go back');
});

test('scrolling loads older days', async () => {
  const app = await openHistory(
    Array.from({ length: 50 }, (_, index) =>
      buildDoneChallenge({ date: addDays('2027-01-07', -index), note: `Note ${index}` }),
    ),
  );
  await scrollToRow(app, 45);
  expect(screen.getByText('Note 49')).toBeOnTheScreen();
});
