export const payments = {
  enterAmount: 'Enter Amount',
  confirmAmount: 'Check Amount',
  fixedAmount: 'The store set this amount',
  limit: 'Up to {{limit}} per payment',
  overLimit: "This bank's limit is {{limit}} per payment",
  pay: 'Pay',
  scanToPay: 'Scan to pay',
  sound: 'Payment sound',
  showToStaff: 'Show to staff',
  payAnotherWay: 'Please pay another way at this store.',
  linkOtherAccount: 'Link another account',
  openAccounts: 'Open Accounts',
  outageTitle: "Your bank isn't responding",
  outageDescription: 'Your account is fine. No money moved',
  advice: {
    addMoney: 'Add money to it and try again, or pay from another account.',
    raiseLimit:
      'Ask your bank to raise the limit, or pay from another account.',
    retryLater:
      'It may be under maintenance. Try later, or pay from an account at another bank.',
    askBank: 'Ask your bank why, or pay from another account.',
    relink: 'Link this account again, or pay from another one.',
  },
};

export const showCode = {
  instruction: 'Show this screen at the register',
  barcode: 'Payment barcode',
  qrCode: 'Payment QR code',
  countdown: 'Refreshes in {{time}}',
  pinDescription: 'To show your payment code',
  locked: "Confirm it's you to show a code",
  replacing: 'Getting a new code',
  validOffline:
    "You're offline. This code is still valid, and the result will follow.",
  offline:
    "A new code needs a connection. It will appear when you're back online.",
};

export const maintenance = {
  badge: 'Maintenance',
  until: 'Maintenance ends {{time}}',
  notice:
    "This bank's maintenance ends {{time}}. Pay after that, or use another account.",
};
