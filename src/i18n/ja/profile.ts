export const profile = {
  title: 'お客さま情報',
  verified: '本人確認済み',
  nameAndAddress: 'お名前・ご住所',
  notRegistered: '未登録',
  shownAfterApproval: 'お名前とご住所は、\n本人確認の完了後に表示されます。',
  changeNote:
    'お名前・ご住所の変更には、もう一度本人確認が必要です。確認中も、これまでどおりお使いいただけます。',
  checkDetails: 'お客さま情報を確認する',
  underReview: 'お届けの内容を確認しています。\n完了次第、お知らせします。',
  rejected: '内容を確認できませんでした。\n{{reason}}',
  changePhone: '携帯電話番号の変更',
  newPhone: '新しい携帯電話番号',
  phoneChangeNote:
    'ログインと、電話番号での受け取りが新しい番号に切り替わります。これまでの番号にはSMSでお知らせします。',
  phoneChangedTitle: '電話番号を変更しました',
  phoneChangedDescription: '次回から{{phone}}で\nログインしてください',
  signOutWithoutPhone:
    '電話番号が未登録のため、\nログインし直せなくなります。\n先に新しい番号をご登録ください。',
  phoneRequiredTitle: '新しい電話番号の登録',
  phoneRequiredDescription: '次回のログインに必要です',
};

export const declaration = {
  introduction: '法令に基づき、お伺いしています。',
  occupation: 'ご職業',
  occupations: {
    employee: '会社員',
    executive: '会社役員',
    publicServant: '公務員',
    selfEmployed: '自営業・フリーランス',
    partTime: 'パート・アルバイト・派遣',
    homemaker: '主婦・主夫',
    student: '学生',
    notEmployed: '退職・無職',
    other: 'その他',
  },
  purpose: '主なご利用目的',
  purposes: {
    livingExpenses: '生活費のお支払い',
    personalTransfers: '家族・友人への送金',
    taxPayments: '税金の納付',
    businessExpenses: '事業費のお支払い',
    other: 'その他',
  },
  nationality: '国籍・地域',
  searchCountries: '国・地域の名前',
  isPermanentResident: '永住者・特別永住者ですか？',
  residenceExpiryDate: '在留期間の満了日',
  residenceExpiryHint: '在留カードの記載どおり（例: 20290331）',
  isForeignPep:
    'ご本人またはご家族は、外国の政府等で重要な地位にある（あった）方ですか？',
  yes: 'はい',
  no: 'いいえ',
  agreement: '続けると、利用規約に同意したことになります',
  dueTitle: 'ご職業・ご利用目的の登録',
  dueDescription: '法令に基づくお願いです',
};
