export const auth = {
  tagline: '銀行口座から、\nじかに払える。',
  introduction: 'お店も、送金も、地方税も。チャージは不要です。',
  agreement: '続けると、以下に同意したものとみなします',
  phone: '携帯電話番号',
  requestCode: '認証コードを受け取る',
  returningUser: '機種変更の方も、こちらから続けられます',
  signInPin: '6桁のパスコードを入力してください',
  pinAlreadySet:
    '設定は完了していました。先ほど最初に\n設定したパスコードを入力してください',
  signOutReasons: {
    deleted: '退会が完了しました。\nご利用ありがとうございました。',
    forgottenPin:
      'パスコードを再設定します。ご登録の携帯電話番号をご入力ください。',
  },
  biometricOffer: {
    title: '顔や指紋で、すばやくお支払い',
    description:
      'お支払いとアプリのロック解除に使います。\n設定からいつでも変更できます。',
    accept: '生体認証を使う',
  },
  lock: {
    title: 'ロック中です',
    description: '生体認証かパスコードで解除してください',
    offlineDescription: 'オフライン中は生体認証で解除できます',
  },
};

export const verification = {
  title: '認証コードを入力',
  sentTo: '{{recipient}} に届いた\n6桁のコードを入力してください。',
  code: '認証コード',
  hint: '5分間有効です。誰にも教えないでください',
  verify: '認証する',
  resend: '新しいコードを受け取る',
  resendCountdown: 'あと{{seconds}}秒で再送できます',
};

export const pin = {
  enterTitle: 'パスコードを入力',
  createTitle: 'パスコードを設定',
  enterCurrent: '現在のパスコードを入力してください',
  enterNew: 'キャッシュカードとは別の\n6桁の数字を設定してください',
  repeatNew: '確認のため、もう一度入力してください',
  mismatch: '一致しません。最初からご入力ください',
  progress: '6桁中{{digitCount}}桁を入力済み',
  useBiometrics: '生体認証を使う',
  biometricPrompt: 'Jikapayのご本人確認',
  forgotten: 'パスコードをお忘れの方',
  lockedTitle: 'パスコードをロックしました',
  unconfirmedTitle: '結果を確認できませんでした',
  unconfirmedDescription:
    '新しいパスコードが、すでに\n設定されている可能性があります。\n接続が戻ったら、結果をご確認ください。',
  checkResult: '結果を確認する',
  changedTitle: 'パスコードを変更しました',
  changedDescription: '次回から、新しいパスコードを\nお使いください',
  biometricsTurnedOff:
    '生体認証がオフになりました。設定からもう一度オンにできます。',
  resetTitle: 'パスコードの再設定',
  resetMessage: 'SMS認証と本人確認が必要です。\nいったんログアウトします。',
  resetAction: 'ログアウトして再設定',
  resetAfterReview:
    'ご登録時の内容と照合します。審査完了後、この端末で新しいパスコードを設定できます。',
  abandonResetTitle: '再設定をやめますか？',
  abandonResetMessage:
    '閉じると、この端末から提出した\n再設定の申請は取り消されます。',
  abandonResetAction: '取り消して閉じる',
  restartTitle: '最初から登録し直せます',
  restartDescription:
    '本人確認が完了していないため、\n同じ電話番号で新しく登録します。\n提出済みの内容は引き継がれません。',
  restartAction: '登録し直す',
};
