import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { LinkAccountScreen, LinkResultScreen } from '../components/accounts';
import {
  BiometricOfferScreen,
  CreatePinScreen,
  SignInPinScreen,
  SmsCodeScreen,
  WelcomeScreen,
} from '../components/auth';
import {
  ClaimFormScreen,
  ClaimScreen,
  ClaimsScreen,
} from '../components/claims';
import { ReceiptScreen, TransactionDetailScreen } from '../components/history';
import {
  DeclarationScreen,
  DeviceVerificationScreen,
  KycFormScreen,
  KycStatusScreen,
  PinResetScreen,
} from '../components/kyc';
import { MerchantDirectoryScreen } from '../components/merchants';
import { InboxScreen } from '../components/notifications';
import { EnterAmountScreen, ShowCodeScreen } from '../components/payments';
import { ChangePhoneScreen, ProfileScreen } from '../components/profile';
import {
  NewSplitScreen,
  OpenRequestsScreen,
  ReceiveScreen,
  SplitScreen,
} from '../components/receive';
import {
  SubmissionResultScreen,
  TransactionResultScreen,
} from '../components/results';
import {
  AddTaxSlipsScreen,
  PhotoCodesScreen,
  ScanScreen,
} from '../components/scan';
import {
  ActivityScreen,
  DailyLimitScreen,
  FreezeScreen,
  PinResetAlertScreen,
  RemoteFreezeScreen,
  SecurityScreen,
} from '../components/security';
import {
  ChangePinScreen,
  DeleteUserScreen,
  SupportScreen,
} from '../components/settings';
import {
  ElNumberScreen,
  SavedTaxSlipScreen,
  TaxBatchConfirmScreen,
  TaxBatchResultScreen,
  TaxConfirmScreen,
  TaxSlipsScreen,
} from '../components/tax';
import {
  AddAliasScreen,
  PayeeReminderScreen,
  PayeesScreen,
  PayRequestScreen,
  ReceiveSettingsScreen,
  ReminderTransferScreen,
  SendAgainScreen,
  SendScreen,
  TransferAmountScreen,
  TransferConfirmScreen,
} from '../components/transfers';
import { useSessionStore } from '../hooks/useRuntime';
import type { RootParamList, ScreenProps } from '../types/navigation';
import { SignedInRoot } from './SignedInRoot';
import { selectStage, type Stage } from './stage';

const Stack = createNativeStackNavigator<RootParamList>();

type ScreenName = keyof RootParamList;

/** Metro's inline requires evaluate a module where its export is first read, so a screen loads when it first opens. */
type ScreenLoaders = {
  [Name in ScreenName]?: () => ComponentType<ScreenProps<Name>>;
};

/** A screen exists only in its stage, so neither Back nor a link can reach it from another. */
const STAGE_SCREENS: Record<Stage, ScreenLoaders> = {
  signedOut: {
    Welcome: () => WelcomeScreen,
    SmsCode: () => SmsCodeScreen,
    RemoteFreeze: () => RemoteFreezeScreen,
  },
  createPin: { CreatePin: () => CreatePinScreen },
  verifyPin: { SignInPin: () => SignInPinScreen },
  resetPin: {
    PinReset: () => PinResetScreen,
    KycForm: () => KycFormScreen,
  },
  offerBiometrics: { BiometricOffer: () => BiometricOfferScreen },
  signedIn: {
    Tabs: () => SignedInRoot,
    KycStatus: () => KycStatusScreen,
    KycForm: () => KycFormScreen,
    Declaration: () => DeclarationScreen,
    DeviceVerification: () => DeviceVerificationScreen,
    Profile: () => ProfileScreen,
    ChangePhone: () => ChangePhoneScreen,
    LinkAccount: () => LinkAccountScreen,
    LinkResult: () => LinkResultScreen,
    Scan: () => ScanScreen,
    PhotoCodes: () => PhotoCodesScreen,
    EnterAmount: () => EnterAmountScreen,
    ShowCode: () => ShowCodeScreen,
    MerchantDirectory: () => MerchantDirectoryScreen,
    Send: () => SendScreen,
    SendAgain: () => SendAgainScreen,
    TransferAmount: () => TransferAmountScreen,
    TransferConfirm: () => TransferConfirmScreen,
    Payees: () => PayeesScreen,
    PayeeReminder: () => PayeeReminderScreen,
    ReminderTransfer: () => ReminderTransferScreen,
    PayRequest: () => PayRequestScreen,
    Receive: () => ReceiveScreen,
    OpenRequests: () => OpenRequestsScreen,
    NewSplit: () => NewSplitScreen,
    Split: () => SplitScreen,
    ReceiveSettings: () => ReceiveSettingsScreen,
    AddAlias: () => AddAliasScreen,
    TaxConfirm: () => TaxConfirmScreen,
    TaxSlips: () => TaxSlipsScreen,
    AddTaxSlips: () => AddTaxSlipsScreen,
    ElNumber: () => ElNumberScreen,
    SavedTaxSlip: () => SavedTaxSlipScreen,
    TaxBatchConfirm: () => TaxBatchConfirmScreen,
    TaxBatchResult: () => TaxBatchResultScreen,
    Receipt: () => ReceiptScreen,
    TransactionResult: () => TransactionResultScreen,
    SubmissionResult: () => SubmissionResultScreen,
    TransactionDetail: () => TransactionDetailScreen,
    ChangePin: () => ChangePinScreen,
    Security: () => SecurityScreen,
    DailyLimit: () => DailyLimitScreen,
    Activity: () => ActivityScreen,
    Freeze: () => FreezeScreen,
    PinResetAlert: () => PinResetAlertScreen,
    Claims: () => ClaimsScreen,
    Claim: () => ClaimScreen,
    ClaimForm: () => ClaimFormScreen,
    Inbox: () => InboxScreen,
    Support: () => SupportScreen,
    DeleteUser: () => DeleteUserScreen,
  },
};

export function RootNavigator(): ReactElement {
  const stage = useSessionStore(selectStage);
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
      {Object.entries(STAGE_SCREENS[stage]).map(([name, loadScreen]) => (
        <Stack.Screen
          key={name}
          name={name as ScreenName}
          // iOS can drop the sheet that this form opens during a back swipe.
          options={{ gestureEnabled: name !== 'KycForm' }}
          getComponent={loadScreen as () => ComponentType}
        />
      ))}
    </Stack.Navigator>
  );
}
