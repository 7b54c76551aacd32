import { Platform } from 'react-native';
import ScreenBrightness from 'react-native-screen-brightness';
import type { BrightnessService } from '../BrightnessService';

const MAX_LEVEL = 1;
const ANDROID_SYSTEM_LEVEL = -1;

async function getLevel(): Promise<number> {
  return Platform.OS === 'android'
    ? ANDROID_SYSTEM_LEVEL
    : ScreenBrightness.getBrightness();
}

/** Android overrides the app's window only, which needs no permission. */
function setLevel(level: number): Promise<number> {
  return Platform.OS === 'android'
    ? ScreenBrightness.setAppBrightness(level)
    : ScreenBrightness.setBrightness(level);
}

export function createNativeBrightnessService(): BrightnessService {
  let originalLevel: number | undefined;
  let queue = Promise.resolve();

  function enqueueChange(applyChange: () => Promise<void>): void {
    queue = queue.then(applyChange).catch(console.warn);
  }

  return {
    maximizeBrightness() {
      enqueueChange(async () => {
        originalLevel ??= await getLevel();
        await setLevel(MAX_LEVEL);
      });
    },

    restoreBrightness() {
      enqueueChange(async () => {
        if (originalLevel !== undefined) {
          await setLevel(originalLevel);
          originalLevel = undefined;
        }
      });
    },
  };
}
