import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePreferences } from '../../../hooks/useRuntime';
import { spacing } from '../../../theme';
import type { Schemas } from '../../../types/api';
import { formatRelativeTime } from '../../../utils/formatDates';
import { AppText, Badge } from '../../ui';

interface AnnouncementItemProps {
  announcement: Schemas['Announcement'];
}

export function AnnouncementItem({
  announcement: { title, body, publishedAt, isUnread },
}: AnnouncementItemProps): ReactElement {
  const { t } = useTranslation();
  const { language } = usePreferences();
  return (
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
