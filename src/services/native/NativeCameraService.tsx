import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  usePhotoOutput,
  VisionCamera,
  type CameraRef,
} from 'react-native-vision-camera';
import type {
  CameraService,
  PhotoViewProps,
  ScannerViewProps,
} from '../CameraService';
import { encodePhoto } from './encodePhoto';
import { useQrCodeOutput } from './useQrCodeOutput';

function ScannerView({
  isActive,
  isTorchOn,
  onScan,
  onError,
}: ScannerViewProps): ReactNode {
  const cameraRef = useRef<CameraRef>(null);
  const [isRunning, setIsRunning] = useState(false);
  const qrCodeOutput = useQrCodeOutput(onScan);

  // The `torchMode` prop calls `onError` if the session has not started or the device has no torch.
  useEffect(() => {
    if (isRunning) {
      cameraRef.current?.controller
        ?.setTorchMode(isTorchOn ? 'on' : 'off')
        .catch(console.warn);
    }
  }, [isRunning, isTorchOn]);

  return (
    <Camera
      ref={cameraRef}
      device="back"
      isActive={isActive}
      outputs={[qrCodeOutput]}
      orientationSource="interface"
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

function PhotoView({ ref, position, onError }: PhotoViewProps): ReactNode {
  const photoOutput = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.QHD_4_3,
  });

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const capture = await photoOutput.capturePhoto({ flashMode: 'off' }, {});
      try {
        return await encodePhoto(await capture.toImageAsync());
      } finally {
        capture.dispose();
      }
    },
  }));

  return (
    <Camera
      device={position}
      isActive
      outputs={[photoOutput]}
      // The device's orientation is undefined while it is held flat above a document.
      orientationSource="interface"
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function createNativeCameraService(): CameraService {
  return {
    async getPermission() {
      return VisionCamera.cameraPermissionStatus === 'authorized'
        ? 'granted'
        : 'denied';
    },

    async requestPermission() {
      const isGranted = await VisionCamera.requestCameraPermission();
      return isGranted ? 'granted' : 'denied';
    },

    ScannerView,
    PhotoView,
  };
}
