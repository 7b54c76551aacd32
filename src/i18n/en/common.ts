export const common = {
  back: 'Back',
  cancel: 'Cancel',
  change: 'Change',
  choose: 'Choose',
  clearSearch: 'Clear search',
  close: 'Close',
  delete: 'Delete',
  deleteDigit: 'Delete digit',
  done: 'Done',
  goHome: 'Go to Home',
  next: 'Next',
  notNow: 'Not now',
  openSettings: 'Open settings',
  remove: 'Remove',
  restart: 'Restart the app',
  retry: 'Try again',
  save: 'Save',
  seeAll: 'See all',
  selectionRequired: 'Make a selection',
  loading: 'Loading',
  processing: 'Processing',
  slowConnection: 'The connection is slow. Please wait.',
  loadFailed: "Couldn't load this",
  noMatches: 'Nothing found',
  noMatchesDescription: 'Try fewer letters or another spelling',
  offlineBanner: "You're offline. You can't pay or send.",
  offlineTitle: 'No connection',
  offlineDescription: "This will load when you're back online",
  lastUpdated: 'Last updated {{time}}',
  cameraDenied: 'Camera access is needed',
  cameraFailed: "The camera didn't start",
  cameraFailedDescription: 'Close any other app that is using the camera',
  crashTitle: 'Something went wrong',
  crashDescription:
    "Nothing will be paid twice. After the restart you'll see the result of any payment in progress.",
};

export const tabs = {
  Home: 'Home',
  Accounts: 'Accounts',
  History: 'History',
  Settings: 'Settings',
};

// Day.js format strings.
export const dateFormats = {
  today: '[Today] H:mm',
  yesterday: '[Yesterday] H:mm',
  thisYear: 'MMM D, H:mm',
  otherYear: 'MMM D, YYYY H:mm',
  date: 'MMM D, YYYY',
  month: 'MMMM YYYY',
};
