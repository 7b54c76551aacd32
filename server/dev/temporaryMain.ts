import { once } from 'node:events';
import { createTemporaryDatabase, dropDatabase } from './database.js';
import { createDevEnvironment } from './environment.js';
import { seedOnce } from './seed/index.js';
import { seedOperator } from './seed/operator.js';
import { startDevStack } from './stack.js';

// Runs a seeded stack on free ports and a temporary database, for the end-to-end tests.
// It prints its addresses as one line of JSON, and stops when its standard input closes.
const databaseUrl = await createTemporaryDatabase();
const stack = await startDevStack(
  createDevEnvironment({
    DATABASE_URL: databaseUrl,
    PORT: '0',
    SANDBOX_PORT: '0',
    CONSOLE_PORT: '0',
    PUBLIC_URL: 'https://jikapay.example',
    APP_STORE_URL: 'https://apps.example/jikapay',
    ANDROID_APP_ID: 'jp.jikapay.app',
    LOG_LEVEL: 'error',
  })
);
await seedOnce(stack.sandbox);
await seedOperator(stack.sandbox);
console.log(JSON.stringify({ ...stack.server, sandboxUrl: stack.sandbox.url }));

await once(process.stdin.resume(), 'end');
await stack.stop();
await dropDatabase(databaseUrl);
