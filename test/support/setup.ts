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
// The native screen reports the end of its opening transition.
jest.mock('react-native-screens', () => {
  const { createElement, useEffect, useEffectEvent } = require('react');
  const screens = jest.requireActual('react-native-screens');

  function ScreenStackItem(props: { onAppear: () => void }) {
    const emitAppear = useEffectEvent(props.onAppear);
    useEffect(() => {
      setTimeout(() => emitAppear());
    }, []);
    return createElement(screens.ScreenStackItem, props);
  }

  return { ...screens, ScreenStackItem };
});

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
