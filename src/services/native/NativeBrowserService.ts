import { AppState, Linking } from 'react-native';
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
  let reportedLaunchUrl: string | undefined;

  return {
    async openPage(url) {
      if (await InAppBrowser.isAvailable()) {
        await InAppBrowser.open(url);
      } else {
        await Linking.openURL(url);
      }
    },

    async openAuthorization(url) {
      if (await InAppBrowser.isAvailable()) {
        await InAppBrowser.openAuth(url, APP_LINK_PREFIX, {
          // iOS: stores no bank cookies and shows no consent alert.
          ephemeralWebSession: true,
          // Android: keeps the page open while the user reads a one-time password in another app.
          showInRecents: true,
        });
      } else {
        await Linking.openURL(url);
        await waitUntilResumed();
      }
    },

    onAppLink(handler) {
      let isSubscribed = true;
      const subscription = Linking.addEventListener('url', ({ url }) =>
        handler(url)
      );
      // Android can start a new activity in a running process, so each subscriber asks again.
      Linking.getInitialURL().then((launchUrl) => {
        if (isSubscribed && launchUrl && launchUrl !== reportedLaunchUrl) {
          reportedLaunchUrl = launchUrl;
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
