import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';

/** A new array would reconfigure the camera session on every render. */
const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

/** iOS: reads QR codes with AVFoundation. */
export function useQrCodeOutput(
  onScan: (qrPayload: string) => void
): CameraOutput {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned(objects) {
      for (const { value } of objects.filter(isScannedCode)) {
        if (value) {
          onScan(value);
        }
      }
    },
  });
}
