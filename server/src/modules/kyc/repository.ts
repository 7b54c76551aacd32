import {
  executeStatement,
  hasRows,
  selectRow,
  selectRows,
  type Connection,
  type Queryable,
} from '../../db/queries.js';
import type { Schemas } from '../../types/api.js';

/** `postalCode` is empty if the details come from a card. */
export type Applicant = Schemas['Applicant'];

export interface KycCase extends Applicant {
  id: string;
  userId: string;
  sessionId: string;
  purpose:
    Schemas['CardPurpose'] | 'pinReset' | 'kanaConfirmation' | 'pepReview';
  method: Schemas['KycMethod'];
  documentType: Schemas['DocumentType'];
  status: 'pending' | 'approved' | 'rejected' | 'cancelled';
  /** True if a card approved the case without an operator. */
  isAutomatic: boolean;
  rejectReason: string | null;
  submittedAt: Date;
  decidedAt: Date | null;
}

const SELECT_CASE = `
  SELECT id, user_id AS userId, session_id AS sessionId, purpose, full_name AS fullName,
    full_name_kana AS fullNameKana, birth_date AS birthDate, postal_code AS postalCode, address,
    method, document_type AS documentType, status, is_automatic AS isAutomatic, reject_reason AS rejectReason,
    submitted_at AS submittedAt, decided_at AS decidedAt
  FROM kyc_cases`;

export function findKycCase(
  database: Queryable,
  caseId: string
): Promise<KycCase | undefined> {
  return selectRow(database, `${SELECT_CASE} WHERE id = ?`, [caseId]);
}

export function findLatestCase(
  database: Queryable,
  userId: string,
  purpose: KycCase['purpose']
): Promise<KycCase | undefined> {
  return selectRow(
    database,
    `${SELECT_CASE} WHERE user_id = ? AND purpose = ? ORDER BY id DESC LIMIT 1`,
    [userId, purpose]
  );
}

export function findLatestSessionCase(
  database: Queryable,
  session: { id: string; userId: string },
  purpose: KycCase['purpose']
): Promise<KycCase | undefined> {
  return selectRow(
    database,
    `${SELECT_CASE} WHERE user_id = ? AND session_id = ? AND purpose = ? ORDER BY id DESC LIMIT 1`,
    [session.userId, session.id, purpose]
  );
}

export function findLatestProfileCase(
  database: Queryable,
  userId: string
): Promise<KycCase | undefined> {
  return selectRow(
    database,
    `${SELECT_CASE} WHERE user_id = ? AND purpose IN ('profileChange', 'kanaConfirmation')
     ORDER BY id DESC LIMIT 1`,
    [userId]
  );
}

export function findApprovedIdentity(
  database: Queryable,
  userId: string
): Promise<KycCase | undefined> {
  return selectRow(
    database,
    `${SELECT_CASE} WHERE user_id = ? AND purpose IN ('signUp', 'profileChange') AND status = 'approved'
     ORDER BY id DESC LIMIT 1`,
    [userId]
  );
}

/** Any such case will do, because the kana changes only through an operator. */
export function hasOperatorConfirmedKana(
  database: Queryable,
  userId: string
): Promise<boolean> {
  return hasRows(
    database,
    `SELECT id FROM kyc_cases WHERE user_id = ? AND status = 'approved' AND NOT is_automatic
       AND purpose IN ('signUp', 'profileChange', 'kanaConfirmation') LIMIT 1`,
    [userId]
  );
}

/** Lists the user's 100 newest cases. */
export function listUserKycCases(
  database: Queryable,
  userId: string
): Promise<KycCase[]> {
  return selectRows(
    database,
    `${SELECT_CASE} WHERE user_id = ? ORDER BY id DESC LIMIT 100`,
    [userId]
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
  kycCase: KycCase & { searchName: string; searchKana: string }
): Promise<void> {
  await executeStatement(
    connection,
    `INSERT INTO kyc_cases (id, user_id, session_id, purpose, full_name, full_name_kana, birth_date,
       postal_code, address, method, document_type, status, is_automatic, submitted_at, decided_at,
       search_name, search_kana)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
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
      kycCase.method,
      kycCase.documentType,
      kycCase.status,
      kycCase.isAutomatic,
      kycCase.submittedAt,
      kycCase.decidedAt,
      kycCase.searchName,
      kycCase.searchKana,
    ]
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

export async function cancelPendingCases(
  connection: Connection,
  userId: string,
  purpose: KycCase['purpose']
): Promise<void> {
  await executeStatement(
    connection,
    `UPDATE kyc_cases SET status = 'cancelled'
     WHERE user_id = ? AND purpose = ? AND status = 'pending'`,
    [userId, purpose]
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

/** The cases' images, evidence and objections are deleted by cascade. */
export async function deleteKycCases(
  connection: Connection,
  userId: string
): Promise<void> {
  await executeStatement(
    connection,
    'DELETE FROM kyc_cases WHERE user_id = ?',
    [userId]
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
