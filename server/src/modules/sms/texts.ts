import type { Schemas } from '../../types/api.js';

type Language = Schemas['Language'];

/** A number may have changed hands, so a notice holds no name, amount or account. */
export const SMS_TEXTS = {
  newSignIn: {
    ja: '【Jikapay】新しくログインがありました。お心当たりがない場合は、すぐにアプリから緊急停止してください。',
    en: 'Jikapay: there was a new sign-in to your account. If it was not you, freeze your account in the app now.',
  },
  kycApproved: {
    ja: '【Jikapay】本人確認が完了しました。アプリを開いてお手続きをお進めください。',
    en: 'Jikapay: your identity is verified. Open the app to continue.',
  },
  kycRejected: {
    ja: '【Jikapay】本人確認を完了できませんでした。アプリで理由をご確認のうえ、再提出してください。',
    en: 'Jikapay: we could not verify your identity. Open the app to see why and try again.',
  },
  frozen: {
    ja: '【Jikapay】アカウントを緊急停止しました。再開するには、アプリでパスコードを再設定してください。',
    en: 'Jikapay: your account is frozen. To unfreeze it, reset your PIN in the app.',
  },
  limitRaiseScheduled: {
    ja: '【Jikapay】24時間後に1日の利用上限が上がります。お心当たりがない場合は、アプリから緊急停止してください。',
    en: 'Jikapay: your daily limit rises in 24 hours. If it was not you, freeze your account in the app.',
  },
  claimAnswered: {
    ja: '【Jikapay】ご報告への回答をお送りしました。アプリでご確認ください。',
    en: 'Jikapay: we have answered your report. Open the app to read it.',
  },
  profileChangeReceived: {
    ja: '【Jikapay】お名前・ご住所の変更を受け付けました。お心当たりがない場合は、すぐにサポートへご連絡ください。',
    en: 'Jikapay: we received a change of your name or address. If it was not you, contact support now.',
  },
  phoneChanged: {
    ja: '【Jikapay】ご登録の電話番号が変更されました。お心当たりがない場合は、すぐにサポートへご連絡ください。',
    en: 'Jikapay: your account has moved to another mobile number. If it was not you, contact support now.',
  },
  holdApproved: {
    ja: '【Jikapay】確認中のお取引を承認しました。結果はアプリでご確認ください。',
    en: 'Jikapay: your transaction under review was approved. Open the app for the result.',
  },
  holdDeclined: {
    ja: '【Jikapay】確認中のお取引は成立しませんでした。口座からの引き落としはありません。',
    en: 'Jikapay: your transaction under review was not sent. No money moved.',
  },
  resultCorrected: {
    ja: '【Jikapay】金融機関の記録に合わせて、お取引の結果を訂正しました。アプリの履歴をご確認ください。',
    en: "Jikapay: we corrected the result of a transaction to match the bank's record. Please check your History.",
  },
  transferReturned: {
    ja: '【Jikapay】送金先の金融機関が受け付けなかったため、送金額を口座へお戻ししました。',
    en: 'Jikapay: the receiving bank rejected your transfer. The money is back in your account.',
  },
  aliasConflict: {
    ja: '【Jikapay】他のサービスで登録済みのため、受取設定を完了できませんでした。アプリでご確認ください。',
    en: 'Jikapay: your number or address is registered with another service, so it was removed from Receive Settings.',
  },
} satisfies Record<string, Record<Language, string>>;

export const CODE_MAIL_SUBJECTS: Record<Language, string> = {
  ja: '【Jikapay】メールアドレスの確認',
  en: 'Confirm your e-mail address for Jikapay',
};

export function formatCodeMessage(code: string, language: Language): string {
  return language === 'ja'
    ? `【Jikapay】認証コード: ${code}\n5分間有効です。誰にも教えないでください。`
    : `Your Jikapay code is ${code}. It is valid for 5 minutes. Never share it.`;
}
