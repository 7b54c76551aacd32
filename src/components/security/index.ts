export { ActivityScreen } from './components/ActivityScreen';
export { DailyLimitScreen } from './components/DailyLimitScreen';
export { FreezeScreen } from './components/FreezeScreen';
export { PinResetAlertScreen } from './components/PinResetAlertScreen';
export { RemoteFreezeScreen } from './components/RemoteFreezeScreen';
export { SecurityScreen } from './components/SecurityScreen';
