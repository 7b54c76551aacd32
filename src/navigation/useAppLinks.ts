import { useEffect, useEffectEvent, useRef } from 'react';
import { queryKeys } from '../api/queryKeys';
import { useIsInBackground } from '../hooks/useIsAppActive';
import { useRuntime, useSessionStore } from '../hooks/useRuntime';
import type { Credential, LinkedAccount } from '../types/api';
import { parseAppLink, type AppLink } from '../utils/appLinks';
import { openAppLink, type LinkNavigation } from '../utils/linkRoutes';
import { selectStage } from './stage';

interface AppLinks {
  /** Opens the link that waited behind the lock, and passes it the credential that unlocks the app. */
  openPendingLink: (credential: Credential) => void;
}

/** Opens links and notification taps. The latest one waits until the app is signed in and unlocked. */
export function useAppLinks(navigation: LinkNavigation): AppLinks {
  const { services, queryClient } = useRuntime();
  const { browser, notifications } = services;
  const isSignedIn = useSessionStore(selectStage) === 'signedIn';
  const isLocked = useSessionStore((state) => state.isLocked);
  // A link arrives before the resume that may lock the app.
  const canOpenLink = !useIsInBackground() && isSignedIn && !isLocked;
  const pendingLinkRef = useRef<AppLink>(undefined);

  function openPendingLink(credential?: Credential): void {
    const link = pendingLinkRef.current;
    pendingLinkRef.current = undefined;
    if (link) {
      const accounts = queryClient.getQueryData<LinkedAccount[]>(
        queryKeys.accounts
      );
      openAppLink(navigation, {
        ...link,
        credential,
        hasNoAccount: accounts?.length === 0,
      });
    }
  }

  const openLinkIfAble = useEffectEvent(() => {
    if (canOpenLink) {
      openPendingLink();
    }
  });
  const handleUrl = useEffectEvent((url: string) => {
    pendingLinkRef.current = parseAppLink(url);
    openLinkIfAble();
  });

  useEffect(() => browser.onAppLink((url) => handleUrl(url)), [browser]);
  useEffect(
    () => notifications.onNotificationPress((url) => handleUrl(url)),
    [notifications]
  );
  useEffect(() => openLinkIfAble(), [canOpenLink]);

  // A link that waited behind one user's lock must not open for the next user.
  useEffect(() => {
    return () => {
      if (isSignedIn) {
        pendingLinkRef.current = undefined;
      }
    };
  }, [isSignedIn]);

  return { openPendingLink };
}
