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
  cameraPurpose:
    "It's used to read QR codes. Allow it in your phone's settings.",
  photo: {
    pick: 'Photo',
    pickAnother: 'Choose another photo',
    title: 'Scan a Photo',
    failed: "That photo couldn't be opened. Choose another.",
    noCodeTitle: 'No QR code found',
    noCodeDescription:
      "Choose a sharp photo that shows a store's or a tax slip's whole code",
    severalTitle: '{{codeCount}} codes found',
    severalDescription: 'Choose the one to open',
    merchant: "Store's code",
    taxSlip: 'Tax slip',
    saveSlips: 'Save {{slipCount}} slips for later',
  },
  slips: {
    start: 'Save several',
    instruction: "Fit each slip's eL-QR code\nin the frame, one by one",
    explanation: 'Each slip is saved as you scan it. Nothing is paid yet.',
    addedCount: 'Added: {{slipCount}}',
    alreadySaved: '{{name}} is already saved',
    notTaxSlip: "That isn't a tax slip's eL-QR code",
  },
};
