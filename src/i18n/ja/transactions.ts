export const submission = {
  compensation: '不正利用は各金融機関の補償制度の対象です',
  descriptions: {
    payment: '{{name}}に {{amount}} を支払います',
    transfer: '{{name}} さんに {{amount}} を送ります',
    taxPayment: '{{name}} {{amount}} を納付します',
  },
  duplicateTitle: '処理中のお取引があります',
  duplicateMessage:
    '{{name}}へのお取引は、まだ結果が出ていません。続けると二重払いになるおそれがあります。',
  duplicateAction: '別の取引として続ける',
  refused: '{{reason}}\n引き落としはありません。',
};

export const transactions = {
  account: '口座',
  amount: '金額',
  mode: '支払い方法',
  number: '取引番号',
  status: '状況',
  time: '日時',
  completionTime: '完了日時',
  refund: '{{amount}} 返金',
  returnTime: '返却日時',
  modes: {
    scan: 'スキャン',
    present: 'コード表示',
  },
  counterparties: {
    payment: 'お店',
    transfer: '受取人',
    incomingTransfer: '送り主',
    taxPayment: '税目',
  },
  statuses: {
    completed: '完了',
    received: '受取',
    pending: '処理中',
    underReview: '確認中',
    failed: '不成立',
    cancelled: '取消済み',
    notSent: '未送信',
    refunded: '返金済み',
    returned: '返却済み',
  },
  explanations: {
    pending:
      '二重払いを防ぐため、再度のお支払いはせず、そのままお待ちください。結果が分かると、この画面が切り替わります。',
    underReview:
      'まだ引き落としはされていません。{{deadline}} までに確認が終わらない場合は、自動で取り消します。',
    partlyRefunded:
      'お店から {{refundedAmount}} が返金されました。\n差し引きは {{netAmount}} です。',
    refunded: 'お店から全額が返金され、口座に戻りました。',
    returned:
      '送金先の金融機関が受け付けなかったため、全額が口座に戻りました。',
  },
};

export const results = {
  completedTitles: {
    payment: 'お支払い完了',
    transfer: '送金完了',
    incomingTransfer: '受け取り完了',
    taxPayment: '納付完了',
  },
  elapsedSeconds: 'お支払いから{{seconds}}秒経過',
  elapsedMinutes: 'お支払いから{{minutes}}分{{seconds}}秒経過',
  faceStaff: 'お店の方に見せる',
  faceMe: '向きを戻す',
  pendingTitle: '結果を確認しています',
  pendingDescription: 'お取引の結果がまだ届いていません',
  underReviewTitle: 'お取引を確認中です',
  underReviewDescription: '安全のため、実行前に内容を確認しています',
  cancelHold: 'このお取引を取り消す',
  cancelHoldTitle: 'お取引を取り消しますか？',
  cancelHoldMessage: '口座からの引き落としは\n行われません。',
  cancelHoldAction: '取り消す',
  keepWaiting: 'このまま待つ',
  cancelledTitle: 'お取引を取り消しました',
  failedTitle: '完了できませんでした',
  noMoneyMoved: '口座からの引き落としはありません',
  notSentTitle: '未送信のため、\n引き落としはありません',
  outageReason:
    '接続先のシステムが応答していません。お使いの端末や口座の問題ではありません。時間をおいてお試しください。',
  notSentReason:
    '通信が途切れ、お手続きは届きませんでした。もう一度お手続きしても、二重払いにはなりません。',
  useOtherAccount: '別の口座を使う',
  viewHistory: '履歴を見る',
};

export const failures = {
  INSUFFICIENT_FUNDS: '口座の残高が不足しています',
  BANK_LIMIT_EXCEEDED: '金融機関の利用上限を超えています',
  BANK_UNAVAILABLE: 'この金融機関は、一時的に\nご利用いただけません',
  CONSENT_REVOKED: '金融機関との連携が解除されています',
  MERCHANT_CLOSED: 'このお店は、取り扱いを終了しました',
  RECIPIENT_UNAVAILABLE: '送金先の口座は、現在受け取れません',
  TAX_SLIP_ALREADY_PAID: 'この納付書は、すでに納付済みです',
  TAX_SLIP_REFUSED: 'この納付書は受け付けられませんでした',
  NOT_RECEIVED: 'お手続きが金融機関に届きませんでした',
  DECLINED: '金融機関で受け付けられませんでした',
  FRAUD_BLOCKED:
    '安全のため、このお取引を停止しました。お急ぎの場合はサポートへご連絡ください',
  DAILY_LIMIT_EXCEEDED: 'ご自身で設定した1日の上限を超えています',
  REVIEW_DECLINED: '確認の結果、このお取引は承認されませんでした',
  REVIEW_EXPIRED: '確認が期限内に終わらなかったため、取り消しました',
  CANCELLED: '実行される前に取り消されました',
  ACCOUNT_NOT_ACTIVE: 'この口座は、現在ご利用いただけません',
  USER_SUSPENDED: 'アカウントの利用を停止しています',
  PIN_LOCKED: 'パスコードがロックされています',
};

export const notifications = {
  titles: {
    holdApproved: 'お取引を承認しました',
    transactionCompleted: 'お取引が完了しました',
    transactionFailed: 'お取引は成立しませんでした',
    paymentRefunded: '返金がありました',
    refundReversed: '返金は成立しませんでした',
    transferReturned: '送金が口座に戻りました',
    transferReceived: '送金を受け取りました',
    kycApproved: '本人確認が完了しました',
    kycRejected: '本人確認を完了できませんでした',
    profileReviewed: 'お客さま情報の審査が終わりました',
    deviceReviewed: 'カードの審査が終わりました',
    accountLinked: '口座の登録が完了しました',
    accountLinkFailed: '口座を登録できませんでした',
    accountSuspended: '口座が利用停止になりました',
    claimAnswered: '報告への回答が届きました',
    claimClosed: '報告への対応が完了しました',
    limitRaiseScheduled: '利用上限の変更を予約しました',
    pinResetRequested: 'パスコード再設定の申請があります',
  },
  bodies: {
    limitRaiseScheduled:
      '24時間後に上限が上がります。お心当たりがなければ取り消してください',
    pinResetRequested: '別の端末からの申請です。お心当たりをご確認ください',
    kycApproved: '口座を登録して、使いはじめましょう',
    kycRejected: 'タップして理由をご確認ください',
    profileReviewed: 'タップしてご登録内容をご確認ください',
    deviceReviewed: 'タップして結果をご確認ください',
    accountLinked: 'この口座でお支払いができます',
    accountLinkFailed: '金融機関でのお手続きが完了しませんでした',
    accountSuspended: '金融機関が連携を解除しました。タップして再連携できます',
  },
};
