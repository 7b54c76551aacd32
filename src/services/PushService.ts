import type { ErrorCode, UserEvent } from '../types/api';
import type { Unsubscribe } from './types';

export type PushMessage = UserEvent | { type: 'sessionEnded'; code: ErrorCode };

export type PushHandler = (message: PushMessage) => void;

export type ConnectionHandler = (isConnected: boolean) => void;

export interface PushService {
  /** Delivers the messages of the session with this token until the returned function is called. */
  register(token: string): Unsubscribe;
  onMessage(handler: PushHandler): Unsubscribe;
  /** Reports whether the service holds a connection to the server. */
  onConnectionChange(handler: ConnectionHandler): Unsubscribe;
}
