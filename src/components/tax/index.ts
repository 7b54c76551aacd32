export { ElNumberScreen } from './components/ElNumberScreen';
export { SavedTaxSlipScreen } from './components/SavedTaxSlipScreen';
export { TaxBatchConfirmScreen } from './components/TaxBatchConfirmScreen';
export { TaxBatchResultScreen } from './components/TaxBatchResultScreen';
export { TaxConfirmScreen } from './components/TaxConfirmScreen';
export { TaxSlipsScreen } from './components/TaxSlipsScreen';
export { useSlipReminders } from './hooks/useSlipReminders';
