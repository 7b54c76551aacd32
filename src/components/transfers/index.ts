export { AddAliasScreen } from './components/AddAliasScreen';
export { PayeesScreen } from './components/PayeesScreen';
export { ReceiveSettingsScreen } from './components/ReceiveSettingsScreen';
export { SendAgainScreen } from './components/SendAgainScreen';
export { SendScreen } from './components/SendScreen';
export { TransferAmountScreen } from './components/TransferAmountScreen';
export { TransferConfirmScreen } from './components/TransferConfirmScreen';
