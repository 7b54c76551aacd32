import {
  StackActions,
  type NavigationAction,
  type NavigationProp,
} from '@react-navigation/native';
import type { Credential } from '../types/api';
import type { RootParamList } from '../types/navigation';
import type { AppLink } from './appLinks';

export interface LinkNavigation extends Pick<
  NavigationProp<RootParamList>,
  'navigate'
> {
  dispatch: (action: NavigationAction) => void;
}

interface LinkRequest extends AppLink {
  /** The credential that unlocked the app, if the link waited behind the lock. */
  credential?: Credential;
  hasNoAccount?: boolean;
}

type LinkHandler = (navigation: LinkNavigation, link: LinkRequest) => void;

/** `navigate` would put the record under the open sheet and typed input of the same screen's previous one. */
function pushScreen<Name extends keyof RootParamList>(
  navigation: LinkNavigation,
  name: Name,
  params: RootParamList[Name]
): void {
  navigation.dispatch(StackActions.push(name, params));
}

/** Without an account the link opens Home, which names the next step. */
function requireAccount(openScreen: LinkHandler): LinkHandler {
  return (navigation, link) =>
    link.hasNoAccount
      ? navigation.navigate('Tabs', { screen: 'Home' }, { pop: true })
      : openScreen(navigation, link);
}

/**
 * The screen of each `jikapay://` link, web link and notification, by `AppLink.pattern`.
 * Any app can send a link, so a link only opens a screen, which asks the server.
 */
const LINK_ROUTES: Record<string, LinkHandler> = {
  'account-links/:id': (navigation, { id }) =>
    navigation.navigate('LinkResult', { linkId: id }),
  'accounts': (navigation) =>
    navigation.navigate('Tabs', { screen: 'Accounts' }, { pop: true }),
  'claims/:id': (navigation, { id }) =>
    pushScreen(navigation, 'Claim', { claimId: id }),
  'history': (navigation) =>
    navigation.navigate('Tabs', { screen: 'History' }, { pop: true }),
  'kyc': (navigation) => navigation.navigate('KycStatus'),
  'payee-reminders/:id': (navigation, { id }) =>
    pushScreen(navigation, 'ReminderTransfer', { payeeId: id }),
  'pin-reset-request': (navigation) => navigation.navigate('PinResetAlert'),
  'r/:id': (navigation, { id }) =>
    pushScreen(navigation, 'PayRequest', { requestToken: id }),
  'scan': requireAccount((navigation) =>
    navigation.navigate('Scan', { target: 'anyCode' }, { pop: true })
  ),
  'security': (navigation) => navigation.navigate('Security'),
  'show-code': requireAccount((navigation, { credential }) =>
    navigation.navigate('ShowCode', { credential }, { merge: true, pop: true })
  ),
  'device-verification': (navigation) =>
    navigation.navigate('DeviceVerification'),
  'profile': (navigation) => navigation.navigate('Profile'),
  'tax-slips/:id': (navigation, { id }) =>
    pushScreen(navigation, 'SavedTaxSlip', { slipId: id }),
  'transactions/:id': (navigation, { id }) =>
    pushScreen(navigation, 'TransactionDetail', { transactionId: id }),
};

/** Ignores a link that has no route. */
export function openAppLink(
  navigation: LinkNavigation,
  link: LinkRequest
): void {
  LINK_ROUTES[link.pattern]?.(navigation, link);
}
