export { DeclarationScreen } from './components/DeclarationScreen';
export { DeviceVerificationScreen } from './components/DeviceVerificationScreen';
export { KycFormScreen } from './components/KycFormScreen';
export { KycStatusScreen } from './components/KycStatusScreen';
export { PinResetScreen } from './components/PinResetScreen';
