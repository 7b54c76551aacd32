import type { Schemas } from '../../types/api.js';

type RejectReason = { label: string } & Record<Schemas['Language'], string>;

/** The operator picks a `label`, which fills in the text in the user's language. */
export const REJECT_REASONS: RejectReason[] = [
  {
    label: '書類が不鮮明',
    ja: '書類の文字を読み取れませんでした。明るい場所で、光が反射しないように撮影してください。',
    en: 'We could not read your document. Photograph it in good light, without glare.',
  },
  {
    label: '書類の一部が欠けている',
    ja: '書類の一部が写っていません。四隅が入るように撮影してください。',
    en: 'Part of your document is cut off. Include all four corners in the photo.',
  },
  {
    label: '有効期限切れ',
    ja: '書類の有効期限が切れています。有効期限内の書類をご提出ください。',
    en: 'Your document has expired. Submit one that is still valid.',
  },
  {
    label: '入力内容と不一致',
    ja: 'ご入力の氏名・生年月日・住所が書類と一致しません。書類のとおりにご入力ください。',
    en: 'The name, date of birth or address does not match your document. Enter them as printed.',
  },
  {
    label: '厚みを確認できない',
    ja: '書類の厚みを確認できませんでした。最新のアプリで、書類を斜めに傾けて撮影してください。',
    en: 'We could not see the thickness of your document. Photograph it at an angle, with the latest app.',
  },
  {
    label: '個人番号が写っている',
    ja: '個人番号が写っていたため、画像を消去しました。マイナンバーカードは表面だけを撮影してください。',
    en: 'A photo showed your individual number, so we erased it. Photograph only the front of a My Number card.',
  },
  {
    label: 'フリガナが氏名と合わない',
    ja: 'フリガナがお名前の読みと確認できませんでした。フリガナをご確認ください。',
    en: 'We could not confirm that the kana is a reading of your name. Check the kana.',
  },
  {
    label: '顔写真を確認できない',
    ja: '顔写真でご本人と確認できませんでした。マスクや帽子を外し、正面から撮影してください。',
    en: 'We could not match your selfie to your document. Face the camera without a mask or hat.',
  },
  {
    label: '登録済みの本人と不一致',
    ja: 'ご登録のご本人と確認できませんでした。この電話番号を新しく契約された場合は、サポートへご連絡ください。',
    en: 'We could not match you to the registered user. If this phone number is new to you, contact support.',
  },
];
