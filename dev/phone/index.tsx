import type { ReactNode } from 'react';
import { AppRegistry } from 'react-native';
import { isEmulatorSync } from 'react-native-device-info';
import { name as appName } from '../../app.json';
import { App } from '../../src/App';
import { createNativeServices } from '../../src/services/native';
import { readRequiredSetting } from '../../src/services/native/config';
import { createFakeCameraService } from '../fakes/FakeCameraService';
import { createSamplePhoto } from './createSamplePhoto';
import { SimulatorNfcService } from './SimulatorNfcService';

const services = createNativeServices();

// The iOS simulator has no camera, and the Android emulator's shows a virtual room. Neither has NFC.
if (isEmulatorSync()) {
  services.camera = createFakeCameraService({
    sandboxUrl: readRequiredSetting('SANDBOX_URL'),
    createPhoto: createSamplePhoto,
  });
  services.nfc = new SimulatorNfcService(readRequiredSetting('SANDBOX_URL'));
}

function Root(): ReactNode {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
