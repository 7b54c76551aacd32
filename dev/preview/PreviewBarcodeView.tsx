import JsBarcode from 'jsbarcode';
import { useEffect, useRef, type ReactElement } from 'react';
import type { BarcodeViewProps } from '../../src/services/BarcodeService';

export function PreviewBarcodeView({
  digits,
  width,
  height,
}: BarcodeViewProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  useEffect(() => {
    JsBarcode(canvasRef.current, digits, {
      format: 'CODE128',
      displayValue: false,
      margin: 0,
      width: 6,
    });
  }, [digits]);
  return <canvas ref={canvasRef} style={{ width, height }} />;
}
