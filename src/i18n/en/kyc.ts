export const kyc = {
  title: 'Identity Verification',
  start: 'Start verification',
  resubmit: 'Submit again',
  statuses: {
    none: {
      title: 'Verify your identity',
      description: 'It takes about three minutes',
    },
    pending: {
      title: 'Identity verification in progress',
      description: "We'll tell you as soon as it's done",
    },
    approved: {
      title: 'Your identity is verified',
      description: 'Link a bank account to start paying',
    },
    rejected: {
      title: "We couldn't verify you",
      description: 'Check the reason and submit again',
    },
  },
  lockedUntilApproval:
    'You can link an account and pay once the review is done.',
  steps: {
    applicant: 'Your details',
    document: 'ID document',
    idFrontImage: 'Front of ID',
    idBackImage: 'Back of ID',
    selfieImage: 'Selfie',
    review: 'Check and submit',
  },
  progress: 'Step {{stepNumber}} of {{stepCount}}',
  requirements: {
    applicant: 'Typed as they appear on your ID',
    document: "Driver's license, My Number card or residence card",
    selfieImage: 'Taken now, with this phone',
  },
  checklist: {
    entered: 'Entered',
    taken: 'Taken',
    review: 'Review',
    received: 'Sent: {{time}}',
    approved: 'Approved',
  },
  fields: {
    fullName: 'Full name',
    fullNameKana: 'Name in kana',
    birthDate: 'Date of birth',
    postalCode: 'Postal code',
    address: 'Address',
  },
  hints: {
    fullName: 'As on your ID, in kanji or Latin letters',
    fullNameKana: 'As at your bank, e.g. ヤマダ タロウ',
    birthDate: 'Year, month, day, e.g. 19900405',
    postalCode: 'Fills in your address',
    address: 'Include the block, building and room',
  },
  addressNotFound: "We couldn't fill in the address. Please type it.",
  checkFields: 'Check the highlighted fields',
  documentInstruction:
    'Choose a valid document that shows your current address.',
  documentTypes: {
    driversLicense: "Driver's license",
    myNumberCard: 'My Number card',
    residenceCard: 'Residence card',
  },
  bothSides: 'Front and back',
  frontOnly: 'Front only',
  myNumberWarning: 'Never photograph the back, which shows your number.',
  photoInstructions: {
    idFrontImage: 'Fit the side with your photo in the frame.',
    idBackImage: 'Turn the card over and fit it in the frame.',
    selfieImage: 'Remove any mask or hat, and fit your face in the frame.',
  },
  cameraPurpose:
    "It's used to photograph your ID and your face. Allow it in your phone's settings.",
  takePhoto: 'Take photo',
  checkPhoto: "Check that it's sharp and free of glare.",
  retake: 'Retake',
  usePhoto: 'Use this photo',
  submit: 'Submit',
  privacyNote: 'Photos are stored encrypted and used only to verify you',
  discardTitle: 'Leave verification?',
  discardMessage: "Your details and photos won't be saved.",
  discardAction: 'Leave',
};
