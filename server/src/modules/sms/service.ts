import type { Connection } from '../../db/queries.js';
import { DAY_MS } from '../../time.js';
import type { User } from '../../types/user.js';
import { insertOutboxTask } from '../outbox/repository.js';
import { SMS_TEXTS } from './texts.js';

/** A disconnected number would otherwise be retried for ever. */
const SMS_LIFETIME_MS = DAY_MS;

/** Queues an SMS that is sent if the surrounding database transaction commits. */
export async function enqueueSms(
  connection: Connection,
  user: User,
  smsType: keyof typeof SMS_TEXTS,
  now: Date
): Promise<void> {
  if (user.isPhoneVerified && user.status !== 'deleted') {
    await insertOutboxTask(
      connection,
      {
        type: 'sendSms',
        recipient: user.phone,
        text: SMS_TEXTS[smsType][user.language],
        expiresAtMs: now.getTime() + SMS_LIFETIME_MS,
      },
      now
    );
  }
}
