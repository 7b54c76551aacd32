export const payments = {
  enterAmount: '金額を入力',
  confirmAmount: '金額の確認',
  fixedAmount: 'お店が指定した金額です',
  limit: '1回の上限 {{limit}}',
  overLimit: '1回の上限 {{limit}} を超えています',
  pay: '支払う',
  scanToPay: 'スキャンして支払う',
};

export const showCode = {
  instruction: 'レジでこの画面を見せてください',
  barcode: '支払い用バーコード',
  qrCode: '支払い用QRコード',
  countdown: 'あと {{time}} で自動更新',
  pinDescription: '支払い用のコードを表示します',
  locked: 'ご本人の確認後に表示します',
  replacing: 'コードを更新しています',
  offline: '発行には接続が必要です。\n接続が戻ると表示します。',
};
