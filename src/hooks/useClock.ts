import { useSyncExternalStore } from 'react';

// React Native provides this global, but its types omit it.
declare const performance: { now(): number };

const TICK_INTERVAL_MS = 200;
const CLOCK_DRIFT_TOLERANCE_MS = 1000;

export function subscribeToClock(onTick: () => void): () => void {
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

/** The wall clock minus the monotonic clock. It grows while the device sleeps, and shrinks only if the wall clock is set back. */
export function getWallClockOffsetMs(): number {
  return Date.now() - performance.now();
}

/** True if the wall clock was set back after `getWallClockOffsetMs` returned `offsetMs`. */
export function useHasClockMovedBack(offsetMs: number): boolean {
  return useSyncExternalStore(
    subscribeToClock,
    () => getWallClockOffsetMs() < offsetMs - CLOCK_DRIFT_TOLERANCE_MS
  );
}
