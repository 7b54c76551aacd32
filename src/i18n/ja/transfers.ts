export const transfers = {
  method: '送金方法',
  methods: {
    alias: '電話・メール',
    account: '銀行口座',
    providerId: '決済サービス',
  },
  alias: '携帯電話番号またはメールアドレス',
  provider: '決済サービス名',
  providerUserId: '受取人のID',
  introduction:
    '1回10万円まで、手数料無料でいつでも送れます。相手がJikapayを使っていなくても、口座に直接届きます。',
  lookUp: '受取人を確認',
  checkRecipient: '受取人の確認',
  recipientName: '受取人のお名前',
  registeredName: '金融機関に登録されたお名前です',
  nameChanged:
    '前回の送金時（{{previousName}}）と名義が異なります。別の方でないか、ご確認ください。',
  confirmName: 'この方への金額を入力',
  limit: '1回の上限 {{limit}}',
  confirm: '確認へ',
  confirmTitle: '送金内容の確認',
  destination: '送金先',
  fee: '手数料',
  noFee: '無料',
  message: 'メッセージ',
  optionalMessage: 'メッセージ（任意）',
  irrevocable: '送金後の取り消しはできません。',
  send: '送金する',
  sendAgain: 'もう一度送る',
  refusalTitles: {
    ALIAS_NOT_REGISTERED: '登録が解除されています',
    RECIPIENT_NOT_FOUND: '送金先が見つかりません',
  },
  useBankAccount: '銀行口座を指定して送る',
  invite: 'Jikapayに招待する',
  invitation:
    'Jikapay（ジカペイ）でお金を送ります。アプリで電話番号を登録すると、手数料無料で銀行口座に直接届きます。',
  contacts: {
    pick: '連絡先から選ぶ',
    title: '連絡先',
    search: '名前や番号で検索',
    denied: '連絡先へのアクセスが必要です',
    purpose:
      '送金先を選ぶためだけに使います。\n連絡先は端末の外に送信しません。',
  },
};

export const payees = {
  title: '送金先',
  recent: '最近の送金先',
  emptyTitle: 'まだ送金先はありません',
  emptyDescription: '送金した相手が、ここに保存されます',
  deleteLabel: '{{name}}を削除',
  deleteTitle: '送金先を削除しますか？',
  deleteMessage: '{{name}} を削除します。\n取引履歴は残ります。',
};

export const aliases = {
  title: '受け取り設定',
  description:
    '電話番号やメールアドレスを伝えるだけで、\n送金を口座に受け取れます。',
  heading: '口座番号を教えずに受け取る',
  add: {
    phone: '電話番号を登録',
    email: 'メールアドレスを登録',
  },
  email: 'メールアドレス',
  account: '受け取る口座',
  nameDisclosure: '送る方の画面には、カナの口座名義が表示されます。',
  register: '登録する',
  registering: '登録中',
  remove: '登録を解除',
  removeMessage: 'この宛先では、\n送金を受け取れなくなります。',
};
