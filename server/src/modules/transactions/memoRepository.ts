import { executeStatement, type Connection } from '../../db/queries.js';

export async function updateMemo(
  connection: Connection,
  transactionId: string,
  memo: string,
  searchMemo: string
): Promise<void> {
  await executeStatement(
    connection,
    'UPDATE transactions SET memo = ?, search_memo = ? WHERE id = ?',
    [memo, searchMemo, transactionId]
  );
}

export async function eraseMemos(
  connection: Connection,
  userId: string
): Promise<void> {
  await executeStatement(
    connection,
    "UPDATE transactions SET memo = '', search_memo = '' WHERE user_id = ? AND memo <> ''",
    [userId]
  );
}
