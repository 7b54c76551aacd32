import type {
  ConnectionHandler,
  PushHandler,
  PushMessage,
  PushService,
} from '../../src/services/PushService';
import type { Unsubscribe } from '../../src/services/types';
import type { Transaction, UserEvent } from '../../src/types/api';
import { createId, getTimestamp } from '../api/factories';
import { HandlerSet } from './HandlerSet';

/** Delivers the messages that its caller emits, while a session is registered. */
export class FakePushService implements PushService {
  registeredToken: string | undefined;
  private readonly handlers = new HandlerSet<PushMessage>();
  private readonly connectionHandlers = new HandlerSet<boolean>();

  register(token: string): Unsubscribe {
    this.registeredToken = token;
    return () => {
      this.registeredToken = undefined;
    };
  }

  onMessage(handler: PushHandler): Unsubscribe {
    return this.handlers.subscribe(handler);
  }

  onConnectionChange(handler: ConnectionHandler): Unsubscribe {
    return this.connectionHandlers.subscribe(handler);
  }

  setConnected(isConnected: boolean): void {
    this.connectionHandlers.emit(isConnected);
  }

  emitMessage(message: PushMessage): void {
    if (this.registeredToken) {
      this.handlers.emit(message);
    }
  }

  emitEvent(
    type: UserEvent['type'],
    transaction: Transaction | null = null
  ): void {
    this.emitMessage({
      id: createId(),
      type,
      createdAt: getTimestamp(),
      transaction,
    });
  }
}
