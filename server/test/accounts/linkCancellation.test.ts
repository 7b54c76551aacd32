import { beforeEach, describe, expect, it } from 'vitest';
import {
  finishAccountLink,
  revokeConsent,
  startAccountLink,
} from '../support/accountLinks.js';
import { createUser } from '../support/clients.js';
import { useTestServer } from '../support/testServer.js';

useTestServer();

let user;
let defaultId;
let secondId;

beforeEach(async () => {
  user = await createUser({ accountCount: 3 });
  [defaultId, secondId] = user.accountIds;
});

describe('POST /accounts/{id}/cancel-link', () => {
  async function cancelLink(accountId) {
    const response = await user.api
      .post(`/accounts/${accountId}/cancel-link`)
      .expect(200);
    return response.body.items.find(({ id }) => id === accountId);
  }

  it('drops an account that was never linked', async () => {
    const link = await startAccountLink(user);

    expect(await cancelLink(link.accountId)).toBeUndefined();
  });

  it('returns an account that was linked before to suspended', async () => {
    await revokeConsent(defaultId);
    await user.api.post(`/accounts/${defaultId}/relink`).expect(201);

    expect(await cancelLink(defaultId)).toMatchObject({ status: 'suspended' });
  });

  it('ignores an approval that arrives afterwards', async () => {
    const link = await startAccountLink(user);
    await cancelLink(link.accountId);

    expect(await finishAccountLink(user, link)).toMatchObject({
      status: 'expired',
    });
  });

  it('leaves an account whose link has completed', async () => {
    expect(await cancelLink(secondId)).toMatchObject({ status: 'active' });
  });

  it("reports another user's account as missing", async () => {
    const { accountId } = await startAccountLink(await createUser());

    const response = await user.api.post(`/accounts/${accountId}/cancel-link`);

    expect(response.status).toBe(404);
  });
});
