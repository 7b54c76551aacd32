import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';

// By default the decoder downloads its binary from a CDN.
prepareZXingModule({ overrides: { locateFile: () => wasmUrl } });

function pickImageFile(): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/png, image/jpeg';
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

export async function pickQrCodes(): Promise<string[] | undefined> {
  const file = await pickImageFile();
  const barcodes = file && (await readBarcodes(file, { formats: ['QRCode'] }));
  return barcodes?.map(({ text }) => text);
}
