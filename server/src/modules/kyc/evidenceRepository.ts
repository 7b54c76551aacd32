import {
  executeStatement,
  type Connection,
  type Queryable,
} from '../../db/queries.js';
import type { ImageKind } from '../../types/kycImage.js';

export async function insertKycImage(
  connection: Connection,
  caseId: string,
  kind: ImageKind,
  encryptedJpeg: Buffer
): Promise<void> {
  await executeStatement(
    connection,
    'INSERT INTO kyc_images (case_id, kind, encrypted_jpeg) VALUES (?, ?, ?)',
    [caseId, kind, encryptedJpeg]
  );
}

/** Returns false unless the image was stored. */
export async function eraseKycImage(
  database: Queryable,
  caseId: string,
  kind: ImageKind
): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    `UPDATE kyc_images SET encrypted_jpeg = NULL
     WHERE case_id = ? AND kind = ? AND encrypted_jpeg IS NOT NULL`,
    [caseId, kind]
  );
  return rowCount === 1;
}

export async function insertCardEvidence(
  connection: Connection,
  caseId: string,
  encryptedEvidence: Buffer
): Promise<void> {
  await executeStatement(
    connection,
    'INSERT INTO card_evidence (case_id, encrypted_evidence) VALUES (?, ?)',
    [caseId, encryptedEvidence]
  );
}
