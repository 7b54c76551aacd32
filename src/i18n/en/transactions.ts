export const submission = {
  compensation:
    "Losses are covered by each institution's own compensation scheme",
  descriptions: {
    payment: 'Pay {{amount}} to {{name}}',
    transfer: 'Send {{amount}} to {{name}}',
    taxPayment: 'Pay {{amount}} for {{name}}',
  },
  duplicateTitle: 'An earlier payment is pending',
  duplicateMessage:
    'Your earlier payment to {{name}} has no result yet. If you continue, you may pay twice.',
  duplicateAction: 'Make another payment',
  refused: '{{reason}}\nNo money moved.',
};

export const transactions = {
  account: 'Account',
  amount: 'Amount',
  mode: 'Paid by',
  number: 'Transaction no.',
  status: 'Status',
  time: 'Time',
  completionTime: 'Completed at',
  refund: '{{amount}} refund',
  returnTime: 'Returned at',
  modes: {
    scan: 'Scan',
    present: 'Show Code',
  },
  counterparties: {
    payment: 'Store',
    transfer: 'Recipient',
    incomingTransfer: 'Sender',
    taxPayment: 'Tax',
  },
  statuses: {
    completed: 'Completed',
    received: 'Received',
    pending: 'Pending',
    underReview: 'Under review',
    failed: 'Failed',
    cancelled: 'Cancelled',
    notSent: 'Not sent',
    refunded: 'Refunded',
    returned: 'Returned',
  },
  explanations: {
    pending:
      "Don't pay again, or you may pay twice. This screen changes by itself when the result arrives.",
    underReview:
      "No money has moved yet. If the review isn't done in time, it's cancelled automatically. Deadline: {{deadline}}.",
    partlyRefunded:
      'The store refunded {{refundedAmount}} to your account, so you paid {{netAmount}} in all.',
    refunded: 'The store refunded the full amount to your account.',
    returned:
      'The receiving bank rejected it. The full amount is back in your account.',
  },
};

export const results = {
  completedTitles: {
    payment: 'Payment Complete',
    transfer: 'Transfer Complete',
    incomingTransfer: 'Money Received',
    taxPayment: 'Tax Paid',
  },
  elapsedSeconds: 'Paid {{seconds}} s ago',
  elapsedMinutes: 'Paid {{minutes}} min {{seconds}} s ago',
  faceStaff: 'Turn toward staff',
  faceMe: 'Turn back',
  pendingTitle: 'Checking the result',
  pendingDescription: "The result hasn't arrived yet",
  underReviewTitle: 'Under review',
  underReviewDescription:
    "For your safety, we're checking this before it's sent",
  cancelHold: 'Cancel this transaction',
  cancelHoldTitle: 'Cancel this transaction?',
  cancelHoldMessage: "It won't be sent, and no money will move.",
  cancelHoldAction: 'Yes, cancel it',
  keepWaiting: 'Keep waiting',
  cancelledTitle: 'Cancelled',
  failedTitle: "It didn't go through",
  noMoneyMoved: 'No money moved',
  notSentTitle: 'Not sent. No money moved',
  outageReason:
    "The payment network isn't responding. This is not a problem with your phone or your account. Try again in a while.",
  notSentReason:
    "The connection dropped before it reached us. It's safe to try again.",
  useOtherAccount: 'Use another account',
  viewHistory: 'View History',
};

export const failures = {
  INSUFFICIENT_FUNDS: "There isn't enough money in this account",
  BANK_LIMIT_EXCEEDED: "The amount is over your bank's limit",
  BANK_UNAVAILABLE: 'This bank is temporarily unavailable',
  CONSENT_REVOKED: "Your bank has ended this account's link",
  MERCHANT_CLOSED: 'This store no longer accepts Jikapay',
  RECIPIENT_UNAVAILABLE: "The recipient's account can't receive money now",
  TAX_SLIP_ALREADY_PAID: 'Already paid',
  TAX_SLIP_REFUSED: "The tax network didn't accept this slip",
  NOT_RECEIVED: 'The request never reached the bank',
  DECLINED: 'Your bank declined it',
  FRAUD_BLOCKED:
    "We blocked this transaction for your safety. Contact support if it's urgent.",
  DAILY_LIMIT_EXCEEDED: 'The amount is over the daily limit that you set',
  REVIEW_DECLINED: "It wasn't approved after review",
  REVIEW_EXPIRED: "The review didn't finish in time, so it was cancelled",
  CANCELLED: 'It was cancelled before it was sent',
  ACCOUNT_NOT_ACTIVE: "This account can't be used now",
  USER_SUSPENDED: 'Your Jikapay account is suspended',
  PIN_LOCKED: 'Your PIN is locked',
};

export const notifications = {
  titles: {
    holdApproved: 'Transaction approved',
    transactionCompleted: 'Transaction completed',
    transactionFailed: 'Transaction failed. No money moved',
    paymentRefunded: 'Payment refunded',
    refundReversed: 'A refund did not go through',
    transferReturned: 'Transfer returned',
    transferReceived: 'Money received',
    kycApproved: 'Identity verified',
    kycRejected: 'Identity not verified',
    profileReviewed: 'Your details are reviewed',
    deviceReviewed: 'Your card is reviewed',
    accountLinked: 'Account linked',
    accountLinkFailed: 'Account not linked',
    accountSuspended: 'Account suspended',
    claimAnswered: 'Your report has an answer',
    claimClosed: 'Your report is closed',
    limitRaiseScheduled: 'A limit change is scheduled',
    pinResetRequested: 'Someone asked to reset your PIN',
  },
  bodies: {
    limitRaiseScheduled:
      "Your limit rises in 24 hours. If it wasn't you, cancel it.",
    pinResetRequested:
      'The request came from another phone. Check that it was you.',
    kycApproved: 'Link a bank account to get started',
    kycRejected: 'Tap to see why',
    profileReviewed: 'Tap to see your profile',
    deviceReviewed: 'Tap to see the result',
    accountLinked: 'You can pay from it now',
    accountLinkFailed: "The approval at your bank wasn't completed",
    accountSuspended: 'Your bank ended the link. Tap to link it again.',
  },
};
