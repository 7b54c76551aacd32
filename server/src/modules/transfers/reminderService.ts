import type { Dependencies } from '../../dependencies.js';
import { createNotFoundError } from '../../errors.js';
import {
  assertTransferAmount,
  parseTransferMessage,
} from '../../text/transferFields.js';
import type { Schemas } from '../../types/api.js';
import { getUserAccount } from '../accounts/access.js';
import { saveReminder } from './reminderRepository.js';

export async function setReminder(
  { pool }: Dependencies,
  { userId, payeeId }: { userId: string; payeeId: string },
  input: Schemas['PayeeReminderInput']
): Promise<void> {
  const reminder = { ...input, message: parseTransferMessage(input.message) };
  assertTransferAmount(reminder.amountYen);
  await getUserAccount(pool, userId, reminder.accountId);
  if (!(await saveReminder(pool, { userId, payeeId }, reminder))) {
    throw createNotFoundError('Payee', payeeId);
  }
}
