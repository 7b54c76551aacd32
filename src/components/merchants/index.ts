export { MerchantDirectoryScreen } from './components/MerchantDirectoryScreen';
