import { useEffect, useState } from 'react';

const SLOW_THRESHOLD_MS = 3000;

/** True once `isWaiting` has been true for three seconds. A change of `step` starts the count again. */
export function useIsSlow(isWaiting: boolean, step?: string): boolean {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (!isWaiting) {
      return undefined;
    }
    const timer = setTimeout(() => setIsSlow(true), SLOW_THRESHOLD_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isWaiting, step]);
  return isSlow;
}
