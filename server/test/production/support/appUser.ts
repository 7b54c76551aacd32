import supertest from 'supertest';
import { startAccountLink } from '../../support/accountLinks.js';
import { generatePhone, NEW_PIN } from '../../support/signIn.js';
import { deployment } from './deployment.js';

// The app's steps, through HTTP only: the server and the sandbox are other processes.

export function createSandboxClient() {
  return supertest(deployment.sandboxUrl);
}

export async function signUp(apiUrl: string) {
  const phone = generatePhone();
  const api = supertest.agent(apiUrl);
  await api.post('/auth/sms/start').send({ phone }).expect(200);
  const { body: inbox } = await createSandboxClient()
    .get('/sandbox/messages')
    .query({ recipient: phone });
  const [code] = inbox.items[0].text.match(/\d{6}/);
  const { body: signIn } = await api
    .post('/auth/sms/verify')
    .send({ phone, code, deviceId: 'first-device' })
    .expect(200);
  api.auth(signIn.token, { type: 'bearer' });
  await api.post('/auth/pin').send({ pin: NEW_PIN }).expect(200);
  return { api, pin: NEW_PIN };
}

/** Returns the id of the linked account. */
export async function linkAccount(user) {
  const link = await startAccountLink(user);
  await supertest(link.authorizationUrl)
    .post('')
    .type('form')
    .send({ decision: 'approve' })
    .expect(303);
  const { body: result } = await user.api
    .get(`/account-links/${link.id}`)
    .expect(200);
  return result.accountId;
}

/** Returns an approved user with a funded account. */
export async function createSandboxUser(apiUrl: string) {
  const { body: user } = await createSandboxClient()
    .post('/sandbox/users')
    .expect(200);
  return {
    ...user,
    accountId: user.accountIds[0],
    api: supertest.agent(apiUrl).auth(user.token, { type: 'bearer' }),
  };
}
