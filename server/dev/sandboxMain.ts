import { prepareDatabaseOrExit } from './database.js';
import { createDevEnvironment } from './environment.js';
import { startSandbox } from './sandbox/index.js';

// Runs the sandbox alone, for a built server that listens on HOST and PORT.
const environment = createDevEnvironment();
await prepareDatabaseOrExit(environment.DATABASE_URL);
const sandbox = await startSandbox(environment);
sandbox.apiUrls.push(`http://${environment.HOST}:${environment.PORT}`);
sandbox.state.updateSettings({ isReviewerEnabled: false });
sandbox.startJobs();

console.log(`Sandbox  ${sandbox.url}
SMTP     ${sandbox.dependencies.config.SMTP_URL}`);
