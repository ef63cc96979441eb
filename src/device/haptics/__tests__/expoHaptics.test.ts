import { impactAsync, notificationAsync, selectionAsync } from 'expo-haptics';

import { expoHaptics } from '../expoHaptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn().mockResolvedValue(undefined),
  notificationAsync: jest.fn().mockResolvedValue(undefined),
  selectionAsync: jest.fn().mockResolvedValue(undefined),
}));

test.each([
  ['selection', selectionAsync, []],
  ['correct', impactAsync, ['light']],
  ['incorrect', notificationAsync, ['warning']],
  ['achievement', notificationAsync, ['success']],
] as const)('playEffect plays %s', (effect, libraryFunction, expectedArguments) => {
  expoHaptics.playEffect(effect);
  expect(libraryFunction).toHaveBeenLastCalledWith(...expectedArguments);
});

test('playEffect handles a native rejection', async () => {
  const rejection = Promise.reject(new Error('Cannot convert the argument to ImpactStyle'));
  const catchSpy = jest.spyOn(rejection, 'catch');
  jest.mocked(impactAsync).mockReturnValueOnce(rejection);

  expoHaptics.playEffect('correct');

  await expect(catchSpy.mock.results[0]?.value).resolves.toBeUndefined();
});
