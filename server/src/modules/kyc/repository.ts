import {
  executeStatement,
  selectRow,
  selectRows,
  type Connection,
  type Queryable,
} from '../../db/queries.js';
import type { Schemas } from '../../types/api.js';

export type ImageKind = 'idFrontImage' | 'idBackImage' | 'selfieImage';

export type Applicant = NonNullable<Schemas['KycCase']['applicant']>;

export interface KycCase extends Applicant {
  id: string;
  userId: string;
  sessionId: string;
  purpose: 'signUp' | 'pinReset';
  documentType: Schemas['DocumentType'];
  status: 'pending' | 'approved' | 'rejected' | 'cancelled';
  rejectReason: string | null;
  submittedAt: Date;
  decidedAt: Date | null;
}

const SELECT_CASE = `
  SELECT id, user_id AS userId, session_id AS sessionId, purpose, full_name AS fullName,
    full_name_kana AS fullNameKana, birth_date AS birthDate, postal_code AS postalCode, address,
    document_type AS documentType, status, reject_reason AS rejectReason,
    submitted_at AS submittedAt, decided_at AS decidedAt
  FROM kyc_cases`;

export function findKycCase(
  database: Queryable,
  caseId: string
): Promise<KycCase | undefined> {
  return selectRow(database, `${SELECT_CASE} WHERE id = ?`, [caseId]);
}

export function findLatestSignUpCase(
  database: Queryable,
  userId: string
): Promise<KycCase | undefined> {
  return selectRow(
    database,
    `${SELECT_CASE} WHERE user_id = ? AND purpose = 'signUp' ORDER BY id DESC LIMIT 1`,
    [userId]
  );
}

export function findLatestPinResetCase(
  database: Queryable,
  session: { id: string; userId: string }
): Promise<KycCase | undefined> {
  return selectRow(
    database,
    `${SELECT_CASE} WHERE user_id = ? AND session_id = ? AND purpose = 'pinReset'
     ORDER BY id DESC LIMIT 1`,
    [session.userId, session.id]
  );
}

/** Lists the 100 cases that have waited longest. */
export function listPendingKycCases(database: Queryable): Promise<KycCase[]> {
  return selectRows(
    database,
    `${SELECT_CASE} WHERE status = 'pending' ORDER BY submitted_at LIMIT 100`
  );
}

export async function insertKycCase(
  connection: Connection,
  kycCase: KycCase
): Promise<void> {
  await executeStatement(
    connection,
    `INSERT INTO kyc_cases (id, user_id, session_id, purpose, full_name, full_name_kana, birth_date,
       postal_code, address, document_type, status, submitted_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      kycCase.id,
      kycCase.userId,
      kycCase.sessionId,
      kycCase.purpose,
      kycCase.fullName,
      kycCase.fullNameKana,
      kycCase.birthDate,
      kycCase.postalCode,
      kycCase.address,
      kycCase.documentType,
      kycCase.status,
      kycCase.submittedAt,
    ]
  );
}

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

/** Returns false unless the case was pending. */
export async function updateKycDecision(
  connection: Connection,
  decision: Pick<KycCase, 'id' | 'status' | 'rejectReason' | 'decidedAt'>
): Promise<boolean> {
  const rowCount = await executeStatement(
    connection,
    `UPDATE kyc_cases SET status = ?, reject_reason = ?, decided_at = ?
     WHERE id = ? AND status = 'pending'`,
    [decision.status, decision.rejectReason, decision.decidedAt, decision.id]
  );
  return rowCount === 1;
}

export async function cancelOpenPinResets(
  connection: Connection,
  userId: string
): Promise<void> {
  await executeStatement(
    connection,
    `UPDATE kyc_cases SET status = 'cancelled'
     WHERE user_id = ? AND purpose = 'pinReset' AND status = 'pending'`,
    [userId]
  );
}

export async function cancelSessionPinResets(
  connection: Connection,
  session: { id: string; userId: string }
): Promise<void> {
  await executeStatement(
    connection,
    `UPDATE kyc_cases SET status = 'cancelled'
     WHERE user_id = ? AND session_id = ? AND purpose = 'pinReset' AND status = 'pending'`,
    [session.userId, session.id]
  );
}

/** Takes the cases out of the review queue whose token can no longer set a PIN. */
export async function cancelExpiredPinResets(
  database: Queryable,
  now: Date
): Promise<void> {
  await executeStatement(
    database,
    `UPDATE kyc_cases JOIN sessions ON sessions.id = kyc_cases.session_id
     SET status = 'cancelled'
     WHERE status = 'pending' AND purpose = 'pinReset' AND sessions.expires_at <= ?`,
    [now]
  );
}

/** Also takes the user's pending cases out of the review queue. */
export async function retainKycCases(
  connection: Connection,
  userId: string,
  retainUntil: Date
): Promise<void> {
  await executeStatement(
    connection,
    `UPDATE kyc_cases SET retain_until = ?, status = IF(status = 'pending', 'cancelled', status)
     WHERE user_id = ? AND retain_until IS NULL`,
    [retainUntil, userId]
  );
}
