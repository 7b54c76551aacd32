export const profile = {
  title: 'Profile',
  verified: 'Identity verified',
  nameAndAddress: 'Name and address',
  notRegistered: 'Not registered',
  shownAfterApproval: "Your name and address appear here once you're verified.",
  changeNote:
    'Changing your name or address takes a new identity check. You can keep paying meanwhile.',
  checkDetails: 'Check my profile',
  underReview: "We're checking your details, and will tell you when it's done.",
  rejected: "We couldn't confirm your details.\n{{reason}}",
  changePhone: 'Change mobile number',
  newPhone: 'New mobile number',
  phoneChangeNote:
    "You'll sign in and receive money with the new number. We'll notify the old one by SMS.",
  phoneChangedTitle: 'Your number is changed',
  phoneChangedDescription: 'Sign in with {{phone}} from now on',
  signOutWithoutPhone:
    "You have no registered number, so you can't sign back in. Register your new one first.",
  phoneRequiredTitle: 'Register your new number',
  phoneRequiredDescription: "You can't sign in with the old one",
};

export const declaration = {
  introduction: 'The law requires us to ask.',
  occupation: 'Occupation',
  occupations: {
    employee: 'Company employee',
    executive: 'Company officer',
    publicServant: 'Public servant',
    selfEmployed: 'Self-employed',
    partTime: 'Part-time or temporary worker',
    homemaker: 'Homemaker',
    student: 'Student',
    notEmployed: 'Retired or not working',
    other: 'Other',
  },
  purpose: 'Main use',
  purposes: {
    livingExpenses: 'Living expenses',
    personalTransfers: 'Sending to family and friends',
    taxPayments: 'Paying tax',
    businessExpenses: 'Business expenses',
    other: 'Other',
  },
  nationality: 'Nationality',
  searchCountries: 'Country or region',
  isPermanentResident: 'Are you a permanent or special permanent resident?',
  residenceExpiryDate: 'Last day of your period of stay',
  residenceExpiryHint: 'As on your residence card, e.g. 20290331',
  isForeignPep:
    'Have you or a family member ever held a senior public position outside Japan?',
  yes: 'Yes',
  no: 'No',
  agreement: 'By continuing, you accept the Terms of Service',
  dueTitle: 'Tell us your occupation',
  dueDescription: 'The law requires us to ask once',
};
