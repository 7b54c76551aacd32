import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { emitAppState, installFakeAppState } from '../../test/support/appState';
import type { HttpTransport } from '../api/client';
import { LongPollPushService } from './LongPollPushService';
import type { PushMessage } from './PushService';
import type { Unsubscribe } from './types';

interface Poll {
  cursor: string | null;
  resolve: (response: Response) => void;
}

const EVENTS = [
  { id: '1', type: 'kycApproved' },
  { id: '2', type: 'accountLinked' },
];

let polls: Poll[];
let deviceTokens: unknown[];
let messages: PushMessage[];
let connectionChanges: boolean[];
let unregister: Unsubscribe;

const transport: HttpTransport = async (request, { signal }) => {
  if (request.method === 'PUT') {
    deviceTokens.push(await request.json());
    return new Response(undefined, { status: 204 });
  }
  return new Promise((resolve, reject) => {
    signal.addEventListener('abort', reject);
    polls.push({
      cursor: new URL(request.url).searchParams.get('cursor'),
      resolve,
    });
  });
};

async function answerPoll(status: number, body: object): Promise<void> {
  polls.at(-1)?.resolve(new Response(JSON.stringify(body), { status }));
  await jest.advanceTimersByTimeAsync(0);
}

function listCursors(): (string | null)[] {
  return polls.map(({ cursor }) => cursor);
}

beforeEach(async () => {
  jest.useFakeTimers();
  installFakeAppState();
  polls = [];
  deviceTokens = [];
  messages = [];
  connectionChanges = [];
  const { config, device } = createFakeServices();
  const service = new LongPollPushService(config.apiUrl, transport, device);
  service.onMessage((message) => messages.push(message));
  service.onConnectionChange((isConnected) =>
    connectionChanges.push(isConnected)
  );
  unregister = service.register('token');
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => unregister());

test('registers the device once', async () => {
  await answerPoll(200, { items: [], nextCursor: '0' });

  expect(deviceTokens).toEqual([{ pushToken: 'fake-device', platform: 'ios' }]);
});

test('delivers events in order', async () => {
  await answerPoll(200, { items: EVENTS, nextCursor: '2' });

  expect(messages).toEqual(EVENTS);
});

test('acknowledges events with the next poll', async () => {
  await answerPoll(200, { items: EVENTS, nextCursor: '2' });

  expect(listCursors()).toEqual([null, '2']);
});

test('waits before it repeats a failed poll', async () => {
  await answerPoll(503, {});

  await jest.advanceTimersByTimeAsync(1999);

  expect(polls).toHaveLength(1);
});

test('repeats a failed poll with the same cursor', async () => {
  await answerPoll(200, { items: EVENTS, nextCursor: '2' });
  await answerPoll(503, {});

  await jest.advanceTimersByTimeAsync(2000);

  expect(listCursors()).toEqual([null, '2', '2']);
});

test('replaces the open poll on resume', async () => {
  emitAppState('active');
  await jest.advanceTimersByTimeAsync(1);

  expect(polls).toHaveLength(2);
});

test('reports a 401 and stops polling', async () => {
  await answerPoll(401, { code: 'SESSION_REPLACED' });
  await jest.advanceTimersByTimeAsync(60_000);

  expect(messages).toEqual([
    { type: 'sessionEnded', code: 'SESSION_REPLACED' },
  ]);
  expect(polls).toHaveLength(1);
});

test('delivers nothing from a response that races with unregistering', async () => {
  const delivery = answerPoll(200, { items: EVENTS, nextCursor: '2' });

  unregister();
  await delivery;

  expect(messages).toEqual([]);
});

test('stops polling when unregistered', async () => {
  unregister();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(polls).toHaveLength(1);
});

describe('the connection', () => {
  it('is lost when a poll fails', async () => {
    await answerPoll(503, {});

    expect(connectionChanges).toEqual([true, false]);
  });

  it('is restored by the next answered poll', async () => {
    await answerPoll(503, {});
    await jest.advanceTimersByTimeAsync(2000);

    await answerPoll(200, { items: [], nextCursor: '0' });

    expect(connectionChanges).toEqual([true, false, true]);
  });

  it('is kept when a resume restarts the poll', async () => {
    emitAppState('active');
    await jest.advanceTimersByTimeAsync(0);

    expect(connectionChanges).toEqual([true]);
  });
});
