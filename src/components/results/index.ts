export { SubmissionResultScreen } from './components/SubmissionResultScreen';
export { TransactionResultScreen } from './components/TransactionResultScreen';
