import type { ErrorCode, UserEvent } from '../types/api';
import type { Unsubscribe } from './types';

export type PushMessage = UserEvent | { type: 'sessionEnded'; code: ErrorCode };

export type PushHandler = (message: PushMessage) => void;

export interface PushService {
  /** Delivers the messages of the session with this token until the returned function is called. */
  register(token: string): Unsubscribe;
  onMessage(handler: PushHandler): Unsubscribe;
}
