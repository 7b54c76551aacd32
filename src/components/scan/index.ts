export { AddTaxSlipsScreen } from './components/AddTaxSlipsScreen';
export { PhotoCodesScreen } from './components/PhotoCodesScreen';
export { ScanScreen } from './components/ScanScreen';
