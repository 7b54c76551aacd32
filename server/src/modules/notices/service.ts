import type { Connection } from '../../db/queries.js';
import { DAY_MS } from '../../time.js';
import { insertOutboxTask } from '../outbox/repository.js';
import type { User } from '../users/repository.js';
import { NOTICE_TEXTS } from './texts.js';

/** A disconnected number would otherwise be retried for ever. */
const NOTICE_LIFETIME_MS = DAY_MS;

/** Queues an SMS that is sent if the surrounding database transaction commits. */
export async function enqueueNotice(
  connection: Connection,
  user: User,
  noticeType: keyof typeof NOTICE_TEXTS,
  now: Date
): Promise<void> {
  if (user.isPhoneVerified && user.status !== 'deleted') {
    await insertOutboxTask(
      connection,
      {
        type: 'sendSms',
        recipient: user.phone,
        text: NOTICE_TEXTS[noticeType][user.language],
        expiresAtMs: now.getTime() + NOTICE_LIFETIME_MS,
      },
      now
    );
  }
}
