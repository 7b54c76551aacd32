import type { NavigationProp } from '@react-navigation/native';
import type { RootParamList } from '../types/navigation';
import type { AppLink } from './appLinks';

export type LinkNavigation = Pick<NavigationProp<RootParamList>, 'navigate'>;

type LinkHandler = (navigation: LinkNavigation, link: AppLink) => void;

/**
 * The screen of each `jikapay://` link, web link and notification, by `AppLink.pattern`.
 * Any app can send a link, so a link only opens a screen, which asks the server.
 */
const LINK_ROUTES: Record<string, LinkHandler> = {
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

/** Ignores a link that has no route. */
export function openAppLink(navigation: LinkNavigation, link: AppLink): void {
  LINK_ROUTES[link.pattern]?.(navigation, link);
}
