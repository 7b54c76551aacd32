import { readFileSync } from 'node:fs';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  finishAccountLink,
  linkAccount,
  listAccounts,
  startAccountLink,
} from '../support/accountLinks.js';
import { createMerchant, createUser, postPayment } from '../support/clients.js';
import { server, useTestServer } from '../support/testServer.js';
import { listHistory } from '../support/transactions.js';

useTestServer();

let user;

beforeEach(async () => {
  user = await createUser({ accountCount: 3 });
});

describe('linking a removed account again', () => {
  const fields = { accountNumber: '7654321' };
  let removedId;
  let payment;

  beforeEach(async () => {
    removedId = (await linkAccount(user, fields)).accountId;
    const response = await postPayment(user, await createMerchant(), {
      accountId: removedId,
    });
    payment = response.body;
    await user.api.delete(`/accounts/${removedId}`).expect(200);
  });

  it('keeps its earlier transactions in its History filter', async () => {
    const { accountId } = await linkAccount(user, fields);

    expect(await listHistory(user, { accountId })).toMatchObject([
      { id: payment.id },
    ]);
  });

  it('regains by migration the transactions that release 0.1.0 left on another row', async () => {
    const { pool } = server.dependencies;
    // Hidden from the lookup, the removed row gets a duplicate, as it did in that release.
    const reverseFingerprint =
      'UPDATE linked_accounts SET fingerprint = REVERSE(fingerprint) WHERE id = ?';
    await pool.query(reverseFingerprint, [removedId]);
    const { accountId } = await linkAccount(user, fields);
    await pool.query(reverseFingerprint, [removedId]);

    await pool.query(
      readFileSync('migrations/010.do.relinked-accounts.sql', 'utf8')
    );

    expect(accountId).not.toBe(removedId);
    expect(await listHistory(user, { accountId })).toMatchObject([
      { id: payment.id },
    ]);
  });

  it('leaves it unlisted if the bank refuses', async () => {
    const link = await startAccountLink(user, fields);

    await finishAccountLink(user, link, 'refuse');

    expect(await listAccounts(user)).toHaveLength(3);
  });
});
