export const settings = {
  paymentSection: 'Paying and receiving',
  securitySection: 'Security',
  appSection: 'App',
  helpSection: 'Help and legal',
  defaultAccount: 'Default account',
  aliasCount: '{{aliasCount}}',
  changePin: 'Change PIN',
  biometrics: 'Biometrics',
  biometricsUnavailable: 'Set up a face or fingerprint on this phone first',
  biometricsPinDescription: 'To turn on biometrics',
  notifications: 'Notifications',
  notificationsDenied: "Turned off in your phone's settings",
  language: 'Language',
  support: 'Support',
  contactSupport: 'Contact support',
  terms: 'Terms of Service',
  privacy: 'Privacy Policy',
  signOut: 'Sign out',
  signOutTitle: 'Sign out of Jikapay?',
  signOutMessage:
    'Your data is erased from this phone. Signing in again takes an SMS code and your PIN.',
  signOutPendingWarning:
    'A transaction has no result yet. Check History after you sign in again.',
  version: 'Jikapay version {{version}}',
};

export const support = {
  lostPhone: {
    title: 'I lost my phone',
    answer:
      "A freeze stops payments right away. You can also freeze from the app's first screen on any phone, or from our web page.",
  },
  unrecognizedPayment: {
    title: "I don't recognize a payment",
    answer:
      "Open it in History and report it. Losses are covered by each institution's own compensation scheme.",
  },
  unfinishedPayment: {
    title: 'A payment stays pending',
    answer:
      'We keep asking your bank until it answers. Please wait: paying again could make you pay twice.',
  },
};

export const deletion = {
  title: 'Delete Account',
  action: 'Delete account',
  description:
    "This can't be undone. You can sign up again with the same number.",
  accounts: {
    title: 'Your banks are unlinked',
    description: "Your bank accounts and balances aren't affected",
  },
  aliases: {
    title: 'Aliases and payees are deleted',
    description: "You'll no longer receive money by number or e-mail",
  },
  records: {
    title: 'You lose access to History',
    description:
      'The law requires us to keep transaction and identity records for seven years',
  },
  pinDescription: 'Entering your PIN deletes your account',
};
