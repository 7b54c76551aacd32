export { ChangePhoneScreen } from './components/ChangePhoneScreen';
export { ProfileScreen } from './components/ProfileScreen';
