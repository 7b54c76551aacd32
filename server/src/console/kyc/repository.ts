import { selectRow, type Queryable } from '../../db/queries.js';

export function findKycImage(
  database: Queryable,
  caseId: string,
  kind: string
): Promise<{ kind: string; encryptedJpeg: Buffer } | undefined> {
  return selectRow(
    database,
    'SELECT kind, encrypted_jpeg AS encryptedJpeg FROM kyc_images WHERE case_id = ? AND kind = ?',
    [caseId, kind]
  );
}
