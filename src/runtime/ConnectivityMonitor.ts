import { onlineManager } from '@tanstack/react-query';
import { createApiClient, type ApiClient } from '../api/client';
import type { Services } from '../services';
import type { Unsubscribe } from '../services/types';

const PROBE_TIMEOUT_MS = 10_000;
const ONLINE_PROBE_INTERVAL_MS = 15_000;
const OFFLINE_PROBE_INTERVAL_MS = 2000;

/** Sets react-query's online state: the device has a network, and the server answers `/health`. */
export class ConnectivityMonitor {
  private readonly api: ApiClient;
  private hasNetwork = true;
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
    const unsubscribe = this.services.network.onConnectionChange(
      (hasNetwork) => {
        this.hasNetwork = hasNetwork;
        this.probeServer();
      }
    );
    this.probeServer();
    return () => {
      this.isRunning = false;
      clearTimeout(this.probeTimer);
      unsubscribe();
    };
  }

  /** Accurate to about a second, whatever the phone's clock says. */
  getServerTimeMs(): number {
    return Date.now() + this.serverClockOffsetMs;
  }

  async probeServer(): Promise<void> {
    clearTimeout(this.probeTimer);
    const probeId = ++this.latestProbeId;
    const isOnline = this.hasNetwork && (await this.isServerReachable());
    if (this.isRunning && probeId === this.latestProbeId) {
      onlineManager.setOnline(isOnline);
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
