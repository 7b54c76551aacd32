import type { ReactNode } from 'react';
import {
  BarcodeCreatorView,
  BarcodeFormat,
} from 'react-native-barcode-creator';
import type { BarcodeService, BarcodeViewProps } from '../BarcodeService';

function BarcodeView({ digits, width, height }: BarcodeViewProps): ReactNode {
  return (
    <BarcodeCreatorView
      format={BarcodeFormat.CODE128}
      value={digits}
      foregroundColor="#000000"
      background="#ffffff"
      style={{ width, height }}
    />
  );
}

export function createNativeBarcodeService(): BarcodeService {
  return { BarcodeView };
}
