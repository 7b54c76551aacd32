import type { CameraOutput } from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';

/** A new array would reconfigure the camera session on every render. */
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

/** Android: reads QR codes with ML Kit, which is not linked on iOS. */
export function useQrCodeOutput(
  onScan: (qrPayload: string) => void
): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned(barcodes) {
      for (const { rawValue } of barcodes) {
        if (rawValue) {
          onScan(rawValue);
        }
      }
    },
    // An error concerns one frame, and scanning continues with the next.
    onError: console.warn,
  });
}
