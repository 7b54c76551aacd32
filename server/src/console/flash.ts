import type { Response } from 'express';
import { redirectWithMessage, type TonedText } from '../sites/flash.js';

const FLASH_MESSAGES = {
  unchanged: {
    tone: 'warning',
    text: 'すでに処理されていたため、変更していません。現在の状態をご確認ください。',
  },
  kycImageErased: { tone: 'success', text: '画像を消去しました。' },
  kycApproved: { tone: 'success', text: '本人確認を承認しました。' },
  kycRejected: { tone: 'success', text: '本人確認を却下しました。' },
  objectionArrived: {
    tone: 'warning',
    text: 'ページを開いたあとに利用者から申し出があったため、承認していません。内容を確認して、もう一度判断してください。',
  },
  discrepancyResolved: { tone: 'success', text: '解決済みにしました。' },
  outcomeAdopted: {
    tone: 'success',
    text: '取引の結果を訂正し、利用者に通知しました。',
  },
  adoptionRefused: {
    tone: 'danger',
    text: '訂正していません。すでに処理済みか、同じ納付書・割り勘・返金に別の取引があります。手動で精算してください。',
  },
  payeeUnreachable: {
    tone: 'warning',
    text: 'ネットワークに相手先を確認できなかったため、承認していません。もう一度お試しください。',
  },
  claimAnswered: { tone: 'success', text: '回答を送信しました。' },
  claimClosed: { tone: 'success', text: '報告を対応完了にしました。' },
  announcementPublished: { tone: 'success', text: 'お知らせを公開しました。' },
  announcementWithdrawn: {
    tone: 'success',
    text: 'お知らせを取り下げました。',
  },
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
  userClosed: { tone: 'success', text: '登録を抹消しました。' },
  phoneMoved: { tone: 'success', text: '新しい電話番号に移しました。' },
  phoneReleased: { tone: 'success', text: '電話番号を解放しました。' },
  merchantCreated: { tone: 'success', text: '加盟店を追加しました。' },
  merchantEdited: { tone: 'success', text: '登録情報を保存しました。' },
  merchantReopened: { tone: 'success', text: '取り扱いを再開しました。' },
  memberRemoved: { tone: 'success', text: 'メンバーを削除しました。' },
  apiKeyChanged: {
    tone: 'warning',
    text: 'このページを開いたあとに新しいAPIキーが発行されたため、再発行していません。操作の記録をご確認ください。',
  },
  merchantClosed: { tone: 'success', text: '取り扱いを終了しました。' },
} satisfies Record<string, TonedText>;

export type FlashType = keyof typeof FLASH_MESSAGES;

export function redirectWithFlash(
  response: Response,
  path: string,
  flashType: FlashType
): void {
  redirectWithMessage(response, path, FLASH_MESSAGES[flashType]);
}
