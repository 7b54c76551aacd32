import { loadPage } from '../../db/paging.js';
import type { Dependencies } from '../../dependencies.js';
import type { ResponseBody, Schemas } from '../../types/api.js';
import type { Session } from '../auth/sessionRepository.js';
import { runWithSessionUser } from '../auth/sessionService.js';
import { listOpenPinResets } from '../disputes/objectionRepository.js';
import {
  getLatestEventId,
  listInboxEvents,
  listUnreadEventIds,
} from '../events/repository.js';
import { serializeEvents } from '../push/service.js';
import {
  getLatestAnnouncementId,
  listUnreadAnnouncementIds,
} from './announcementRepository.js';
import { advanceReadMarks, getReadMarks } from './repository.js';

export async function getAlerts(
  { pool, clock }: Dependencies,
  session: Session
): Promise<Schemas['Alerts']> {
  const { userId } = session;
  const marks = await getReadMarks(pool, userId);
  const eventIds = await listUnreadEventIds(pool, userId, marks.eventId);
  const announcementIds = await listUnreadAnnouncementIds(
    pool,
    userId,
    marks.announcementId
  );
  const [reset] = await listOpenPinResets(pool, session, clock.now());
  return {
    unreadEventCount: eventIds.length,
    unreadAnnouncementCount: announcementIds.length,
    pinResetRequest: reset && {
      status: reset.status,
      submittedAt: reset.submittedAt.toISOString(),
    },
  };
}

export async function getEventPage(
  dependencies: Dependencies,
  userId: string,
  cursor: string | undefined
): Promise<ResponseBody<'listInboxEvents'>> {
  const { pool } = dependencies;
  const { items, nextCursor } = await loadPage({ cursor }, (page) =>
    listInboxEvents(pool, userId, page)
  );
  const marks = await getReadMarks(pool, userId);
  const unreadIds = await listUnreadEventIds(pool, userId, marks.eventId);
  const events = await serializeEvents(dependencies, items);
  return {
    items: events.map((event) => ({
      id: event.id,
      isUnread: unreadIds.includes(event.id),
      event,
    })),
    nextCursor,
  };
}

/** A mark stops at the latest id, because a higher one would mark future items as read. */
export function markAsRead(
  dependencies: Dependencies,
  session: Session,
  { eventId = '0', announcementId = '0' }: Schemas['ReadMarks']
): Promise<void> {
  return runWithSessionUser(dependencies, session, async (connection, user) => {
    const latestEventId = await getLatestEventId(connection, user.id);
    const latestAnnouncementId = await getLatestAnnouncementId(connection);
    await advanceReadMarks(connection, user.id, {
      eventId: Math.min(Number(eventId), latestEventId),
      announcementId: Math.min(Number(announcementId), latestAnnouncementId),
    });
  });
}
