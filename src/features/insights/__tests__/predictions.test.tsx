import { screen } from '@testing-library/react-native';

import { buildDoneChallenge } from '../../../../test/activityRecords';
import { renderApp } from '../../../../test/renderApp';
import { addDays } from '../../../lib/dates';

const BETTER = { expectedComfort: 2, actualComfort: 4 };
const SAME = { expectedComfort: 3, actualComfort: 3 };
const WORSE = { expectedComfort: 3, actualComfort: 1 };

/** The journal stays empty, because predictions must show without any entries. */
async function openInsights(challenges) {
  const challengeDays = challenges.map((fields, index) =>
    buildDoneChallenge({ date: addDays('2026-12-01', index), ...fields }),
  );
  const app = await renderApp({ data: { challengeDays } });
  await app.openTab('Journal');
  await app.pressButton('Insights');
}

test.each([
  ['It went better than you feared 8 times in 11', [...Array(8).fill(BETTER), SAME, SAME, WORSE]],
  ['It went as you expected 2 times in 3', [SAME, SAME, BETTER]],
  ['It felt harder than you expected 2 times in 3', [WORSE, WORSE, BETTER]],
  ['It has been a mix so far', [BETTER, WORSE]],
  ['It went better than you feared the first time', [BETTER]],
  ['It felt harder than you expected the first time', [WORSE]],
])('the headline reads "%s"', async (headline, challenges) => {
  await openInsights(challenges);
  expect(screen.getByRole('heading', { name: headline })).toBeOnTheScreen();
});

test('the expected average is shown beside the actual average', async () => {
  await openInsights([BETTER, BETTER, SAME]);
  expect(screen.getByText('Expected').parent).toHaveTextContent(/2\.3/);
  expect(screen.getByText('Actual').parent).toHaveTextContent(/3\.7/);
});

test('the outcomes that the headline leaves out are counted', async () => {
  await openInsights([BETTER, BETTER, BETTER, SAME, SAME, WORSE]);
  expect(
    screen.getByText(/from 6 challenges\. It felt as expected twice, harder once\./),
  ).toBeOnTheScreen();
});

test('mostly worse outcomes come with encouragement', async () => {
  await openInsights([WORSE]);
  expect(screen.getByText('You still did it')).toBeOnTheScreen();
});

test('a challenge without both ratings is not a prediction', async () => {
  await openInsights([{ expectedComfort: 2 }, { actualComfort: 4 }]);
  expect(screen.queryByText('Expected')).toBeNull();
});
