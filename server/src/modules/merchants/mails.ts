import type { Mail } from '../../gateways/MailGateway.js';

/** Where the API's port serves the merchant portal. */
export const PORTAL_PATH = '/portal';

const UNEXPECTED_MAIL_NOTE =
  'お心当たりがない場合は、このメールを破棄してください。';

export function createInvitationMail(
  email: string,
  storeName: string,
  publicUrl: string | undefined
): Mail {
  const portalLocation = publicUrl
    ? publicUrl + PORTAL_PATH
    : 'ポータルのアドレスは、招待した方にご確認ください。';
  return {
    to: email,
    subject: '【Jikapay】加盟店ポータルへのご招待',
    text: `「${storeName}」の加盟店ポータルに招待されました。
このメールアドレスでログインすると、お支払いと売上を確認できます。

${portalLocation}

${UNEXPECTED_MAIL_NOTE}`,
  };
}

export function createSignInMail(email: string, code: string): Mail {
  return {
    to: email,
    subject: '【Jikapay】加盟店ポータルの認証コード',
    text: `加盟店ポータルの認証コード: ${code}
有効期限は5分です。このコードは誰にも教えないでください。

${UNEXPECTED_MAIL_NOTE}`,
  };
}
