import type { Unsubscribe } from './types';

export interface NetworkService {
  /** Reports whether the device has any network. An undetermined state counts as connected. */
  onConnectionChange(handler: (isConnected: boolean) => void): Unsubscribe;
}
