import { readFileSync } from 'node:fs';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';
import type { AppPage } from './AppPage';

// Without the binary, the encoder would download it.
prepareZXingModule({
  overrides: {
    wasmBinary: readFileSync(
      require.resolve('zxing-wasm/writer/zxing_writer.wasm')
    ),
  },
});

/** Returns a PNG that shows the codes side by side. */
async function createPhoto({ page }: AppPage, qrPayloads: string[]) {
  const codes = await Promise.all(
    qrPayloads.map((qrPayload) =>
      writeBarcode(qrPayload, { format: 'QRCode', scale: 4 })
    )
  );
  const photoPage = await page.context().newPage();
  await photoPage.setContent(codes.map(({ svg }) => svg).join(''));
  const photo = await photoPage.screenshot({ fullPage: true });
  await photoPage.close();
  return photo;
}

/** Presses `buttonName`, and chooses a photo of `qrPayloads` in the picker that it opens. */
export async function pickQrPhoto(
  app: AppPage,
  buttonName: string,
  qrPayloads: string[]
) {
  const buffer = await createPhoto(app, qrPayloads);
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton(buttonName);
  await (
    await fileChooser
  ).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
}
