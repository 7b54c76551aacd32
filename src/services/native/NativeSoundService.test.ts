import { setImmediate as flushPromises } from 'node:timers/promises';
import { NativeModules, Platform } from 'react-native';
import { createNativeSoundService } from './NativeSoundService';

jest.mock('react-native-sound', () => {
  require('react-native').NativeModules.RNSound = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getDirectories: () => ({ MainBundlePath: '/Jikapay.app' }),
    setCategory: jest.fn(),
    prepare: jest.fn((_path, _key, _options, onLoad) =>
      process.nextTick(onLoad, null, {})
    ),
    play: jest.fn((_key, onEnd) => onEnd(true)),
    release: jest.fn(),
  };
  return jest.requireActual('react-native-sound');
});

const { RNSound } = NativeModules;

async function playChime(): Promise<void> {
  createNativeSoundService().playChime();
  await flushPromises();
}

beforeEach(jest.clearAllMocks);

it.each([
  ['ios', '/Jikapay.app/chime.wav'],
  ['android', 'asset:/sounds/chime.wav'],
] as const)('plays the bundled file on %s', async (platform, expectedPath) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await playChime();

  expect(RNSound.prepare.mock.lastCall[0]).toBe(expectedPath);
  expect(RNSound.play).toHaveBeenCalledTimes(1);
});

it('follows silent mode', async () => {
  await playChime();

  expect(RNSound.setCategory).toHaveBeenCalledWith('Ambient', false);
});

it('frees the player when the chime ends', async () => {
  await playChime();

  expect(RNSound.release).toHaveBeenCalledTimes(1);
});
