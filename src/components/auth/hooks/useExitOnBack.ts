import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Makes Android's Back leave the app, so that it does not reach the covered navigator. */
export function useExitOnBack(): void {
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        BackHandler.exitApp();
        return true;
      }
    );
    return () => subscription.remove();
  }, []);
}
