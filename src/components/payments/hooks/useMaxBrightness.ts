import { useEffect } from 'react';
import { useServices } from '../../../hooks/useRuntime';

export function useMaxBrightness(isEnabled: boolean): void {
  const { brightness } = useServices();
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    brightness.maximizeBrightness();
    return () => brightness.restoreBrightness();
  }, [brightness, isEnabled]);
}
