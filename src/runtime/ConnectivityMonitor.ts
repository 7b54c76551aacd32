import { onlineManager } from '@tanstack/react-query';
import { createApiClient, type ApiClient } from '../api/client';
import { OfflineError } from '../api/errors';
import type { Services } from '../services';
import type { Unsubscribe } from '../services/types';

const PROBE_TIMEOUT_MS = 10_000;
const ONLINE_PROBE_INTERVAL_MS = 15_000;
const OFFLINE_PROBE_INTERVAL_MS = 2000;

export function assertOnline(): void {
  if (!onlineManager.isOnline()) {
    throw new OfflineError();
  }
}

/**
 * Sets react-query's online state: the device has a network, and the server answers `/health`.
 * A connected push service notices an outage by itself, so the periodic probe pauses meanwhile.
 */
export class ConnectivityMonitor {
  private readonly api: ApiClient;
  private hasNetwork = true;
  private isPushConnected = false;
  private isRunning = false;
  private latestProbeId = 0;
  private probeTimer: ReturnType<typeof setTimeout> | undefined;
  private serverClockOffsetMs = 0;

  constructor(private readonly services: Services) {
    this.api = createApiClient({
      apiUrl: services.config.apiUrl,
      transport: services.transport,
      timeoutMs: PROBE_TIMEOUT_MS,
    });
  }

  start(): Unsubscribe {
    this.isRunning = true;
    // Replaces react-query's own listener, which knows only about the network.
    onlineManager.setEventListener(() => undefined);
    const unsubscribeFromNetwork = this.services.network.onConnectionChange(
      (hasNetwork) => {
        this.hasNetwork = hasNetwork;
        this.probeServer();
      }
    );
    const unsubscribeFromPush = this.services.push.onConnectionChange(
      (isConnected) => {
        this.isPushConnected = isConnected;
        if (isConnected) {
          this.scheduleProbe();
        } else {
          this.probeServer();
        }
      }
    );
    this.probeServer();
    return () => {
      this.isRunning = false;
      clearTimeout(this.probeTimer);
      unsubscribeFromNetwork();
      unsubscribeFromPush();
    };
  }

  /** Accurate to about a second, whatever the phone's clock says. */
  getServerTimeMs(): number {
    return Date.now() + this.serverClockOffsetMs;
  }

  /** Returns what the phone's clock shows when the server's shows `serverTimestamp`. */
  getDeviceTimeMs(serverTimestamp: string): number {
    return Date.parse(serverTimestamp) - this.serverClockOffsetMs;
  }

  async probeServer(): Promise<void> {
    clearTimeout(this.probeTimer);
    const probeId = ++this.latestProbeId;
    const isOnline = this.hasNetwork && (await this.isServerReachable());
    if (this.isRunning && probeId === this.latestProbeId) {
      onlineManager.setOnline(isOnline);
      this.scheduleProbe();
    }
  }

  private scheduleProbe(): void {
    clearTimeout(this.probeTimer);
    const isOnline = onlineManager.isOnline();
    if (!isOnline || !this.isPushConnected) {
      this.probeTimer = setTimeout(
        () => this.probeServer(),
        isOnline ? ONLINE_PROBE_INTERVAL_MS : OFFLINE_PROBE_INTERVAL_MS
      );
    }
  }

  private async isServerReachable(): Promise<boolean> {
    const result = await this.api.GET('/health').catch(() => undefined);
    const serverTimeMs = Date.parse(result?.response.headers.get('Date') ?? '');
    if (!Number.isNaN(serverTimeMs)) {
      this.serverClockOffsetMs = serverTimeMs - Date.now();
    }
    return result !== undefined;
  }
}
