import type { ExpoConfig } from 'expo/config';

import { createProjectCopy, type ProjectCopy } from './projectCopy';

let project: ProjectCopy;
let config: ExpoConfig;

beforeAll(() => {
  project = createProjectCopy();
  config = JSON.parse(project.runExpo('config', '--type', 'introspect', '--json'));
});

afterAll(() => project.deleteCopy());

test('both platforms use the same application id', () => {
  expect(config).toMatchObject({
    ios: { bundleIdentifier: 'app.thaw.mobile' },
    android: { package: 'app.thaw.mobile' },
  });
});

test('iOS has no entitlements, including push and iCloud', () => {
  expect(config.ios?.entitlements).toEqual({});
});

test('iOS has usage descriptions only for on-device speech', () => {
  const usageDescriptions = Object.entries(config.ios?.infoPlist ?? {}).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );
  expect(Object.fromEntries(usageDescriptions)).toEqual({
    NSMicrophoneUsageDescription: expect.stringContaining('on this device'),
    NSSpeechRecognitionUsageDescription: expect.stringContaining('on this device'),
  });
});

test.each(['UIBackgroundModes', 'UIFileSharingEnabled', 'LSSupportsOpeningDocumentsInPlace'])(
  'Info.plist does not set %s',
  (key) => {
    expect(config.ios?.infoPlist).not.toHaveProperty(key);
  },
);

test.each(['ios', 'android'] as const)('%s has no Firebase configuration', (platform) => {
  expect(config[platform]).not.toHaveProperty('googleServicesFile');
});
