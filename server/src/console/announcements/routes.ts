import type { Router } from 'express';
import type { Dependencies } from '../../dependencies.js';
import {
  deleteAnnouncement,
  listAnnouncements,
} from '../../modules/inbox/announcementRepository.js';
import { publishAnnouncement } from '../../modules/inbox/announcementService.js';
import { getText, toFieldErrors } from '../../sites/input.js';
import { loadRequestedPage } from '../../sites/paging.js';
import { renderPage } from '../../sites/rendering.js';
import { runAuditedAction } from '../audit/service.js';
import { getActor } from '../authentication.js';
import { redirectWithFlash } from '../flash.js';

export function addAnnouncementRoutes(
  router: Router,
  dependencies: Dependencies
): void {
  const { pool } = dependencies;

  router.get('/announcements', async (request, response) => {
    const page = await loadRequestedPage(request, (pageRequest) =>
      listAnnouncements(pool, pageRequest)
    );
    renderPage(response, 'announcements', { page });
  });

  router.get('/announcements/new', (_request, response) => {
    renderPage(response, 'newAnnouncement', { input: {}, fieldErrors: {} });
  });

  router.post('/announcements/new', async (request, response) => {
    const input = {
      titleJa: getText(request.body, 'titleJa'),
      bodyJa: getText(request.body, 'bodyJa'),
      titleEn: getText(request.body, 'titleEn'),
      bodyEn: getText(request.body, 'bodyEn'),
    };
    try {
      await runAuditedAction(dependencies, getActor(request), {
        action: 'publishAnnouncement',
        // The announcement has no id until it is stored.
        targetId: '',
        detail: input.titleJa,
        execute: () => publishAnnouncement(dependencies, input),
      });
      redirectWithFlash(response, '/announcements', 'announcementPublished');
    } catch (error) {
      const fieldErrors = toFieldErrors(error);
      renderPage(response.status(400), 'newAnnouncement', {
        input,
        fieldErrors,
      });
    }
  });

  router.post('/announcements/:id/withdraw', async (request, response) => {
    const { id } = request.params;
    const isDeleted = await runAuditedAction(dependencies, getActor(request), {
      action: 'withdrawAnnouncement',
      targetId: id,
      execute: () => deleteAnnouncement(pool, id),
    });
    redirectWithFlash(
      response,
      '/announcements',
      isDeleted ? 'announcementWithdrawn' : 'unchanged'
    );
  });
}
