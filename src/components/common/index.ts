export { AccountBadges } from './components/AccountBadges';
export { AccountPicker } from './components/AccountPicker';
export { AccountRadioList } from './components/AccountRadioList';
export { AmountForm } from './components/AmountForm';
export { BankAccountFields } from './components/BankAccountFields';
export { BankAvatar } from './components/BankAvatar';
export { CameraGate } from './components/CameraGate';
export { CancelHoldButton } from './components/CancelHoldButton';
export { ClosedMerchantFooter } from './components/ClosedMerchantFooter';
export { CounterpartyHeader } from './components/CounterpartyHeader';
export { CounterpartyIcon } from './components/CounterpartyIcon';
export { CrashScreen } from './components/CrashScreen';
export { CredentialPad } from './components/CredentialPad';
export { DiscardGuard } from './components/DiscardGuard';
export { ExitButton } from './components/ExitButton';
export { LastUpdated } from './components/LastUpdated';
export { MessageField } from './components/MessageField';
export { NewPinPad } from './components/NewPinPad';
export { loadNextPage, NextPageFooter } from './components/NextPageFooter';
export { NotificationsOffNotice } from './components/NotificationsOffNotice';
export { OfflineBanner } from './components/OfflineBanner';
export { OutdatedTotalNote } from './components/OutdatedTotalNote';
export { PagedList } from './components/PagedList';
export { PermissionDenied } from './components/PermissionDenied';
export { PinCheck } from './components/PinCheck';
export { PhoneAliasOffer } from './components/PhoneAliasOffer';
export { PinSheet } from './components/PinSheet';
export { QueryPlaceholder } from './components/QueryPlaceholder';
export { RemainingLimitNote } from './components/RemainingLimitNote';
export { SaveTaxSlipsButton } from './components/SaveTaxSlipsButton';
export { SearchSheet } from './components/SearchSheet';
export { SpentAmount } from './components/SpentAmount';
export { StatusBadge } from './components/StatusBadge';
export { SubmissionButton } from './components/SubmissionButton';
export { SubmissionFooter } from './components/SubmissionFooter';
export { TaxSlipCard } from './components/TaxSlipCard';
export { TransactionItem } from './components/TransactionItem';
export { VerificationCodeForm } from './components/VerificationCodeForm';
export { useCredentialPrompt } from './hooks/useCredentialPrompt';
export { useDuplicateQuestion } from './hooks/useDuplicateQuestion';
export {
  OfflineMessageContext,
  useOfflineMessage,
} from './hooks/useOfflineMessage';
export { usePrerequisites } from './hooks/usePrerequisites';
export { usePullToRefresh } from './hooks/usePullToRefresh';
export { reduceAmount } from './utils/amountReducer';
export {
  type BankAccountValues,
  INITIAL_BANK_ACCOUNT_VALUES,
  BANK_ACCOUNT_TEXT_FIELDS,
  validateBankAccount,
  toBankAccountInput,
} from './utils/bankAccountForm';
export { CATEGORY_STYLES, TAX_STYLES } from './utils/categoryStyles';
export { describeAccount } from './utils/describeAccount';
export { readResendDelay } from './utils/readResendDelay';
export { CLOSED_REQUEST_STYLES } from './utils/requestStyles';
export { STATUS_STYLES } from './utils/statusStyles';
export { type SubmissionDraft, sendDraft } from './utils/submissionDraft';
export {
  getAccountDetail,
  getTimeDetail,
  getNumberDetail,
  listSettlementDetails,
  listSlipDetails,
  listTypeDetails,
  describeFailure,
  explainNotSent,
  explainStatus,
} from './utils/transactionDetails';
export {
  createAmountSchema,
  createMessageSchema,
  createTransferAmountSchema,
  parseYen,
} from './utils/transferForm';
