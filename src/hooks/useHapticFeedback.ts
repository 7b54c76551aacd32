import { useEffect } from 'react';
import type { HapticFeedback } from '../services/HapticService';
import { useServices } from './useRuntime';

/** Plays `feedback` on mount and whenever it changes. */
export function useHapticFeedback(feedback: HapticFeedback): void {
  const { haptics } = useServices();
  useEffect(() => haptics.playFeedback(feedback), [haptics, feedback]);
}
