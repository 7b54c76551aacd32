import { beforeEach, describe, expect, it, vi } from 'vitest';
import { runInTransaction } from '../../src/db/transaction.js';
import {
  releasePhone,
  restoreUser,
  suspendUser,
} from '../../src/modules/userLifecycle/administrationService.js';
import { lockUser, updateUser } from '../../src/modules/users/repository.js';
import { createMerchant, createUser, postPayment } from '../support/clients.js';
import { approveKycCase } from '../support/kyc.js';
import { flushOutbox, listDeliveredTexts } from '../support/outbox.js';
import {
  createPhoneAlias,
  findNetworkAliasLinkId,
  postPhoneAlias,
} from '../support/receiveAliases.js';
import {
  postSmsCode,
  requestSmsCode,
  signIn,
  startSignIn,
} from '../support/signIn.js';
import { selectStoredRows } from '../support/storedRows.js';
import { server, useTestServer } from '../support/testServer.js';
import { createPresentCode, postCharge } from '../support/transactions.js';

useTestServer();

const WAIT_TIMEOUT_MS = 15_000;

let user;

beforeEach(async () => {
  user = await createUser();
});

describe('suspendUser', () => {
  it('revokes the token and names the reason', async () => {
    await suspendUser(server.dependencies, user.userId);

    const response = await user.api.get('/me');

    expect(response.body.code).toBe('USER_SUSPENDED');
  });

  it('cancels the present code on the lost phone', async () => {
    const presentCode = await createPresentCode(user);
    await suspendUser(server.dependencies, user.userId);

    const response = await postCharge(await createMerchant(), presentCode);

    expect(response.body.code).toBe('PRESENT_CODE_EXPIRED');
  });

  it('blocks a new sign-in', async () => {
    await suspendUser(server.dependencies, user.userId);

    const response = await postSmsCode(
      user.phone,
      await requestSmsCode(user.phone)
    );

    expect(response.body.code).toBe('USER_SUSPENDED');
  });

  it('blocks a sign-in that had already passed its SMS step', async () => {
    const { api } = await startSignIn(user.phone);
    await suspendUser(server.dependencies, user.userId);

    const response = await api.post('/auth/pin/verify').send({ pin: user.pin });

    expect(response.body.code).toBe('USER_SUSPENDED');
  });

  it('returns false for a user who is already suspended', async () => {
    await suspendUser(server.dependencies, user.userId);

    expect(await suspendUser(server.dependencies, user.userId)).toBe(false);
  });
});

describe('restoreUser', () => {
  async function suspendAndRestoreUser() {
    await suspendUser(server.dependencies, user.userId);
    await restoreUser(server.dependencies, user.userId);
  }

  it('lets the user sign in and pay again', async () => {
    await suspendAndRestoreUser();
    const secondDevice = await signIn(user);

    const response = await postPayment(secondDevice, await createMerchant(), {
      pin: user.pin,
    });

    expect(response.body.status).toBe('completed');
  });

  it("leaves the lost phone's token revoked", async () => {
    await suspendAndRestoreUser();

    const response = await user.api.get('/me');

    expect(response.status).toBe(401);
  });

  it('returns false for a deleted user', async () => {
    await user.api.post('/me/deletion').send({ pin: user.pin }).expect(204);

    expect(await restoreUser(server.dependencies, user.userId)).toBe(false);
  });
});

describe('releasePhone', () => {
  function waitForBlockedUserLock() {
    return vi.waitUntil(async () => {
      const rows = await selectStoredRows(
        'SELECT id FROM information_schema.processlist WHERE db = DATABASE() AND id <> CONNECTION_ID() AND info LIKE ?',
        '%FROM users%FOR UPDATE'
      );
      return rows.length > 0;
    }, WAIT_TIMEOUT_MS);
  }

  it("lets the number's new owner sign up", async () => {
    await releasePhone(server.dependencies, user.userId);

    const { nextStep } = await startSignIn(user.phone);

    expect(nextStep).toBe('createPin');
  });

  it('applies to an SMS verification that was waiting for the user lock', async () => {
    const code = await requestSmsCode(user.phone);
    let pendingResponse;

    await runInTransaction(server.dependencies.pool, async (connection) => {
      const lockedUser = await lockUser(connection, user.userId);
      await updateUser(connection, lockedUser, { isPhoneVerified: false });
      pendingResponse = Promise.resolve(postSmsCode(user.phone, code));
      await waitForBlockedUserLock();
    });

    expect((await pendingResponse).body.nextStep).toBe('createPin');
  });

  it("keeps the former owner's device signed in", async () => {
    await releasePhone(server.dependencies, user.userId);

    const response = await user.api.get('/me');

    expect(response.body).toMatchObject({
      id: user.userId,
      phoneVerified: false,
    });
  });

  it("revokes the new owner's unfinished sign-in to the former owner's record", async () => {
    const { api } = await startSignIn(user.phone);
    await releasePhone(server.dependencies, user.userId);

    const response = await api.get('/auth/pin-reset');

    expect(response.body.code).toBe('UNAUTHENTICATED');
  });

  it("removes the number's alias from the transfer network", async () => {
    await createPhoneAlias(user);

    await releasePhone(server.dependencies, user.userId);
    await flushOutbox();

    expect(findNetworkAliasLinkId(user.phone)).toBeUndefined();
  });

  it('stops the former owner from registering the number again', async () => {
    await releasePhone(server.dependencies, user.userId);

    const response = await postPhoneAlias(user);

    expect(response.body.code).toBe('INVALID_PHONE');
  });

  it("stops the former owner's SMS notices", async () => {
    const applicant = await createUser({ kycStatus: 'pending' });
    await releasePhone(server.dependencies, applicant.userId);

    await approveKycCase(applicant.userId);

    expect(await listDeliveredTexts(applicant.phone)).toEqual([]);
  });
});
