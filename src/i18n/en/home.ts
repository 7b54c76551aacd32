export const home = {
  scan: 'Scan',
  showCode: 'Show Code',
  send: 'Send',
  payTax: 'Pay Tax',
  recent: 'Recent activity',
  nextAccount: 'Next account (showing {{pageNumber}} of {{pageCount}})',
  attention: {
    suspended: {
      title: 'An account is suspended',
      description: 'Relink {{account}}',
    },
    underReview: {
      title: "We're checking a transaction",
      description: 'Nothing has left your account yet',
    },
    pending: {
      title: 'A result is on its way',
      description: 'Wait for it before you pay again',
    },
  },
};

export const prerequisites = {
  none: {
    title: 'Verify your identity first',
    description:
      'The law requires an identity check before you link an account or pay.',
    action: 'Verify my identity',
  },
  pending: {
    title: 'Identity verification in progress',
    description: 'You can link an account and pay once the review is done.',
    action: 'View status',
  },
  rejected: {
    title: 'Verification needs another try',
    description: "We couldn't verify you with what you submitted.",
    action: 'See why',
  },
  noAccount: {
    title: 'One step left',
    description:
      'Link a bank account you already have, and pay with no top-up.',
    action: 'Link your first bank account',
  },
  noActiveAccount: {
    title: 'No usable account',
    description: 'Finish linking with your bank, or add another account.',
    action: 'View accounts',
  },
};
