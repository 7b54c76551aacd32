import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccounts } from '../../../hooks/useAccounts';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import type { Credential } from '../../../types/api';

/** Passes the route's credential to `onCredential` once, and then removes it whatever the result. */
export function useUnlockCredential(
  credential: Credential | undefined,
  onCredential: (credential: Credential) => Promise<void>
): void {
  const navigation = useRootNavigation();
  const areAccountsLoading = useAccounts().isLoading;
  const { mutate: passCredential } = useMutation({ mutationFn: onCredential });

  useEffect(() => {
    if (credential && !areAccountsLoading) {
      passCredential(credential, {
        onSettled: () => navigation.setParams({ credential: undefined }),
      });
    }
  }, [navigation, passCredential, credential, areAccountsLoading]);
}
