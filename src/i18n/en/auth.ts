export const auth = {
  tagline: 'Pay straight\nfrom your bank.',
  introduction: 'Stores, transfers and local tax. No top-up.',
  agreement: 'By continuing, you accept both of these:',
  phone: 'Mobile number',
  requestCode: 'Send me a code',
  returningUser: 'New phone? Sign in the same way.',
  signInPin: 'Enter the 6-digit PIN you set for Jikapay',
  pinAlreadySet:
    'The PIN you entered earlier was saved.\nEnter it to continue.',
  signOutReasons: {
    deleted: 'Your account has been deleted. Thank you for using Jikapay.',
    forgottenPin: 'To reset your PIN, enter your registered mobile number.',
  },
  biometricOffer: {
    title: 'Pay faster with your face or fingerprint',
    description:
      'Use it to confirm payments and unlock the app. You can change this in Settings.',
    accept: 'Use biometrics',
  },
  lock: {
    title: 'Jikapay is locked',
    description: 'Unlock with biometrics or your PIN',
    offlineDescription: 'While offline, only biometrics can unlock the app',
  },
};

export const verification = {
  title: 'Enter the code',
  sentTo: 'Enter the 6-digit code we sent to\n{{recipient}}.',
  code: 'Verification code',
  hint: "It's valid for 5 minutes. Never share it.",
  verify: 'Verify',
  resend: 'Request new code',
  resendCountdown: 'You can resend in {{seconds}} s',
};

export const pin = {
  enterTitle: 'Enter your PIN',
  createTitle: 'Create your PIN',
  enterCurrent: 'Enter your current PIN',
  enterNew:
    "Choose 6 digits to confirm payments.\nDon't reuse your cash card's number.",
  repeatNew: 'Enter the same PIN again',
  mismatch: "The PINs didn't match. Start again.",
  progress: '{{digitCount}} of 6 digits entered',
  useBiometrics: 'Use biometrics',
  biometricPrompt: "Confirm it's you",
  forgotten: 'Forgot your PIN?',
  lockedTitle: 'Your PIN is locked',
  unconfirmedTitle: "We couldn't confirm the result",
  unconfirmedDescription:
    "Your new PIN may already be set. Check the result once you're connected.",
  checkResult: 'Check the result',
  changedTitle: 'Your PIN is changed',
  changedDescription: 'Use the new PIN from now on',
  biometricsTurnedOff:
    'Biometrics are now off. You can turn them on again in Settings.',
  resetTitle: 'Reset your PIN',
  resetMessage:
    "A reset takes an SMS code and a new identity check. You'll be signed out first.",
  resetAction: 'Sign out and reset',
  resetAfterReview:
    'We compare it with your earlier verification. Once approved, you can set a new PIN on this phone.',
  abandonResetTitle: 'Give up your PIN reset?',
  abandonResetMessage:
    'Closing discards any reset that you submitted from this phone.',
  abandonResetAction: 'Discard and close',
  restartTitle: 'You can start over',
  restartDescription:
    "Your identity was never verified, so you'll sign up again with the same number. Anything you submitted won't carry over.",
  restartAction: 'Start over',
};
