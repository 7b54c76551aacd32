import { describe, expect, it } from 'vitest';
import { endOutage, startOutage } from '../support/outbox.js';
import { generatePhone, postSmsStart } from '../support/signIn.js';
import { useTestServer } from '../support/testServer.js';

/** Requests a code for a new number with each `X-Forwarded-For` value, and returns the statuses. */
async function requestCodes(forwardedForValues: string[]) {
  const statuses = [];
  for (const value of forwardedForValues) {
    const response = await postSmsStart(generatePhone()).set(
      'X-Forwarded-For',
      value
    );
    statuses.push(response.status);
  }
  return statuses;
}

describe('the daily SMS limit per address, behind one proxy', () => {
  useTestServer({ TRUSTED_PROXY_COUNT: '1', SMS_DAILY_LIMIT_PER_ADDRESS: '2' });

  it('refuses an address that has reached its limit', async () => {
    const statuses = await requestCodes([
      '192.0.2.1',
      '192.0.2.1',
      '192.0.2.1',
    ]);

    expect(statuses).toEqual([200, 200, 429]);
  });

  it('does not count codes that the gateway did not send', async () => {
    startOutage('sms');
    await requestCodes(['192.0.2.9', '192.0.2.9']);
    endOutage();

    expect(await requestCodes(['192.0.2.9'])).toEqual([200]);
  });

  it('counts each client of the proxy separately', async () => {
    const statuses = await requestCodes([
      '192.0.2.2',
      '192.0.2.3',
      '192.0.2.4',
    ]);

    expect(statuses).toEqual([200, 200, 200]);
  });

  it('reads only the address that the proxy appended', async () => {
    const statuses = await requestCodes([
      '198.51.100.1, 192.0.2.5',
      '198.51.100.2, 192.0.2.5',
      '198.51.100.3, 192.0.2.5',
    ]);

    expect(statuses).toEqual([200, 200, 429]);
  });

  it('counts an IPv6 /64 network as one address', async () => {
    const statuses = await requestCodes([
      '2001:db8::1',
      '2001:DB8::a:b:c:d',
      '2001:0db8:0:0:1:2:3:4',
    ]);

    expect(statuses).toEqual([200, 200, 429]);
  });

  it('counts each IPv6 /64 network separately', async () => {
    const statuses = await requestCodes([
      '2001:db8:0:1::1',
      '2001:db8::2:a:b:c:d',
      '2001:db8::3:a:b:c:d',
    ]);

    expect(statuses).toEqual([200, 200, 200]);
  });

  it('counts an IPv4-mapped address as its IPv4 address', async () => {
    const statuses = await requestCodes([
      '192.0.2.6',
      '::ffff:192.0.2.6',
      '::ffff:192.0.2.7',
      '::ffff:192.0.2.6',
    ]);

    expect(statuses).toEqual([200, 200, 200, 429]);
  });
});

describe('the daily SMS limit per address, without a proxy', () => {
  useTestServer({ TRUSTED_PROXY_COUNT: '0', SMS_DAILY_LIMIT_PER_ADDRESS: '2' });

  it('ignores X-Forwarded-For', async () => {
    const statuses = await requestCodes([
      '192.0.2.1',
      '192.0.2.2',
      '192.0.2.3',
    ]);

    expect(statuses).toEqual([200, 200, 429]);
  });
});
