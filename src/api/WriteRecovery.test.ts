import { onlineManager, QueryClient } from '@tanstack/react-query';
import { createRefusal, FAKE_API_URL, FakeApi } from '../../dev/api/FakeApi';
import { createApiClient, type ApiClient } from './client';
import { UnconfirmedWriteError } from './errors';
import { WriteRecovery } from './WriteRecovery';

const ROUTE = 'PATCH /me';

let api: FakeApi;
let client: ApiClient;
let token: string;

/** Resolves to the call's result or error, after every timeout has passed. */
async function settleCall(call: Promise<unknown>): Promise<unknown> {
  const outcome = call.catch((error) => error);
  await jest.runAllTimersAsync();
  return outcome;
}

function saveLanguage(): Promise<unknown> {
  return settleCall(client.PATCH('/me', { body: { language: 'ja' } }));
}

function countDistinctKeys(): number {
  const requests = api.listRequests(ROUTE);
  return new Set(requests.map(({ idempotencyKey }) => idempotencyKey)).size;
}

beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
  api = new FakeApi();
  token = 'first';
  client = createApiClient({
    apiUrl: FAKE_API_URL,
    transport: api.transport,
    getToken: () => token,
    writeRecovery: new WriteRecovery(new QueryClient()),
  });
});

test('gives each answered write a key of its own', async () => {
  await saveLanguage();
  await saveLanguage();

  expect(countDistinctKeys()).toBe(2);
});

test('does not repeat a write that the server answered with a 5xx', async () => {
  api.setFault(ROUTE, createRefusal('GATEWAY_UNAVAILABLE', { status: 503 }));

  await saveLanguage();

  expect(api.listRequests(ROUTE)).toHaveLength(1);
});

describe('while responses are lost', () => {
  beforeEach(() => api.setFault(ROUTE, { mode: 'dropResponse' }));

  test('gives up after one repeat', async () => {
    expect(await saveLanguage()).toBeInstanceOf(UnconfirmedWriteError);
    expect(api.listRequests(ROUTE)).toHaveLength(2);
  });

  test("keeps the key for the user's retry", async () => {
    await saveLanguage();

    await saveLanguage();

    expect(countDistinctKeys()).toBe(1);
  });

  test('takes a new key once another write has come between', async () => {
    await saveLanguage();
    await settleCall(client.DELETE('/me/biometrics'));

    await saveLanguage();

    expect(countDistinctKeys()).toBe(2);
  });

  test("does not repeat a write in the next user's session", async () => {
    setTimeout(() => (token = 'second'), 1000);

    await saveLanguage();

    expect(api.listRequests(ROUTE)).toHaveLength(1);
  });
});
