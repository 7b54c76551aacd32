import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

// Without the binary, the decoder would download it.
prepareZXingModule({
  overrides: {
    wasmBinary: readFileSync(
      require.resolve('zxing-wasm/reader/zxing_reader.wasm')
    ),
  },
});

/** Reads the code on the screen with a decoder that shares no code with the app. */
export async function decodeScreenshot(
  page: Page,
  format: 'QRCode' | 'Code128'
) {
  const [barcode] = await readBarcodes(await page.screenshot(), {
    formats: [format],
  });
  return barcode.text;
}
