export { TaxConfirmScreen } from './components/TaxConfirmScreen';
export { TaxReceiptScreen } from './components/TaxReceiptScreen';
