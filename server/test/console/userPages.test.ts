import { beforeEach, describe, expect, it } from 'vitest';
import { ACTION_LABELS } from '../../src/console/audit/labels.js';
import { suspendUser } from '../../src/modules/userLifecycle/administrationService.js';
import { createMerchant, createUser, postPayment } from '../support/clients.js';
import { flushOutbox } from '../support/outbox.js';
import { createPhoneAlias, listAliases } from '../support/receiveAliases.js';
import {
  generatePhone,
  postWrongPins,
  signIn,
  startSignIn,
} from '../support/signIn.js';
import { server } from '../support/testServer.js';
import { createHeldTransfer } from '../support/transactions.js';
import {
  confirmAction,
  followLink,
  getMainText,
  submitDialog,
  submitForm,
} from './support/browser.js';
import { page, useConsolePage } from './support/consolePage.js';

useConsolePage();

describe('the user search', () => {
  async function submitSearch(query: string) {
    await page.goto('/users');
    await page.getByRole('searchbox').fill(query);
    await submitForm(page, '検索');
  }

  it('finds a user by a phone number in full-width digits', async () => {
    await createUser({ phone: '09012345678', fullName: '鈴木 一郎' });

    await submitSearch('０９０ー１２３４ー５６７８');

    expect(await getMainText(page)).toContain('鈴木 一郎');
  });

  it('finds a user by a transaction number', async () => {
    const user = await createUser({ fullName: '田中 結衣' });
    const { body: payment } = await postPayment(user, await createMerchant());

    await submitSearch(payment.transactionNumber);

    expect(await getMainText(page)).toContain('田中 結衣');
  });

  it.each(['長谷川　澪', '長谷川', 'はせがわ', 'ﾊｾｶﾞﾜ ﾐｵ'])(
    'finds a user by the name %s',
    async (query) => {
      await createUser({
        fullName: '長谷川 澪',
        fullNameKana: 'ハセガワ ミオ',
      });

      await submitSearch(query);

      expect(await getMainText(page)).toContain('長谷川 澪');
    }
  );

  it('finds a user by the id of a transaction', async () => {
    const user = await createUser({ fullName: '森 陽菜' });
    const { body: payment } = await postPayment(user, await createMerchant());

    await submitSearch(payment.id.toUpperCase());

    expect(await getMainText(page)).toContain('森 陽菜');
  });

  it('opens a user who has submitted no identity case', async () => {
    const user = await createUser({ kycStatus: 'none' });

    await submitSearch(user.phone);
    await followLink(page, '氏名未登録');

    expect(await getMainText(page)).toContain('連携している口座はありません');
  });

  it('says when nobody matches', async () => {
    await submitSearch(generatePhone());

    expect(await getMainText(page)).toContain('該当する利用者はいません');
  });

  it('explains the accepted formats after other input', async () => {
    await submitSearch('12345');

    expect(await page.getByRole('alert').innerText()).toContain(
      '12桁の取引番号'
    );
  });
});

describe('the user page', () => {
  let user;

  beforeEach(async () => {
    user = await createUser();
    await page.goto(`/users/${user.userId}`);
  });

  async function suspendWithReason(reason: string) {
    await page.getByRole('button', { name: '利用を停止する' }).click();
    await page.getByLabel('停止の理由').fill(reason);
    await submitDialog(page, '利用を停止する');
  }

  it('shows the reason for a suspension', async () => {
    await suspendWithReason('紛失の連絡');

    expect(await getMainText(page)).toContain('紛失の連絡');
  });

  it('refuses a suspension without a reason', async () => {
    await suspendWithReason(' ');

    expect((await user.api.get('/me')).status).toBe(200);
  });

  it('shows a PIN lock', async () => {
    await postWrongPins(user.api, '/me/pin/verify', 5);

    await page.reload();

    expect(await getMainText(page)).toContain('お支払いをロック中');
  });

  it('shows the decision on a hold', async () => {
    const transfer = await createHeldTransfer(user);
    await page.goto(`/transactions/${transfer.id}`);
    await confirmAction(page, '否認する');

    await page.goto(`/users/${user.userId}`);

    expect(await getMainText(page)).toContain(ACTION_LABELS.declineHold.text);
  });

  it('fits its tables into a window of 1024 px', async () => {
    await createHeldTransfer(user);
    await page.setViewportSize({ width: 1024, height: 768 });

    await page.reload();

    const overflows = await page.$$eval('.table-card', (cards) =>
      cards.map((card) => card.scrollWidth - card.clientWidth)
    );
    expect(Math.max(...overflows)).toBe(0);
  });

  it('signs a suspended user out', async () => {
    await suspendWithReason('紛失の連絡');

    const response = await user.api.get('/me');
    expect(response.body.code).toBe('USER_SUSPENDED');
  });

  it('lets a restored user sign in again', async () => {
    await suspendUser(server.dependencies, user.userId);
    await page.reload();

    await confirmAction(page, '利用を再開する');

    const { api } = await signIn(user);
    await api.get('/me').expect(200);
  });

  it('frees a released number for a new sign-up', async () => {
    await confirmAction(page, '電話番号を解放する');

    expect(await startSignIn(user.phone)).toMatchObject({
      nextStep: 'createPin',
    });
  });

  it('removes the alias of a released number', async () => {
    await createPhoneAlias(user);

    await confirmAction(page, '電話番号を解放する');
    await flushOutbox();

    expect(await listAliases(user)).toEqual([]);
  });

  it('links to the audit entries about the user', async () => {
    await suspendWithReason('紛失の連絡');

    await followLink(page, '操作の記録');

    expect(await page.locator('tbody tr').allInnerTexts()).toEqual([
      expect.stringContaining('利用の停止'),
    ]);
  });
});
