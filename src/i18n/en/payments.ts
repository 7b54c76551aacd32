export const scan = {
  titles: {
    anyCode: 'Scan',
    taxSlip: 'Pay Tax',
  },
  instructions: {
    anyCode: "Fit a store's or a tax slip's\nQR code in the frame",
    taxSlip: "Fit the slip's eL-QR code\nin the frame",
  },
  resolving: 'Looking up the store',
  again: 'Scan again',
  torchOn: 'Turn on the light',
  torchOff: 'Turn off the light',
  showCodeInstead: 'Show my code instead',
  cameraPurpose:
    "It's used to read QR codes. Allow it in your phone's settings.",
};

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
