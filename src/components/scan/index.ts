export { ScanScreen } from './components/ScanScreen';
