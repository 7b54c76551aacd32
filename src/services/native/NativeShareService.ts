import { fromByteArray } from 'base64-js';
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
    async shareCsv(content, fileName) {
      await Share.open({
        // Unlike `url` and `filename`, the lists give a file the same name on both platforms.
        urls: [
          `data:text/csv;base64,${fromByteArray(new Uint8Array(content))}`,
        ],
        filenames: [`${fileName}.csv`],
        type: 'text/csv',
        // The library's Android file provider serves only the internal cache directory.
        useInternalStorage: true,
        failOnCancel: false,
      });
    },
    async shareText(message) {
      await Share.open({ message, failOnCancel: false });
    },
  };
}
