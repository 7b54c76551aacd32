import { cp, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseEnv } from 'node:util';
import { afterAll, beforeAll, expect, onTestFinished } from 'vitest';
import {
  createTemporaryDatabase,
  dropDatabase,
} from '../../../dev/database.js';
import { findFreePort } from '../../../dev/ports.js';
import { SETTING_NAMES, type Environment } from '../../../src/config.js';
import { generateDigits } from '../../../src/crypto.js';
import { MINUTE_MS } from '../../../src/time.js';
import { startNpm } from './processes.js';

const SERVER_DIRECTORY = join(import.meta.dirname, '../../..');
const BUILD_TIMEOUT_MS = 5 * MINUTE_MS;

/** What a deployment needs. It has no `dev/`. */
const DEPLOYED_PATHS = [
  'package.json',
  'package-lock.json',
  'tsconfig.json',
  'tsconfig.build.json',
  'openapi.yaml',
  'console',
  'pages',
  'migrations',
  'portal',
  'sites',
  'src',
];

/** Keeps the developer's own variables from overriding the deployment's `.env`. */
const UNSET_SETTINGS = Object.fromEntries(
  SETTING_NAMES.map((name) => [name, undefined])
);

export const deployment = { directory: '', sandboxUrl: '' };

function startScript(npmArguments: string[], settings: Environment = {}) {
  return startNpm(deployment.directory, npmArguments, {
    ...UNSET_SETTINGS,
    ...settings,
  });
}

export function runNpm(npmArguments: string[], settings: Environment = {}) {
  return startScript(npmArguments, settings).result;
}

async function buildServer() {
  for (const path of DEPLOYED_PATHS) {
    await cp(join(SERVER_DIRECTORY, path), join(deployment.directory, path), {
      recursive: true,
    });
  }
  const installArguments = [
    'ci',
    '--omit=dev',
    '--prefer-offline',
    '--no-audit',
    '--loglevel=error',
  ];
  for (const npmArguments of [installArguments, ['run', 'build']]) {
    const { exitCode, stdout, stderr } = await runNpm(npmArguments);
    expect(exitCode, stdout + stderr).toBe(0);
  }
}

/** Builds a copy of the server without development packages, and points its `.env` at `npm run sandbox`. */
export function useDeployment() {
  let databaseUrl: string;
  let sandbox: ReturnType<typeof startNpm>;

  beforeAll(async () => {
    deployment.directory = await mkdtemp(join(tmpdir(), 'jikapay-'));
    databaseUrl = await createTemporaryDatabase();
    await buildServer();
    const settingsPath = join(deployment.directory, '.env');
    sandbox = startNpm(SERVER_DIRECTORY, ['run', 'sandbox'], {
      SANDBOX_ENV_FILE: settingsPath,
      DATABASE_URL: databaseUrl,
      PORT: await findFreePort(),
      CONSOLE_PORT: '0',
      SANDBOX_PORT: '0',
    });
    await sandbox.waitForOutput('npm start');
    deployment.sandboxUrl = parseEnv(
      await readFile(settingsPath, 'utf8')
    ).BANK_GATEWAY_URL;
  }, BUILD_TIMEOUT_MS);

  afterAll(async () => {
    await sandbox?.stop();
    await dropDatabase(databaseUrl);
    await rm(deployment.directory, { recursive: true });
  });
}

/** Runs `npm start` until the current test ends. */
export async function startBuiltServer(settings: Environment = {}) {
  const script = startScript(['start'], settings);
  onTestFinished(script.stop);
  await script.waitForOutput('Server started');
  const [logLine] = /^.*"Server started".*$/m.exec(script.output.stdout);
  const { apiUrl, consoleUrl } = JSON.parse(logLine);
  return { ...script, apiUrl, consoleUrl };
}

/** Returns the credentials that `npm run create-operator` prints. */
export async function runCreateOperator() {
  const username = `operator-${generateDigits(8)}`;
  const { stdout } = await runNpm(['run', 'create-operator', '--', username]);
  return {
    username,
    password: /^Password +(\S+)/m.exec(stdout)[1],
    totpSecret: /^TOTP secret +(\S+)/m.exec(stdout)[1],
  };
}
