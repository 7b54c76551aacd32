import { useEffect, useImperativeHandle } from 'react';
import type {
  CameraService,
  PhotoViewProps,
  ScannerViewProps,
} from '../../src/services/CameraService';
import { FakePermission } from './FakePermission';
import { HandlerSet } from './HandlerSet';

export interface HeadlessCameraService extends CameraService {
  permission: FakePermission;
  /** Reports one frame to every active scanner. */
  emitScan(qrPayload: string): void;
}

function PhotoView({ ref, position }: PhotoViewProps): null {
  const name = `${position}.jpg`;
  const uri = `file:///${name}`;
  useImperativeHandle(ref, () => ({
    takePhoto: async () => ({
      uri,
      uploadPart: { uri, name, type: 'image/jpeg' },
    }),
  }));
  return null;
}

/** A camera that draws nothing and is driven by code. */
export function createHeadlessCameraService(): HeadlessCameraService {
  const permission = new FakePermission();
  const scanHandlers = new HandlerSet<string>();

  function ScannerView({ isActive, onScan }: ScannerViewProps): null {
    useEffect(
      () => (isActive ? scanHandlers.subscribe(onScan) : undefined),
      [isActive, onScan]
    );
    return null;
  }

  return {
    permission,
    getPermission: () => permission.getPermission(),
    requestPermission: () => permission.requestPermission(),
    emitScan: (qrPayload) => scanHandlers.emit(qrPayload),
    ScannerView,
    PhotoView,
  };
}
