import { afterAll, beforeAll } from 'vitest';
import { createConsoleApp } from '../../../src/console/app.js';
import {
  startHttpListener,
  type HttpListener,
} from '../../../src/http/listener.js';
import { createMetricsRegistry } from '../../../src/metrics.js';
import { server, useTestServer } from '../../support/testServer.js';

/** The current test file's operator port. */
export const consoleServer = {} as HttpListener;

/** Gives the test file a test server, and a console that trusts one proxy. */
export function useConsoleServer() {
  useTestServer({ CONSOLE_TRUSTED_PROXY_COUNT: '1' });

  beforeAll(async () => {
    const { dependencies } = server;
    const app = createConsoleApp(
      dependencies,
      createMetricsRegistry(dependencies)
    );
    Object.assign(
      consoleServer,
      await startHttpListener(app, dependencies.config.CONSOLE_HOST, 0)
    );
  });

  afterAll(() => consoleServer.close());
}
