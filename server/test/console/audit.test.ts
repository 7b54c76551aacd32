import { beforeEach, describe, expect, it } from 'vitest';
import { disableOperator } from '../../src/console/operators/service.js';
import { toJapanTime } from '../../src/time.js';
import { createMerchant, createUser } from '../support/clients.js';
import { runWithFailingInserts } from '../support/interruptions.js';
import { approveKycCase } from '../support/kyc.js';
import { server } from '../support/testServer.js';
import { createHeldTransfer } from '../support/transactions.js';
import {
  createApplicant,
  createConsoleClient,
  createSignedInOperator,
  getLatestAuditEntry,
  postForm,
  postSignIn,
} from './support/clients.js';
import { useConsoleServer } from './support/consoleServer.js';
import { getMerchantPath } from './support/merchants.js';

useConsoleServer();

let operator;

beforeEach(async () => {
  operator = await createSignedInOperator();
});

describe('the audit log', () => {
  it('records a sign-in with its address', async () => {
    expect(await getLatestAuditEntry(operator)).toMatchObject({
      action: 'signIn',
      ipAddress: '127.0.0.1',
    });
  });

  it('records that an operator was disabled', async () => {
    await disableOperator(server.dependencies, operator.username);

    expect(await getLatestAuditEntry(operator)).toMatchObject({
      action: 'disableOperator',
    });
  });

  it.each([
    ['approveHold', 'approve'],
    ['declineHold', 'decline'],
    ['inquireTransaction', 'inquire'],
  ])('records %s', async (action, pathSuffix) => {
    const transfer = await createHeldTransfer(await createUser());

    await postForm(
      operator.client,
      `/transactions/${transfer.id}/${pathSuffix}`
    );

    expect(await getLatestAuditEntry(operator)).toMatchObject({
      action,
      targetId: transfer.id,
    });
  });

  it.each([
    ['suspendUser', 'suspend'],
    ['restoreUser', 'restore'],
    ['releasePhone', 'release-phone'],
  ])('records %s', async (action, pathSuffix) => {
    const { userId } = await createUser();

    await postForm(operator.client, `/users/${userId}/${pathSuffix}`, {
      reason: '紛失の連絡',
    });

    expect(await getLatestAuditEntry(operator)).toMatchObject({
      action,
      targetId: userId,
    });
  });

  it.each([
    ['issueApiKey', 'api-key?apiKeyVersion=1'],
    ['closeMerchant', 'close'],
  ])('records %s', async (action, pathSuffix) => {
    const merchant = await createMerchant({ storeName: '見本商店' });

    await postForm(
      operator.client,
      `${getMerchantPath(merchant)}/${pathSuffix}`
    );

    expect(await getLatestAuditEntry(operator)).toMatchObject({
      action,
      targetName: '見本商店',
      detail: null,
    });
  });

  it('records createMerchant', async () => {
    const merchantCode = '4'.repeat(29);

    await postForm(operator.client, '/merchants/new', {
      merchantCode,
      name: '見本',
      storeName: '見本',
      category: 'cafe',
      postalCode: '101-0047',
      address: '東京都千代田区内神田1-2-3',
    });

    expect(await getLatestAuditEntry(operator)).toMatchObject({
      action: 'createMerchant',
      targetId: merchantCode,
    });
  });
});

describe('the audit log of an identity case', () => {
  let applicant;

  beforeEach(async () => {
    applicant = await createApplicant();
  });

  function postApproval() {
    return postForm(operator.client, `${applicant.casePath}/approve`);
  }

  function getSelfie() {
    return operator.client.get(`${applicant.casePath}/images/selfieImage`);
  }

  it('records an approval', async () => {
    await postApproval();

    expect(await getLatestAuditEntry(operator)).toMatchObject({
      action: 'approveKycCase',
      targetId: applicant.caseId,
      outcome: 'applied',
    });
  });

  it('records a rejection with its reason', async () => {
    await postForm(operator.client, `${applicant.casePath}/reject`, {
      reason: '不鮮明です。',
    });

    expect(await getLatestAuditEntry(operator)).toMatchObject({
      action: 'rejectKycCase',
      detail: '不鮮明です。',
    });
  });

  it('marks a second decision as unchanged', async () => {
    await approveKycCase(applicant.userId);

    await postApproval();

    expect(await getLatestAuditEntry(operator)).toMatchObject({
      outcome: 'unchanged',
    });
  });

  it('keeps the entry of an interrupted decision', async () => {
    await runWithFailingInserts('events', postApproval);

    expect(await getLatestAuditEntry(operator)).toMatchObject({
      action: 'approveKycCase',
      outcome: 'unknown',
    });
  });

  it('prevents a decision that it cannot record', async () => {
    await runWithFailingInserts('audit_entries', postApproval);

    const { body: user } = await applicant.api.get('/me');
    expect(user.kycStatus).toBe('pending');
  });

  it('records a view of an image', async () => {
    await getSelfie().expect(200);

    expect(await getLatestAuditEntry(operator)).toMatchObject({
      action: 'viewKycImage',
      targetId: applicant.caseId,
      detail: 'selfieImage',
    });
  });

  it('forbids caching an image, so that every view is a request', async () => {
    const response = await getSelfie();

    expect(response.headers['cache-control']).toBe('no-store');
  });

  it('withholds an image whose view it cannot record', async () => {
    const response = await runWithFailingInserts('audit_entries', getSelfie);

    expect(response.status).toBe(500);
  });
});

describe('a refusal', () => {
  it('of an approval is recorded as refused', async () => {
    const user = await createUser();
    const transfer = await createHeldTransfer(user);
    await user.api.delete(`/accounts/${user.accountId}`);

    await postForm(operator.client, `/transactions/${transfer.id}/approve`);

    expect((await getLatestAuditEntry(operator)).outcome).toBe('refused');
  });

  it('of a sign-in is recorded', async () => {
    await postSignIn(createConsoleClient(), operator, { password: 'wrong' });

    expect(await getLatestAuditEntry(operator)).toMatchObject({
      action: 'signIn',
      outcome: 'refused',
    });
  });
});

describe('the date filter', () => {
  it.each([
    ['includes', 0, true],
    ['excludes', -1, false],
  ])(
    "%s today's entries when it ends %i days from today",
    async (_effect, dayOffset, isListed) => {
      const to = toJapanTime(server.sandbox.clock.now())
        .add(dayOffset, 'day')
        .format('YYYY-MM-DD');

      const { text } = await operator.client
        .get('/audit-log')
        .query({ to, username: operator.username });

      expect(text.includes('<table>')).toBe(isListed);
    }
  );
});
