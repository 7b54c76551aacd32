import { format } from 'node:util';

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock')
);
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);

// React Native's fetch classes replace Node's.
const { Headers, Request, Response } = jest.requireActual('whatwg-fetch');
Object.assign(globalThis, { Headers, Request, Response });

// A warning or an error on the console fails its test.
const consoleMessages: string[] = [];
beforeEach(() => {
  for (const level of ['warn', 'error'] as const) {
    console[level] = (...values: unknown[]) => {
      consoleMessages.push(format(...values));
    };
  }
});
afterEach(() => {
  expect(consoleMessages.splice(0)).toEqual([]);
});
