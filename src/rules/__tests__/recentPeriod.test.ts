import { createFakeClock } from '../../../test/fakes/fakeClock';
import { getPeriodStart } from '../recentPeriod';

test.each([
  ['Europe/London', '2027-01-08T00:00:00.000Z'],
  ['America/Los_Angeles', '2027-01-08T08:00:00.000Z'],
  ['Asia/Kathmandu', '2027-01-07T18:15:00.000Z'],
])('a one-day period starts at midnight in %s', (zone, timestamp) => {
  const now = createFakeClock('2027-01-08T23:59:42.500', zone).getNow();
  expect(getPeriodStart(now, 1)).toEqual({ localDate: '2027-01-08', timestamp });
});

test('a longer period counts today as its last day', () => {
  const now = createFakeClock('2027-01-08T10:00', 'Asia/Tokyo').getNow();
  expect(getPeriodStart(now, 30)).toEqual({
    localDate: '2026-12-10',
    timestamp: '2026-12-09T15:00:00.000Z',
  });
});
