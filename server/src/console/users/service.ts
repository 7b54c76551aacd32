import type { SqlCondition } from '../../db/conditions.js';
import type { PageRequest } from '../../db/paging.js';
import type { Queryable } from '../../db/queries.js';
import type { Dependencies } from '../../dependencies.js';
import { createNotFoundError } from '../../errors.js';
import { getNumberCondition } from '../../modules/payments/merchantPaymentRepository.js';
import { listTransactions } from '../../modules/transactions/repository.js';
import { normalizeDigits } from '../../text/digits.js';
import { parsePhone } from '../../text/phone.js';
import { toSearchText } from '../../text/search.js';
import type { Transaction } from '../../types/transaction.js';
import {
  getIdCondition,
  getUserCondition,
} from '../transactions/repository.js';
import {
  findUserSummary,
  listUserSummariesByIds,
  listUserSummariesByName,
  listUserSummariesByPhone,
  type UserSummary,
} from './repository.js';

const TRANSACTION_NUMBER_PATTERN = /^\d{12}$/;

const TRANSACTION_ID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

interface SearchResult {
  users: UserSummary[];
  transactions: Transaction[];
}

async function searchByTransaction(
  database: Queryable,
  condition: SqlCondition
): Promise<SearchResult> {
  const transactions = await listTransactions(database, [condition], {
    after: undefined,
    rowCount: 1,
  });
  const userIds = transactions.map(({ userId }) => userId);
  return {
    users: await listUserSummariesByIds(database, userIds),
    transactions,
  };
}

/** `query` is a transaction's id or number, a mobile number or a name. Any other number throws `INVALID_PHONE`. */
export async function searchUsers(
  { pool }: Dependencies,
  query: string
): Promise<SearchResult> {
  const searchText = toSearchText(query);
  const transactionId = searchText.replaceAll('ー', '-');
  const digits = normalizeDigits(query);
  if (TRANSACTION_ID_PATTERN.test(transactionId)) {
    return searchByTransaction(pool, getIdCondition(transactionId));
  }
  if (TRANSACTION_NUMBER_PATTERN.test(digits)) {
    return searchByTransaction(pool, getNumberCondition(digits));
  }
  const users = /^\+?\d*$/.test(digits)
    ? await listUserSummariesByPhone(pool, parsePhone(query, 'query'))
    : await listUserSummariesByName(pool, searchText);
  return { users, transactions: [] };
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
