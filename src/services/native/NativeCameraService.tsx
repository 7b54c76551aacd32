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
  useCameraDevice,
  usePhotoOutput,
  VisionCamera,
  type CameraProps,
  type CameraRef,
} from 'react-native-vision-camera';
import type {
  CameraService,
  PhotoViewProps,
  ScannerViewProps,
} from '../CameraService';
import { encodePhoto } from './encodePhoto';
import { useQrCodeOutput } from './useQrCodeOutput';

/**
 * The main lens of an iPhone Pro cannot focus under 20 cm. Its dual-wide device switches to the
 * ultra-wide lens by itself, and has the main lens's field of view at its first switch factor.
 */
function useLens(
  position: PhotoViewProps['position']
): Pick<CameraProps, 'device' | 'zoom'> {
  const device = useCameraDevice(position, {
    physicalDevices: ['ultra-wide-angle', 'wide-angle'],
  });
  return device?.type === 'dual-wide'
    ? { device, zoom: device.zoomLensSwitchFactors[0] }
    : { device: position };
}

function ScannerView({
  isActive,
  isTorchOn,
  onScan,
  onError,
}: ScannerViewProps): ReactNode {
  const cameraRef = useRef<CameraRef>(null);
  const [isRunning, setIsRunning] = useState(false);
  const lens = useLens('back');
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
      {...lens}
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
  const lens = useLens(position);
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
      {...lens}
      isActive
      outputs={[photoOutput]}
      // An operator compares the selfie with the photo on the ID.
      mirrorMode="off"
      // Android's default surface ignores the viewfinder's rounded corners.
      implementationMode="compatible"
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
