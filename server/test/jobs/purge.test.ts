import { describe, expect, it } from 'vitest';
import { createSlipPayload } from '../../dev/seed/taxSlips.js';
import { purgeExpiredRows } from '../../src/jobs/purge.js';
import { DAY_MS, HOUR_MS } from '../../src/time.js';
import {
  createMerchant,
  createUser,
  postPayment,
  postSubmission,
} from '../support/clients.js';
import { advanceClock } from '../support/sandbox.js';
import { generatePhone, requestSmsCode, signIn } from '../support/signIn.js';
import { selectStoredRows } from '../support/storedRows.js';
import { server, useTestServer } from '../support/testServer.js';
import {
  createPresentCode,
  resolveRecipient,
} from '../support/transactions.js';

useTestServer();

function purgeAfter(durationMs: number) {
  advanceClock(durationMs);
  return purgeExpiredRows(server.dependencies);
}

async function countRows(table: string) {
  const [{ rowCount }] = await selectStoredRows(
    `SELECT COUNT(*) AS rowCount FROM ${table}`
  );
  return rowCount;
}

describe('the purge job', () => {
  describe.each([
    {
      table: 'verification_codes',
      expiredAfterMs: 2 * DAY_MS,
      createRow: () => requestSmsCode(generatePhone()),
    },
    {
      table: 'recipients',
      expiredAfterMs: HOUR_MS,
      createRow: async () => resolveRecipient(await createUser()).expect(200),
    },
    {
      table: 'present_codes',
      expiredAfterMs: 2 * DAY_MS,
      createRow: async () => createPresentCode(await createUser()),
    },
    {
      table: 'tax_bill_locks',
      expiredAfterMs: 2 * DAY_MS,
      createRow: async () =>
        postSubmission(await createUser(), '/tax-payments', {
          qrPayload: createSlipPayload(),
        }).expect(201),
    },
    {
      table: 'saved_tax_slips',
      expiredAfterMs: 731 * DAY_MS,
      createRow: async () =>
        (await createUser()).api
          .post('/tax-slips')
          .send({ qrPayload: createSlipPayload({ fiscalYear: 2098 }) })
          .expect(201),
    },
    { table: 'sessions', expiredAfterMs: 121 * DAY_MS, createRow: createUser },
    { table: 'events', expiredAfterMs: 92 * DAY_MS, createRow: createUser },
  ])('on $table', ({ table, expiredAfterMs, createRow }) => {
    it('deletes expired rows', async () => {
      await createRow();

      await purgeAfter(expiredAfterMs);

      expect(await countRows(table)).toBe(0);
    });

    it('keeps current rows', async () => {
      await createRow();

      await purgeAfter(0);

      expect(await countRows(table)).toBeGreaterThan(0);
    });
  });

  it('deletes more expired rate limit counters than fit in one batch', async () => {
    await requestSmsCode(generatePhone());
    const currentRowCount = await countRows('rate_limits');
    const expiredRows = Array.from({ length: 2500 }, (_, index) => [
      `expired:${index}`,
      1,
    ]);
    await server.dependencies.pool.query(
      'INSERT INTO rate_limits (`key`, expire) VALUES ?',
      [expiredRows]
    );

    await purgeAfter(0);

    expect(await countRows('rate_limits')).toBe(currentRowCount);
  });

  it('keeps a recently expired token, so that its refusal names the reason', async () => {
    const user = await createUser();
    await purgeAfter(100 * DAY_MS);

    const response = await user.api.get('/me');

    expect(response.body.code).toBe('SESSION_EXPIRED');
  });

  it('keeps the History of a user who returns after a year', async () => {
    const user = await createUser();
    const { body: payment } = await postPayment(user, await createMerchant());
    await purgeAfter(365 * DAY_MS);
    const { api } = await signIn(user);

    const response = await api.get('/history');

    expect(response.body.items).toEqual([payment]);
  });
});
