import type { NavigationContainerRef } from '@react-navigation/native';
import type { RootParamList } from '../types/navigation';
import type { AppLink } from '../utils/appLinks';

export type LinkNavigation = NavigationContainerRef<RootParamList>;

type LinkHandler = (navigation: LinkNavigation, link: AppLink) => void;

/**
 * The screen of each `jikapay://` link, web link and notification, by `AppLink.pattern`.
 * Any app can send a link, so a link only opens a screen, which asks the server.
 */
export const LINK_ROUTES: Record<string, LinkHandler> = {
  'account-links/:id': (navigation, { id }) =>
    navigation.navigate('LinkResult', { linkId: id }),
  'accounts': (navigation) =>
    navigation.navigate('Tabs', { screen: 'Accounts' }, { pop: true }),
  'history': (navigation) =>
    navigation.navigate('Tabs', { screen: 'History' }, { pop: true }),
  'kyc': (navigation) => navigation.navigate('KycStatus'),
  'transactions/:id': (navigation, { id }) =>
    navigation.navigate('TransactionDetail', { transactionId: id }),
};
