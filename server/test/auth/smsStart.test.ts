import { beforeEach, describe, expect, it, vi } from 'vitest';
import { GatewayError } from '../../src/gateways/httpClient.js';
import { MINUTE_MS, SECOND_MS } from '../../src/time.js';
import { createUser } from '../support/clients.js';
import { countResponses, runConcurrently } from '../support/concurrency.js';
import { endOutage, startOutage } from '../support/outbox.js';
import { advanceClock, listMessages } from '../support/sandbox.js';
import { generatePhone, postSmsCode, postSmsStart } from '../support/signIn.js';
import { server, useTestServer } from '../support/testServer.js';

useTestServer({ SMS_DAILY_LIMIT_PER_ADDRESS: '1000' });

const DAILY_LIMIT_PER_NUMBER = 10;

async function requestCodes(phone: string, codeCount: number) {
  for (let codeIndex = 0; codeIndex < codeCount; codeIndex++) {
    await postSmsStart(phone);
    advanceClock(MINUTE_MS);
  }
}

describe('POST /auth/sms/start', () => {
  let phone;

  beforeEach(() => {
    phone = generatePhone();
  });

  it('sends a 6-digit code to the number as it was typed', async () => {
    await postSmsStart('０９０ー１２３４−５６７８');

    expect(await listMessages('+819012345678')).toMatchObject([
      { text: expect.stringMatching(/認証コード: \d{6}\n/) },
    ]);
  });

  it('writes the SMS in the requested language', async () => {
    await postSmsStart(phone, { language: 'en' });

    const [message] = await listMessages(phone);
    expect(message.text).toMatch(/^Your Jikapay code is \d{6}\./);
  });

  it('refuses a landline number', async () => {
    const response = await postSmsStart('03-1234-5678');

    expect(response.body).toMatchObject({
      code: 'INVALID_PHONE',
      field: 'phone',
    });
  });

  it('gives the same response for a known and an unknown number', async () => {
    const user = await createUser();

    const knownResponse = await postSmsStart(user.phone);
    const unknownResponse = await postSmsStart(phone);

    expect(knownResponse.body).toEqual({
      resendAfterSeconds: 60,
      expiresInSeconds: 300,
    });
    expect(unknownResponse.body).toEqual(knownResponse.body);
  });

  it('refuses a second code within 60 s and states the remaining time', async () => {
    await postSmsStart(phone);
    advanceClock(40 * SECOND_MS);

    const { body, headers } = await postSmsStart(phone);

    expect(body.code).toBe('CODE_COOLDOWN');
    expect(body.retryAfterSeconds).toBeLessThanOrEqual(20);
    expect(headers['retry-after']).toBe(String(body.retryAfterSeconds));
  });

  it('sends a second code after 60 s', async () => {
    await postSmsStart(phone);
    advanceClock(MINUTE_MS);

    await postSmsStart(phone);

    expect(await listMessages(phone)).toHaveLength(2);
  });

  it('sends one code for concurrent first requests', async () => {
    const responses = await runConcurrently(8, () => postSmsStart(phone));

    expect(countResponses(responses)).toEqual({ 200: 1, CODE_COOLDOWN: 7 });
    expect(await listMessages(phone)).toHaveLength(1);
  });

  it('sends one code for concurrent resend requests', async () => {
    await requestCodes(phone, 1);

    const responses = await runConcurrently(8, () => postSmsStart(phone));

    expect(countResponses(responses)).toEqual({ 200: 1, CODE_COOLDOWN: 7 });
  });

  it('refuses a number that has reached its daily limit', async () => {
    await requestCodes(phone, DAILY_LIMIT_PER_NUMBER);

    const response = await postSmsStart(phone);

    expect(response.body.code).toBe('RATE_LIMITED');
    expect(await listMessages(phone)).toHaveLength(DAILY_LIMIT_PER_NUMBER);
  });

  it('counts concurrent requests once against the daily limit', async () => {
    await runConcurrently(DAILY_LIMIT_PER_NUMBER, () => postSmsStart(phone));
    advanceClock(MINUTE_MS);

    await requestCodes(phone, DAILY_LIMIT_PER_NUMBER - 1);

    expect(await listMessages(phone)).toHaveLength(DAILY_LIMIT_PER_NUMBER);
  });

  it('reports a carrier outage', async () => {
    startOutage('sms');

    const response = await postSmsStart(phone);

    expect(response.body.code).toBe('GATEWAY_UNAVAILABLE');
  });

  it('starts no cooldown for an undelivered code', async () => {
    startOutage('sms');
    await postSmsStart(phone);
    endOutage();

    const response = await postSmsStart(phone);

    expect(response.status).toBe(200);
  });

  it('keeps the cooldown of an undelivered code that was tried', async () => {
    vi.spyOn(
      server.dependencies.gateways.sms,
      'sendSms'
    ).mockImplementationOnce(async () => {
      await postSmsCode(phone, 'wrong');
      throw new GatewayError('Timeout');
    });
    await postSmsStart(phone).expect(503);

    const response = await postSmsStart(phone);

    expect(response.body.code).toBe('CODE_COOLDOWN');
  });

  it('does not count undelivered codes against the daily limit', async () => {
    startOutage('sms');
    await requestCodes(phone, DAILY_LIMIT_PER_NUMBER);
    endOutage();

    const response = await postSmsStart(phone);

    expect(response.status).toBe(200);
  });
});
