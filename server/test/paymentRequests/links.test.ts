import { describe, expect, it } from 'vitest';
import { createApiClient, createUser } from '../support/clients.js';
import { createPaymentRequest } from '../support/paymentRequests.js';
import { server, useTestServer } from '../support/testServer.js';

const FINGERPRINT = Array(32).fill('AB').join(':');
const UNKNOWN_TOKEN = 'f'.repeat(32);

useTestServer({
  PUBLIC_URL: '',
  IOS_APP_ID: 'ABCDE12345.jp.jikapay.app',
  ANDROID_APP_ID: 'jp.jikapay.app',
  ANDROID_CERTIFICATE_FINGERPRINTS: FINGERPRINT.toLowerCase(),
});

function getPage(path: string) {
  return createApiClient().get(path).expect(200);
}

it('issues an app link if the server has no public address', async () => {
  const { token, url } = await createPaymentRequest(await createUser());

  expect(url).toBe(`jikapay://r/${token}`);
});

describe("a request link's page", () => {
  it('links to the app', async () => {
    const page = await getPage(`/r/${UNKNOWN_TOKEN}`);

    expect(page.text).toContain(`href="jikapay://r/${UNKNOWN_TOKEN}"`);
  });

  it('says nothing about the request', async () => {
    const { token } = await createPaymentRequest(await createUser(), {
      amountYen: 3100,
    });
    const unknownPage = await getPage(`/r/${UNKNOWN_TOKEN}`);

    const page = await getPage(`/r/${token}`);

    expect(page.text.replace(token, UNKNOWN_TOKEN)).toBe(unknownPage.text);
  });

  it('keeps the token out of the log', async () => {
    await getPage(`/r/${UNKNOWN_TOKEN}`);

    expect(server.logLines.join()).toContain('/r/:token');
    expect(server.logLines.join()).not.toContain(UNKNOWN_TOKEN);
  });
});

describe('the association files', () => {
  it('give iOS the request links only', async () => {
    const response = await getPage('/.well-known/apple-app-site-association');

    expect(response.body.applinks.details).toEqual([
      { appIDs: ['ABCDE12345.jp.jikapay.app'], components: [{ '/': '/r/*' }] },
    ]);
  });

  it('name the Android app and its certificate', async () => {
    const response = await getPage('/.well-known/assetlinks.json');

    expect(response.body[0].target).toMatchObject({
      package_name: 'jp.jikapay.app',
      sha256_cert_fingerprints: [FINGERPRINT],
    });
  });
});
