import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** False without a network, and while the server is unreachable. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () =>
    onlineManager.isOnline()
  );
}
