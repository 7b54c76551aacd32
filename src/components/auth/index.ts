export { BiometricOfferScreen } from './components/BiometricOfferScreen';
export { CreatePinScreen } from './components/CreatePinScreen';
export { LockScreen } from './components/LockScreen';
export { SignInPinScreen } from './components/SignInPinScreen';
export { SmsCodeScreen } from './components/SmsCodeScreen';
export { WelcomeScreen } from './components/WelcomeScreen';
export { useAutoLock } from './hooks/useAutoLock';
