import { SETTING_NAMES, type Environment } from '../src/config.js';
import { prepareDatabaseOrExit } from './database.js';
import { createDevEnvironment } from './environment.js';
import { startSandbox } from './sandbox/index.js';

// Not the database of `npm run dev`, where the reviewer would stay disabled.
const DEFAULT_DATABASE_URL = 'mysql://root@127.0.0.1:3306/jikapay_sandbox';

// Runs the sandbox alone, for a built server that listens on HOST and PORT.
// Its standard output is that server's .env file.
const environment = createDevEnvironment({
  DATABASE_URL: process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL,
  LOG_LEVEL: 'silent',
});
await prepareDatabaseOrExit(environment.DATABASE_URL);
const sandbox = await startSandbox(environment);
sandbox.apiUrls.push(`http://${environment.HOST}:${environment.PORT}`);
sandbox.state.updateSettings({ isReviewerEnabled: false });
sandbox.startJobs();

const settings: Environment = {
  ...sandbox.serverEnvironment,
  LOG_LEVEL: 'info',
};
console.log(
  SETTING_NAMES.map((name) => `${name}="${settings[name] ?? ''}"`).join('\n')
);
console.error(`Sandbox  ${sandbox.url}`);
