import type { PageRequest } from '../../db/paging.js';
import type { Dependencies } from '../../dependencies.js';
import { createNotFoundError } from '../../errors.js';
import { listTransactions } from '../../modules/transactions/repository.js';
import { normalizeDigits } from '../../text/digits.js';
import { parsePhone } from '../../text/phone.js';
import type { Transaction } from '../../types/transaction.js';
import {
  getNumberCondition,
  getUserCondition,
} from '../transactions/repository.js';
import {
  findUserSummary,
  listUserSummariesByIds,
  listUserSummariesByPhone,
  type UserSummary,
} from './repository.js';

const TRANSACTION_NUMBER_PATTERN = /^\d{12}$/;

interface SearchResult {
  users: UserSummary[];
  transactions: Transaction[];
}

/** Throws `INVALID_PHONE` if `query` is neither a transaction number nor a mobile number. */
export async function searchUsers(
  { pool }: Dependencies,
  query: string
): Promise<SearchResult> {
  const digits = normalizeDigits(query);
  if (!TRANSACTION_NUMBER_PATTERN.test(digits)) {
    const phone = parsePhone(query, 'query');
    return {
      users: await listUserSummariesByPhone(pool, phone),
      transactions: [],
    };
  }
  const transactions = await listTransactions(
    pool,
    [getNumberCondition(digits)],
    { after: undefined, rowCount: 1 }
  );
  const userIds = transactions.map(({ userId }) => userId);
  return { users: await listUserSummariesByIds(pool, userIds), transactions };
}

export async function getUserSummary(
  { pool }: Dependencies,
  userId: string
): Promise<UserSummary> {
  const user = await findUserSummary(pool, userId);
  if (!user) {
    throw createNotFoundError('User', userId);
  }
  return user;
}

/** Unlike the user's History, it lists refund attempts too. */
export function listUserTransactions(
  { pool }: Dependencies,
  userId: string,
  pageRequest: PageRequest
): Promise<Transaction[]> {
  return listTransactions(pool, [getUserCondition(userId)], pageRequest);
}
