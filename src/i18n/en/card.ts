export const card = {
  methodTitle: 'Tap your My Number card',
  methodDescription: 'No photos, and no address to type.',
  duration: 'About 1 min',
  recommended: 'Recommended',
  nfcUnsupportedNote:
    "This phone has no NFC, so it can't read a My Number card.",
  skipReview: 'Skip the wait with a My Number card',
  password: 'Signing password',
  passwordHint: 'The 6 to 16 letters and digits you chose for the card',
  invalidPassword:
    "Enter 6 to 16 letters and digits. It isn't the card's 4-digit PIN.",
  showPassword: 'Show what I typed',
  hidePassword: 'Hide what I typed',
  lockWarning:
    'Five wrong passwords in a row lock the card. We ask before using the last attempt.',
  passwordPrivacy: 'The password is never stored or sent to us',
  read: 'Read card',
  stop: 'Stop',
  prompt: 'Rest the top of your iPhone on your My Number card, and keep still.',
  phases: {
    waiting: {
      title: 'Rest your phone on the card',
      description: 'Looking for the card',
    },
    reading: { title: 'Keep the card still', description: 'Reading the card' },
    verifying: {
      title: 'Checking your details',
      description: 'You can put the card away',
    },
  },
  tips: {
    removeCase: 'Remove any case and charging cable',
    individualNumber: 'We never read your individual number',
  },
  failures: {
    nfcUnsupported: {
      title: "This phone can't read cards",
      description: 'Reading a card takes a phone with NFC.',
    },
    nfcDisabled: {
      title: 'NFC is off',
      description: "Turn it on in your phone's settings, and try again.",
    },
    connectionLost: {
      title: "We couldn't read the card",
      description:
        "Lay it on a table that isn't metal, and keep the phone still until it's done.",
    },
    unsupportedCard: {
      title: "That's another kind of card",
      description: 'Hold only your My Number card to the phone.',
    },
    certificateMissing: {
      title: 'The card has no signing certificate',
      description: 'Your municipal office can add one.',
    },
    passwordIncorrect: {
      title: 'Wrong password',
      description:
        'Attempts left before the card locks: {{remainingAttemptCount}}',
    },
    lastAttempt: {
      title: 'One attempt left',
      description:
        "We haven't tried your password yet. If it's wrong, the card locks.",
    },
    locked: {
      title: 'The card is locked',
      description:
        'Unlock it at your municipal office, or at a convenience store kiosk.',
    },
  },
  unavailableTitle: "We can't check the card now",
  expiredTitle: 'The certificate has expired',
  revokedTitle: 'The certificate is revoked',
  refusedTitle: "We couldn't finish this",
  actions: {
    retry: 'Try again',
    enterPassword: 'Re-enter the password',
    useLastAttempt: 'Use the last attempt',
    openSettings: 'Open NFC settings',
    changeMethod: 'Try another way',
  },
};

export const newDevice = {
  title: 'New phone',
  limitedUntil: 'Limits end: {{time}}',
  limits:
    "Until then, large payments wait for a review, and you can't change your number.",
  showLimits: 'About these limits',
  verify: 'End the limits with my card',
  underReview:
    'Your card differs from your registered details, so our staff are checking it.',
  verifiedTitle: 'The limits have ended',
  verifiedDescription: 'You can use everything on this phone',
};
