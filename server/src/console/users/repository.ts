import {
  selectRow,
  selectRows,
  selectRowsByIds,
  type Queryable,
} from '../../db/queries.js';
import type { Schemas } from '../../types/api.js';

export interface UserSummary {
  id: string;
  status: 'active' | 'suspended' | 'deleted';
  phone: string;
  isPhoneVerified: boolean;
  activeSessionId: string | null;
  kycStatus: Schemas['KycStatus'];
  /** Null until the user submits an identity case. */
  fullName: string | null;
  deviceFirstSeenAt: Date | null;
  pinResetAt: Date | null;
  frozenAt: Date | null;
  createdAt: Date;
}

const SELECT_USER_SUMMARY = `
  SELECT id, status, phone, is_phone_verified AS isPhoneVerified, kyc_status AS kycStatus,
    device_first_seen_at AS deviceFirstSeenAt, pin_reset_at AS pinResetAt, created_at AS createdAt,
    active_session_id AS activeSessionId, frozen_at AS frozenAt,
    (SELECT full_name FROM kyc_cases WHERE user_id = users.id
       AND (purpose = 'signUp' OR (purpose = 'profileChange' AND kyc_cases.status = 'approved'))
     ORDER BY kyc_cases.id DESC LIMIT 1) AS fullName
  FROM users`;

export function findUserSummary(
  database: Queryable,
  userId: string
): Promise<UserSummary | undefined> {
  return selectRow(database, `${SELECT_USER_SUMMARY} WHERE id = ?`, [userId]);
}

export function listUserSummariesByIds(
  database: Queryable,
  userIds: string[]
): Promise<UserSummary[]> {
  return selectRowsByIds(
    database,
    `${SELECT_USER_SUMMARY} WHERE id IN (?)`,
    userIds
  );
}

/** Lists the current and former owners of `phone`, newest first. */
export function listUserSummariesByPhone(
  database: Queryable,
  phone: string
): Promise<UserSummary[]> {
  return selectRows(
    database,
    `${SELECT_USER_SUMMARY} WHERE phone = ? ORDER BY created_at DESC LIMIT 100`,
    [phone]
  );
}

/** Lists up to 100 users with a current or former name or kana that starts with `searchText`, newest first. */
export function listUserSummariesByName(
  database: Queryable,
  searchText: string
): Promise<UserSummary[]> {
  const pattern = `${searchText.replace(/[\\%_]/g, '\\$&')}%`;
  return selectRows(
    database,
    `${SELECT_USER_SUMMARY}
     WHERE id IN (SELECT user_id FROM kyc_cases WHERE search_name LIKE ? OR search_kana LIKE ?)
     ORDER BY created_at DESC LIMIT 100`,
    [Buffer.from(pattern), Buffer.from(pattern)]
  );
}
