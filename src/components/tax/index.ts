export { TaxConfirmScreen } from './components/TaxConfirmScreen';
