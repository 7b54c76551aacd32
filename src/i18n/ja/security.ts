export const security = {
  title: 'セキュリティ',
  menuTitle: '利用上限と緊急停止',
};

export const dailyLimits = {
  title: '1日の利用上限',
  types: { payment: 'お店でのお支払い', transfer: '送金' },
  none: '上限なし',
  usedToday: '本日 {{amount}}',
  remaining: '本日の上限まで あと{{amount}}',
  exceeded: '1日の上限を超えています',
  scheduledChange: '{{time}} から{{limit}}になります',
  cancelChange: '変更を取り消す',
  hint: '毎日0時（日本時間）にリセットされます',
  save: 'この金額にする',
  remove: '上限をなくす',
  lowerTitle: '上限を{{limit}}に設定',
  lowerMessage:
    'すぐに適用されます。\n引き上げや解除にはパスコードが必要で、\nお知らせの24時間後に適用されます。\nその間に上限を下げるか、\n緊急停止すると、取り消されます。',
  lowerAction: '上限を設定する',
  raiseTitle: '24時間後から{{limit}}',
  raiseMessage:
    'SMSとお知らせでご連絡します。\nそれまでに上限を下げるか、\n緊急停止すると、取り消されます。',
  raiseAction: '変更を予約する',
  pinDescription: '24時間後に{{limit}}へ変更します',
};

export const activity = {
  title: '最近の操作',
  emptyTitle: '記録はまだありません',
  emptyDescription: 'ログインや設定の変更を\n1年分表示します',
  types: {
    signedIn: '別の端末でログイン',
    accountLinked: '{{bankName}}を登録',
    pinChanged: 'パスコードを変更',
    pinResetRequested: 'パスコードの再設定を申請',
    pinReset: 'パスコードを再設定',
    phoneChanged: '携帯電話番号を変更',
    limitLowered: '上限を{{limit}}に設定',
    limitRaiseScheduled: '{{limit}}への変更を予約',
    limitRaiseCancelled: '上限の変更を取り消し',
    frozen: 'アカウントを緊急停止',
  },
  signedInHere: 'この端末でログイン',
};

export const freeze = {
  title: '緊急停止',
  menuTitle: 'アカウントを緊急停止',
  menuDescription: '再開には本人確認が必要',
  heading: 'お支払いと送金を\nすぐに止めます',
  effects: {
    devices: {
      title: 'すべての端末からログアウト',
      description: 'パスコードも無効になります',
    },
    payments: {
      title: 'コードと確認中の取引を取消',
      description: '銀行口座と残高はそのままです',
    },
    recovery: {
      title: '再開には本人確認が必要',
      description: 'マイナンバーカードなら約1分',
    },
  },
  action: 'アカウントを停止する',
  confirmTitle: '緊急停止しますか？',
  confirmMessage: 'この端末もログアウトします。\n再開には本人確認が必要です。',
  lostPhone: 'スマートフォンをなくした方',
  formDescription:
    'ご登録の情報を入力すると、なくした端末でのお支払いと送金をすぐに止めます。',
  birthDate: '生年月日',
  birthDateHint: '例: 19900405',
  pin: 'パスコード',
  formerCredentials:
    '電話番号やパスコードの変更から7日以内なら、変更前のものでも停止できます。',
  withoutPin: 'パスコードが分からない方はサポートへ',
  frozenTitle: 'アカウントを停止しました',
  frozenDescription:
    '再開するには、ご登録の番号でログインし、\nパスコードを再設定してください。',
  carrierAdvice:
    '携帯電話会社に、回線の停止とSIMの再発行をご依頼ください。電話番号を変更されてしまった方は、サポートへご連絡ください。',
  resetNotice:
    '緊急停止中です。パスコードを再設定すると、ご利用を再開できます。',
};

export const pinResetAlert = {
  title: 'パスコードの再設定',
  attentionTitle: 'パスコード再設定の申請',
  attentionDescription: 'お心当たりはありますか？',
  pending: {
    title: '別の端末から\n再設定の申請があります',
    description:
      '承認されると、その端末でログインでき、\nこの端末はログアウトされます。',
  },
  objected: {
    title: '審査担当者に伝えました',
    description: '担当者は、お申し出を確認したうえで\n申請を審査します。',
  },
  approved: {
    title: '別の端末からの申請が\n承認されました',
    description: 'お心当たりがない場合は、\nすぐに緊急停止してください。',
  },
  endedTitle: 'この申請は終了しました',
  endedDescription: '審査中の申請はありません',
  submittedAt: '申請日時',
  object: '心当たりがないと伝える',
  simAdvice:
    '申請にはSMS認証が必要です。お心当たりがない場合は、SIMが乗っ取られたおそれがあるため、携帯電話会社にもご連絡ください。',
};
