export const payments = {
  enterAmount: 'Enter Amount',
  confirmAmount: 'Check Amount',
  fixedAmount: 'The store set this amount',
  limit: 'Up to {{limit}} per payment',
  overLimit: "This bank's limit is {{limit}} per payment",
  pay: 'Pay',
  scanToPay: 'Scan to pay',
};

export const showCode = {
  instruction: 'Show this screen at the register',
  barcode: 'Payment barcode',
  qrCode: 'Payment QR code',
  countdown: 'Refreshes in {{time}}',
  pinDescription: 'To show your payment code',
  locked: "Confirm it's you to show a code",
  replacing: 'Getting a new code',
  offline:
    "A new code needs a connection. It will appear when you're back online.",
};
