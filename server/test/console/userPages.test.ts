import { beforeEach, describe, expect, it } from 'vitest';
import { suspendUser } from '../../src/modules/userLifecycle/administrationService.js';
import { createMerchant, createUser, postPayment } from '../support/clients.js';
import { createPhoneAlias, listAliases } from '../support/receiveAliases.js';
import { generatePhone, signIn, startSignIn } from '../support/signIn.js';
import { server } from '../support/testServer.js';
import {
  confirmAction,
  followLink,
  getMainText,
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

  it('signs a suspended user out', async () => {
    await confirmAction(page, '利用を停止する');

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

    expect(await listAliases(user)).toEqual([]);
  });

  it('links to the audit entries about the user', async () => {
    await confirmAction(page, '利用を停止する');

    await followLink(page, '操作の記録');

    expect(await page.locator('tbody tr').allInnerTexts()).toEqual([
      expect.stringContaining('利用の停止'),
    ]);
  });
});
