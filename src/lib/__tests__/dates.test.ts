import {
  addDays,
  countDaysBetween,
  formatRelativeDate,
  getWeekStart,
  isValidLocalDate,
} from '../dates';

test('addDays crosses a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('countDaysBetween counts a daylight saving change as whole days', () => {
  expect(countDaysBetween('2027-11-06', '2027-11-08')).toBe(2);
});

test('getWeekStart maps a Sunday to the preceding Monday', () => {
  expect(getWeekStart('2027-01-10')).toBe('2027-01-04');
});

test.each(['2027-02-30', '2027-1-7', '20270107', '٢٠٢٧-٠١-٠٧'])(
  'isValidLocalDate rejects %s',
  (text) => {
    expect(isValidLocalDate(text)).toBe(false);
  },
);

test.each([
  ['2027-01-09', 'Today'],
  ['2027-01-08', 'Yesterday'],
  ['2027-01-07', 'Thursday 7 January'],
  ['2026-12-31', '31 December 2026'],
])('formatRelativeDate formats %s as "%s"', (date, expected) => {
  expect(formatRelativeDate(date, '2027-01-09')).toBe(expected);
});
