export const accounts = {
  default: 'メイン',
  statuses: {
    linking: '連携中',
    suspended: '利用停止中',
    removed: '解除済み',
  },
  usage: '利用中 {{usedSlotCount}} / {{maxAccountCount}}',
  emptyTitle: 'まだ口座がありません',
  add: '口座を追加',
  choose: '口座を選択',
  menu: '{{name}}の操作',
  makeDefault: 'メイン口座にする',
  rename: '名前を変更',
  moveUp: '上へ移動',
  moveDown: '下へ移動',
  remove: '口座の登録を解除',
  removeMessage: '{{account}}\nの登録を解除します。\n取引履歴は残ります。',
  removeAliasWarning: 'この口座の受け取り設定（{{aliases}}）も解除されます。',
  nickname: '口座の名前',
  nicknameHint: '空欄の場合は、金融機関名を表示します',
  relink: {
    suspended: {
      message: '{{account}}との連携が解除されました。',
      action: 'もう一度連携する',
    },
    linking: {
      message: '{{account}}でのお手続きが完了していません。',
      action: '再開する',
    },
  },
  cancelLink: '手続きを取り消す',
  link: '口座を登録する',
  linkTitle: '口座の登録',
  linkNotice:
    'ご本人名義の口座のみ登録できます。次に開く金融機関のページで、口座振替に同意してください。',
  continueToBank: '金融機関のページへ',
  reopenBankPage: '金融機関のページを開く',
  linkResults: {
    pending: {
      title: 'お手続きの完了待ちです',
      description: '金融機関のページで同意すると、\nこの画面が切り替わります',
    },
    linked: {
      title: '口座を登録しました',
      description: 'お支払い、送金、納税にすぐ使えます',
    },
    refused: {
      title: '登録できませんでした',
      description:
        '金融機関で同意が完了しませんでした。\n口座の情報をご確認ください。',
    },
    kanaUnconfirmed: {
      title: 'フリガナを確認しています',
      description:
        '金融機関で照合できませんでした。\n確認完了のお知らせが届いたら、\nもう一度ご登録ください。',
    },
    holderMismatch: {
      title: '口座名義が一致しません',
      description:
        'フリガナと生年月日が本人確認と\n一致する口座のみ登録できます',
    },
    expired: {
      title: 'お手続きの期限が切れました',
      description: 'もう一度、最初からお手続きください',
    },
  },
};

export const bank = {
  bank: '金融機関',
  branch: '支店',
  searchLabel: '名前、よみ、コードで検索',
  resultLimit: '上位{{resultCount}}件です。検索で絞り込めます。',
  accountType: '預金種目',
  accountTypes: {
    ordinary: '普通',
    current: '当座',
    savings: '貯蓄',
  },
  accountNumber: '口座番号',
  accountNumberHint: '7桁までの数字',
  japanPostFormat: '入力方法',
  japanPostFormats: {
    passbook: '記号・番号',
    branch: '店名・口座番号',
  },
  passbookGuide:
    '通帳の見開きやカードの表面にあります。\n間にある1桁は入力しません。',
  passbookCode: '記号',
  passbookCodeHint: '5桁の数字',
  passbookNumber: '番号',
  passbookNumberHint: '8桁までの数字',
};
