import { useMountEffect } from '../../../hooks/useMountEffect';
import { useRuntime } from '../../../hooks/useRuntime';

/** Staff take the chime for a payment made just now, so a reopened result and one behind the lock are silent. */
export function useChime(isReopened: boolean): void {
  const { services, preferenceStore, sessionStore } = useRuntime();
  useMountEffect(() => {
    const { isSoundEnabled } = preferenceStore.getState();
    if (isSoundEnabled && !isReopened && !sessionStore.getState().isLocked) {
      services.sound.playChime();
    }
  });
}
