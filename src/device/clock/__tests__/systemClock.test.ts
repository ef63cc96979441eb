import { mockIntlDefaults } from '../../__tests__/mockPlatform';
import { systemClock } from '../systemClock';

function mockIntlOutput(format: () => string): void {
  jest.spyOn(Intl, 'DateTimeFormat').mockReturnValue({ format } as Intl.DateTimeFormat);
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-07T07:00:30Z') });
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test.each([
  ['America/Los_Angeles', '2027-01-06', '23:00'],
  ['America/Denver', '2027-01-07', '00:00'],
  ['Asia/Kathmandu', '2027-01-07', '12:45'],
  ['Pacific/Kiritimati', '2027-01-07', '21:00'],
])('getNow reads the wall clock in %s', (timeZone, localDate, localTime) => {
  mockIntlDefaults({ timeZone });
  expect(systemClock.getNow()).toEqual({
    timestamp: '2027-01-07T07:00:30.000Z',
    localDate,
    localTime,
  });
});

test.each(['ar-EG', 'fa-IR', 'th-TH'])('getNow is Gregorian with ASCII digits in %s', (locale) => {
  mockIntlDefaults({ timeZone: 'Africa/Cairo', locale });
  expect(systemClock.getNow()).toMatchObject({ localDate: '2027-01-07', localTime: '09:00' });
});

test('getNow follows a zone change that Date does not', () => {
  mockIntlDefaults({ timeZone: 'Asia/Tokyo' });
  systemClock.getNow();
  mockIntlDefaults({ timeZone: 'America/Los_Angeles' });
  expect(systemClock.getNow().localDate).toBe('2027-01-06');
});

test.each(['01/07/2570, 09:00', '01/07/2027, 09:00 PM', '٠١/٠٧/٢٠٢٧ ٠٩:٠٠', '13/45/2027, 09:00'])(
  'getNow falls back to Date when Intl returns %s',
  (formatted) => {
    mockIntlOutput(() => formatted);
    jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-60);
    expect(systemClock.getNow()).toMatchObject({ localDate: '2027-01-07', localTime: '08:00' });
  },
);

test('getNow falls back to Date when Intl throws', () => {
  mockIntlOutput(() => {
    throw new RangeError('Unknown time zone');
  });
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-60);
  expect(systemClock.getNow().localTime).toBe('08:00');
});
