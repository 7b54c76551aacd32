import { useEffect, useState } from 'react';
import { useServices, useSessionStore } from '../hooks/useRuntime';
import { parseAppLink, type AppLink } from '../utils/appLinks';
import { openAppLink, type LinkNavigation } from '../utils/linkRoutes';
import { selectStage } from './stage';

/** Opens links and notification taps. The latest one waits until the app is signed in and unlocked. */
export function useAppLinks(navigation: LinkNavigation): void {
  const { browser, notifications } = useServices();
  const isSignedIn = useSessionStore(selectStage) === 'signedIn';
  const isLocked = useSessionStore((state) => state.isLocked);
  const [pendingLink, setPendingLink] = useState<AppLink>();

  useEffect(
    () => browser.onAppLink((url) => setPendingLink(parseAppLink(url))),
    [browser]
  );
  useEffect(
    () =>
      notifications.onNotificationPress((url) =>
        setPendingLink(parseAppLink(url))
      ),
    [notifications]
  );

  useEffect(() => {
    if (pendingLink && isSignedIn && !isLocked) {
      setPendingLink(undefined);
      openAppLink(navigation, pendingLink);
    }
  }, [navigation, pendingLink, isSignedIn, isLocked]);

  // A link that waited behind one user's lock must not open for the next user.
  useEffect(
    () => (isSignedIn ? () => setPendingLink(undefined) : undefined),
    [isSignedIn]
  );
}
