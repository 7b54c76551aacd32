import express, { type RequestHandler } from 'express';
import { Agent } from 'undici';
import { describe, expect, it, onTestFinished } from 'vitest';
import {
  createHttpClient,
  GatewayError,
} from '../../src/gateways/httpClient.js';
import { NetworkGateway } from '../../src/gateways/NetworkGateway.js';
import { startHttpListener } from '../../src/http/listener.js';

const ACCEPTED = { status: 'accepted', networkRef: '1' };

/** Returns a client of a bank network that answers every call with `respond`. */
async function createBankGateway(respond: RequestHandler, timeoutMs = 10_000) {
  const listener = await startHttpListener(
    express().use(respond),
    '127.0.0.1',
    0
  );
  const dispatcher = new Agent();
  onTestFinished(async () => {
    await dispatcher.destroy();
    await listener.close();
  });
  return new NetworkGateway(
    'bank',
    createHttpClient({
      dispatcher,
      baseUrl: listener.url,
      apiKey: 'test',
      timeoutMs,
    })
  );
}

describe('a gateway client', () => {
  it('returns a readable outcome', async () => {
    const gateway = await createBankGateway((_request, response) =>
      response.json(ACCEPTED)
    );

    expect(await gateway.finalizeReference('reference')).toEqual(ACCEPTED);
  });

  it('reads a refusal with an unknown code as DECLINED', async () => {
    const gateway = await createBankGateway((_request, response) =>
      response.json({ status: 'refused', code: 'ACCOUNT_FROZEN' })
    );

    expect(await gateway.finalizeReference('reference')).toEqual({
      status: 'refused',
      code: 'DECLINED',
    });
  });

  it.each([
    ['a 5xx status', (response) => response.status(500).json(ACCEPTED)],
    [
      'a 4xx status',
      (response) =>
        response.status(400).json({ status: 'refused', code: 'DECLINED' }),
    ],
    ['a connection reset', (response) => response.destroy()],
    ['a body that is not JSON', (response) => response.send('<html>')],
    ['an empty body', (response) => response.end()],
    ['an unknown status value', (response) => response.json({ status: 'ok' })],
    [
      'a return, which only a transfer can have',
      (response) => response.json({ ...ACCEPTED, status: 'returned' }),
    ],
  ])('reports an unknown outcome after %s', async (_title, respond) => {
    const gateway = await createBankGateway((_request, response) =>
      respond(response)
    );

    await expect(gateway.finalizeReference('reference')).rejects.toThrow(
      GatewayError
    );
  });

  it('times out on a body that keeps arriving', async () => {
    const gateway = await createBankGateway((_request, response) => {
      const timer = setInterval(() => response.write(' '), 10);
      response.once('close', () => clearInterval(timer));
    }, 200);

    await expect(gateway.finalizeReference('reference')).rejects.toThrow(
      GatewayError
    );
  });
});
