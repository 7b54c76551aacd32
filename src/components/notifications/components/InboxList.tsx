import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { queryKeys } from '../../../api/queryKeys';
import {
  usePagedQuery,
  type PageRequester,
} from '../../../hooks/usePagedQuery';
import { PagedList } from '../../common';
import { EmptyState, MailIllustration } from '../../ui';
import { useReadMark } from '../hooks/useReadMark';

const SOURCES = {
  events: { queryKey: queryKeys.inboxEvents, markName: 'eventId' },
  announcements: {
    queryKey: queryKeys.announcements,
    markName: 'announcementId',
  },
} as const;

export type InboxTab = keyof typeof SOURCES;

interface InboxListProps<Item> {
  tab: InboxTab;
  requestPage: PageRequester<Item>;
  renderItem: (item: Item) => ReactElement;
}

export function InboxList<Item extends { id: string; isUnread: boolean }>({
  tab,
  requestPage,
  renderItem,
}: InboxListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const query = usePagedQuery(SOURCES[tab].queryKey, requestPage);
  useReadMark(SOURCES[tab].markName, query.data);
  return (
    <PagedList
      query={query}
      emptyState={
        <EmptyState
          illustration={<MailIllustration />}
          title={t('inbox.emptyTitle')}
          description={t(`inbox.emptyDescriptions.${tab}`)}
        />
      }
      getKey={({ id }) => id}
      renderItem={renderItem}
    />
  );
}
