import { useImperativeHandle, type ReactElement } from 'react';
import type {
  CameraService,
  Photo,
  PhotoViewProps,
  ScannerViewProps,
} from '../../src/services/CameraService';
import { FakePermission } from './FakePermission';
import { FakeScannerView } from './FakeScannerView';
import { FakeViewfinder } from './FakeViewfinder';

interface FakeCameraOptions {
  /** Serves the sample codes. */
  sandboxUrl: string;
  permission?: FakePermission;
  createPhoto: (position: PhotoViewProps['position']) => Promise<Photo>;
}

/** A camera that scans a sample code or a pasted payload, and photographs a drawing. */
export function createFakeCameraService({
  sandboxUrl,
  permission = new FakePermission(),
  createPhoto,
}: FakeCameraOptions): CameraService {
  function ScannerView({ onScan }: ScannerViewProps): ReactElement {
    return <FakeScannerView sandboxUrl={sandboxUrl} onScan={onScan} />;
  }

  function PhotoView({ ref, position }: PhotoViewProps): ReactElement {
    useImperativeHandle(ref, () => ({
      takePhoto: () => createPhoto(position),
    }));
    return <FakeViewfinder />;
  }

  return {
    getPermission: () => permission.getPermission(),
    requestPermission: () => permission.requestPermission(),
    ScannerView,
    PhotoView,
  };
}
