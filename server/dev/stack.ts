import { parseConfig } from '../src/config.js';
import {
  closeDependencies,
  createDependencies,
  startServer,
  type RunningServer,
} from '../src/server.js';
import type { DevEnvironment } from './environment.js';
import { startSandbox, type RunningSandbox } from './sandbox/index.js';

interface DevStack {
  sandbox: RunningSandbox;
  server: RunningServer;
  stop(): Promise<void>;
}

/** Starts the sandbox, and a server that uses its networks and its clock. The database must exist. */
export async function startDevStack(
  environment: DevEnvironment
): Promise<DevStack> {
  const sandbox = await startSandbox(environment);
  const dependencies = createDependencies(
    parseConfig(sandbox.serverEnvironment),
    sandbox.clock
  );
  const server = await startServer(dependencies);
  sandbox.apiUrls.push(server.apiUrl);
  sandbox.startJobs();

  return {
    sandbox,
    server,
    async stop() {
      await server.stop();
      await sandbox.stop();
      await closeDependencies(dependencies);
    },
  };
}
