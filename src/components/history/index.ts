export { HistoryScreen } from './components/HistoryScreen';
export { ReceiptScreen } from './components/ReceiptScreen';
export { TransactionDetailScreen } from './components/TransactionDetailScreen';
