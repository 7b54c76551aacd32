import { beforeEach, describe, expect, it } from 'vitest';
import { createUser } from '../support/clients.js';
import { useTestServer } from '../support/testServer.js';
import { HANAKO_ALIAS, sendTransfer } from '../support/transactions.js';

useTestServer();

describe("a payee's monthly reminder", () => {
  const RENT = { dayOfMonth: 25, amountYen: 85_000, message: '家賃' };
  let user;
  let payeeId;

  function putReminder(caller, fields = {}) {
    return caller.api
      .put(`/payees/${payeeId}/reminder`)
      .send({ ...RENT, accountId: caller.accountId, ...fields });
  }

  async function listReminders() {
    const response = await user.api.get('/payee-reminders').expect(200);
    return response.body.items;
  }

  beforeEach(async () => {
    user = await createUser();
    await sendTransfer(user);
    payeeId = (await user.api.get('/payees')).body.items[0].id;
    await putReminder(user).expect(200);
  });

  it('is listed with its destination', async () => {
    expect(await listReminders()).toMatchObject([
      { ...RENT, payeeId, destination: HANAKO_ALIAS },
    ]);
  });

  it('is replaced by another one', async () => {
    await putReminder(user, { dayOfMonth: 31 });

    expect(await listReminders()).toMatchObject([{ dayOfMonth: 31 }]);
  });

  it('stays after the next transfer to the payee', async () => {
    await sendTransfer(user);

    expect(await listReminders()).toHaveLength(1);
  });

  it('can be deleted', async () => {
    await user.api.delete(`/payees/${payeeId}/reminder`);

    expect(await listReminders()).toEqual([]);
  });

  it('is deleted with its payee', async () => {
    await user.api.delete(`/payees/${payeeId}`);

    expect(await listReminders()).toEqual([]);
  });

  it('refuses an amount over the transfer limit', async () => {
    const response = await putReminder(user, { amountYen: 100_001 });

    expect(response.body.code).toBe('TRANSFER_LIMIT_EXCEEDED');
  });

  it('cannot be changed or deleted by another user', async () => {
    const otherUser = await createUser();

    await putReminder(otherUser, { amountYen: 1 }).expect(404);
    await otherUser.api.delete(`/payees/${payeeId}/reminder`);

    expect(await listReminders()).toMatchObject([RENT]);
  });
});
