import { createRefusal, FAKE_API_URL, FakeApi } from '../../dev/api/FakeApi';
import {
  createApiClient,
  readData,
  type ApiClient,
  type ApiClientOptions,
} from './client';
import { RefusalError, UnknownOutcomeError } from './errors';

let api: FakeApi;

function createClient(options?: Partial<ApiClientOptions>): ApiClient {
  return createApiClient({
    apiUrl: FAKE_API_URL,
    transport: api.transport,
    ...options,
  });
}

/** Returns another token once a request has been sent. */
function getChangingToken(): string {
  return api.listRequests('GET /me').length === 0 ? 'first' : 'second';
}

beforeEach(() => {
  jest.useFakeTimers();
  api = new FakeApi();
});

test('sends the token as a bearer token', async () => {
  const transport = jest.fn(api.transport);

  await createClient({ transport, getToken: () => 'token' }).GET('/me');

  expect(transport.mock.calls[0]?.[0].headers.get('Authorization')).toBe(
    'Bearer token'
  );
});

test('encodes reserved characters in a query', async () => {
  const query = { method: 'alias', aliasValue: 'a+b&c@example.com' } as const;

  await createClient().GET('/recipients/resolve', { params: { query } });

  expect(api.listRequests('GET /recipients/resolve')).toMatchObject([
    { query },
  ]);
});

test("throws a refusal for a 4xx with the API's error body", async () => {
  api.setFault('GET /me', createRefusal('RATE_LIMITED', { status: 429 }));

  await expect(createClient().GET('/me')).rejects.toThrow(RefusalError);
});

test.each([
  [500, '{"code":"INTERNAL_ERROR"}'],
  [408, '<html>Request Timeout</html>'],
  [499, '{"code":499}'],
  [200, ''],
])(
  'throws an unknown outcome for status %i with the body "%s"',
  async (status, body) => {
    const client = createClient({
      transport: async () => new Response(body, { status }),
    });

    await expect(readData(client.GET('/me'))).rejects.toThrow(
      UnknownOutcomeError
    );
  }
);

test('does not retry after a network error', async () => {
  api.isReachable = false;

  await expect(createClient().GET('/me')).rejects.toThrow(UnknownOutcomeError);
  expect(api.listRequests('GET /me')).toHaveLength(1);
});

test('throws an unknown outcome after 30 s without a response', async () => {
  api.setFault('GET /me', { mode: 'dropResponse' });
  const outcome = createClient()
    .GET('/me')
    .catch((error) => error);

  await jest.advanceTimersByTimeAsync(30_000);

  expect(await outcome).toBeInstanceOf(UnknownOutcomeError);
});

test('does not send a request whose signal is already aborted', async () => {
  const controller = new AbortController();
  controller.abort();

  await createClient()
    .GET('/me', { signal: controller.signal })
    .catch(() => undefined);

  expect(api.listRequests('GET /me')).toHaveLength(0);
});

test('discards a response that arrives after the token has changed', async () => {
  await expect(
    createClient({ getToken: getChangingToken }).GET('/me')
  ).rejects.toThrow(UnknownOutcomeError);
});

test("does not report a 401 of the previous session's token", async () => {
  const onError = jest.fn();
  api.setFault('GET /me', createRefusal('UNAUTHENTICATED', { status: 401 }));

  await createClient({ getToken: getChangingToken, onError })
    .GET('/me')
    .catch(() => undefined);

  expect(onError).not.toHaveBeenCalled();
});
