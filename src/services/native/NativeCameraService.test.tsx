import { act, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createNativeCameraService } from './NativeCameraService';

jest.mock('react-native-nitro-modules', () => {
  const subscription = { remove: jest.fn() };
  const cameraFactory = {
    createCameraSession: async () => mockSession,
    createDeviceFactory: async () => ({
      get cameraDevices() {
        return mockDevices;
      },
      addOnCameraDevicesChangedListener: () => subscription,
    }),
    createObjectOutput: () => ({ setOnObjectsScannedCallback: jest.fn() }),
    createOrientationManager: () => undefined,
    createPhotoOutput: () => ({}),
    createPreviewOutput: () => ({}),
  };
  return {
    callback: (handler: unknown) => handler,
    getHostComponent: () => require('react-native').View,
    NitroModules: { createHybridObject: () => cameraFactory },
  };
});

function createDevice(type: string, lensTypes: string[]) {
  return {
    id: type,
    type,
    position: 'back',
    physicalDevices: lensTypes.map((lensType) => ({ type: lensType })),
    zoomLensSwitchFactors: [2],
  };
}

const IPHONE_PRO_DEVICES = [
  createDevice('wide-angle', []),
  createDevice('triple', ['ultra-wide-angle', 'wide-angle', 'telephoto']),
  createDevice('dual-wide', ['ultra-wide-angle', 'wide-angle']),
];

const controller = {
  setTorchMode: jest.fn().mockResolvedValue(undefined),
  setZoom: jest.fn().mockResolvedValue(undefined),
  dispose: jest.fn(),
};
const mockSession = {
  configure: jest.fn().mockResolvedValue([controller]),
  start: jest.fn(),
  stop: jest.fn(),
  addOnErrorListener: () => ({ remove: jest.fn() }),
  addOnStartedListener: jest.fn().mockReturnValue({ remove: jest.fn() }),
  addOnStoppedListener: () => ({ remove: jest.fn() }),
};
let mockDevices = IPHONE_PRO_DEVICES;

const { PhotoView, ScannerView } = createNativeCameraService();
const scannerView = (
  <ScannerView isActive isTorchOn onScan={jest.fn()} onError={console.error} />
);
const selfieView = (
  <PhotoView ref={null} position="front" onError={console.error} />
);

/** Returns the connection that the library configured its native session with. */
async function startCamera(view: ReactElement) {
  render(view);
  await act(async () => undefined);
  const [[connection]] = mockSession.configure.mock.lastCall;
  return connection;
}

it('turns the torch on only after the camera session has started', async () => {
  await startCamera(scannerView);
  expect(controller.setTorchMode).not.toHaveBeenCalled();

  act(mockSession.addOnStartedListener.mock.lastCall[0]);

  expect(controller.setTorchMode).toHaveBeenCalledWith('on');
});

it("scans with an iPhone Pro's dual-wide device, at the main lens's zoom", async () => {
  mockDevices = IPHONE_PRO_DEVICES;

  expect(await startCamera(scannerView)).toMatchObject({
    input: { type: 'dual-wide' },
    initialZoom: 2,
  });
});

it('scans with the default camera of a phone that has one lens', async () => {
  mockDevices = [createDevice('wide-angle', [])];

  expect(await startCamera(scannerView)).toMatchObject({
    input: 'back',
    initialZoom: undefined,
  });
});

it('does not mirror a selfie', async () => {
  const { outputs } = await startCamera(selfieView);

  expect(outputs.at(-1).mirrorMode).toBe('off');
});

it('previews a photo on a surface that Android clips', async () => {
  await startCamera(selfieView);

  expect(screen.UNSAFE_getByType(View).props.implementationMode).toBe(
    'compatible'
  );
});
