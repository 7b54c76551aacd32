import type { ComponentType } from 'react';

export interface BarcodeViewProps {
  digits: string;
  width: number;
  height: number;
}

export interface BarcodeService {
  /** Draws Code 128 in black on white. The caller adds the quiet zone. */
  BarcodeView: ComponentType<BarcodeViewProps>;
}
