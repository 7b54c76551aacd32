import { generateDigits, generateId } from '../../crypto.js';
import type { Connection } from '../../db/queries.js';
import type {
  Transaction,
  TransactionDetails,
} from '../../types/transaction.js';
import type { User } from '../../types/user.js';
import type { Account } from '../accounts/repository.js';
import { getRetentionEnd } from '../users/service.js';
import { insertTransaction } from './repository.js';
import { retainTransactions } from './retentionRepository.js';
import { toSearchDetails } from './searchDetails.js';

const TRANSACTION_NUMBER_LENGTH = 12;
const MAX_NUMBER_ATTEMPT_COUNT = 5;

type TransactionFields<Details> = Partial<Transaction<Details>> &
  Pick<Transaction<Details>, 'amountYen' | 'status' | 'createdAt' | 'details'>;

/** Inserts the `transactions` row with a new id and an unused random transaction number. */
export async function createTransaction<Details extends TransactionDetails>(
  connection: Connection,
  { user, account }: { user: User; account: Account },
  fields: TransactionFields<Details>
): Promise<Transaction<Details>> {
  const searchDetails = toSearchDetails(fields.details);
  for (
    let attemptCount = 0;
    attemptCount < MAX_NUMBER_ATTEMPT_COUNT;
    attemptCount++
  ) {
    const transaction: Transaction<Details> = {
      id: generateId(),
      transactionNumber: generateDigits(TRANSACTION_NUMBER_LENGTH),
      userId: user.id,
      accountId: account.id,
      bankName: account.bankName,
      accountNumberLast4: account.accountNumberLast4,
      idempotencyKey: null,
      isUnderReview: false,
      reviewExpiresAt: null,
      failureCode: null,
      failureMessage: null,
      networkRef: null,
      reconcileAt: null,
      completedAt: null,
      returnedAt: null,
      memo: '',
      ...fields,
    };
    if (await insertTransaction(connection, transaction, searchDetails)) {
      if (user.status === 'deleted') {
        await retainTransactions(
          connection,
          user.id,
          getRetentionEnd(transaction.createdAt)
        );
      }
      return transaction;
    }
  }
  throw new Error(
    `No unused transaction number in ${MAX_NUMBER_ATTEMPT_COUNT} attempts`
  );
}
