export const tax = {
  types: {
    fixedProperty: 'Fixed property tax',
    cityPlanning: 'City planning tax',
    fixedPropertyWithCityPlanning: 'Fixed property and city planning tax',
    automobile: 'Automobile tax',
    lightVehicle: 'Light vehicle tax',
  },
  supportedTypes:
    'You can pay fixed property, city planning, automobile and light vehicle tax.',
  confirmTitle: 'Confirm Tax Payment',
  fixedAmount: "The slip's amount can't be changed",
  municipality: 'Paid to',
  fiscalPeriod: 'Year and period',
  fiscalYear: 'FY{{year}}',
  wholeYear: '(full year)',
  period: '(period {{period}})',
  dueDate: 'Due date',
  paymentNumber: 'Payment no.',
  receiptNumber: 'Receipt no.',
  pastDue:
    'This slip is past due. You can still pay it, but a late charge may be billed separately.',
  noOfficialReceipt:
    'No official receipt (領収証書) is issued. If you need a tax certificate right away, pay at a counter.',
  pay: 'Pay tax',
  alreadyPaidDescription:
    'This slip has been paid, through Jikapay or somewhere else',
  inProgressDescription: 'To avoid paying twice, wait for its result',
  damagedDescription: 'Flatten the slip and scan it again',
  scanAnother: 'Scan a slip',
  scanNext: 'Scan next slip',
  openReceipt: 'Save or share receipt',
  receiptTitle: 'Receipt',
  receiptHeading: 'Jikapay tax payment receipt',
  receiptDisclaimer:
    'This is not an official receipt (領収証書) or a tax certificate.',
  shareReceipt: 'Save or share image',
};
