import type { Schemas } from '../types/api.js';

const ja = {
  otherLanguage: { code: 'en', name: 'English' },
  contactSupport: 'サポートに連絡する',
  supportInApp:
    'どのスマートフォンでも、アプリの最初の画面からサポートに連絡できます。',
  error: {
    title: 'ページを表示できませんでした',
    description: 'お手続きの途中だった場合は、最初からやり直してください。',
  },
  freeze: {
    title: 'アカウントの緊急停止',
    description:
      'すべての端末からログアウトし、お支払いと送金をすぐに止めます。再開には本人確認が必要です。',
    phone: {
      label: '携帯電話番号',
      hint: '',
      errorText: '060・070・080・090で始まる11桁の番号を入力してください。',
    },
    birthDate: {
      label: '生年月日',
      hint: '例: 19900405',
      errorText: '正しい生年月日を入力してください。',
    },
    pin: {
      label: 'パスコード',
      hint: '電話番号やパスコードを変更された場合も、7日以内なら変更前のもので停止できます。',
      errorText: '6桁の数字を入力してください。',
    },
    action: 'アカウントを停止する',
    withoutPin: 'パスコードが分からない方は、サポートで停止を承ります。',
    mismatch:
      'ご登録の情報と一致しません。携帯電話番号、生年月日、パスコードをご確認ください。',
    formatRateLimit: (minuteCount: number) =>
      `回数の上限に達しました。約${minuteCount}分後にお試しいただくか、サポートへご連絡ください。`,
    unavailable: '停止できませんでした。もう一度お試しください。',
  },
  frozen: {
    title: 'アカウントを停止しました',
    description: '表示中のコードと、確認中のお取引も取り消しました。',
    stepsTitle: '再開するには',
    steps: [
      '携帯電話会社に連絡し、回線の停止とSIMの再発行を依頼します。',
      'アプリを開き、ご登録の番号でログインします。',
      '本人確認をして、パスコードを再設定します。マイナンバーカードなら、すぐに完了します。',
    ],
    changedPhone:
      '電話番号を変更されてしまった方は、サポートへご連絡ください。',
  },
  deletion: {
    title: 'アカウントの削除（退会）',
    stepsTitle: 'アプリから退会する',
    steps: [
      'Jikapayアプリの「設定」を開きます。',
      '「退会する」を選び、内容を確認します。',
      'パスコードを入力すると、すぐに完了します。処理中のお取引がある場合は、結果が出てから退会できます。',
    ],
    dataTitle: 'データの取り扱い',
    data: [
      {
        title: '削除するもの',
        description:
          '口座の連携、受け取り設定、保存した送金先、パスコード。銀行口座と残高は残ります。',
      },
      {
        title: '保管するもの',
        description:
          '取引と本人確認の記録（電話番号を含みます）。法令に基づき、退会から7年間保管します。',
      },
    ],
    withoutApp: 'アプリを使えない方は、サポートで退会を承ります。',
  },
};

const en: typeof ja = {
  otherLanguage: { code: 'ja', name: '日本語' },
  contactSupport: 'Contact support',
  supportInApp:
    "You can reach support from the app's first screen, on any phone.",
  error: {
    title: "We couldn't show this page",
    description: 'If you were sending a form, please start again.',
  },
  freeze: {
    title: 'Freeze your account',
    description:
      'This signs out every phone, and stops payments and transfers right away. Unfreezing takes an identity check.',
    phone: {
      label: 'Mobile number',
      hint: '',
      errorText:
        'Enter an 11-digit number that starts with 060, 070, 080 or 090.',
    },
    birthDate: {
      label: 'Date of birth',
      hint: 'For example, 19900405',
      errorText: 'Enter a valid date of birth.',
    },
    pin: {
      label: 'PIN',
      hint: 'If someone changed your number or PIN in the last 7 days, the earlier ones still work here.',
      errorText: 'Enter 6 digits.',
    },
    action: 'Freeze account',
    withoutPin: "If you don't know your PIN, support can stop your account.",
    mismatch:
      "These details don't match an account. Check the number, date of birth and PIN.",
    formatRateLimit: (minuteCount) =>
      `Too many attempts. Try again in about ${minuteCount} min, or contact support.`,
    unavailable: "We couldn't freeze your account. Please try again.",
  },
  frozen: {
    title: 'Your account is frozen',
    description: 'Open codes and payments under review are cancelled too.',
    stepsTitle: 'To unfreeze it',
    steps: [
      'Ask your carrier to block the line and reissue the SIM.',
      'Open the app and sign in with your number.',
      'Verify your identity and reset your PIN. With a My Number card it takes a minute.',
    ],
    changedPhone: 'If someone changed your number, contact support.',
  },
  deletion: {
    title: 'Delete your account',
    stepsTitle: 'In the app',
    steps: [
      'Open Settings in the Jikapay app.',
      'Choose "Delete account" and read what it does.',
      'Enter your PIN. The account is deleted at once, unless a transaction is still pending.',
    ],
    dataTitle: 'Your data',
    data: [
      {
        title: 'What we delete',
        description:
          "Your bank links, receiving aliases, saved payees and PIN. Your bank accounts and balances aren't affected.",
      },
      {
        title: 'What we keep',
        description:
          'Transaction and identity records, with your number. The law requires us to keep them for seven years.',
      },
    ],
    withoutApp: "If you can't use the app, support can delete your account.",
  },
};

export const TEXTS: Record<Schemas['Language'], typeof ja> = { ja, en };
