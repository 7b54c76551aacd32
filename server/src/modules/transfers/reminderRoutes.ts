import type { Router } from 'express';
import type { Dependencies } from '../../dependencies.js';
import {
  toSinglePage,
  type ApiRequest,
  type ApiResponse,
} from '../../http/operation.js';
import { getSession } from '../auth/requestSession.js';
import { deleteReminder, listReminders } from './reminderRepository.js';
import { setReminder } from './reminderService.js';

export function addReminderRoutes(
  router: Router,
  dependencies: Dependencies
): void {
  const { pool } = dependencies;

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
      await setReminder(
        dependencies,
        { userId, payeeId: request.params.id },
        request.body
      );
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
