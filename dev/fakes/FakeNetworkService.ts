import type { NetworkService } from '../../src/services/NetworkService';
import type { Unsubscribe } from '../../src/services/types';
import { HandlerSet } from './HandlerSet';

export class FakeNetworkService implements NetworkService {
  private isConnected = true;
  private readonly handlers = new HandlerSet<boolean>();

  /** Like NetInfo, it also reports the current state to a new subscriber. */
  onConnectionChange(handler: (isConnected: boolean) => void): Unsubscribe {
    handler(this.isConnected);
    return this.handlers.subscribe(handler);
  }

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.handlers.emit(isConnected);
  }
}
