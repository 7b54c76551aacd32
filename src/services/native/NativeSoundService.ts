import { Platform } from 'react-native';
import Sound from 'react-native-sound';
import type { SoundService } from '../SoundService';

export function createNativeSoundService(): SoundService {
  return {
    playChime() {
      // This category follows silent mode, and does not interrupt other apps' audio.
      Sound.setCategory('Ambient');
      const directory =
        Platform.OS === 'android' ? 'asset:/sounds' : Sound.MAIN_BUNDLE;
      // After a failed load, `play` only calls its callback.
      const chime = new Sound('chime.wav', directory, () => {
        chime.play(() => chime.release());
      });
    },
  };
}
