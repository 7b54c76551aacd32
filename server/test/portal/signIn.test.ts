import { beforeEach, describe, expect, it } from 'vitest';
import { SESSION_LIFETIME_MS } from '../../src/portal/sessions/service.js';
import { MINUTE_MS } from '../../src/time.js';
import { createMerchant, createUser } from '../support/clients.js';
import { advanceClock, listMessages } from '../support/sandbox.js';
import { useTestServer } from '../support/testServer.js';
import {
  createPortalClient,
  generateEmail,
  getPageText,
  isSignedIn,
  postForm,
  postSignInCode,
  receiveCode,
  requestSignInCode,
  signInToPortal,
  toPlainText,
} from './support/clients.js';

useTestServer({ PUBLIC_URL: 'https://pay.example' });

const WRONG_CODE = '0000000';

let email;
let client;

beforeEach(async () => {
  email = generateEmail();
  client = createPortalClient();
  await createMerchant({ ownerEmail: email, storeName: 'ベーカリー麦' });
});

describe('an invitation', () => {
  it('names the store and links to the portal', async () => {
    const [{ text }] = await listMessages(email);

    expect(text).toContain('ベーカリー麦');
    expect(text).toContain('https://pay.example/portal');
  });
});

describe('a sign-in code', () => {
  it("opens the member's store", async () => {
    const code = await requestSignInCode(client, email);

    await postSignInCode(client, email, code);

    expect(await getPageText(client, '/')).toContain('ベーカリー麦');
  });

  it('is sent to an address that is typed in upper case with spaces', async () => {
    const code = await receiveCode(email, () =>
      postForm(client, '/sign-in', { email: ` ${email.toUpperCase()} ` })
    );

    expect(code).toHaveLength(6);
  });

  it('works once', async () => {
    const code = await requestSignInCode(client, email);
    await postSignInCode(createPortalClient(), email, code);

    await postSignInCode(client, email, code);

    expect(await isSignedIn(client)).toBe(false);
  });

  it('is locked after three wrong attempts', async () => {
    const code = await requestSignInCode(client, email);
    for (let attemptIndex = 0; attemptIndex < 3; attemptIndex++) {
      await postSignInCode(client, email, WRONG_CODE);
    }

    await postSignInCode(client, email, code);

    expect(await isSignedIn(client)).toBe(false);
  });

  it('expires after five minutes', async () => {
    const code = await requestSignInCode(client, email);
    advanceClock(5 * MINUTE_MS);

    const response = await postSignInCode(client, email, code);

    expect(response.text).toContain('有効期限が切れています');
  });

  it('stays valid when another is requested within the cooldown', async () => {
    const code = await requestSignInCode(client, email);
    await postForm(client, '/sign-in', { email });

    await postSignInCode(client, email, code);

    expect(await isSignedIn(client)).toBe(true);
  });

  it('is sent at most ten times a day', async () => {
    for (let codeIndex = 0; codeIndex < 10; codeIndex++) {
      await requestSignInCode(client, email);
      advanceClock(MINUTE_MS);
    }

    const response = await postForm(client, '/sign-in', { email });

    expect(response.status).toBe(429);
  });

  it('cannot be replaced by the code that verifies a receiving alias', async () => {
    const user = await createUser();
    const code = await receiveCode(email, () =>
      user.api.post('/aliases/email-verifications').send({ email }).expect(200)
    );

    await postSignInCode(client, email, code);

    expect(await isSignedIn(client)).toBe(false);
  });
});

describe('an unknown address', () => {
  /** Requests a code twice and guesses once. */
  async function listAnswers(address: string) {
    const otherClient = createPortalClient();
    const responses = [
      await postForm(otherClient, '/sign-in', { email: address }),
      await postSignInCode(otherClient, address, WRONG_CODE),
      await postForm(otherClient, '/sign-in', { email: address }),
    ];
    const [localPart] = address.split('@');
    return responses.map(({ status, text, headers }) => ({
      status,
      text: toPlainText(text).replaceAll(localPart, ''),
      cookieCount: headers['set-cookie']?.length,
    }));
  }

  it('gets the same answers as a member', async () => {
    expect(await listAnswers(generateEmail())).toEqual(
      await listAnswers(email)
    );
  });

  it('gets no mail', async () => {
    const unknownEmail = generateEmail();

    await postForm(client, '/sign-in', { email: unknownEmail });
    await requestSignInCode(client, email);

    expect(await listMessages(unknownEmail)).toEqual([]);
  });
});

describe('a portal session', () => {
  it.each(['/live', '/months', '/payments/any', '/jpqr.svg', '/settings'])(
    'is required for %s',
    async (path) => {
      const response = await client.get(path);

      expect(response.headers.location).toBe(
        `/portal/sign-in?returnPath=${encodeURIComponent(path)}`
      );
    }
  );

  it("has a cookie of its own, which the API's paths do not receive", async () => {
    const code = await requestSignInCode(client, email);

    const { headers } = await postSignInCode(client, email, code);

    expect(headers['set-cookie']).toEqual([
      expect.stringMatching(
        /^jikapay_portal_session=.*Path=\/portal;.*HttpOnly/
      ),
    ]);
  });

  it('ends after its lifetime', async () => {
    const owner = await signInToPortal(email);

    advanceClock(SESSION_LIFETIME_MS);

    expect(await isSignedIn(owner)).toBe(false);
  });

  it('cannot be resumed with its cookie after sign-out', async () => {
    const code = await requestSignInCode(client, email);
    const { headers } = await postSignInCode(client, email, code);
    const [sessionCookie] = headers['set-cookie'][0].split(';');

    await postForm(client, '/sign-out');

    expect(
      await isSignedIn(createPortalClient().set('Cookie', sessionCookie))
    ).toBe(false);
  });
});
