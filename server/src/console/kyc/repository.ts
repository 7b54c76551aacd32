import { selectRow, selectRows, type Queryable } from '../../db/queries.js';
import type { ImageKind } from '../../types/kycImage.js';

/** `encryptedJpeg` is null for an erased image. */
export function findKycImage(
  database: Queryable,
  caseId: string,
  kind: string
): Promise<{ kind: ImageKind; encryptedJpeg: Buffer | null } | undefined> {
  return selectRow(
    database,
    'SELECT kind, encrypted_jpeg AS encryptedJpeg FROM kyc_images WHERE case_id = ? AND kind = ?',
    [caseId, kind]
  );
}

export function listKycImages(
  database: Queryable,
  caseId: string
): Promise<{ kind: ImageKind; state: 'stored' | 'erased' }[]> {
  return selectRows(
    database,
    "SELECT kind, IF(encrypted_jpeg IS NULL, 'erased', 'stored') AS state FROM kyc_images WHERE case_id = ?",
    [caseId]
  );
}
