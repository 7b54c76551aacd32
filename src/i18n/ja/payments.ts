export const payments = {
  enterAmount: '金額を入力',
  confirmAmount: '金額の確認',
  fixedAmount: 'お店が指定した金額です',
  limit: '1回の上限 {{limit}}',
  overLimit: '1回の上限 {{limit}} を超えています',
  pay: '支払う',
  scanToPay: 'スキャンして支払う',
  sound: 'お支払いの音',
  showToStaff: '完了画面をお店に見せる',
  payAnotherWay: 'ほかの方法でお支払いください。',
  linkOtherAccount: '別の口座を登録する',
  openAccounts: '口座を確認する',
  outageTitle: '銀行側の都合で\nお取引できません',
  outageDescription:
    'お客さまの口座に問題はありません。\n引き落としはされていません。',
  advice: {
    addMoney:
      '入金してからもう一度お試しいただくか、別の口座をご利用ください。',
    raiseLimit: '銀行で上限額を引き上げるか、別の口座をご利用ください。',
    retryLater:
      'メンテナンス中の可能性があります。時間をおくか、ほかの銀行の口座をご利用ください。',
    askBank: '理由は銀行にお問い合わせください。別の口座もご利用いただけます。',
    relink: 'この口座をもう一度連携するか、別の口座をご利用ください。',
  },
};

export const showCode = {
  instruction: 'レジでこの画面を見せてください',
  barcode: '支払い用バーコード',
  qrCode: '支払い用QRコード',
  countdown: 'あと {{time}} で自動更新',
  pinDescription: '支払い用のコードを表示します',
  locked: 'ご本人の確認後に表示します',
  replacing: 'コードを更新しています',
  validOffline:
    'オフラインですが、このコードは使えます。\n結果は接続が戻ると表示します。',
  offline: '発行には接続が必要です。\n接続が戻ると表示します。',
};

export const maintenance = {
  badge: 'メンテナンス中',
  until: '{{time}}までメンテナンス',
  notice:
    'この銀行は {{time}} まで\nメンテナンス中です。\n終了後か、別の口座で使えます。',
};
