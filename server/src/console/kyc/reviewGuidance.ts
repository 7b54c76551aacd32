import type { KycCase } from '../../modules/kyc/repository.js';

/** What the operator must check before deciding, and what an approval allows. */
export const REVIEW_GUIDANCE: Record<
  KycCase['purpose'],
  { instruction?: string; consequence: string }
> = {
  signUp: { consequence: '口座の連携とお支払いができるようになります。' },
  pinReset: {
    instruction:
      '電話番号が別の人に渡っている場合があります。承認済みの申請と同じ人物か確認してください。',
    consequence:
      '申請した端末で新しいパスコードを設定し、連携済みの口座を使えるようになります。',
  },
  profileChange: {
    instruction:
      '別人の情報への差し替えでないか、承認済みの申請と比べて確認してください。フリガナが氏名の読みであることも確認してください。',
    consequence: '登録情報が今回の内容に変わります。以前の内容も保管されます。',
  },
  deviceVerification: {
    instruction:
      'カードの内容が登録情報と一致しません。承認済みの申請と同じ人物か確認してください。',
    consequence: '申請した端末の24時間の制限が解除されます。',
  },
  kanaConfirmation: {
    instruction:
      '金融機関が氏名と住所を照合できませんでした。入力されたフリガナが氏名の読みか確認してください。',
    consequence:
      'このフリガナと生年月日の名義の口座を連携できるようになります。',
  },
  pepReview: {
    instruction:
      '却下しても利用は止まりません。取引を続けられない場合は、利用者のページで利用を停止してください。',
    consequence: '取引の継続を承認したことが記録されます。',
  },
};
