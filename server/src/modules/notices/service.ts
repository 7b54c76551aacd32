import type { Connection } from '../../db/queries.js';
import { insertOutboxTask } from '../outbox/repository.js';
import type { User } from '../users/repository.js';
import { NOTICE_TEXTS } from './texts.js';

/** Queues an SMS that is sent if the surrounding database transaction commits. */
export async function enqueueNotice(
  connection: Connection,
  user: User,
  noticeType: keyof typeof NOTICE_TEXTS,
  now: Date
): Promise<void> {
  if (user.isPhoneVerified && user.status !== 'deleted') {
    const text = NOTICE_TEXTS[noticeType][user.language];
    await insertOutboxTask(
      connection,
      { type: 'sendSms', recipient: user.phone, text },
      now
    );
  }
}
