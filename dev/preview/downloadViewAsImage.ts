import { toPng } from 'html-to-image';
import type { View } from 'react-native';

export async function downloadViewAsImage(
  view: View,
  fileName: string
): Promise<void> {
  // In react-native-web, the ref of a View is its element.
  const href = await toPng(view as unknown as HTMLElement, { pixelRatio: 2 });
  Object.assign(document.createElement('a'), {
    href,
    download: `${fileName}.png`,
  }).click();
}
