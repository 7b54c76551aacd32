import { describe, expect, it } from 'vitest';
import { parseConfig } from '../../src/config.js';
import {
  createApiClient,
  createMerchant,
  createUser,
  postPayment,
} from '../support/clients.js';
import { listLedgerEntries } from '../support/sandbox.js';
import { server, useTestServer } from '../support/testServer.js';

const APP_STORE_URL = 'https://apps.example/jikapay';

useTestServer({ MIN_APP_VERSION: '1.10.0', APP_STORE_URL });

function requestWithVersion(version: string) {
  return createApiClient().get('/health').set('App-Version', version);
}

describe('with a minimum app version of 1.10.0', () => {
  it.each(['0.99.0', '1.9.12', '1'])(
    'refuses %s and names the store pages',
    async (version) => {
      const response = await requestWithVersion(version).expect(426);

      expect(response.body).toMatchObject({
        code: 'APP_UPDATE_REQUIRED',
        updateUrls: {
          ios: APP_STORE_URL,
          android: expect.stringContaining('jp.jikapay.app'),
        },
      });
    }
  );

  it.each(['1.10.0', '1.10', '1.10.1-beta', '2.0.0'])(
    'serves %s',
    async (version) => {
      expect((await requestWithVersion(version)).status).toBe(200);
    }
  );

  it('serves a terminal, which sends no version', async () => {
    const { api } = await createMerchant();

    expect((await api.get('/merchant/payments')).status).toBe(200);
  });

  it('moves no money for an older app', async () => {
    const user = await createUser();

    await postPayment(user, await createMerchant()).set('App-Version', '1.0.0');

    expect(await listLedgerEntries(user.accountId)).toEqual([]);
  });

  it('does not start without the App Store page', () => {
    const environment = {
      ...server.sandbox.serverEnvironment,
      APP_STORE_URL: '',
    };

    expect(() => parseConfig(environment)).toThrow('APP_STORE_URL: Not set');
  });
});

describe('the response to a payment', () => {
  it.each([
    ['gzip', 'gzip'],
    ['identity', undefined],
  ])(
    'for a client that accepts %s has the encoding %s',
    async (acceptedEncoding, expectedEncoding) => {
      const user = await createUser();

      const response = await postPayment(user, await createMerchant()).set(
        'Accept-Encoding',
        acceptedEncoding
      );

      expect(response.headers['content-encoding']).toBe(expectedEncoding);
    }
  );
});
