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
  confirmRequester: 'この方に送る',
  request: '受け取りコード・リンク',
  requestedAmount: 'リクエスト金額',
  lastTransfer: '前回の送金',
  strangerWarning:
    'コードやリンクでこの方に送るのは初めてです。心当たりのないリクエストには、送金しないでください。',
  secondShare: {
    title: 'もう1人分を送りますか？',
    message: 'このリクエストには、\nすでに1人分を送金しています。',
    action: 'もう1人分を送る',
  },
  invalidAmount: '1円以上の金額を、数字で入力してください',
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
    KYC_NOT_APPROVED: '本人確認が必要です',
    PAYMENT_REQUEST_NOT_FOUND: 'リクエストがありません',
    PAYMENT_REQUEST_OWN: 'ご自身のリクエストです',
    PAYMENT_REQUEST_PAID: 'すべて支払い済みです',
    PAYMENT_REQUEST_CANCELLED: '受付は終了しました',
    PAYMENT_REQUEST_EXPIRED: '有効期限が切れています',
    PAYMENT_REQUEST_ACCOUNT_UNAVAILABLE: '相手の口座に送れません',
  },
  verifyIdentity: '本人確認へ',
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
  open: '送金先を見る',
  recent: '最近の送金先',
  emptyTitle: 'まだ送金先はありません',
  emptyDescription: '送金した相手が、ここに保存されます',
  deleteLabel: '{{name}}を削除',
  deleteTitle: '送金先を削除しますか？',
  deleteMessage: '{{name}} を削除します。\n取引履歴は残ります。',
};

export const reminders = {
  title: '毎月のリマインダー',
  hint: '家賃など毎月の送金は、\nベルからリマインダーを設定できます',
  editLabel: '{{name}}の毎月のリマインダー',
  dayOfMonth: 'お知らせする日',
  day: '毎月{{dayOfMonth}}日',
  lastDay: '毎月末',
  endOfMonth: '月末',
  amount: '金額',
  sendsNothing: '朝9時にお知らせします。自動では送金しません',
  remove: 'リマインダーを解除',
  removeTitle: '解除しますか？',
  removeMessage:
    '設定した日・金額・メッセージを\n削除します。送金先は残ります。',
  removeAction: '解除する',
  removed: 'このリマインダーは\n解除されています',
  notificationTitle: '毎月の送金日です',
  notificationBody: 'タップして、{{name}} への送金内容をご確認ください。',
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
  removing: '解除中',
  removingMessage:
    '送金ネットワークでの解除が終わるまでは、この宛先に送金が届くことがあります。解除は自動で完了します。',
  offer: '電話番号で受け取る設定へ',
  remove: '登録を解除',
  removeMessage: 'この宛先では、\n送金を受け取れなくなります。',
};
