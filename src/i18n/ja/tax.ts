export const tax = {
  types: {
    fixedProperty: '固定資産税',
    cityPlanning: '都市計画税',
    fixedPropertyWithCityPlanning: '固定資産税・都市計画税',
    automobile: '自動車税（種別割）',
    lightVehicle: '軽自動車税（種別割）',
  },
  supportedTypes:
    '固定資産税、都市計画税、自動車税、軽自動車税の納付書に対応しています。',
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
  alreadyPaidDescription:
    'この納付書は、Jikapayや窓口などで\nすでに納付されています',
  inProgressDescription: '二重の納付を防ぐため、\n結果が出るまでお待ちください',
  damagedDescription: '汚れや折れを避けて、\nもう一度読み取ってください',
  scanAnother: '納付書を読み取る',
  scanNext: '次の納付書を読み取る',
  openReceipt: '納付の控えを保存・共有',
  receiptTitle: '納付の控え',
  receiptHeading: 'Jikapay 納付の控え',
  receiptDisclaimer: 'この控えは、領収証書や納税証明書ではありません。',
  shareReceipt: '画像を保存・共有',
};
