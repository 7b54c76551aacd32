import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { NetworkService } from '../NetworkService';

export function createNativeNetworkService(): NetworkService {
  // NetInfo's reachability check requests a Google URL. The app probes its own server instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    onConnectionChange(handler) {
      // NetInfo's own `isConnected` is also false while the type is still unknown.
      const removeNetInfoListener = NetInfo.addEventListener(({ type }) =>
        handler(type !== NetInfoStateType.none)
      );
      // iOS delivers no network events to a suspended app.
      const appStateSubscription = AppState.addEventListener(
        'change',
        (state) => {
          if (state === 'active') {
            NetInfo.refresh();
          }
        }
      );

      return () => {
        removeNetInfoListener();
        appStateSubscription.remove();
      };
    },
  };
}
