import { ACCOUNT_CASES } from './accounts.js';
import { IDENTITY_CASES } from './identity.js';
import { PAYEE_CASES } from './payees.js';
import { SIGN_IN_CASES } from './signIn.js';
import { TRANSACTION_CASES } from './transactions.js';
import { USER_CASES } from './user.js';

/** By operation id: prepares a new user's state, and returns a function that builds a request that succeeds. */
export const WRITE_CASES = {
  ...ACCOUNT_CASES,
  ...IDENTITY_CASES,
  ...PAYEE_CASES,
  ...SIGN_IN_CASES,
  ...TRANSACTION_CASES,
  ...USER_CASES,
};
