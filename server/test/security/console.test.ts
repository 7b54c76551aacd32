import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { insertObjection } from '../../src/modules/disputes/objectionRepository.js';
import {
  createSignedInOperator,
  postForm,
} from '../console/support/clients.js';
import { useConsoleServer } from '../console/support/consoleServer.js';
import { createUser } from '../support/clients.js';
import { rejectKycCase } from '../support/kyc.js';
import { runWithLockedUser, waitUntilLockWait } from '../support/locks.js';
import { selectStoredRows } from '../support/storedRows.js';
import { server } from '../support/testServer.js';
import { requestPinReset } from './pinResets.js';

useConsoleServer();

let client;
let user;

beforeAll(async () => {
  ({ client } = await createSignedInOperator());
});

beforeEach(async () => {
  user = await createUser();
});

describe('an announcement', () => {
  function postAnnouncement(titleJa: string, fields = {}) {
    return postForm(client, '/announcements/new', {
      titleJa,
      bodyJa: '本文',
      titleEn: 'Title',
      bodyEn: 'Body',
      ...fields,
    });
  }

  async function findAnnouncement(titleJa: string) {
    const response = await user.api.get('/inbox/announcements').expect(200);
    return response.body.items.find(({ title }) => title.ja === titleJa);
  }

  it('reaches the inbox in both languages', async () => {
    await postAnnouncement('公開');

    expect((await findAnnouncement('公開')).body).toEqual({
      ja: '本文',
      en: 'Body',
    });
  });

  it('is refused without its English text', async () => {
    await postAnnouncement('日本語のみ', { bodyEn: ' ' });

    expect(await findAnnouncement('日本語のみ')).toBeUndefined();
  });

  it('leaves the inbox when it is withdrawn', async () => {
    await postAnnouncement('誤り');
    const { id } = await findAnnouncement('誤り');

    await postForm(client, `/announcements/${id}/withdraw`);

    expect(await findAnnouncement('誤り')).toBeUndefined();
  });
});

describe('an objection to a PIN reset', () => {
  function postObjection() {
    return user.api.post('/me/pin-reset-objections').expect(200);
  }

  async function openPendingCase() {
    const [{ id }] = await selectStoredRows(
      "SELECT id FROM kyc_cases WHERE user_id = ? AND status = 'pending'",
      user.userId
    );
    const { text } = await client.get(`/kyc-cases/${id}`).expect(200);
    return {
      id,
      text,
      approvalPath: /action="(.+?\/approve.*?)"/.exec(text)[1],
    };
  }

  async function getResetStatus() {
    const response = await user.api.get('/me/alerts');
    return response.body.pinResetRequest.status;
  }

  beforeEach(async () => {
    await requestPinReset(user);
  });

  it('is shown on a resubmitted case', async () => {
    await postObjection();
    await rejectKycCase(user.userId);

    await requestPinReset(user);

    expect((await openPendingCase()).text).toContain('心当たりがない');
  });

  it('stops an approval from a page that was opened before it', async () => {
    const { approvalPath } = await openPendingCase();
    await postObjection();

    await postForm(client, approvalPath);

    expect(await getResetStatus()).toBe('objected');
  });

  it("stops an approval that is waiting for the user's lock", async () => {
    const { id, approvalPath } = await openPendingCase();
    let responsePromise;

    await runWithLockedUser(user, async (connection) => {
      responsePromise = postForm(client, approvalPath);
      await waitUntilLockWait();
      await insertObjection(connection, id, server.sandbox.clock.now());
    });
    await responsePromise;

    expect(await getResetStatus()).toBe('objected');
  });

  it('leaves the decision to an operator who has seen it', async () => {
    await postObjection();
    const { approvalPath } = await openPendingCase();

    await postForm(client, approvalPath);

    expect(await getResetStatus()).toBe('approved');
  });
});
