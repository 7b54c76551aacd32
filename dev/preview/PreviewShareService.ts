import { toPng } from 'html-to-image';
import type { ShareService } from '../../src/services/ShareService';

function downloadFile(href: string, fileName: string): void {
  Object.assign(document.createElement('a'), {
    href,
    download: fileName,
  }).click();
}

/** Downloads files, and copies text to the clipboard. */
export const previewShareService: ShareService = {
  async shareViewAsImage(view, fileName) {
    // In react-native-web, the ref of a View is its element.
    const href = await toPng(view as unknown as HTMLElement, { pixelRatio: 2 });
    downloadFile(href, `${fileName}.png`);
  },
  async shareCsv(content, fileName) {
    downloadFile(URL.createObjectURL(new Blob([content])), `${fileName}.csv`);
  },
  shareText: (text) => navigator.clipboard.writeText(text),
};
