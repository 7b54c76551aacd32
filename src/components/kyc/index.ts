export { KycFormScreen } from './components/KycFormScreen';
export { KycStatusScreen } from './components/KycStatusScreen';
export { PinResetScreen } from './components/PinResetScreen';
