import { Writable } from 'node:stream';
import express from 'express';
import OpenApiValidator from 'express-openapi-validator';
import { afterAll, afterEach, beforeAll, expect } from 'vitest';
import { createDevEnvironment } from '../../dev/environment.js';
import { startSandbox, type RunningSandbox } from '../../dev/sandbox/index.js';
import { createApp } from '../../src/app.js';
import { parseConfig, type Environment } from '../../src/config.js';
import type { Dependencies } from '../../src/dependencies.js';
import {
  startHttpListener,
  type HttpListener,
} from '../../src/http/listener.js';
import { OPENAPI_PATH } from '../../src/http/requestValidator.js';
import { createLogger } from '../../src/logger.js';
import { closeDependencies, createDependencies } from '../../src/server.js';
import { resetWorkerDatabase } from './workerDatabase.js';

interface TestServer {
  api: HttpListener;
  sandbox: RunningSandbox;
  dependencies: Dependencies;
  logLines: string[];
}

/** The current test file's server. Neither its jobs nor the sandbox's run by themselves. */
export const server = {} as TestServer;

const contractViolations: string[] = [];

const responseValidator = OpenApiValidator.middleware({
  apiSpec: OPENAPI_PATH,
  ignoreUndocumented: true,
  fileUploader: false,
  validateRequests: false,
  validateSecurity: false,
  validateResponses: {
    onError: (error, _body, request) =>
      contractViolations.push(`${request.originalUrl}: ${error.message}`),
  },
});

function createLogCollector(logLines: string[]) {
  return new Writable({
    write(chunk, _encoding, callback) {
      logLines.push(String(chunk));
      callback();
    },
  });
}

/** Gives the test file an empty database, a sandbox and an API whose responses must match `openapi.yaml`. */
export function useTestServer(
  overrides: Environment = {},
  prepareDatabase = resetWorkerDatabase
) {
  beforeAll(async () => {
    const environment = createDevEnvironment({
      DATABASE_URL: await prepareDatabase(),
      DATABASE_POOL_SIZE: '20',
      SANDBOX_PORT: '0',
      LOG_LEVEL: 'error',
      ...overrides,
    });
    server.logLines = [];
    server.sandbox = await startSandbox(environment);
    server.dependencies = createDependencies(
      parseConfig(server.sandbox.serverEnvironment),
      server.sandbox.clock,
      createLogger('info', createLogCollector(server.logLines))
    );
    server.api = await startHttpListener(
      express().use(responseValidator).use(createApp(server.dependencies)),
      environment.HOST,
      0
    );
    server.sandbox.apiUrls.push(server.api.url);
  });

  afterEach(() => {
    server.sandbox.state.updateSettings({
      unreachableNetworks: [],
      webhookCopyCount: 1,
    });
    expect(contractViolations.splice(0)).toEqual([]);
  });

  afterAll(async () => {
    server.dependencies.eventWatcher.close();
    await server.api.close();
    await server.sandbox.stop();
    await closeDependencies(server.dependencies);
  });
}
