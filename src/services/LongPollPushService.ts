import { AppState } from 'react-native';
import {
  createApiClient,
  readData,
  type ApiClient,
  type HttpTransport,
} from '../api/client';
import { RefusalError } from '../api/errors';
import { sleep } from '../utils/sleep';
import type { DeviceService } from './DeviceService';
import type {
  ConnectionHandler,
  PushHandler,
  PushMessage,
  PushService,
} from './PushService';
import type { Unsubscribe } from './types';

const WAIT_SECONDS = 25;
const RETRY_DELAY_MS = 2000;

interface Registration {
  api: ApiClient;
  isActive: boolean;
  /** Aborting it ends the current poll or retry delay. */
  attempt: AbortController;
  cursor?: string;
}

/** Receives events by long-polling `GET /events` while the app runs. */
export class LongPollPushService implements PushService {
  private readonly handlers = new Set<PushHandler>();
  private readonly connectionHandlers = new Set<ConnectionHandler>();
  private isConnected = false;

  constructor(
    private readonly apiUrl: string,
    private readonly transport: HttpTransport,
    private readonly device: DeviceService
  ) {}

  register(token: string): Unsubscribe {
    const registration: Registration = {
      api: createApiClient({
        apiUrl: this.apiUrl,
        transport: this.transport,
        getToken: () => token,
      }),
      isActive: true,
      attempt: new AbortController(),
    };
    // A connection that was open during suspension may be dead, so a resume starts a new poll.
    const appStateSubscription = AppState.addEventListener(
      'change',
      (state) => {
        if (state === 'active') {
          registration.attempt.abort();
        }
      }
    );
    this.setConnected(true);
    this.pollUntilUnregistered(registration);

    return () => {
      registration.isActive = false;
      registration.attempt.abort();
      appStateSubscription.remove();
      this.setConnected(false);
    };
  }

  onMessage(handler: PushHandler): Unsubscribe {
    this.handlers.add(handler);
    return () => {
      this.handlers.delete(handler);
    };
  }

  onConnectionChange(handler: ConnectionHandler): Unsubscribe {
    this.connectionHandlers.add(handler);
    return () => {
      this.connectionHandlers.delete(handler);
    };
  }

  private setConnected(isConnected: boolean): void {
    if (isConnected !== this.isConnected) {
      this.isConnected = isConnected;
      this.connectionHandlers.forEach((handler) => handler(isConnected));
    }
  }

  private emitMessage(registration: Registration, message: PushMessage): void {
    if (registration.isActive) {
      this.handlers.forEach((handler) => handler(message));
    }
  }

  private async pollUntilUnregistered(
    registration: Registration
  ): Promise<void> {
    while (registration.isActive) {
      registration.attempt = new AbortController();
      try {
        await this.pollOnce(registration);
        this.setConnected(registration.isActive);
      } catch (error) {
        if (error instanceof RefusalError && error.status === 401) {
          this.emitMessage(registration, {
            type: 'sessionEnded',
            code: error.body.code,
          });
          return;
        }
        if (!registration.attempt.signal.aborted) {
          this.setConnected(false);
        }
        await sleep(RETRY_DELAY_MS, registration.attempt.signal);
      }
    }
  }

  private async pollOnce(registration: Registration): Promise<void> {
    const { api, cursor } = registration;
    const { signal } = registration.attempt;
    if (cursor === undefined) {
      const body = {
        pushToken: await this.device.getDeviceId(),
        platform: this.device.platform,
      };
      await api.PUT('/me/device-token', { body, signal });
    }
    const page = await readData(
      api.GET('/events', {
        params: { query: { cursor, waitSeconds: WAIT_SECONDS } },
        signal,
      })
    );
    registration.cursor = page.nextCursor;
    page.items.forEach((event) => this.emitMessage(registration, event));
  }
}
