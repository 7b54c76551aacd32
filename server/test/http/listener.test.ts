import { EventEmitter, once } from 'node:events';
import { connect } from 'node:net';
import { describe, expect, it } from 'vitest';
import { startHttpListener } from '../../src/http/listener.js';

const HOST = '127.0.0.1';

describe('closing an HTTP listener', () => {
  it('lets a request in flight finish', async () => {
    const requests = new EventEmitter();
    const listener = await startHttpListener(
      (_request, response) => requests.emit('received', response),
      HOST,
      0
    );
    const clientResponse = fetch(listener.url);
    const [serverResponse] = await once(requests, 'received');

    const closing = listener.close();
    serverResponse.end('finished');
    await closing;

    expect(await (await clientResponse).text()).toBe('finished');
  });

  it('closes a connection that has sent no request', async () => {
    const listener = await startHttpListener(
      (_request, response) => response.end(),
      HOST,
      0
    );
    const socket = connect(Number(new URL(listener.url).port), HOST);
    await once(socket, 'connect');
    // A completed request proves that the earlier connection has been accepted.
    await fetch(listener.url);

    await Promise.all([listener.close(), once(socket, 'close')]);

    expect(socket.closed).toBe(true);
  });
});
