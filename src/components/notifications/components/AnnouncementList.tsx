import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { queryKeys } from '../../../api/queryKeys';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { usePreferences, useRuntime } from '../../../hooks/useRuntime';
import { spacing } from '../../../theme';
import { formatRelativeTime } from '../../../utils/formatDates';
import { PagedList } from '../../common';
import { AppText, Badge, EmptyState, MailIllustration } from '../../ui';
import { useReadMark } from '../hooks/useReadMark';

export function AnnouncementList(): ReactElement {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const { language } = usePreferences();
  const query = usePagedQuery(queryKeys.announcements, (cursor) =>
    api.GET('/inbox/announcements', { params: { query: { cursor } } })
  );
  useReadMark('announcementId', query.data);
  return (
    <PagedList
      query={query}
      emptyState={
        <EmptyState
          illustration={<MailIllustration />}
          title={t('inbox.emptyTitle')}
          description={t('inbox.emptyDescriptions.announcements')}
        />
      }
      getKey={({ id }) => id}
      renderItem={({ title, body, publishedAt, isUnread }) => (
        <View style={styles.announcement}>
          <View style={styles.header}>
            <AppText variant="caption" color="muted">
              {formatRelativeTime(t, publishedAt)}
            </AppText>
            {isUnread && <Badge tone="accent" label={t('inbox.unread')} />}
          </View>
          <AppText role="heading" variant="bodyBold">
            {title[language]}
          </AppText>
          <AppText selectable variant="label" color="secondary">
            {body[language]}
          </AppText>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  announcement: { gap: spacing.xs, paddingVertical: spacing.lg },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
});
