import type { HttpTransport } from '../../src/api/client';
import { RefusalError } from '../../src/api/errors';
import type { ErrorCode, Schemas, Transaction } from '../../src/types/api';
import { createIdentityHandlers } from './identityHandlers';
import { createProfileHandlers } from './profileHandlers';
import { createReceiveHandlers } from './receiveHandlers';
import {
  matchRoute,
  type Route,
  type RouteHandlers,
  type RouteRequest,
} from './routes';
import { createSecurityHandlers } from './securityHandlers';
import { createInitialState, requireRecord } from './state';
import { createTaxSlipHandlers } from './taxSlipHandlers';
import { createTransactionHandlers } from './transactionHandlers';

export const FAKE_API_URL = 'https://api.jikapay.example';

/** A dropped request or response leaves the caller waiting until it aborts. */
type Fault =
  | { mode: 'delay'; delayMs: number }
  | { mode: 'dropRequest' }
  | { mode: 'dropResponse' }
  | { mode: 'error'; status: number; body: Schemas['Error'] };

type ParsedRequest = RouteRequest<Route> & { route: Route };

export function createRefusal(
  code: ErrorCode,
  {
    status = 400,
    ...fields
  }: Partial<Schemas['Error']> & { status?: number } = {}
): Fault {
  return { mode: 'error', status, body: { code, message: code, ...fields } };
}

/** Rejects when `signal` is aborted. Without `delayMs` it never resolves. */
function waitForDelivery(signal: AbortSignal, delayMs?: number): Promise<void> {
  return new Promise((resolve, reject) => {
    signal.addEventListener('abort', () =>
      reject(new Error('The request was aborted'))
    );
    if (delayMs !== undefined) {
      setTimeout(resolve, delayMs);
    }
  });
}

/** The API in memory. It holds state and enforces no rules: a caller chooses each refusal with `setFault`. */
export class FakeApi {
  readonly state = createInitialState();
  /** While false, every request fails at once with a network error. */
  isReachable = true;

  private readonly requests: ParsedRequest[] = [];
  private readonly faults = new Map<Route, Fault>();
  private readonly handlers: RouteHandlers = {
    'GET /health': () => ({ status: 'ok' }),
    ...createIdentityHandlers(this.state),
    ...createProfileHandlers(this.state),
    ...createReceiveHandlers(this.state),
    ...createSecurityHandlers(this.state),
    ...createTaxSlipHandlers(this.state),
    ...createTransactionHandlers(this.state),
  };

  readonly transport: HttpTransport = async (httpRequest, { signal }) => {
    const request = await this.parseRequest(httpRequest);
    this.requests.push(request);
    if (!this.isReachable) {
      throw new TypeError('Network request failed');
    }

    const fault = this.faults.get(request.route);
    if (fault?.mode === 'error') {
      return this.createResponse(fault.status, fault.body);
    }
    if (fault?.mode === 'dropRequest') {
      await waitForDelivery(signal);
    }
    const response = this.handleRequest(request);
    if (fault?.mode === 'dropResponse') {
      await waitForDelivery(signal);
    } else if (fault?.mode === 'delay') {
      await waitForDelivery(signal, fault.delayMs);
    }
    return response;
  };

  /** Applies to every request of `route` until `clearFault`. */
  setFault(route: Route, fault: Fault): void {
    this.faults.set(route, fault);
  }

  clearFault(route: Route): void {
    this.faults.delete(route);
  }

  /** Lists what the app sent, whether or not it arrived. */
  listRequests<Name extends Route>(route: Name): RouteRequest<Name>[] {
    const requests: unknown[] = this.requests.filter(
      (request) => request.route === route
    );
    return requests as RouteRequest<Name>[];
  }

  /** Applies a late result, and returns a copy of the transaction. */
  updateLatestTransaction(
    changes: Partial<Schemas['TransactionBase']>
  ): Transaction {
    return {
      ...Object.assign(requireRecord(this.state.transactions[0]), changes),
    };
  }

  private async parseRequest(request: Request): Promise<ParsedRequest> {
    const { pathname, searchParams } = new URL(request.url);
    const requestLine = `${request.method} ${pathname}`;
    const routes = Object.keys(this.handlers) as Route[];
    const route = routes.find((name) => matchRoute(name, requestLine));
    if (!route) {
      throw new Error(`FakeApi has no handler for ${requestLine}`);
    }
    const isJson = request.headers.get('Content-Type') === 'application/json';
    return {
      route,
      path: matchRoute(route, requestLine),
      query: Object.fromEntries(searchParams),
      body: isJson ? await request.json() : undefined,
      idempotencyKey: request.headers.get('Idempotency-Key'),
    } as ParsedRequest;
  }

  private handleRequest(request: ParsedRequest): Response {
    const handler = this.handlers[request.route] as (
      request: ParsedRequest
    ) => unknown;
    try {
      const body = handler(request);
      if (body instanceof Response) {
        return body;
      }
      return this.createResponse(body === undefined ? 204 : 200, body);
    } catch (error) {
      if (error instanceof RefusalError) {
        return this.createResponse(error.status, error.body);
      }
      throw error;
    }
  }

  private createResponse(status: number, body: unknown): Response {
    const serverDate = new Date(Date.now() + this.state.clockOffsetMs);
    return new Response(JSON.stringify(body), {
      status,
      headers: { Date: serverDate.toUTCString() },
    });
  }
}
