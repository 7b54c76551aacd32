/** The keys of unencrypted storage. A change of format takes a new version and a migration. */
export const STORAGE_KEYS = {
  sessionMarker: 'jikapay.sessionMarker.v1',
  submissions: 'jikapay.submissions.v1',
  preferences: 'jikapay.preferences.v1',
  queryCache: 'jikapay.queryCache.v1',
};

export const KEYCHAIN_SESSION_KEY = 'jikapay.session.v1';
