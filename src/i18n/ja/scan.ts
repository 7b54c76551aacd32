export const scan = {
  titles: {
    anyCode: 'スキャン',
    taxSlip: '税金の支払い',
  },
  instructions: {
    anyCode: 'お店や納付書のQRコードを\n枠に合わせてください',
    taxSlip: '納付書の「eL-QR」を\n枠に合わせてください',
  },
  resolving: 'お店を確認しています',
  again: 'もう一度読み取る',
  torchOn: 'ライトをつける',
  torchOff: 'ライトを消す',
  cameraPurpose:
    'QRコードの読み取りに使います。\n設定でカメラを許可してください。',
  photo: {
    pick: '写真',
    pickAnother: '別の写真を選ぶ',
    title: '写真から読み取る',
    failed: '写真を開けませんでした。別の写真をお選びください。',
    noCodeTitle: 'QRコードが見つかりません',
    noCodeDescription:
      'お店や納付書のコード全体が、\nはっきり写った写真をお選びください',
    severalTitle: '{{codeCount}}件のコードがあります',
    severalDescription: '開くコードをお選びください',
    merchant: 'お店のコード',
    taxSlip: '納付書',
    saveSlips: '納付書{{slipCount}}件を保存する',
  },
  slips: {
    start: 'まとめて保存',
    instruction: '納付書の「eL-QR」を\n1枚ずつ枠に合わせてください',
    explanation: '納付書を保存します。\nまだ納付はされません。',
    addedCount: '{{slipCount}}件を追加しました',
    alreadySaved: '{{name}}は保存済みです',
    notTaxSlip: '納付書の「eL-QR」ではありません',
  },
};
