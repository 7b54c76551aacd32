import { loadPage } from '../../db/paging.js';
import type { Dependencies } from '../../dependencies.js';
import { parseRequiredText } from '../../text/freeText.js';
import { parseRequiredParagraphs } from '../../text/paragraphs.js';
import type { ResponseBody } from '../../types/api.js';
import {
  insertAnnouncement,
  listAnnouncements,
  listUnreadAnnouncementIds,
  type AnnouncementTexts,
} from './announcementRepository.js';
import { getReadMarks } from './repository.js';

const MAX_TITLE_LENGTH = 100;
const MAX_BODY_LENGTH = 1000;

/** Returns the texts as they are stored. */
export async function publishAnnouncement(
  { pool, clock }: Dependencies,
  typed: AnnouncementTexts
): Promise<AnnouncementTexts> {
  const texts = {
    titleJa: parseRequiredText(typed.titleJa, 'titleJa', MAX_TITLE_LENGTH),
    bodyJa: parseRequiredParagraphs(typed.bodyJa, 'bodyJa', MAX_BODY_LENGTH),
    titleEn: parseRequiredText(typed.titleEn, 'titleEn', MAX_TITLE_LENGTH),
    bodyEn: parseRequiredParagraphs(typed.bodyEn, 'bodyEn', MAX_BODY_LENGTH),
  };
  await insertAnnouncement(pool, texts, clock.now());
  return texts;
}

export async function getAnnouncementPage(
  { pool }: Dependencies,
  userId: string,
  cursor: string | undefined
): Promise<ResponseBody<'listAnnouncements'>> {
  const { items, nextCursor } = await loadPage({ cursor, limit: 10 }, (page) =>
    listAnnouncements(pool, page)
  );
  const marks = await getReadMarks(pool, userId);
  const unreadIds = await listUnreadAnnouncementIds(
    pool,
    userId,
    marks.announcementId
  );
  return {
    items: items.map((announcement) => ({
      id: announcement.id,
      isUnread: unreadIds.includes(announcement.id),
      title: { ja: announcement.titleJa, en: announcement.titleEn },
      body: { ja: announcement.bodyJa, en: announcement.bodyEn },
      publishedAt: announcement.createdAt.toISOString(),
    })),
    nextCursor,
  };
}
