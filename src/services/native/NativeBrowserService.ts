import { AppState, Linking, Platform } from 'react-native';
import { InAppBrowser } from 'react-native-inappbrowser-reborn';
import { APP_LINK_PREFIX } from '../../utils/appLinks';
import type { BrowserService } from '../BrowserService';

function waitUntilResumed(): Promise<void> {
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') {
        subscription.remove();
        resolve();
      }
    });
  });
}

/** The in-app browser is unavailable on an Android device without Custom Tabs. */
export function createNativeBrowserService(): BrowserService {
  return {
    async openPage(url) {
      if (await InAppBrowser.isAvailable()) {
        await InAppBrowser.open(url);
      } else {
        await Linking.openURL(url);
      }
    },

    openExternalApp: (url) => Linking.openURL(url),

    async openAuthorization(url) {
      if (!(await InAppBrowser.isAvailable())) {
        await Linking.openURL(url);
        await waitUntilResumed();
      } else if (Platform.OS === 'ios') {
        // An ephemeral session stores no bank cookies and shows no consent alert.
        await InAppBrowser.openAuth(url, APP_LINK_PREFIX, {
          ephemeralWebSession: true,
        });
      } else {
        // After a return by the launcher icon, Android's `openAuth` stays pending and its next call throws.
        // `showInRecents` keeps the page open while the user reads a one-time password in another app.
        await InAppBrowser.open(url, { showInRecents: true });
      }
    },

    onAppLink(handler) {
      let isSubscribed = true;
      const subscription = Linking.addEventListener('url', ({ url }) =>
        handler(url)
      );
      Linking.getInitialURL().then((launchUrl) => {
        if (isSubscribed && launchUrl) {
          handler(launchUrl);
        }
      });

      return () => {
        isSubscribed = false;
        subscription.remove();
      };
    },
  };
}
