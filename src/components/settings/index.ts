export { ChangePinScreen } from './components/ChangePinScreen';
export { DeleteUserScreen } from './components/DeleteUserScreen';
export { SettingsScreen } from './components/SettingsScreen';
export { SupportScreen } from './components/SupportScreen';
export { useLanguageSync } from './hooks/useLanguageSync';
