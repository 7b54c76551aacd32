import type { Router } from 'express';
import { loadPage } from '../../db/paging.js';
import type { Dependencies } from '../../dependencies.js';
import type { ApiRequest, ApiResponse } from '../../http/operation.js';
import type { Schemas } from '../../types/api.js';
import { listActivities, type Activity } from '../activities/repository.js';
import { getSession } from './requestSession.js';
import type { Session } from './sessionRepository.js';

function serializeActivity(
  { id, createdAt, details: { deviceId, ...details } }: Activity,
  session: Session
): Schemas['Activity'] {
  return {
    ...details,
    id,
    createdAt: createdAt.toISOString(),
    isCurrentDevice: deviceId ? deviceId === session.deviceId : undefined,
  };
}

export function addActivityRoutes(
  router: Router,
  { pool }: Dependencies
): void {
  router.get(
    '/me/activities',
    async (
      request: ApiRequest<'listActivities'>,
      response: ApiResponse<'listActivities'>
    ) => {
      const session = getSession(request);
      const { items, nextCursor } = await loadPage(request.query, (page) =>
        listActivities(pool, session.userId, page)
      );
      response.json({
        items: items.map((activity) => serializeActivity(activity, session)),
        nextCursor,
      });
    }
  );
}
