export const home = {
  scan: 'スキャン',
  showCode: 'コード表示',
  send: '送金',
  payTax: '税金',
  recent: '最近の取引',
  nextAccount: '次の口座を表示（{{pageCount}}件中{{pageNumber}}件目を表示中）',
  attention: {
    suspended: {
      title: '口座が利用停止中です',
      description: '{{account}} を再連携',
    },
    underReview: {
      title: '確認中のお取引があります',
      description: '引き落としはまだです',
    },
    pending: {
      title: 'お取引の結果待ちです',
      description: '支払い直さずお待ちください',
    },
  },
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
    description: '口座の登録とお支払いは、\n審査完了後にご利用いただけます。',
    action: '審査状況を見る',
  },
  rejected: {
    title: '再提出をお願いします',
    description: 'ご提出いただいた内容では、本人確認を完了できませんでした。',
    action: '理由を見る',
  },
  noAccount: {
    title: 'あと一歩で使えます',
    description: 'お持ちの銀行口座を登録すると、\nチャージなしで支払えます。',
    action: '最初の銀行口座を登録',
  },
  noActiveAccount: {
    title: '使える口座がありません',
    description: '金融機関との連携を完了するか、\n別の口座を登録してください。',
    action: '口座を確認する',
  },
};
