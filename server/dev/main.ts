import { prepareDatabaseOrExit } from './database.js';
import { createDevEnvironment } from './environment.js';
import { SEEDED_PHONES, seedOnce } from './seed/index.js';
import { SEEDED_OWNER_EMAIL, seedPortalOwner } from './seed/merchants.js';
import { seedOperator, TEST_OPERATOR } from './seed/operator.js';
import { TEST_PIN } from './seed/users.js';
import { startDevStack } from './stack.js';

const environment = createDevEnvironment();
await prepareDatabaseOrExit(environment.DATABASE_URL);
const { server, sandbox } = await startDevStack(environment);
await seedOnce(sandbox);
await seedOperator(sandbox);
await seedPortalOwner(sandbox);

console.log(`API      ${server.apiUrl} (public pages: /freeze, /delete-account)
Sandbox  ${sandbox.url} (SMS codes, sample QR codes, store terminal)
Sign in  ${SEEDED_PHONES.approved} (approved) or ${SEEDED_PHONES.pending} (identity pending), PIN ${TEST_PIN}, born 1990-04-05
Portal   ${server.apiUrl}/portal (${SEEDED_OWNER_EMAIL}; its code arrives in the sandbox)
Console  ${server.consoleUrl} (username ${TEST_OPERATOR.username}, password ${TEST_OPERATOR.password})
         For the one-time code: npm run operator-code --prefix server`);
