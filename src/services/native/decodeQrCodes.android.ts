import { Images } from 'react-native-nitro-image';
import { createBarcodeScanner } from 'react-native-vision-camera-barcode-scanner';

/** Android: decodes with ML Kit, which is not linked on iOS. */
export async function decodeQrCodes(fileUri: string): Promise<string[]> {
  const image = await Images.loadFromFileAsync(fileUri);
  const scanner = createBarcodeScanner({ barcodeFormats: ['qr-code'] });
  try {
    const barcodes = await scanner.scanCodesInImageAsync(image);
    return barcodes.flatMap(({ rawValue }) => rawValue ?? []);
  } finally {
    scanner.dispose();
    image.dispose();
  }
}
