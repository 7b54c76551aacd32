import { useEffect } from 'react';
import { AppState, Keyboard } from 'react-native';
import { useRuntime } from '../../../hooks/useRuntime';

const LOCK_TIMEOUT_MS = 5 * 60_000;

/** Locks the app after five minutes in the background. A biometric prompt makes it only `inactive`. */
export function useAutoLock(): void {
  const { sessionStore } = useRuntime();

  useEffect(() => {
    let backgroundedAtMs: number | undefined;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') {
        backgroundedAtMs ??= Date.now();
      } else if (state === 'active' && backgroundedAtMs !== undefined) {
        const elapsedMs = Date.now() - backgroundedAtMs;
        backgroundedAtMs = undefined;
        // A negative duration means that the clock was set back.
        const hasTimedOut = elapsedMs >= LOCK_TIMEOUT_MS || elapsedMs < 0;
        if (hasTimedOut && sessionStore.getState().session?.hasBiometrics) {
          Keyboard.dismiss();
          sessionStore.setState({ isLocked: true });
        }
      }
    });
    return () => subscription.remove();
  }, [sessionStore]);
}
