import Clipboard from '@react-native-clipboard/clipboard';
import type { ClipboardService } from '../ClipboardService';

export function createNativeClipboardService(): ClipboardService {
  return { copyText: (text) => Clipboard.setString(text) };
}
