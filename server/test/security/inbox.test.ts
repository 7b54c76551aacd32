import { beforeEach, describe, expect, it } from 'vitest';
import { publishAnnouncement } from '../../src/modules/inbox/announcementService.js';
import { MINUTE_MS } from '../../src/time.js';
import { createMerchant, createUser, postPayment } from '../support/clients.js';
import { rejectKycCase } from '../support/kyc.js';
import {
  advanceClock,
  postSandbox,
  runServerJobs,
} from '../support/sandbox.js';
import { NEW_PIN, startSignIn } from '../support/signIn.js';
import { server, useTestServer } from '../support/testServer.js';
import { listEventTypes, postRefund } from '../support/transactions.js';
import { requestPinReset, resetPin } from './pinResets.js';

useTestServer();

let user;

async function getBody(path: string, query = {}) {
  const response = await user.api.get(path).query(query).expect(200);
  return response.body;
}

async function putReadMarks(marks) {
  const response = await user.api.put('/inbox/read-marks').send(marks);
  return response.body;
}

async function payAndRefund() {
  const merchant = await createMerchant();
  const { body: payment } = await postPayment(user, merchant);
  await postRefund(merchant, payment).expect(201);
}

function publishTitle(titleEn: string) {
  return publishAnnouncement(server.dependencies, {
    titleJa: 'お知らせ',
    bodyJa: '本文',
    titleEn,
    bodyEn: 'Body',
  });
}

beforeEach(async () => {
  user = await createUser();
  await putReadMarks({ eventId: '999999999', announcementId: '999999999' });
});

describe("the inbox's events", () => {
  it('have a refund as unread, and an immediate result as read', async () => {
    await payAndRefund();

    const { items } = await getBody('/inbox/events');

    expect(items.slice(0, 2)).toMatchObject([
      { isUnread: true, event: { type: 'paymentRefunded' } },
      { isUnread: false, event: { type: 'transactionCompleted' } },
    ]);
  });

  it('have a late result as unread', async () => {
    const { accountId } = user;
    await postSandbox('/faults', { accountId, mode: 'dropResponse' });
    await postPayment(user, await createMerchant());

    advanceClock(MINUTE_MS);
    await runServerJobs();

    expect(await getBody('/me/alerts')).toMatchObject({ unreadEventCount: 1 });
  });

  it('stay read when an older mark arrives', async () => {
    await payAndRefund();
    const { items } = await getBody('/inbox/events');
    await putReadMarks({ eventId: items[0].id });

    const alerts = await putReadMarks({ eventId: '1' });

    expect(alerts.unreadEventCount).toBe(0);
  });
});

describe('announcements', () => {
  it('are unread until they are marked', async () => {
    await publishTitle('First');
    await publishTitle('Second');
    const { items } = await getBody('/inbox/announcements');

    const alerts = await putReadMarks({ announcementId: items[1].id });

    expect(alerts.unreadAnnouncementCount).toBe(1);
  });

  it('from before the sign-up are not unread', async () => {
    await publishTitle('Earlier');
    advanceClock(MINUTE_MS);

    user = await createUser();

    const { items } = await getBody('/inbox/announcements');
    expect(items[0]).toMatchObject({
      title: { en: 'Earlier' },
      isUnread: false,
    });
  });

  it('continue on a second page', async () => {
    for (let index = 0; index <= 10; index++) {
      await publishTitle(String(index));
    }
    const { nextCursor: cursor } = await getBody('/inbox/announcements');

    const { items } = await getBody('/inbox/announcements', { cursor });

    expect(items[0].title.en).toBe('0');
  });
});

describe('a PIN reset on another device', () => {
  it('is pushed to the signed-in device', async () => {
    await requestPinReset(user);

    expect(await listEventTypes(user)).toEqual(['pinResetRequested']);
  });

  it('can be objected to', async () => {
    await requestPinReset(user);

    const response = await user.api.post('/me/pin-reset-objections');

    expect(response.body.pinResetRequest.status).toBe('objected');
  });

  it('is no alert after its rejection', async () => {
    await requestPinReset(user);

    await rejectKycCase(user.userId);

    expect(await getBody('/me/alerts')).not.toHaveProperty('pinResetRequest');
  });

  it('is no alert on the device that completed it', async () => {
    user = await resetPin(user);

    expect(await getBody('/me/alerts')).not.toHaveProperty('pinResetRequest');
  });
});

it('lists sign-ins, links and changes as recent activity, newest first', async () => {
  await user.api.put('/me/limits').send({ dailyTransferLimitYen: 5000 });
  await user.api.put('/me/pin').send({ pin: user.pin, newPin: NEW_PIN });
  user = await startSignIn(user.phone, { deviceName: 'Pixel 9' });
  await user.api.post('/auth/pin/verify').send({ pin: NEW_PIN });

  const { items } = await getBody('/me/activities');

  expect(items).toMatchObject([
    { type: 'signedIn', isCurrentDevice: true, deviceName: 'Pixel 9' },
    { type: 'pinChanged' },
    { type: 'limitLowered', limitType: 'transfer', limitYen: 5000 },
    { type: 'accountLinked', bankName: 'みずほ銀行' },
    { type: 'signedIn', isCurrentDevice: false },
  ]);
});
