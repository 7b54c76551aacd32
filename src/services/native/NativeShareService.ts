import Share from 'react-native-share';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import type { ShareService } from '../ShareService';

/** On Android, `Share.open` resolves before the chosen app has read the file. */
const FILE_RETENTION_MS = 60_000;

export function createNativeShareService(): ShareService {
  return {
    async shareViewAsImage(view, fileName) {
      const url = await captureRef(view, { format: 'png', fileName });
      try {
        await Share.open({ url, type: 'image/png', failOnCancel: false });
      } finally {
        setTimeout(() => releaseCapture(url), FILE_RETENTION_MS);
      }
    },
  };
}
