import supertest from 'supertest';
import { generateTotpCode } from '../../../dev/seed/operator.js';
import { listAuditEntries } from '../../../src/console/audit/listRepository.js';
import { generateCredentials } from '../../../src/console/operators/credentials.js';
import { createOperator } from '../../../src/console/operators/service.js';
import { generateDigits } from '../../../src/crypto.js';
import { findLatestCase } from '../../../src/modules/kyc/repository.js';
import { createUser } from '../../support/clients.js';
import { server } from '../../support/testServer.js';
import { consoleServer } from './consoleServer.js';

export async function createTestOperator(role = 'administrator') {
  const credentials = generateCredentials(`operator-${generateDigits(8)}`);
  await createOperator(server.dependencies, credentials, role);
  return credentials;
}

/** The client keeps its cookies, as a browser does. */
export function createConsoleClient() {
  return supertest.agent(consoleServer.url);
}

export async function getCsrfToken(client) {
  const response = await client.get('/sign-in').expect(200);
  return /name="csrfToken" value="(.+?)"/.exec(response.text)[1];
}

export async function postForm(client, path: string, fields = {}) {
  const csrfToken = await getCsrfToken(client);
  return client
    .post(path)
    .type('form')
    .send({ csrfToken, ...fields });
}

export function postSignIn(
  client,
  { username, password, totpSecret },
  fields = {}
) {
  return postForm(client, '/sign-in', {
    username,
    password,
    code: generateTotpCode(totpSecret),
    ...fields,
  });
}

export async function createSignedInOperator(role = 'administrator') {
  const credentials = await createTestOperator(role);
  const client = createConsoleClient();
  await postSignIn(client, credentials);
  return { ...credentials, client };
}

/** Returns a user whose identity case awaits a decision. */
export async function createApplicant(options = {}) {
  const user = await createUser({ kycStatus: 'pending', ...options });
  const { id } = await findLatestCase(
    server.dependencies.pool,
    user.userId,
    'signUp'
  );
  return { ...user, caseId: id, casePath: `/kyc-cases/${id}` };
}

export async function getLatestAuditEntry({ username }) {
  const [entry] = await listAuditEntries(
    server.dependencies.pool,
    { username, action: '', targetId: '' },
    { after: undefined, rowCount: 1 }
  );
  return entry;
}
