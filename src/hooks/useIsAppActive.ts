import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useSessionStore } from './useRuntime';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

function isInBackground(): boolean {
  return AppState.currentState === 'background';
}

function isReceivingInput(): boolean {
  return !isInBackground() && AppState.currentState !== 'inactive';
}

export function useIsInBackground(): boolean {
  return useSyncExternalStore(subscribeToAppState, isInBackground);
}

/** True while the app is in the foreground and no system prompt covers it. */
export function useIsReceivingInput(): boolean {
  return useSyncExternalStore(subscribeToAppState, isReceivingInput);
}

/** True while the app receives input and is unlocked. */
export function useIsAppActive(): boolean {
  const isLocked = useSessionStore((state) => state.isLocked);
  return useIsReceivingInput() && !isLocked;
}
