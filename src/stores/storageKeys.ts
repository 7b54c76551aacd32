/** The keys of unencrypted storage. A change of format that a schema's defaults cannot migrate takes a new version. */
export const STORAGE_KEYS = {
  sessionMarker: 'jikapay.sessionMarker.v1',
  submissions: 'jikapay.submissions.v1',
  preferences: 'jikapay.preferences.v1',
  queryCache: 'jikapay.queryCache.v1',
};

export const KEYCHAIN_SESSION_KEY = 'jikapay.session.v1';
export const KEYCHAIN_PENDING_SIGN_OUT_KEY = 'jikapay.pendingSignOut.v1';
