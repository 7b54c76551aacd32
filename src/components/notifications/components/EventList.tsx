import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { queryKeys } from '../../../api/queryKeys';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { useRuntime } from '../../../hooks/useRuntime';
import { PagedList } from '../../common';
import { EmptyState, MailIllustration } from '../../ui';
import { useReadMark } from '../hooks/useReadMark';
import { EventItem } from './EventItem';

export function EventList(): ReactElement {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const query = usePagedQuery(queryKeys.inboxEvents, (cursor) =>
    api.GET('/inbox/events', { params: { query: { cursor } } })
  );
  useReadMark('eventId', query.data);
  return (
    <PagedList
      query={query}
      emptyState={
        <EmptyState
          illustration={<MailIllustration />}
          title={t('inbox.emptyTitle')}
          description={t('inbox.emptyDescriptions.events')}
        />
      }
      getKey={({ id }) => id}
      renderItem={(item) => <EventItem item={item} />}
    />
  );
}
