export const home = {
  scan: 'スキャン',
  showCode: 'コード表示',
  send: '送金',
  payTax: '税金の支払い',
  recent: '最近の取引',
  nextAccount: '次の口座を表示（{{pageCount}}件中{{pageNumber}}件目を表示中）',
};

export const prerequisites = {
  none: {
    title: '本人確認が必要です',
    description:
      '口座の登録とお支払いの前に、法令に基づく本人確認をお願いします。',
    action: '本人確認へ進む',
  },
  pending: {
    title: '本人確認の審査中です',
    description: '口座の登録とお支払いは、審査完了後にご利用いただけます。',
    action: '審査状況を見る',
  },
  rejected: {
    title: '本人確認の再提出が必要です',
    description: 'ご提出の内容では確認できませんでした。',
    action: '理由を見る',
  },
  noAccount: {
    title: 'お支払いまで、あと一歩です',
    description: 'お持ちの銀行口座を登録すると、チャージなしで支払えます。',
    action: '最初の銀行口座を登録',
  },
  noActiveAccount: {
    title: '使える口座がありません',
    description: '銀行との連携を完了するか、別の口座を登録してください。',
    action: '口座を確認する',
  },
};
