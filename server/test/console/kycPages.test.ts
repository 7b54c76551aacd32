import { describe, expect, it } from 'vitest';
import { createUser } from '../support/clients.js';
import { APPLICANT, postKycForm, rejectKycCase } from '../support/kyc.js';
import { startSignIn } from '../support/signIn.js';
import {
  clickButton,
  confirmAction,
  followLink,
  submitDialog,
} from './support/browser.js';
import { createApplicant } from './support/clients.js';
import { page, useConsolePage } from './support/consolePage.js';

useConsolePage();

async function openNewCase(options = {}) {
  const applicant = await createApplicant(options);
  await page.goto(applicant.casePath);
  return applicant;
}

async function getProfile({ api }) {
  const response = await api.get('/me').expect(200);
  return response.body;
}

async function submitRejection(reason: string) {
  await clickButton(page, '却下する');
  await page.getByLabel('却下の理由').fill(reason);
  await submitDialog(page, '却下する');
}

describe('the identity case page', () => {
  it('shows the four photos', async () => {
    await openNewCase();

    const loadStates = await page
      .getByRole('figure')
      .getByRole('img')
      .evaluateAll((images) => images.map((image) => image.naturalWidth > 0));

    expect(loadStates).toEqual([true, true, true, true]);
  });

  it('approves the user after confirmation', async () => {
    const applicant = await openNewCase();

    await confirmAction(page, '承認する');

    expect(await getProfile(applicant)).toMatchObject({
      kycStatus: 'approved',
    });
  });

  it('decides nothing when the confirmation is cancelled', async () => {
    const applicant = await openNewCase();

    await clickButton(page, '承認する');
    await clickButton(page, 'キャンセル');

    expect(await page.getByRole('dialog').count()).toBe(0);
    expect(await getProfile(applicant)).toMatchObject({ kycStatus: 'pending' });
  });

  it('gives the user the reject reason as typed', async () => {
    const applicant = await openNewCase();

    await submitRejection('裏面の <住所> & 印影が読めません。');

    expect(await getProfile(applicant)).toMatchObject({
      kycStatus: 'rejected',
      kycRejectReason: '裏面の <住所> & 印影が読めません。',
    });
  });

  it.each([
    ['ja', '有効期限が切れています'],
    ['en', 'Your document has expired'],
  ])(
    'fills in a ready-made reason for a user whose language is %s',
    async (language, expectedText) => {
      const applicant = await openNewCase({ language });

      await clickButton(page, '却下する');
      await clickButton(page, '有効期限切れ');
      await submitDialog(page, '却下する');

      const { kycRejectReason } = await getProfile(applicant);
      expect(kycRejectReason).toContain(expectedText);
    }
  );

  it('returns a reason that is too long for correction', async () => {
    const reason = 'あ'.repeat(201);
    await openNewCase();

    await submitRejection(reason);

    expect(
      await page.getByRole('dialog').getByRole('alert').innerText()
    ).toContain('上限');
    expect(await page.getByLabel('却下の理由').inputValue()).toBe(reason);
  });

  it('reports that another operator decided first', async () => {
    const applicant = await openNewCase();
    await rejectKycCase(applicant.userId);

    await confirmAction(page, '承認する');

    expect(await page.getByRole('alert').innerText()).toContain(
      'すでに処理されていた'
    );
  });

  it('shows the approved case beside a PIN reset', async () => {
    const user = await createUser({ fullName: '鈴木 一郎' });
    const device = await startSignIn(user.phone);
    await postKycForm(device.api, '/auth/pin-reset').expect(201);

    await page.goto('/kyc-cases');
    await followLink(page, APPLICANT.fullName);

    expect(
      await page.getByRole('region', { name: '今回の申請' }).innerText()
    ).toContain(`${APPLICANT.fullName} 相違あり`);
    expect(
      await page.getByRole('region', { name: '承認済みの申請' }).innerText()
    ).toContain('鈴木 一郎');
  });
});
