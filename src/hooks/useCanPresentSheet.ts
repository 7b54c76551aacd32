import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { useRootNavigation } from './useRootNavigation';

/** For a sheet that opens with its screen. iOS can drop a modal that is presented during a transition. */
export function useCanPresentSheet(): boolean {
  const navigation = useRootNavigation();
  const [canPresent, setCanPresent] = useState(Platform.OS !== 'ios');
  useEffect(
    () => navigation.addListener('transitionEnd', () => setCanPresent(true)),
    [navigation]
  );
  return canPresent;
}
