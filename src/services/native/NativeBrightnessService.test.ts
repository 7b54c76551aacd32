import { setImmediate as flushPromises } from 'node:timers/promises';
import { Platform } from 'react-native';
import ScreenBrightness from 'react-native-screen-brightness';
import { createNativeBrightnessService } from './NativeBrightnessService';

const ORIGINAL_LEVEL = 0.4;
let mockLevel: number;

jest.mock('react-native-screen-brightness', () => ({
  getBrightness: async () => mockLevel,
  setBrightness: async (level: number) => {
    mockLevel = level;
  },
  setAppBrightness: jest.fn(),
}));

beforeEach(() => {
  jest.restoreAllMocks();
  mockLevel = ORIGINAL_LEVEL;
});

it('sets the maximum level', async () => {
  createNativeBrightnessService().maximizeBrightness();
  await flushPromises();

  expect(mockLevel).toBe(1);
});

it('restores the original level after repeated calls that are still in progress', async () => {
  const brightness = createNativeBrightnessService();

  brightness.maximizeBrightness();
  brightness.maximizeBrightness();
  brightness.restoreBrightness();
  await flushPromises();

  expect(mockLevel).toBe(ORIGINAL_LEVEL);
});

it('keeps a level that the user set after the first restore', async () => {
  const brightness = createNativeBrightnessService();
  brightness.maximizeBrightness();
  brightness.restoreBrightness();
  await flushPromises();
  mockLevel = 0.7;

  brightness.restoreBrightness();
  await flushPromises();

  expect(mockLevel).toBe(0.7);
});

it('sets and removes a window override on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const brightness = createNativeBrightnessService();

  brightness.maximizeBrightness();
  brightness.restoreBrightness();
  await flushPromises();

  expect(jest.mocked(ScreenBrightness.setAppBrightness).mock.calls).toEqual([
    [1],
    [-1],
  ]);
});
