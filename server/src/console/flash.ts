import type { Response } from 'express';
import { FLASH_COOKIE, getCookieOptions } from './cookies.js';
import { getText } from './input.js';
import type { TonedText } from './labels.js';

const FLASH_MESSAGES = {
  signedOut: { tone: 'success', text: 'ログアウトしました。' },
  sessionEnded: {
    tone: 'warning',
    text: 'セッションが終了しました。直前の操作は実行されていません。もう一度ログインしてください。',
  },
  unchanged: {
    tone: 'warning',
    text: 'すでに処理されていたため、変更していません。現在の状態をご確認ください。',
  },
  kycApproved: { tone: 'success', text: '本人確認を承認しました。' },
  kycRejected: { tone: 'success', text: '本人確認を却下しました。' },
  holdApproved: { tone: 'success', text: '取引を承認しました。' },
  holdApprovalFailed: {
    tone: 'warning',
    text: '取引は成立しませんでした。資金は動いていません。不成立の理由をご確認ください。',
  },
  holdDeclined: {
    tone: 'success',
    text: '取引を否認しました。資金は動いていません。',
  },
  inquiryResolved: {
    tone: 'success',
    text: '照会により、取引の結果が確定しました。',
  },
  inquiryPending: {
    tone: 'warning',
    text: '結果はまだ確定していません。接続先が処理中か、応答していません。照会は自動で続きます。',
  },
  userSuspended: { tone: 'success', text: '利用を停止しました。' },
  userRestored: { tone: 'success', text: '利用を再開しました。' },
  phoneReleased: { tone: 'success', text: '電話番号を解放しました。' },
  merchantCreated: { tone: 'success', text: '加盟店を追加しました。' },
  merchantClosed: { tone: 'success', text: '取り扱いを終了しました。' },
} satisfies Record<string, TonedText>;

export type FlashType = keyof typeof FLASH_MESSAGES;

function isFlashType(text: string): text is FlashType {
  return Object.hasOwn(FLASH_MESSAGES, text);
}

/** The next page shows the message once. */
export function redirectWithFlash(
  response: Response,
  path: string,
  flashType: FlashType
): void {
  response.cookie(FLASH_COOKIE, flashType, getCookieOptions(response.req));
  response.redirect(303, path);
}

export function consumeFlash(response: Response): TonedText | undefined {
  const flashType = getText(response.req.cookies, FLASH_COOKIE);
  if (!isFlashType(flashType)) {
    return undefined;
  }
  response.clearCookie(FLASH_COOKIE, getCookieOptions(response.req));
  return FLASH_MESSAGES[flashType];
}
