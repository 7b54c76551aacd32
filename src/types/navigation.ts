import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type {
  Credential,
  Destination,
  SavedTaxSlip,
  Schemas,
  Transaction,
} from './api';
import type { StoredSubmission } from './submission';

export type TabParamList = {
  Home: undefined;
  Accounts: undefined;
  History: undefined;
  Settings: undefined;
};

/** The account that a money flow starts with. Without it, the flow uses the default account. */
type AccountParams = { accountId?: string };

type RetryParamList = {
  EnterAmount: AccountParams & {
    qrPayload: string;
    merchant: Schemas['ResolvedMerchant'];
    amountYen?: number;
  };
  ShowCode: AccountParams & {
    /** The credential that unlocked the app for the shortcut. The screen removes it after one use. */
    credential?: Credential;
    /** Set by the screen: the codes whose charges it shows itself. */
    issuedCodeIds?: string[];
  };
  TransferConfirm: AccountParams & {
    recipient: Schemas['Recipient'];
    amountYen: number;
    message?: string;
    /** The amount step, which receives this step's edits so that Back keeps them. */
    amountRouteKey?: string;
  };
  TaxConfirm: AccountParams & { qrPayload: string };
};

/** The screen that a failed submission can be made again from. */
export type RetryRoute = {
  [Name in keyof RetryParamList]: { name: Name; params: RetryParamList[Name] };
}[keyof RetryParamList];

export type RootParamList = RetryParamList & {
  Welcome: undefined;
  SmsCode: { phone: string; resendAfterSeconds: number };
  RemoteFreeze: undefined;
  CreatePin: undefined;
  SignInPin: undefined;
  PinReset: undefined;
  BiometricOffer: undefined;

  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  KycStatus: undefined;
  KycForm: {
    purpose: Schemas['CardPurpose'] | 'pinReset';
    applicant?: Schemas['Applicant'];
    declaration?: Schemas['Declaration'];
  };
  Declaration: { declaration?: Schemas['Declaration'] };
  DeviceVerification: undefined;
  Profile: undefined;
  ChangePhone: undefined;
  LinkAccount: undefined;
  LinkResult: { linkId: string };
  Scan: AccountParams & { target: 'anyCode' | 'taxSlip' };
  PhotoCodes: AccountParams & { qrPayloads: string[] };
  AddTaxSlips: AccountParams;
  ElNumber: AccountParams;
  TaxSlips: AccountParams & { selectedSlipIds?: string[] };
  SavedTaxSlip: { slipId: string };
  TaxBatchConfirm: AccountParams & { slips: SavedTaxSlip[] };
  TaxBatchResult: {
    slips: SavedTaxSlip[];
    /** One for each slip that was sent, in order. All but the last are completed. */
    entries: (Transaction | StoredSubmission)[];
    /** Set if the request for the next slip was refused. */
    refusalMessage?: string;
  };
  MerchantDirectory: undefined;
  Send: AccountParams & { method?: 'account' };
  SendAgain: AccountParams & {
    destination: Destination;
    previousName?: string;
    amountYen?: number;
    message?: string;
  };
  TransferAmount: AccountParams & {
    recipient: Schemas['Recipient'];
    amountYen?: number;
    message?: string;
  };
  Payees: AccountParams;
  PayeeReminder: {
    payee: Schemas['Payee'];
    reminder?: Schemas['PayeeReminder'];
  };
  ReminderTransfer: { payeeId: string };
  PayRequest: AccountParams & { requestToken: string };
  Receive: AccountParams & { requestId?: string };
  OpenRequests: undefined;
  NewSplit: AccountParams & { totalYen?: number; storeName?: string };
  Split: { requestId: string };
  ReceiveSettings: undefined;
  AddAlias: { kind: Schemas['AliasKind'] };
  Receipt: { transactionId: string };
  TransactionResult: {
    transactionId: string;
    retryRoute?: RetryRoute;
    /** True if the user has seen this result before. */
    isReopened?: boolean;
  };
  SubmissionResult: { submission: StoredSubmission; retryRoute?: RetryRoute };
  TransactionDetail: { transactionId: string };
  ChangePin: undefined;
  Security: undefined;
  DailyLimit: { limitType: Schemas['LimitType']; limitYen: number | null };
  Activity: undefined;
  Freeze: undefined;
  PinResetAlert: undefined;
  Claims: undefined;
  Claim: { claimId: string };
  ClaimForm: { transactionId: string };
  Inbox: undefined;
  Support: undefined;
  DeleteUser: undefined;
};

export type ScreenProps<Name extends keyof RootParamList> =
  NativeStackScreenProps<RootParamList, Name>;
