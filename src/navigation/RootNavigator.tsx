import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { LinkAccountScreen, LinkResultScreen } from '../components/accounts';
import {
  BiometricOfferScreen,
  CreatePinScreen,
  SignInPinScreen,
  SmsCodeScreen,
  WelcomeScreen,
} from '../components/auth';
import { TransactionDetailScreen } from '../components/history';
import {
  KycFormScreen,
  KycStatusScreen,
  PinResetScreen,
} from '../components/kyc';
import { EnterAmountScreen, ShowCodeScreen } from '../components/payments';
import {
  SubmissionResultScreen,
  TransactionResultScreen,
} from '../components/results';
import { ScanScreen } from '../components/scan';
import {
  ChangePinScreen,
  DeleteUserScreen,
  SupportScreen,
} from '../components/settings';
import { TaxConfirmScreen, TaxReceiptScreen } from '../components/tax';
import {
  AddAliasScreen,
  PayeesScreen,
  ReceiveSettingsScreen,
  SendAgainScreen,
  SendScreen,
  TransferAmountScreen,
  TransferConfirmScreen,
} from '../components/transfers';
import { useSessionStore } from '../hooks/useRuntime';
import type { Session, SessionState } from '../stores/sessionStore';
import type { RootParamList } from '../types/navigation';
import { SignedInRoot } from './SignedInRoot';

const Stack = createNativeStackNavigator<RootParamList>();

type Stage = Session['step'] | 'signedOut' | 'offerBiometrics';

function selectStage({ session, enrollmentPin }: SessionState): Stage {
  return enrollmentPin ? 'offerBiometrics' : (session?.step ?? 'signedOut');
}

/** A screen exists only in its stage, so neither Back nor a link can reach it from another. */
const STAGE_SCREENS: Record<Stage, ReactElement> = {
  signedOut: (
    <>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SmsCode" component={SmsCodeScreen} />
    </>
  ),
  createPin: <Stack.Screen name="CreatePin" component={CreatePinScreen} />,
  verifyPin: <Stack.Screen name="SignInPin" component={SignInPinScreen} />,
  resetPin: (
    <>
      <Stack.Screen name="PinReset" component={PinResetScreen} />
      <Stack.Screen name="KycForm" component={KycFormScreen} />
    </>
  ),
  offerBiometrics: (
    <Stack.Screen name="BiometricOffer" component={BiometricOfferScreen} />
  ),
  signedIn: (
    <>
      <Stack.Screen name="Tabs" component={SignedInRoot} />
      <Stack.Screen name="KycStatus" component={KycStatusScreen} />
      <Stack.Screen name="KycForm" component={KycFormScreen} />
      <Stack.Screen name="LinkAccount" component={LinkAccountScreen} />
      <Stack.Screen name="LinkResult" component={LinkResultScreen} />
      <Stack.Screen name="Scan" component={ScanScreen} />
      <Stack.Screen name="EnterAmount" component={EnterAmountScreen} />
      <Stack.Screen name="ShowCode" component={ShowCodeScreen} />
      <Stack.Screen name="Send" component={SendScreen} />
      <Stack.Screen name="SendAgain" component={SendAgainScreen} />
      <Stack.Screen name="TransferAmount" component={TransferAmountScreen} />
      <Stack.Screen name="TransferConfirm" component={TransferConfirmScreen} />
      <Stack.Screen name="Payees" component={PayeesScreen} />
      <Stack.Screen name="ReceiveSettings" component={ReceiveSettingsScreen} />
      <Stack.Screen name="AddAlias" component={AddAliasScreen} />
      <Stack.Screen name="TaxConfirm" component={TaxConfirmScreen} />
      <Stack.Screen name="TaxReceipt" component={TaxReceiptScreen} />
      <Stack.Screen
        name="TransactionResult"
        component={TransactionResultScreen}
      />
      <Stack.Screen
        name="SubmissionResult"
        component={SubmissionResultScreen}
      />
      <Stack.Screen
        name="TransactionDetail"
        component={TransactionDetailScreen}
      />
      <Stack.Screen name="ChangePin" component={ChangePinScreen} />
      <Stack.Screen name="Support" component={SupportScreen} />
      <Stack.Screen name="DeleteUser" component={DeleteUserScreen} />
    </>
  ),
};

export function RootNavigator(): ReactElement {
  const stage = useSessionStore(selectStage);
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
      {STAGE_SCREENS[stage]}
    </Stack.Navigator>
  );
}
