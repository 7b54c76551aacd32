import type { Router } from 'express';
import type { Dependencies } from '../../dependencies.js';
import type { ApiRequest, ApiResponse } from '../../http/operation.js';
import { getSession } from '../auth/requestSession.js';
import { objectToPinResets } from '../disputes/objectionService.js';
import { getAnnouncementPage } from './announcementService.js';
import { getAlerts, getEventPage, markAsRead } from './service.js';

export function addInboxRoutes(
  router: Router,
  dependencies: Dependencies
): void {
  router.get(
    '/me/alerts',
    async (request, response: ApiResponse<'getAlerts'>) => {
      response.json(await getAlerts(dependencies, getSession(request)));
    }
  );

  router.post(
    '/me/pin-reset-objections',
    async (request, response: ApiResponse<'objectToPinReset'>) => {
      const session = getSession(request);
      await objectToPinResets(dependencies, session);
      response.json(await getAlerts(dependencies, session));
    }
  );

  router.get(
    '/inbox/events',
    async (
      request: ApiRequest<'listInboxEvents'>,
      response: ApiResponse<'listInboxEvents'>
    ) => {
      const { userId } = getSession(request);
      response.json(
        await getEventPage(dependencies, userId, request.query.cursor)
      );
    }
  );

  router.get(
    '/inbox/announcements',
    async (
      request: ApiRequest<'listAnnouncements'>,
      response: ApiResponse<'listAnnouncements'>
    ) => {
      const { userId } = getSession(request);
      response.json(
        await getAnnouncementPage(dependencies, userId, request.query.cursor)
      );
    }
  );

  router.put(
    '/inbox/read-marks',
    async (
      request: ApiRequest<'updateReadMarks'>,
      response: ApiResponse<'updateReadMarks'>
    ) => {
      const session = getSession(request);
      await markAsRead(dependencies, session, request.body);
      response.json(await getAlerts(dependencies, session));
    }
  );
}
