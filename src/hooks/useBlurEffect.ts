import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** Calls `onBlur` when another screen covers this component's, unless that also unmounts the component. */
export function useBlurEffect(onBlur: () => void): void {
  const isFocused = useIsFocused();
  const handleBlur = useEffectEvent(onBlur);
  useEffect(() => {
    if (!isFocused) {
      handleBlur();
    }
  }, [isFocused]);
}
