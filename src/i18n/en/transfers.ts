export const transfers = {
  method: 'Send by',
  methods: {
    alias: 'Phone or\ne-mail',
    account: 'Bank\naccount',
    providerId: 'Payment\nservice',
  },
  alias: 'Mobile number or e-mail address',
  provider: 'Provider',
  providerUserId: 'Payee ID',
  introduction:
    'Send up to ¥100,000 at a time, free, at any hour. It goes straight to their account, even without Jikapay.',
  lookUp: 'Look up recipient',
  checkRecipient: 'Check Recipient',
  recipientName: "Recipient's name",
  registeredName: 'The name on their account',
  nameChanged:
    "The name has changed since your last transfer ({{previousName}}). Make sure it's still the same person.",
  confirmName: 'Yes, enter amount',
  confirmRequester: 'Yes, pay this person',
  request: 'Receive code or link',
  requestedAmount: 'Requested',
  lastTransfer: 'Last transfer',
  strangerWarning:
    "This is your first payment to this person by code or link. Don't pay a stranger's request: it can't be undone.",
  secondShare: {
    title: 'Pay another share?',
    message: "You've already sent one share of this request.",
    action: 'Pay another share',
  },
  invalidAmount: 'Enter a whole number of yen, from 1',
  limit: 'Up to {{limit}} per transfer',
  confirm: 'Confirm',
  confirmTitle: 'Confirm Transfer',
  destination: 'To',
  fee: 'Fee',
  noFee: 'No fee',
  message: 'Message',
  optionalMessage: 'Message (optional)',
  irrevocable: "Transfers can't be undone.",
  send: 'Send money',
  sendAgain: 'Send again',
  refusalTitles: {
    ALIAS_NOT_REGISTERED: 'No longer registered',
    RECIPIENT_NOT_FOUND: 'Recipient not found',
    KYC_NOT_APPROVED: 'Verify your identity first',
    PAYMENT_REQUEST_NOT_FOUND: 'Request not found',
    PAYMENT_REQUEST_OWN: 'This is your own request',
    PAYMENT_REQUEST_PAID: 'Already fully paid',
    PAYMENT_REQUEST_CANCELLED: 'Request closed',
    PAYMENT_REQUEST_EXPIRED: 'Request expired',
    PAYMENT_REQUEST_ACCOUNT_UNAVAILABLE: "Their account can't receive",
  },
  verifyIdentity: 'Go to identity verification',
  useBankAccount: 'Send to their bank account',
  invite: 'Invite them to Jikapay',
  invitation:
    "I'd like to send you money with Jikapay. Register your phone number in the app, and it goes straight to your bank account, free.",
  contacts: {
    pick: 'Choose from contacts',
    title: 'Contacts',
    search: 'Search by name or number',
    denied: 'Contacts access is needed',
    purpose:
      "It's used only to pick a recipient. Your contacts never leave this phone.",
  },
};

export const payees = {
  title: 'Saved Payees',
  open: 'View saved payees',
  recent: 'Recent payees',
  emptyTitle: 'No saved payees yet',
  emptyDescription: 'People you send money to are saved here',
  deleteLabel: 'Delete {{name}}',
  deleteTitle: 'Delete this payee?',
  deleteMessage: '{{name}} will be removed from this list. Your history stays.',
};

export const reminders = {
  title: 'Monthly Reminder',
  hint: 'Paying rent? Tap a bell for a monthly reminder',
  editLabel: 'Monthly reminder for {{name}}',
  dayOfMonth: 'Remind me every month on',
  day: 'Day {{dayOfMonth}}',
  lastDay: 'Last day',
  endOfMonth: 'Last day',
  amount: 'Amount in yen',
  sendsNothing: 'At 9:00 Japan time. No automatic transfer',
  remove: 'Turn off this reminder',
  removeTitle: 'Turn off this reminder?',
  removeMessage:
    'Its day, amount and message are deleted. The payee stays saved.',
  removeAction: 'Turn off',
  removed: 'This reminder has been turned off',
  notificationTitle: 'Time for your monthly transfer',
  notificationBody: 'Tap to check your transfer to {{name}}.',
};

export const aliases = {
  title: 'Receive Settings',
  description:
    'Receive money in your account by giving out only your number or e-mail address.',
  heading: 'Receive without your account number',
  add: {
    phone: 'Register my number',
    email: 'Register an e-mail',
  },
  email: 'E-mail address',
  account: 'Receiving account',
  nameDisclosure: "Senders will see the account holder's name in kana.",
  register: 'Register',
  registering: 'Registering',
  removing: 'Stopping',
  removingMessage:
    "The transfer network hasn't confirmed this yet, so money can still arrive here. Jikapay keeps asking until it does.",
  offer: 'Receive by phone number',
  remove: 'Stop receiving here',
  removeMessage:
    "You'll no longer receive money sent to this number or address.",
};
