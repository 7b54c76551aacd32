import { readFileSync } from 'node:fs';
import { beforeAll, describe, expect, it } from 'vitest';
import { parse } from 'yaml';
import { OPENAPI_PATH } from '../../src/http/requestValidator.js';
import {
  createApiClient,
  createMerchant,
  createUser,
} from '../support/clients.js';
import { startSignIn } from '../support/signIn.js';
import { useTestServer } from '../support/testServer.js';

useTestServer();

const apiSpec = parse(readFileSync(OPENAPI_PATH, 'utf8'));

const operations = Object.entries(apiSpec.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, operation]) => {
    const [requirement = {}] = operation.security ?? apiSpec.security;
    const [scheme = 'none'] = Object.keys(requirement);
    return { operationId: operation.operationId, method, path, scheme };
  })
);

function listOperations(...schemes: string[]) {
  return operations.filter(({ scheme }) => schemes.includes(scheme));
}

async function callOperation(api, { method, path }) {
  const response = await api[method](path.replace(/\{\w+\}/g, '0001'));
  return { status: response.status, code: response.body.code };
}

describe('the security requirements of openapi.yaml', () => {
  const UNAUTHENTICATED = { status: 401, code: 'UNAUTHENTICATED' };
  let user;
  let unfinishedSignIn;
  let merchant;

  beforeAll(async () => {
    user = await createUser();
    unfinishedSignIn = await startSignIn(user.phone);
    merchant = await createMerchant();
  });

  it('leave only the health check, the SMS calls and the freeze public', () => {
    const publicPaths = new Set(listOperations('none').map(({ path }) => path));

    expect([...publicPaths]).toEqual([
      '/health',
      '/auth/sms/start',
      '/auth/sms/verify',
      '/auth/freezes',
    ]);
  });

  it.each(listOperations('sessionToken', 'signInToken', 'merchantApiKey'))(
    '$operationId refuses a missing token',
    async (operation) => {
      expect(await callOperation(createApiClient(), operation)).toEqual(
        UNAUTHENTICATED
      );
    }
  );

  it.each(listOperations('sessionToken'))(
    '$operationId refuses a token whose PIN is unverified',
    async (operation) => {
      expect(await callOperation(unfinishedSignIn.api, operation)).toEqual({
        status: 403,
        code: 'PIN_NOT_VERIFIED',
      });
    }
  );

  it.each(listOperations('sessionToken', 'signInToken'))(
    '$operationId refuses a merchant API key',
    async (operation) => {
      expect(await callOperation(merchant.api, operation)).toEqual(
        UNAUTHENTICATED
      );
    }
  );

  it.each(listOperations('merchantApiKey'))(
    "$operationId refuses a user's token",
    async (operation) => {
      expect(await callOperation(user.api, operation)).toEqual(UNAUTHENTICATED);
    }
  );
});
