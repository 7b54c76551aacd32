import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useSessionStore } from './useRuntime';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

function isAppActive(): boolean {
  return (
    AppState.currentState !== 'background' &&
    AppState.currentState !== 'inactive'
  );
}

/** True while the app is in the foreground and unlocked. */
export function useIsAppActive(): boolean {
  const isLocked = useSessionStore((state) => state.isLocked);
  return useSyncExternalStore(subscribeToAppState, isAppActive) && !isLocked;
}
