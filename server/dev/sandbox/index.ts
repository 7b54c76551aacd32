import { EventEmitter } from 'node:events';
import express from 'express';
import { parseConfig, type Environment } from '../../src/config.js';
import { handleError } from '../../src/http/errorHandler.js';
import { startHttpListener } from '../../src/http/listener.js';
import { createRequestLogger } from '../../src/http/requestLogger.js';
import { startScheduler, type Scheduler } from '../../src/jobs/scheduler.js';
import { closeDependencies, createDependencies } from '../../src/server.js';
import { createToolPool } from '../database.js';
import type { DevEnvironment } from '../environment.js';
import { loadAuthority } from './cardAuthority.js';
import type { AdjustableClock, Sandbox } from './context.js';
import { createControlRouter } from './controlRoutes.js';
import { createGatewayRouter } from './gatewayRoutes.js';
import { startSmtpInbox } from './inbox.js';
import { createPageRouter } from './pageRoutes.js';
import { reviewKycCases } from './reviewer.js';
import { loadState, type SandboxState } from './state.js';
import { executeDueInstructions } from './submissions.js';
import { deliverWebhooks } from './webhooks.js';

export interface RunningSandbox extends Sandbox {
  /** The settings of a server that uses this sandbox. */
  serverEnvironment: Environment;
  /** Starts executing delayed instructions, delivering webhooks and reviewing identity cases. */
  startJobs(): void;
  stop(): Promise<void>;
}

function createAdjustableClock(state: SandboxState): AdjustableClock {
  return {
    now: () => new Date(Date.now() + state.getSettings().clockOffsetMs),
    advance: (durationMs) =>
      state.updateSettings({
        clockOffsetMs: state.getSettings().clockOffsetMs + durationMs,
      }),
  };
}

export async function startSandbox(
  environment: DevEnvironment
): Promise<RunningSandbox> {
  const statePool = createToolPool(environment.DATABASE_URL);
  const state = await loadState(statePool);
  const clock = createAdjustableClock(state);

  const app = express();
  const listener = await startHttpListener(
    app,
    environment.HOST,
    Number(environment.SANDBOX_PORT)
  );
  const inbox = await startSmtpInbox(
    state,
    environment.HOST,
    Number(environment.SANDBOX_SMTP_PORT)
  );
  const serverEnvironment = {
    ...environment,
    BANK_GATEWAY_URL: listener.url,
    TRANSFER_GATEWAY_URL: listener.url,
    TAX_GATEWAY_URL: listener.url,
    SMS_GATEWAY_URL: listener.url,
    CARD_GATEWAY_URL: listener.url,
    CARD_ROOT_CERTIFICATES: (await loadAuthority(state)).certificate,
    SMTP_URL: inbox.url,
  };
  const dependencies = createDependencies(
    parseConfig({ ...serverEnvironment, DATABASE_POOL_SIZE: '4' }),
    clock
  );
  const sandbox: Sandbox = {
    url: listener.url,
    apiUrls: [],
    state,
    clock,
    dependencies,
    // Each delayed request adds a listener, and their number has no limit.
    executions: new EventEmitter().setMaxListeners(Infinity),
  };

  app.use(
    createRequestLogger(dependencies.logger),
    express.json(),
    express.urlencoded()
  );
  app.use(createGatewayRouter(sandbox), createPageRouter(sandbox));
  app.use('/sandbox', createControlRouter(sandbox));
  app.use(handleError);

  let scheduler: Scheduler | undefined;
  return {
    ...sandbox,
    serverEnvironment,
    startJobs() {
      scheduler = startScheduler(dependencies, [
        {
          name: 'sandboxInstructions',
          intervalMs: 100,
          run: () => executeDueInstructions(sandbox),
        },
        {
          name: 'sandboxWebhooks',
          intervalMs: 100,
          run: () => deliverWebhooks(sandbox),
        },
        {
          name: 'sandboxReviewer',
          intervalMs: 1000,
          run: () => reviewKycCases(sandbox),
        },
      ]);
    },
    async stop() {
      await scheduler?.stop();
      await Promise.all([listener.close(), inbox.close()]);
      await state.save();
      await Promise.all([closeDependencies(dependencies), statePool.end()]);
    },
  };
}
