import {
  insertUnlessDuplicate,
  selectRows,
  type Connection,
  type Queryable,
} from '../../db/queries.js';

interface OpenPinReset {
  caseId: string;
  status: 'pending' | 'objected' | 'approved';
  submittedAt: Date;
}

/** Lists the PIN resets that a session other than `session` can still complete, newest first. */
export function listOpenPinResets(
  database: Queryable,
  session: { id: string; userId: string },
  now: Date
): Promise<OpenPinReset[]> {
  return selectRows(
    database,
    `SELECT kyc_cases.id AS caseId, submitted_at AS submittedAt,
       IF(status = 'pending' AND case_id IS NOT NULL, 'objected', status) AS status
     FROM kyc_cases
       JOIN sessions ON sessions.id = session_id
       LEFT JOIN pin_reset_objections ON case_id = kyc_cases.id
     WHERE kyc_cases.user_id = ? AND purpose = 'pinReset' AND status IN ('pending', 'approved')
       AND session_id <> ? AND revoke_reason IS NULL AND sessions.expires_at > ?
     ORDER BY kyc_cases.id DESC`,
    [session.userId, session.id, now]
  );
}

/** Has no effect if the case has an objection. */
export async function insertObjection(
  connection: Connection,
  caseId: string,
  now: Date
): Promise<void> {
  await insertUnlessDuplicate(
    connection,
    'INSERT INTO pin_reset_objections (case_id, created_at) VALUES (?, ?)',
    [caseId, now]
  );
}

/** If `caseId` is a PIN reset, lists its user's objections to that case and to any other, newest first. */
export function listRelatedObjections(
  database: Queryable,
  caseId: string
): Promise<{ caseId: string; createdAt: Date }[]> {
  return selectRows(
    database,
    `SELECT case_id AS caseId, pin_reset_objections.created_at AS createdAt
     FROM pin_reset_objections JOIN kyc_cases ON kyc_cases.id = case_id
     WHERE user_id = (SELECT user_id FROM kyc_cases WHERE id = ? AND purpose = 'pinReset')
     ORDER BY createdAt DESC`,
    [caseId]
  );
}
