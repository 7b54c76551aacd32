import supertest from 'supertest';
import { vi } from 'vitest';
import { generateDigits } from '../../../src/crypto.js';
import { postForm } from '../../console/support/clients.js';
import { createMerchant } from '../../support/clients.js';
import { listMessages } from '../../support/sandbox.js';
import { server } from '../../support/testServer.js';

const MAIL_TIMEOUT_MS = 15_000;

export { postForm };

export function generateEmail() {
  return `member-${generateDigits(10)}@example.com`;
}

/** The client keeps its cookies, as a browser does. Its paths are relative to the portal. */
export function createPortalClient() {
  return supertest.agent(`${server.api.url}/portal`);
}

/** Runs `requestCode`, and returns the code of the mail that it causes. */
export async function receiveCode(email: string, requestCode: () => unknown) {
  const previousCount = (await listMessages(email)).length;
  await requestCode();
  const { text } = await vi.waitUntil(async () => {
    const messages = await listMessages(email);
    return messages.length > previousCount && messages[0];
  }, MAIL_TIMEOUT_MS);
  return /\d{6}/.exec(text)[0];
}

export function requestSignInCode(client, email: string) {
  return receiveCode(email, () => postForm(client, '/sign-in', { email }));
}

export function postSignInCode(client, email: string, code: string) {
  return postForm(client, `/sign-in/code?email=${email}`, { code });
}

export async function signInToPortal(email: string) {
  const client = createPortalClient();
  await postSignInCode(client, email, await requestSignInCode(client, email));
  return client;
}

/** Returns a new merchant, whose `owner` is a signed-in client. */
export async function createPortalMerchant(options = {}) {
  const ownerEmail = generateEmail();
  const merchant = await createMerchant({ ownerEmail, ...options });
  return { ...merchant, ownerEmail, owner: await signInToPortal(ownerEmail) };
}

export async function createSignedInStaff({ owner }) {
  const email = generateEmail();
  await postForm(owner, '/staff', { email });
  return signInToPortal(email);
}

/** Returns the text of `html`, with one space between its elements. */
export function toPlainText(html: string) {
  return html.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ');
}

export async function getPageText(client, path: string) {
  const response = await client.get(path).expect(200);
  return toPlainText(response.text);
}

export async function isSignedIn(client) {
  const response = await client.get('/');
  return response.ok;
}
