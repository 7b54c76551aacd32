export const tax = {
  types: {
    fixedProperty: '固定資産税',
    cityPlanning: '都市計画税',
    fixedPropertyWithCityPlanning: '固定資産税・都市計画税',
    automobile: '自動車税（種別割）',
    lightVehicle: '軽自動車税（種別割）',
  },
  shortTypes: {
    fixedProperty: '固定資産税',
    cityPlanning: '都市計画税',
    fixedPropertyWithCityPlanning: '固定資産税等',
    automobile: '自動車税',
    lightVehicle: '軽自動車税',
  },
  scannerTitle: '納付できる税金',
  scannerTypes: '固定資産税、都市計画税、\n自動車税、軽自動車税',
  due: {
    date: '{{date}}まで',
    remainingDays: 'あと{{dayCount}}日',
    tomorrow: 'あと1日',
    today: '本日が納期限',
    past: '期限超過',
  },
  add: {
    title: '納付書を追加',
    description: '「eL-QR」を続けて\n読み取れます',
    camera: 'カメラ',
    elNumber: 'eL番号',
  },
  saved: {
    title: '未納の納付書',
    open: '未納の納付書を見る',
    edit: '編集',
    reminder: '7日前にお知らせ',
    overlap:
      '全期分と期別の納付書は、内容が重なります。どちらか一方をお選びください。',
    noSelection: '納付する納付書を選択してください',
    selectedTotal: '{{slipCount}}件の合計',
    review: '納付内容を確認',
    remove: '一覧から削除する',
    deleteSlip: '{{name}}を削除',
    deleteTitle: '納付書を削除しますか？',
    deleteMessage:
      '{{name}}を\n削除し、お知らせを止めます。\n納付は別途必要です。',
    emptyTitle: '未納の納付書はありません',
    emptyDescription:
      '納付書を保存すると、\n納期限の7日前と当日にお知らせします',
    missingTitle: '一覧にない納付書です',
    missingDescription: 'すでに納付されたか、\n一覧から削除されています',
  },
  reminders: {
    advanceTitle: '納期限まであと7日です',
    dueTitle: '本日が納期限です',
    body: 'タップして{{name}}を納付できます',
  },
  elNumber: {
    enter: 'eL番号を入力する',
    title: 'eL番号を入力',
    instruction: '納付書の「eL番号」に続く\n4つの番号を入力してください',
    fields: {
      institutionCode: '1. 収納機関番号（5桁）',
      paymentNumber: '2. 納付番号（20桁まで）',
      confirmationNumber: '3. 確認番号（6桁まで）',
      taxItemNumber: '4. 納付区分（3桁）',
    },
    lookUp: '納付書を照会する',
    chooseTitle: '納付書を選択',
    chooseDescription: 'このeL番号の納付書は複数あります',
  },
  batch: {
    total: '納付書{{slipCount}}件の合計',
    pay: '{{slipCount}}件を納付する',
    pastDue:
      '納期限を過ぎた納付書があります。納付できますが、後日、延滞金を請求される場合があります。',
    pinDescription: '{{slipCount}}件、合計 {{amount}} を納付します',
    progress:
      '{{slipCount}}件中{{position}}件目を納付しています\nアプリを開いたままお待ちください',
    completedTitle: '{{slipCount}}件の納付が完了しました',
    partialTitle: '納付済みは{{slipCount}}件中{{paidCount}}件です',
    paidTotal: '納付済みの合計 {{amount}}',
    stopped: '{{name}}で中断\n{{reason}}',
    refused: '{{reason}}\nこの分の引き落としはありません',
    interrupted:
      '手続きが中断されたため、残りの納付書は送信していません。未納の納付書から納付してください。',
  },
  supportedTypes:
    '固定資産税、都市計画税、自動車税、\n軽自動車税の納付書に対応しています',
  confirmTitle: '納付内容の確認',
  fixedAmount: '納付書の金額は変更できません',
  municipality: '納付先',
  fiscalPeriod: '年度・期別',
  fiscalYear: '令和{{reiwaYear}}年度',
  wholeYear: '全期',
  period: '第{{period}}期',
  dueDate: '納期限',
  paymentNumber: '納付番号',
  receiptNumber: '受付番号',
  pastDue:
    '納期限を過ぎています。この納付書で納付できますが、後日、延滞金を請求される場合があります。',
  noOfficialReceipt:
    '領収証書は発行されません。すぐに納税証明書が必要な場合は、窓口でお支払いください。',
  pay: '納付する',
  payLater: 'あとで納付する',
  alreadyPaidDescription:
    'この納付書か、期別の重なる納付書が、\nJikapayや窓口などで納付されています',
  inProgressDescription: '二重の納付を防ぐため、\n結果が出るまでお待ちください',
  damagedDescription:
    '汚れや折れを避けて読み取るか、\n納付書のeL番号を入力してください',
  outageTitle: '地方税の納付システムが\n応答していません',
  outageDescription:
    '納付書や端末の問題ではありません。\n時間をおいてお試しください',
  otherPlaces:
    '地方税お支払サイトや、納付書に記載の金融機関、コンビニ、窓口で納付できます。',
  scanAnother: '納付書を読み取る',
  scanNext: '次の納付書を読み取る',
  openReceipt: '納付の控えを保存・共有',
  receiptTitle: '納付の控え',
  receiptHeading: 'Jikapay 納付の控え',
  receiptDisclaimer: 'この控えは、領収証書や納税証明書ではありません。',
  shareReceipt: '画像を保存・共有',
};
