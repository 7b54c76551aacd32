import type { Router } from 'express';
import type { Dependencies } from '../../dependencies.js';
import { createNotFoundError } from '../../errors.js';
import {
  toSinglePage,
  type ApiRequest,
  type ApiResponse,
} from '../../http/operation.js';
import {
  assertTransferAmount,
  parseTransferMessage,
} from '../../text/transferFields.js';
import { getUserAccount } from '../accounts/access.js';
import { getSession } from '../auth/requestSession.js';
import {
  deleteReminder,
  listReminders,
  saveReminder,
} from './reminderRepository.js';

export function addReminderRoutes(
  router: Router,
  { pool }: Dependencies
): void {
  router.get(
    '/payee-reminders',
    async (request, response: ApiResponse<'listPayeeReminders'>) => {
      const { userId } = getSession(request);
      response.json(toSinglePage(await listReminders(pool, userId)));
    }
  );

  router.put(
    '/payees/:id/reminder',
    async (
      request: ApiRequest<'setPayeeReminder'>,
      response: ApiResponse<'setPayeeReminder'>
    ) => {
      const { userId } = getSession(request);
      const payeeId = request.params.id;
      const reminder = {
        ...request.body,
        message: parseTransferMessage(request.body.message),
      };
      assertTransferAmount(reminder.amountYen);
      await getUserAccount(pool, userId, reminder.accountId);
      if (!(await saveReminder(pool, { userId, payeeId }, reminder))) {
        throw createNotFoundError('Payee', payeeId);
      }
      response.json(toSinglePage(await listReminders(pool, userId)));
    }
  );

  router.delete(
    '/payees/:id/reminder',
    async (
      request: ApiRequest<'deletePayeeReminder'>,
      response: ApiResponse<'deletePayeeReminder'>
    ) => {
      const { userId } = getSession(request);
      await deleteReminder(pool, userId, request.params.id);
      response.json(toSinglePage(await listReminders(pool, userId)));
    }
  );
}
