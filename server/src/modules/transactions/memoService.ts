import type { Dependencies } from '../../dependencies.js';
import { LIMITS } from '../../limits.js';
import { parseOptionalText } from '../../text/freeText.js';
import { toSearchText } from '../../text/search.js';
import type { Transaction } from '../../types/transaction.js';
import { runWithSessionUser } from '../auth/sessionService.js';
import type { Session } from '../auth/sessionRepository.js';
import { updateMemo } from './memoRepository.js';
import { getUserTransaction } from './service.js';

export async function setMemo(
  dependencies: Dependencies,
  session: Session,
  transactionId: string,
  typedMemo: string
): Promise<Transaction> {
  const memo = parseOptionalText(typedMemo, 'memo', LIMITS.maxMemoLength);
  const transaction = await getUserTransaction(
    dependencies,
    session.userId,
    transactionId
  );
  await runWithSessionUser(dependencies, session, (connection) =>
    updateMemo(connection, transactionId, memo, toSearchText(memo))
  );
  return { ...transaction, memo };
}
