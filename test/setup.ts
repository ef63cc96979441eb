import * as fc from 'fast-check';
import { format } from 'node:util';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

fc.configureGlobal({ seed: 20270108, numRuns: 100 });

// The app never logs, and a library's warning points at a fault, so any output fails the test.
let consoleSpies = [];

beforeEach(() => {
  consoleSpies = ['log', 'info', 'debug', 'warn', 'error'].map((method) =>
    jest.spyOn(console, method).mockImplementation(),
  );
});

afterEach(() => {
  const messages = consoleSpies.flatMap((spy) => spy.mock.calls.map((args) => format(...args)));
  consoleSpies.forEach((spy) => spy.mockRestore());
  if (messages.length > 0) throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
});
