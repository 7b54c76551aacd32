import { useSyncExternalStore } from 'react';

const TICK_INTERVAL_MS = 200;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

// These hooks read the clock instead of counting ticks, so they are right after
// backgrounding. Each renders its component only when its result changes.

export function useRemainingSeconds(deadlineMs: number): number {
  return useSyncExternalStore(subscribeToClock, () =>
    Math.max(0, Math.ceil((deadlineMs - Date.now()) / 1000))
  );
}

export function useElapsedSeconds(startMs: number): number {
  return useSyncExternalStore(subscribeToClock, () =>
    Math.floor((Date.now() - startMs) / 1000)
  );
}

export function useHasDeadlinePassed(deadlineMs: number): boolean {
  return useSyncExternalStore(subscribeToClock, () => Date.now() >= deadlineMs);
}
