import { useEffect } from 'react';
import {
  useRootNavigation,
  type RootNavigation,
} from '../hooks/useRootNavigation';
import { useServices } from '../hooks/useRuntime';
import { APP_LINK_PREFIX } from '../services/BrowserService';

const APP_LINK_PATTERN = new RegExp(
  `^${APP_LINK_PREFIX}([a-z-]+)(?:/([\\w-]+))?`
);

/** Any app can send a link, so a link only opens a screen, which asks the server. */
function openAppLink(navigation: RootNavigation, url: string): void {
  const [, resource, id] = APP_LINK_PATTERN.exec(url) ?? [];
  if (resource === 'account-links' && id) {
    navigation.navigate('LinkResult', { linkId: id });
  } else if (resource === 'transactions' && id) {
    navigation.navigate('TransactionDetail', { transactionId: id });
  } else if (resource === 'kyc') {
    navigation.navigate('KycStatus');
  } else if (resource === 'accounts') {
    navigation.navigate('Tabs', { screen: 'Accounts' }, { pop: true });
  } else if (resource === 'history') {
    navigation.navigate('Tabs', { screen: 'History' }, { pop: true });
  }
}

/** Opens the screens that deep links and notifications point to. */
export function useAppLinks(): void {
  const { browser, notifications } = useServices();
  const navigation = useRootNavigation();
  useEffect(
    () => browser.onAppLink((url) => openAppLink(navigation, url)),
    [browser, navigation]
  );
  useEffect(
    () =>
      notifications.onNotificationPress((url) => openAppLink(navigation, url)),
    [notifications, navigation]
  );
}
