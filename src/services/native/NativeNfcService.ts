import { Platform } from 'react-native';
import NfcManager, {
  NfcAdapter,
  NfcError,
  NfcTech,
} from 'react-native-nfc-manager';
import type { NfcService } from '../NfcService';

/** Android's default is shorter than a card's RSA operation. */
const COMMAND_TIMEOUT_MS = 5000;

/** Unlike foreground dispatch, reader mode does not pause the activity when it finds a card. */
const ANDROID_READER_OPTIONS = {
  isReaderModeEnabled: true,
  readerModeFlags:
    NfcAdapter.FLAG_READER_NFC_A +
    NfcAdapter.FLAG_READER_NFC_B +
    NfcAdapter.FLAG_READER_SKIP_NDEF_CHECK,
};

export function createNativeNfcService(): NfcService {
  return {
    async getStatus() {
      if (!(await NfcManager.isSupported(NfcTech.IsoDep))) {
        return 'unsupported';
      }
      return (await NfcManager.isEnabled()) ? 'enabled' : 'disabled';
    },

    // Only Android reports `disabled`.
    async openSettings() {
      await NfcManager.goToNfcSetting();
    },

    async openSession(prompt) {
      await NfcManager.start();
      try {
        await NfcManager.requestTechnology(NfcTech.IsoDep, {
          ...ANDROID_READER_OPTIONS,
          alertMessage: prompt,
        });
      } catch (error) {
        if (error instanceof NfcError.UserCancel) {
          return false;
        }
        throw error;
      }
      if (Platform.OS === 'android') {
        await NfcManager.setTimeout(COMMAND_TIMEOUT_MS);
      }
      return true;
    },

    sendCommand: (command) => NfcManager.isoDepHandler.transceive(command),

    closeSession: () => NfcManager.cancelTechnologyRequest(),
  };
}
