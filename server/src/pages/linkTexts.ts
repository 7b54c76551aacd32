import type { Schemas } from '../types/api.js';

const ja = {
  openApp: 'アプリで開く',
  appStore: 'App Store で入手',
  googlePlay: 'Google Play で入手',
  request: {
    title: '送金のリクエストです',
    description: '送り先のお名前と金額は、Jikapayのアプリで確認できます。',
    stepsTitle: 'アプリをお持ちでない方',
    steps: [
      'Jikapayをインストールします。',
      '本人確認をして、銀行口座を登録します。',
      'このリンクをもう一度開きます。手数料は無料です。',
    ],
    note: '心当たりのないリクエストには、送金しないでください。送金後の取り消しはできません。',
  },
  invitation: {
    title: '電話番号で、お金を受け取る',
    description: 'Jikapayの送金は、銀行口座にじかに届きます。',
    stepsTitle: '受け取るには',
    steps: [
      'Jikapayをインストールします。',
      '本人確認をして、銀行口座を登録します。',
      '「受け取り設定」で電話番号を登録し、送る方に伝えます。',
    ],
    note: '手数料は無料です。口座番号は相手に表示されません。',
  },
};

const en: typeof ja = {
  openApp: 'Open in the app',
  appStore: 'Get it on the App Store',
  googlePlay: 'Get it on Google Play',
  request: {
    title: 'A request for a transfer',
    description: 'The Jikapay app shows who is asking, and for how much.',
    stepsTitle: "If you don't have the app",
    steps: [
      'Install Jikapay.',
      'Verify your identity and link a bank account.',
      'Open this link again. There is no fee.',
    ],
    note: "Don't pay a request from someone you don't know. Transfers can't be undone.",
  },
  invitation: {
    title: 'Receive money by phone number',
    description: 'A Jikapay transfer goes straight to your bank account.',
    stepsTitle: 'To receive one',
    steps: [
      'Install Jikapay.',
      'Verify your identity and link a bank account.',
      'Register your number in Receive Settings, and tell the sender.',
    ],
    note: 'There is no fee, and senders never see your account number.',
  },
};

export const LINK_TEXTS: Record<Schemas['Language'], typeof ja> = { ja, en };
