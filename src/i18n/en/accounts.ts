export const accounts = {
  default: 'Default',
  statuses: {
    linking: 'Linking',
    suspended: 'Suspended',
    removed: 'Removed',
  },
  usage: '{{usedSlotCount}} / {{maxAccountCount}} in use',
  emptyTitle: 'No accounts yet',
  add: 'Add account',
  choose: 'Choose an account',
  menu: 'Options for {{name}}',
  makeDefault: 'Make default',
  rename: 'Rename',
  moveUp: 'Move up',
  moveDown: 'Move down',
  remove: 'Remove account',
  removeMessage: '{{account}} will be unlinked. Its history stays.',
  removeAliasWarning: "You'll also stop receiving money at {{aliases}}.",
  nickname: 'Nickname',
  nicknameHint: "Leave it empty to show the bank's name",
  relink: {
    suspended: {
      message: '{{account}} is no longer linked.',
      action: 'Link again',
    },
    linking: {
      message: "Linking with {{account}} isn't finished.",
      action: 'Continue linking',
    },
  },
  cancelLink: 'Cancel linking',
  link: 'Link a bank account',
  linkTitle: 'Link Account',
  linkNotice:
    "The account must be in your own name. You'll approve the link on your bank's page next.",
  continueToBank: 'Continue to your bank',
  reopenBankPage: "Open your bank's page",
  linkResults: {
    pending: {
      title: 'Waiting for your bank',
      description: "This screen changes once you approve on your bank's page",
    },
    linked: {
      title: 'Your account is linked',
      description: 'You can pay, send money and pay tax now',
    },
    refused: {
      title: 'Your bank declined',
      description:
        "The link wasn't approved. Check the account details, or ask your bank.",
    },
    kanaUnconfirmed: {
      title: "We're checking your kana",
      description:
        "Your bank couldn't confirm your name and address. We'll tell you when you can link the account again.",
    },
    holderMismatch: {
      title: "The account holder doesn't match",
      description:
        'The name and date of birth at the bank must match your verified identity',
    },
    expired: {
      title: 'Linking timed out',
      description: 'Please start again',
    },
  },
};

export const bank = {
  bank: 'Bank',
  branch: 'Branch',
  searchLabel: 'Search by name or code',
  resultLimit: 'Showing the first {{resultCount}}. Search to find others.',
  accountType: 'Account type',
  accountTypes: {
    ordinary: 'Ordinary',
    current: 'Current',
    savings: 'Savings',
  },
  accountNumber: 'Account number',
  accountNumberHint: 'Up to 7 digits',
  japanPostFormat: 'Number format',
  japanPostFormats: {
    passbook: 'Passbook code',
    branch: 'Branch',
  },
  passbookGuide:
    "Find them on your passbook's first page or your cash card. Leave out the single digit between them.",
  passbookCode: 'Code (記号)',
  passbookCodeHint: '5 digits',
  passbookNumber: 'Number (番号)',
  passbookNumberHint: 'Up to 8 digits',
};
