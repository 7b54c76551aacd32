import type { Connection } from '../../db/queries.js';
import type { Dependencies } from '../../dependencies.js';
import { deleteUserLinks } from '../accountLinks/repository.js';
import { deleteUserAccounts } from '../accounts/repository.js';
import { deleteUserDevices } from '../auth/sessionRepository.js';
import { deleteDailyLimits } from '../dailyLimits/repository.js';
import { deleteFraudFlags } from '../fraud/repository.js';
import { deleteReadMarks } from '../inbox/repository.js';
import { deleteDeclarations } from '../kyc/declarationRepository.js';
import { deleteKycCases } from '../kyc/repository.js';
import { deletePayments, deleteRefunds } from '../payments/repository.js';
import { deleteTaxPayments } from '../tax/repository.js';
import {
  deleteFinalizedKeys,
  deleteSubmissions,
  deleteTransactions,
  listNewestTransactionIds,
} from '../transactions/retentionRepository.js';
import {
  deleteIncomingTransfers,
  deleteTransfers,
} from '../transfers/repository.js';
import { deleteUserRow } from '../users/repository.js';
import { runWithUserLock } from '../users/service.js';

async function eraseTransactions(
  connection: Connection,
  transactionIds: string[]
): Promise<void> {
  await deleteRefunds(connection, transactionIds);
  await deletePayments(connection, transactionIds);
  await deleteTransfers(connection, transactionIds);
  await deleteIncomingTransfers(connection, transactionIds);
  await deleteTaxPayments(connection, transactionIds);
  await deleteFraudFlags(connection, transactionIds);
  await deleteSubmissions(connection, transactionIds);
  await deleteTransactions(connection, transactionIds);
}

/** The user's other rows were deleted with the account, or have been purged since. */
async function eraseUser(
  connection: Connection,
  userId: string
): Promise<void> {
  await deleteFinalizedKeys(connection, userId);
  await deleteUserLinks(connection, userId);
  await deleteUserAccounts(connection, userId);
  await deleteKycCases(connection, userId);
  await deleteDeclarations(connection, userId);
  await deleteUserDevices(connection, userId);
  await deleteDailyLimits(connection, userId);
  await deleteReadMarks(connection, userId);
  await deleteUserRow(connection, userId);
}

/** Deletes one batch of a former user's transactions, and the user if it was the last. */
export function eraseUserRecords(
  dependencies: Dependencies,
  userId: string
): Promise<void> {
  return runWithUserLock(dependencies, userId, async (connection) => {
    const transactionIds = await listNewestTransactionIds(connection, userId);
    if (transactionIds.length > 0) {
      await eraseTransactions(connection, transactionIds);
    }
    const remainingIds = await listNewestTransactionIds(connection, userId);
    if (remainingIds.length === 0) {
      await eraseUser(connection, userId);
    }
  });
}
