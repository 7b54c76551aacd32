export { EnterAmountScreen } from './components/EnterAmountScreen';
export { ShowCodeScreen } from './components/ShowCodeScreen';
