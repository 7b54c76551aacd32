export const settings = {
  paymentSection: 'お支払いと受け取り',
  securitySection: 'セキュリティ',
  appSection: 'アプリ',
  helpSection: 'ヘルプと規約',
  defaultAccount: 'メイン口座',
  aliasCount: '{{aliasCount}}件',
  changePin: 'パスコードの変更',
  biometrics: '生体認証',
  biometricsUnavailable: '端末に顔や指紋を登録すると使えます',
  biometricsPinDescription: '生体認証をオンにします',
  notifications: '通知',
  notificationsDenied: '端末の設定がオフです',
  language: '言語',
  support: 'サポート',
  contactSupport: 'サポートに連絡する',
  terms: '利用規約',
  privacy: 'プライバシーポリシー',
  signOut: 'ログアウト',
  signOutTitle: 'ログアウトしますか？',
  signOutMessage:
    'この端末のデータを消去します。\n再ログインには、SMS認証と\nパスコードが必要です。',
  signOutPendingWarning:
    '結果を確認中のお取引があります。再ログイン後にご確認ください。',
  version: 'Jikapay バージョン {{version}}',
};

export const support = {
  lostPhone: {
    title: 'スマートフォンをなくした',
    answer:
      '緊急停止で、お支払いをすぐに止められます。ほかのスマートフォンのアプリの最初の画面や、Webページからも停止できます。',
  },
  unrecognizedPayment: {
    title: '身に覚えのない取引がある',
    answer:
      '履歴でお取引を開き、報告してください。不正利用による損害は、各金融機関の補償制度の対象です。',
  },
  unfinishedPayment: {
    title: '「処理中」のまま変わらない',
    answer:
      '結果が分かるまで、金融機関への照会を続けます。もう一度支払うと二重払いになるおそれがあるため、そのままお待ちください。',
  },
};

export const deletion = {
  title: '退会',
  action: '退会する',
  description: '退会すると元に戻せません。\n同じ電話番号での再登録は可能です。',
  accounts: {
    title: '口座の連携を解除します',
    description: '銀行口座と残高は残ります',
  },
  aliases: {
    title: '受け取り設定と送金先を削除します',
    description: '電話番号やメールでの受け取りが止まります',
  },
  records: {
    title: '履歴は見られなくなります',
    description: '取引と本人確認の記録は、法令に基づき7年間保管します',
  },
  pinDescription: '入力すると退会が完了します',
};
