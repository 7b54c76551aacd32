import { randomInt } from 'node:crypto';
import { PortalPage } from '../support/PortalPage';
import { expect, test } from './support/fixtures';

const TABLET_VIEWPORT = { width: 1024, height: 768 };
const LONG_STORE_NAME =
  'ジカペイ珈琲焙煎所＆ベーカリー 東京ミッドタウン八重洲セントラルタワー地下一階店';

// The content security policy would refuse the script of the accessibility audit.
test.use({ bypassCSP: true });
test.skip(({ locale }) => locale !== 'ja-JP', 'The portal is in Japanese');

let portal: PortalPage;
let ownerEmail: string;
/** Captures the page at the project's phone size, and then at a tablet's. */
let capturePage: (name: string, expectedText: string) => Promise<void>;

test.beforeEach(({ page, stack, screens, viewport }) => {
  portal = new PortalPage(page, stack.apiUrl);
  ownerEmail = `owner${randomInt(10_000)}@komorebi.example`;
  capturePage = async (name, expectedText) => {
    const content = portal.getText(expectedText);
    await screens.captureState(`portal-${name}`, content);
    const pageWidth = await page.evaluate(() => document.body.scrollWidth);
    expect.soft(pageWidth, name).toBe(viewport.width);
    await page.setViewportSize(TABLET_VIEWPORT);
    await screens.captureState(`portal-tablet-${name}`, content);
    await page.setViewportSize(viewport);
  };
});

test('Portal: sign-in, codes and settings', async ({ sandbox }) => {
  await sandbox.createMerchant({ ownerEmail });
  await sandbox.createMerchant({
    ownerEmail,
    storeName: LONG_STORE_NAME,
    isClosed: true,
  });
  await portal.openPath('/');
  await capturePage('sign-in', '加盟店ポータル');
  await portal.requestCode(ownerEmail);
  await portal.fillField('認証コード', '1');
  await portal.pressButton('ログイン');
  await capturePage('sign-in-code', 'コードが正しくありません');
  await portal.enterMailedCode(sandbox, ownerEmail);
  await capturePage('today-empty', '本日のお支払いはまだありません');
  await portal.followLink('日計');
  await capturePage('month-empty', 'この月の売上はありません');

  await portal.followLink('金額つきQR');
  await portal.fillField('お会計の金額', '1200');
  await capturePage('code-form', 'お会計の金額');
  await portal.pressButton('QRコードを表示');
  await capturePage('code', '次のお会計へ');
  await portal.openPath('/poster');
  await capturePage('poster', '印刷する');

  await portal.openPath('/settings');
  await portal.fillField('スタッフのメールアドレス', 'sato@komorebi.example');
  await portal.pressButton('スタッフを追加');
  await capturePage('settings', '招待メールを送りました');
  await portal.pressButton('削除');
  await capturePage('remove-staff', 'スタッフを削除しますか');
  await portal.openPath('/merchants');
  await capturePage('merchants', '表示中');
  await portal.pressButton(LONG_STORE_NAME);
  await capturePage('today-closed', '取り扱いを終了しているため');
  await portal.followLink('金額つきQR');
  await capturePage('code-closed', 'QRコードは使えません');
  await portal.openPath('/unknown');
  await capturePage('not-found', 'ページが見つかりません');
});

test('Portal: sales and refunds', async ({ sandbox, context }) => {
  const { qrPayload } = await sandbox.createMerchant({ ownerEmail });
  const { token, accountIds, biometricSecret } = await sandbox.createUser();
  const [accountId] = accountIds;

  async function payAmounts(amountsYen: number[]) {
    const payments = [];
    for (const amountYen of amountsYen) {
      const body = { qrPayload, accountId, biometricSecret, amountYen };
      const response = await sandbox.callApi(token, 'POST', '/payments', body);
      payments.push(response.body);
    }
    return payments;
  }

  await portal.requestCode(ownerEmail);
  await portal.enterMailedCode(sandbox, ownerEmail);
  await portal.openPath('/code?amountYen=1200');
  await payAmounts([880, 1040, 650, 540, 1200]);
  await expect(portal.getText(/^¥1,200$/)).toHaveCount(2);
  await capturePage('code-paid', 'お支払いがありました');

  await portal.followLink('売上');
  await portal.followLink('¥650');
  await capturePage('payment', '支払い完了');
  await portal.followLink('返金へ進む');
  await portal.fillField('返金する金額', '700');
  await portal.pressButton('¥700を返金する');
  await capturePage('refund-refused', '¥1から¥650まで');
  await portal.fillField('返金する金額', '200');
  await portal.pressButton('¥200を返金する');
  await capturePage('refund-completed', '¥200を返金しました');
  await portal.followLink('返金へ進む');
  await capturePage('refund', '¥450を返金する');
  await sandbox.post('/faults', { accountId, mode: 'unavailable' });
  await portal.pressButton('¥450を返金する');
  await capturePage('refund-failed', 'お金は動いていません');
  const number = await portal.getText(/^\d{4} \d{4} \d{4}$/).innerText();

  await portal.followLink('戻る');
  await capturePage('today', '本日のお支払い');
  await context.setOffline(true);
  await capturePage('today-offline', '接続が切れています');
  await context.setOffline(false);
  await portal.followLink('日計');
  await capturePage('month', '日ごとの売上');
  await portal.followLink('5件');
  await capturePage('day', 'お支払いと返金');
  await portal.openPath(`/search?query=${number.slice(-4)}`);
  await capturePage('search', '支払い完了');
  await portal.openPath('/search?query=000000000000');
  await capturePage('search-empty', '該当するお支払いはありません');

  // The velocity rule holds a payer's eleventh payment in an hour.
  const payments = await payAmounts(Array(6).fill(300));
  await portal.openPath(`/payments/${payments.at(-1).id}`);
  await capturePage('payment-pending', 'お支払いはまだ完了していません');
});
