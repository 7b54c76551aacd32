export const card = {
  methodTitle: 'マイナンバーカードをかざす',
  methodDescription: '撮影も住所の入力も不要です。',
  duration: '約1分',
  recommended: 'おすすめ',
  nfcUnsupportedNote: 'この端末はNFC非対応のため、\nカードを読み取れません。',
  skipReview: 'マイナンバーカードなら待たずに完了',
  password: '署名用パスワード',
  passwordHint: 'カード受取時に決めた英数字6〜16文字',
  invalidPassword:
    '英数字6〜16文字で入力してください。\n4桁の暗証番号とは別のものです',
  showPassword: '入力内容を表示',
  hidePassword: '入力内容を隠す',
  lockWarning:
    '5回続けて間違えると、\nカードがロックされます。\n最後の1回の前にお知らせします。',
  passwordPrivacy: 'パスワードは保存も送信もしません',
  read: 'カードを読み取る',
  stop: '中止する',
  prompt:
    'マイナンバーカードの上にiPhoneの上部を置き、そのままお待ちください。',
  phases: {
    waiting: {
      title: 'カードの上に\nスマートフォンを置きます',
      description: 'カードを探しています',
    },
    reading: {
      title: 'カードを動かさずに\nお待ちください',
      description: '読み取り中です',
    },
    verifying: {
      title: '読み取りが完了しました\n内容を確認しています',
      description: 'カードは離しても大丈夫です',
    },
  },
  tips: {
    removeCase: 'ケースやケーブルは外します',
    individualNumber: 'マイナンバーは読み取りません',
  },
  failures: {
    nfcUnsupported: {
      title: 'この端末では読み取れません',
      description: 'カードの読み取りには、\nNFC対応の端末が必要です。',
    },
    nfcDisabled: {
      title: 'NFCがオフになっています',
      description: '端末の設定でNFCをオンにして、\nもう一度お試しください。',
    },
    connectionLost: {
      title: '読み取れませんでした',
      description:
        '金属でない机にカードを置き、\n完了するまで動かさないでください。',
    },
    unsupportedCard: {
      title: '別の種類のカードです',
      description: 'マイナンバーカードだけを\nかざしてください。',
    },
    certificateMissing: {
      title: '署名用の証明書がありません',
      description:
        '署名用電子証明書は、お住まいの\n市区町村の窓口で発行できます。',
    },
    passwordIncorrect: {
      title: 'パスワードが違います',
      description:
        'あと{{remainingAttemptCount}}回間違えると、\nカードがロックされます。',
    },
    lastAttempt: {
      title: '残り1回です',
      description:
        'パスワードはまだ試していません。\n間違えるとカードがロックされます。',
    },
    locked: {
      title: 'カードがロックされています',
      description: '市区町村の窓口か、コンビニの\nキオスク端末で解除できます。',
    },
  },
  unavailableTitle: 'ただいま確認できません',
  expiredTitle: '証明書の期限が切れています',
  revokedTitle: '証明書が失効しています',
  refusedTitle: '手続きを完了できません',
  actions: {
    retry: 'もう一度試す',
    enterPassword: 'パスワードを入力し直す',
    useLastAttempt: '最後の1回を試す',
    openSettings: 'NFCの設定を開く',
    changeMethod: 'ほかの方法にする',
  },
};

export const newDevice = {
  title: '新しい端末',
  limitedUntil: '{{time}}まで一部制限中',
  limits: '高額のお取引は確認に時間がかかり、\n電話番号は変更できません。',
  showLimits: '制限について確認する',
  verify: 'マイナンバーカードで解除',
  underReview: 'ご登録内容と異なるため、\n担当者がカードを確認しています。',
  verifiedTitle: '制限は解除されました',
  verifiedDescription: 'すべての機能をお使いいただけます',
};
