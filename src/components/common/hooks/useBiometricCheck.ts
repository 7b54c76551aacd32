import { useEffect, useRef, useState } from 'react';
import { useBiometrics } from '../../../hooks/useBiometrics';
import type { BiometricResult } from '../../../services/BiometricService';

interface BiometricCheck {
  isEnabled: boolean;
  /** True if the latest check could not read the secret, other than by a cancellation. */
  hasFailed: boolean;
  startCheck: (onSecret: (secret: string) => void) => Promise<void>;
  /** Ignores the result of the running check, as unmounting does. */
  discardCheck: () => void;
}

/** The system's prompt may never return, so a running check blocks nothing. */
export function useBiometricCheck(): BiometricCheck {
  const { isEnabled, readSecret } = useBiometrics();
  const [hasFailed, setHasFailed] = useState(false);
  const runningCheckRef = useRef<Promise<BiometricResult>>(undefined);

  useEffect(() => {
    return () => {
      runningCheckRef.current = undefined;
    };
  }, []);

  async function startCheck(onSecret: (secret: string) => void): Promise<void> {
    const check = readSecret();
    runningCheckRef.current = check;
    const result = await check;
    if (check !== runningCheckRef.current) {
      return;
    }
    setHasFailed(result.status === 'unavailable');
    if (result.status === 'verified') {
      onSecret(result.secret);
    }
  }

  function discardCheck(): void {
    runningCheckRef.current = undefined;
    setHasFailed(false);
  }

  return { isEnabled, hasFailed, startCheck, discardCheck };
}
