export { HistoryScreen } from './components/HistoryScreen';
export { TransactionDetailScreen } from './components/TransactionDetailScreen';
