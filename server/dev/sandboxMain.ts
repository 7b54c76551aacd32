import { prepareDatabaseOrExit } from './database.js';
import { createDevEnvironment } from './environment.js';
import { startSandbox } from './sandbox/index.js';
import { loadOrGenerateKeys, writeSettings } from './settingsFile.js';

// Not the database of `npm run dev`, where the reviewer would stay disabled.
const DEFAULT_DATABASE_URL = 'mysql://root@127.0.0.1:3306/jikapay_sandbox';

// Runs the sandbox alone, and writes the settings of a built server that listens on HOST and PORT.
const settingsPath = process.env.SANDBOX_ENV_FILE ?? '.env.sandbox';
const environment = createDevEnvironment({
  ...loadOrGenerateKeys(settingsPath),
  DATABASE_URL: process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL,
  LOG_LEVEL: 'silent',
});
await prepareDatabaseOrExit(environment.DATABASE_URL);
const sandbox = await startSandbox(environment);
sandbox.apiUrls.push(`http://${environment.HOST}:${environment.PORT}`);
sandbox.state.updateSettings({ isReviewerEnabled: false });
sandbox.startJobs();

writeSettings(settingsPath, {
  ...sandbox.serverEnvironment,
  LOG_LEVEL: 'info',
});
console.error(`Sandbox  ${sandbox.url}
Server   ENV_FILE=${settingsPath} npm start`);
