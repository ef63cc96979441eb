import { Platform } from 'react-native';

const NativeDateTimeFormat = Intl.DateTimeFormat;

/** `version` is a string such as '18.1' on iOS and an API level on Android. */
export function mockPlatform(
  os: 'ios' | 'android',
  version: string | number = os === 'ios' ? '18.1' : 34,
): void {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

/** Changes the defaults of new `Intl` formatters. As on Hermes, `Date` keeps its zone. */
export function mockIntlDefaults({ timeZone = 'UTC', locale = 'en-GB' }): void {
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (locales, options) => new NativeDateTimeFormat(locales ?? locale, { timeZone, ...options }),
    );
}
