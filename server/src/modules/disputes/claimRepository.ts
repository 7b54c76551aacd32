import {
  getPageCondition,
  joinConditions,
  type SqlCondition,
} from '../../db/conditions.js';
import type { PageRequest } from '../../db/paging.js';
import {
  executeStatement,
  selectRow,
  selectRows,
  selectRowsByIds,
  type Connection,
  type Queryable,
} from '../../db/queries.js';
import type { Schemas } from '../../types/api.js';

export interface Claim {
  id: string;
  claimNumber: string;
  userId: string;
  transactionId: string;
  reason: Schemas['ClaimReason'];
  comment: string;
  status: Schemas['Claim']['status'];
  createdAt: Date;
}

export interface ClaimAnswer {
  claimId: string;
  text: string;
  createdAt: Date;
}

const SELECT_CLAIM = `
  SELECT id, CAST(claim_number AS CHAR) AS claimNumber, user_id AS userId,
    transaction_id AS transactionId, reason, comment, status, created_at AS createdAt
  FROM claims`;

export function findClaim(
  database: Queryable,
  claimId: string
): Promise<Claim | undefined> {
  return selectRow(database, `${SELECT_CLAIM} WHERE id = ?`, [claimId]);
}

export function findClaimByNumber(
  database: Queryable,
  claimNumber: string
): Promise<Claim | undefined> {
  return selectRow(database, `${SELECT_CLAIM} WHERE claim_number = ?`, [
    claimNumber,
  ]);
}

export function findUnclosedClaim(
  database: Queryable,
  transactionId: string
): Promise<Claim | undefined> {
  return selectRow(
    database,
    `${SELECT_CLAIM} WHERE transaction_id = ? AND status <> 'closed'`,
    [transactionId]
  );
}

function listClaims(
  database: Queryable,
  condition: SqlCondition,
  { after, rowCount }: PageRequest
): Promise<Claim[]> {
  const where = joinConditions([
    condition,
    getPageCondition('created_at', 'id', after),
  ]);
  return selectRows(
    database,
    `${SELECT_CLAIM} WHERE ${where.sql} ORDER BY created_at DESC, id DESC LIMIT ?`,
    [...where.values, String(rowCount)]
  );
}

export function listUserClaims(
  database: Queryable,
  { userId, transactionId }: { userId: string; transactionId?: string },
  pageRequest: PageRequest
): Promise<Claim[]> {
  const condition = transactionId
    ? {
        sql: 'user_id = ? AND transaction_id = ?',
        values: [userId, transactionId],
      }
    : { sql: 'user_id = ?', values: [userId] };
  return listClaims(database, condition, pageRequest);
}

export function listClaimsByStatus(
  database: Queryable,
  status: Claim['status'],
  pageRequest: PageRequest
): Promise<Claim[]> {
  return listClaims(
    database,
    { sql: 'status = ?', values: [status] },
    pageRequest
  );
}

/** Lists the 100 unanswered claims that have waited longest. */
export function listOpenClaims(database: Queryable): Promise<Claim[]> {
  return selectRows(
    database,
    `${SELECT_CLAIM} WHERE status = 'open' ORDER BY created_at LIMIT 100`
  );
}

export async function insertClaim(
  connection: Connection,
  claim: Omit<Claim, 'claimNumber' | 'status'>
): Promise<void> {
  await executeStatement(
    connection,
    'INSERT INTO claims (id, user_id, transaction_id, reason, comment, created_at) VALUES (?, ?, ?, ?, ?, ?)',
    [
      claim.id,
      claim.userId,
      claim.transactionId,
      claim.reason,
      claim.comment,
      claim.createdAt,
    ]
  );
}

/** Returns false if the claim was closed. */
export async function updateClaimStatus(
  connection: Connection,
  claimId: string,
  status: Claim['status']
): Promise<boolean> {
  const rowCount = await executeStatement(
    connection,
    "UPDATE claims SET status = ? WHERE id = ? AND status <> 'closed'",
    [status, claimId]
  );
  return rowCount === 1;
}

/** Oldest first. */
export function listClaimAnswers(
  database: Queryable,
  claimIds: string[]
): Promise<ClaimAnswer[]> {
  return selectRowsByIds(
    database,
    'SELECT claim_id AS claimId, text, created_at AS createdAt FROM claim_answers WHERE claim_id IN (?) ORDER BY id',
    claimIds
  );
}

export async function insertClaimAnswer(
  connection: Connection,
  { claimId, text, createdAt }: ClaimAnswer
): Promise<void> {
  await executeStatement(
    connection,
    'INSERT INTO claim_answers (claim_id, text, created_at) VALUES (?, ?, ?)',
    [claimId, text, createdAt]
  );
}
