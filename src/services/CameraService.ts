import type { ComponentType, Ref } from 'react';
import type { PermissionStatus } from './types';

export interface ScannerViewProps {
  isActive: boolean;
  isTorchOn: boolean;
  /** Fires for every frame that shows a QR code. */
  onScan: (qrPayload: string) => void;
  /** The camera is missing or failed to start. */
  onError: (error: Error) => void;
}

export interface Photo {
  /** An `<Image>` source. */
  uri: string;
  /** A `FormData` value. */
  uploadPart: Blob | { uri: string; name: string; type: string };
}

export interface PhotoCamera {
  /** Returns an upright JPEG that is resized for upload. It exists only in memory. */
  takePhoto(): Promise<Photo>;
}

export interface PhotoViewProps {
  ref: Ref<PhotoCamera>;
  position: 'front' | 'back';
  onError: (error: Error) => void;
}

/** Both views fill their parent. */
export interface CameraService {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  ScannerView: ComponentType<ScannerViewProps>;
  PhotoView: ComponentType<PhotoViewProps>;
}
