import type { IncomingMessage, RequestListener } from 'node:http';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import {
  countOutboxTasks,
  getClaimQueueState,
  getDiscrepancyQueueState,
  getHoldQueueState,
  getKycQueueState,
  getPendingQueueState,
  type QueueState,
} from './console/queueRepository.js';
import type { Dependencies } from './dependencies.js';
import { SECOND_MS } from './time.js';

const DURATION_BUCKETS_SECONDS = [0.005, 0.025, 0.1, 0.25, 1, 5, 30];

/** Express sets `route` on a request that matched one. */
type RoutedRequest = IncomingMessage & { route?: { path: string } };

/** The gauges query MySQL when they are scraped, so every instance reports the same values. */
export function createMetricsRegistry({ pool, clock }: Dependencies): Registry {
  const registry = new Registry();

  function addGauge(
    name: string,
    help: string,
    getValue: () => Promise<number>
  ): void {
    new Gauge({
      name,
      help,
      registers: [registry],
      async collect() {
        this.set(await getValue());
      },
    });
  }

  function addQueueGauges(
    itemName: string,
    description: string,
    getState: () => Promise<QueueState>
  ): void {
    addGauge(`jikapay_${itemName}s`, `Number of ${description}.`, async () => {
      const { rowCount } = await getState();
      return rowCount;
    });
    addGauge(
      `jikapay_oldest_${itemName}_age_seconds`,
      `Greatest age among ${description}, or 0 if there is none.`,
      async () => {
        const { oldestAt } = await getState();
        return oldestAt
          ? (clock.now().getTime() - oldestAt.getTime()) / SECOND_MS
          : 0;
      }
    );
  }

  collectDefaultMetrics({ register: registry });
  addQueueGauges(
    'pending_transaction',
    "transactions that await a network's result",
    () => getPendingQueueState(pool, clock.now())
  );
  addQueueGauges('held_transaction', 'transactions under review', () =>
    getHoldQueueState(pool)
  );
  addQueueGauges(
    'pending_kyc_case',
    'identity cases that await a decision',
    () => getKycQueueState(pool)
  );
  addQueueGauges('open_claim', 'claims that await an answer', () =>
    getClaimQueueState(pool)
  );
  addGauge(
    'jikapay_open_discrepancies',
    'Number of unresolved differences from the networks.',
    async () => {
      const { rowCount } = await getDiscrepancyQueueState(pool);
      return rowCount;
    }
  );
  addGauge(
    'jikapay_outbox_tasks',
    'Number of queued gateway calls, such as SMS notices.',
    () => countOutboxTasks(pool)
  );
  return registry;
}

/** Wraps `handleRequest`. Labels hold the route pattern and never the path, so their number is bounded. */
export function measureRequests(
  registry: Registry,
  handleRequest: RequestListener
): RequestListener {
  const durations = new Histogram({
    name: 'jikapay_http_request_duration_seconds',
    help: 'Duration of API requests.',
    labelNames: ['method', 'route', 'status'],
    buckets: DURATION_BUCKETS_SECONDS,
    registers: [registry],
  });
  return (request: RoutedRequest, response) => {
    const startMs = performance.now();
    response.on('finish', () => {
      durations.observe(
        {
          method: request.method,
          route: request.route?.path ?? 'none',
          status: response.statusCode,
        },
        (performance.now() - startMs) / SECOND_MS
      );
    });
    handleRequest(request, response);
  };
}
