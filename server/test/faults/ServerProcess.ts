import { spawn, type ChildProcess } from 'node:child_process';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { fileURLToPath } from 'node:url';
import type { Environment } from '../../src/config.js';
import { killProcess } from './killProcess.js';

const MAIN_PATH = fileURLToPath(new URL('../../src/main.ts', import.meta.url));
const START_TIMEOUT_MS = 60_000;

/** Reads the address from the server's start-up log entry. */
async function readApiUrl(log: Readable): Promise<string> {
  const signal = AbortSignal.timeout(START_TIMEOUT_MS);
  const lines = createInterface({ input: log, signal });
  for await (const line of lines) {
    const { apiUrl } = JSON.parse(line) as { apiUrl?: string };
    if (apiUrl) {
      lines.close();
      return apiUrl;
    }
  }
  throw new Error(
    `The server exited or logged no apiUrl within ${START_TIMEOUT_MS} ms`
  );
}

/** One instance of the production entry point. Its address is in `apiUrls` while it runs. */
export class ServerProcess {
  private child: ChildProcess | undefined;
  private isStopped = false;

  constructor(
    private readonly environment: Environment,
    private readonly apiUrls: string[],
    private readonly onCrash: (error: Error) => void
  ) {}

  async start(): Promise<void> {
    // The tsx command would put a wrapper process between SIGKILL and the server.
    const child = spawn(process.execPath, ['--import', 'tsx', MAIN_PATH], {
      env: { ...this.environment, LOG_LEVEL: 'info' },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    this.child = child;
    const apiUrl = await readApiUrl(child.stdout);
    // Discards the rest of the log, because a full pipe would block the server.
    child.stdout.resume();

    this.apiUrls.push(apiUrl);
    child.once('exit', (exitCode, signal) => {
      this.apiUrls.splice(this.apiUrls.indexOf(apiUrl), 1);
      if (!child.killed) {
        this.onCrash(
          new Error(`The server at ${apiUrl} exited with ${exitCode ?? signal}`)
        );
      }
    });
  }

  async killAndRestart(): Promise<void> {
    await killProcess(this.child);
    if (!this.isStopped) {
      await this.start();
    }
  }

  /** Also cancels a restart that is in progress. */
  stop(): Promise<void> {
    this.isStopped = true;
    return killProcess(this.child);
  }
}
