export const security = {
  title: 'Security',
  menuTitle: 'Limits and freeze',
};

export const dailyLimits = {
  title: 'Daily limits',
  types: { payment: 'Store payments', transfer: 'Transfers' },
  none: 'No limit',
  usedToday: 'Today {{amount}}',
  remaining: "{{amount}} left of today's limit",
  exceeded: 'Over your daily limit',
  scheduledChange: '{{limit}} from {{time}}',
  cancelChange: 'Cancel this change',
  hint: 'Resets at midnight, Japan time',
  save: 'Use this amount',
  remove: 'Remove limit',
  lowerTitle: 'Set the limit to {{limit}}?',
  lowerMessage:
    'It applies right away. Raising or removing it later takes your PIN and a 24-hour wait. We announce that change, and a lower limit or a freeze cancels it.',
  lowerAction: 'Set limit',
  raiseTitle: '{{limit}} after 24 hours',
  raiseMessage:
    "We'll announce it by SMS and in your inbox. Lowering the limit or freezing your account before then cancels it.",
  raiseAction: 'Schedule change',
  pinDescription: '{{limit}}, starting in 24 hours',
};

export const activity = {
  title: 'Recent activity',
  emptyTitle: 'No activity yet',
  emptyDescription: 'Sign-ins and security changes stay here for a year',
  types: {
    signedIn: 'Signed in on another phone',
    accountLinked: 'Linked {{bankName}}',
    pinChanged: 'PIN changed',
    pinResetRequested: 'PIN reset requested',
    pinReset: 'PIN reset',
    phoneChanged: 'Mobile number changed',
    limitLowered: 'Limit set to {{limit}}',
    limitRaiseScheduled: 'Change scheduled: {{limit}}',
    limitRaiseCancelled: 'Limit change cancelled',
    frozen: 'Account frozen',
  },
  signedInHere: 'Signed in on this phone',
};

export const freeze = {
  title: 'Freeze Account',
  menuTitle: 'Freeze my account',
  menuDescription: 'Unfreezing takes an identity check',
  heading: 'Stop payments\nand transfers now',
  effects: {
    devices: {
      title: 'Every phone is signed out',
      description: 'Your current PIN stops working',
    },
    payments: {
      title: 'Codes and payments under review are cancelled',
      description: "Your bank accounts and balances aren't affected",
    },
    recovery: {
      title: 'Unfreezing takes an identity check',
      description: 'With a My Number card it takes a minute',
    },
  },
  action: 'Freeze account',
  confirmTitle: 'Freeze your account?',
  confirmMessage:
    'This phone is signed out too. Unfreezing takes an identity check.',
  lostPhone: 'Lost your phone?',
  formDescription:
    'Enter your registered details to stop payments and transfers on the lost phone right away.',
  birthDate: 'Date of birth',
  birthDateHint: 'For example, 19900405',
  pin: 'PIN',
  formerCredentials:
    'If someone changed your number or PIN in the last 7 days, the earlier ones still work here.',
  withoutPin: "Don't know your PIN? Contact support",
  frozenTitle: 'Your account is frozen',
  frozenDescription:
    'To unfreeze it, sign in with your number and reset your PIN.',
  carrierAdvice:
    'Also ask your carrier to block the line and reissue the SIM. If someone changed your number, contact support.',
  resetNotice: 'Your account is frozen. Resetting your PIN unfreezes it.',
};

export const pinResetAlert = {
  title: 'PIN Reset',
  attentionTitle: 'PIN reset requested',
  attentionDescription: 'Check that it was you',
  pending: {
    title: 'Another phone asked to reset your PIN',
    description:
      "If it's approved, that phone signs in and this one is signed out.",
  },
  objected: {
    title: "We've told the reviewer",
    description: 'They will see your objection before they decide.',
  },
  approved: {
    title: "Another phone's PIN reset is approved",
    description: "If it wasn't you, freeze your account now.",
  },
  endedTitle: 'This request has ended',
  endedDescription: 'No PIN reset is under review',
  submittedAt: 'Requested',
  object: "It wasn't me",
  simAdvice:
    "The request needed an SMS code sent to your number. If it wasn't you, someone may have taken over your SIM, so contact your carrier too.",
};
