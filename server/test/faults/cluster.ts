import { createDevEnvironment } from '../../dev/environment.js';
import { startSandbox, type RunningSandbox } from '../../dev/sandbox/index.js';
import { startDatabaseProxy, type DatabaseProxy } from './databaseProxy.js';
import { ServerProcess } from './ServerProcess.js';

/** Shorter than in production, so that timeouts and reconciliation fit into a brief run. */
export const GATEWAY_TIMEOUT_MS = 1500;

const WEBHOOK_COPY_COUNT = 3;

const SERVER_COUNT = 2;
const DATABASE_POOL_SIZE = 12;

export interface Cluster {
  sandbox: RunningSandbox;
  databaseProxy: DatabaseProxy;
  servers: ServerProcess[];
  stop(): Promise<void>;
}

/** Starts the sandbox and the database proxy. The caller starts `servers`. */
export async function createCluster(
  databaseUrl: string,
  onServerCrash: (error: Error) => void
): Promise<Cluster> {
  const sandbox = await startSandbox(
    createDevEnvironment({
      DATABASE_URL: databaseUrl,
      HOST: '127.0.0.1',
      PORT: '0',
      CONSOLE_PORT: '0',
      SANDBOX_PORT: '0',
      LOG_LEVEL: 'silent',
    })
  );
  sandbox.state.updateSettings({
    isReviewerEnabled: false,
    webhookCopyCount: WEBHOOK_COPY_COUNT,
  });
  sandbox.startJobs();

  const databaseProxy = await startDatabaseProxy(databaseUrl);
  const environment = {
    ...sandbox.serverEnvironment,
    DATABASE_URL: databaseProxy.databaseUrl,
    DATABASE_POOL_SIZE: String(DATABASE_POOL_SIZE),
    GATEWAY_TIMEOUT_MS: String(GATEWAY_TIMEOUT_MS),
  };
  const servers = Array.from(
    { length: SERVER_COUNT },
    () => new ServerProcess(environment, sandbox.apiUrls, onServerCrash)
  );

  return {
    sandbox,
    databaseProxy,
    servers,
    async stop() {
      await Promise.all(servers.map((server) => server.stop()));
      await Promise.all([databaseProxy.close(), sandbox.stop()]);
    },
  };
}
