import { useEffect, useRef, type EffectCallback } from 'react';

/** Runs the first render's `effect` once. */
export function useMountEffect(effect: EffectCallback): void {
  const effectRef = useRef(effect);
  useEffect(() => effectRef.current(), []);
}
