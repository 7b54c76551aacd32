export const tax = {
  types: {
    fixedProperty: 'Fixed property tax',
    cityPlanning: 'City planning tax',
    fixedPropertyWithCityPlanning: 'Fixed property and city planning tax',
    automobile: 'Automobile tax',
    lightVehicle: 'Light vehicle tax',
  },
  shortTypes: {
    fixedProperty: 'Property tax',
    cityPlanning: 'City planning tax',
    fixedPropertyWithCityPlanning: 'Property taxes',
    automobile: 'Automobile tax',
    lightVehicle: 'Light vehicle tax',
  },
  scannerTitle: 'Taxes you can pay',
  scannerTypes: 'Property, city planning and vehicle taxes',
  due: {
    date: 'Due {{date}}',
    remainingDays: 'in {{dayCount}} days',
    tomorrow: 'tomorrow',
    today: 'today',
    past: 'past due',
  },
  add: {
    title: 'Add Slips',
    description: 'Scan one eL-QR code after another',
    camera: 'Camera',
    elNumber: 'eL no.',
  },
  saved: {
    title: 'Unpaid slips',
    open: 'See unpaid slips',
    edit: 'Edit',
    reminder: 'reminder set',
    overlap:
      "A full-year slip covers its bill's periods. Select either the full year or the periods.",
    noSelection: 'Select the slips to pay',
    selectedTotal: 'Total ({{slipCount}} selected)',
    review: 'Review payment',
    remove: 'Delete from saved slips',
    deleteSlip: 'Delete {{name}}',
    deleteTitle: 'Delete this slip?',
    deleteMessage:
      '{{name}} leaves your list and its reminders stop. The tax is still due.',
    emptyTitle: 'No unpaid slips',
    emptyDescription:
      "Save a slip, and we'll remind you a week before it's due and on the day",
    missingTitle: 'No longer in your list',
    missingDescription: 'This slip has been paid or deleted',
  },
  reminders: {
    advanceTitle: 'Tax due in a week',
    dueTitle: 'Tax due today',
    body: 'Tap to pay: {{name}}',
  },
  elNumber: {
    enter: 'Type the eL number',
    title: 'Enter eL Number',
    instruction: 'Copy the four parts printed after “eL番号”',
    fields: {
      institutionCode: '1. Institution code (5 digits)',
      paymentNumber: '2. Payment no. (up to 20 digits)',
      confirmationNumber: '3. Confirmation no. (up to 6 digits)',
      taxItemNumber: '4. Payment category (3 digits)',
    },
    lookUp: 'Find the slip',
    chooseTitle: 'Choose a Slip',
    chooseDescription: 'Several slips have this eL number',
  },
  batch: {
    total: '{{slipCount}} slips in total',
    pay: 'Pay {{slipCount}} slips',
    pastDue:
      'A slip is past due. You can still pay it, but a late charge may be billed separately.',
    pinDescription: 'To pay {{slipCount}} tax slips, {{amount}} in total',
    progress: 'Paying {{position}} of {{slipCount}}. Keep the app open.',
    completedTitle: '{{slipCount}} slips paid',
    partialTitle: '{{paidCount}} of {{slipCount}} slips paid',
    paidTotal: 'Paid so far: {{amount}}',
    stopped: 'Stopped at {{name}}.\n{{reason}}',
    refused: '{{reason}}\nNo money moved for this slip.',
    interrupted:
      'The payments were interrupted, so the remaining slips were not sent. Pay them from your unpaid slips.',
  },
  supportedTypes:
    'You can pay fixed property, city planning, automobile and light vehicle tax.',
  confirmTitle: 'Confirm Tax Payment',
  fixedAmount: "The slip's amount can't be changed",
  municipality: 'Paid to',
  fiscalPeriod: 'Year and period',
  fiscalYear: 'FY{{year}}',
  wholeYear: '(full\u00A0year)',
  period: '(period\u00A0{{period}})',
  dueDate: 'Due date',
  paymentNumber: 'Payment no.',
  receiptNumber: 'Receipt no.',
  pastDue:
    'This slip is past due. You can still pay it, but a late charge may be billed separately.',
  noOfficialReceipt:
    'No official receipt (領収証書) is issued. If you need a tax certificate right away, pay at a counter.',
  pay: 'Pay tax',
  payLater: 'Pay later',
  alreadyPaidDescription:
    'This slip, or one that covers the same period, has been paid through Jikapay or somewhere else',
  inProgressDescription: 'To avoid paying twice, wait for its result',
  damagedDescription:
    "Flatten the slip and scan it again, or type the slip's eL number",
  outageTitle: 'The tax network is unavailable',
  outageDescription:
    'Nothing is wrong with your slip or your phone. Try again in a while.',
  otherPlaces:
    'You can pay it on the Local Tax Payment Site (地方税お支払サイト), or at the banks, convenience stores and counters listed on the slip.',
  scanAnother: 'Scan a slip',
  scanNext: 'Scan next slip',
  openReceipt: 'Save or share receipt',
  receiptTitle: 'Receipt',
  receiptHeading: 'Jikapay tax payment receipt',
  receiptDisclaimer:
    'This is not an official receipt (領収証書) or a tax certificate.',
  shareReceipt: 'Save or share image',
};
