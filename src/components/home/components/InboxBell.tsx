import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAlerts } from '../../../hooks/useAlerts';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { colors, radii, spacing } from '../../../theme';
import { BellIcon, IconButton } from '../../ui';

export function InboxBell(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const alerts = useAlerts().data;
  const hasUnread =
    alerts !== undefined &&
    alerts.unreadEventCount + alerts.unreadAnnouncementCount > 0;
  return (
    <View style={styles.bell}>
      <IconButton
        icon={BellIcon}
        label={hasUnread ? t('inbox.bellWithUnread') : t('inbox.title')}
        onPress={() => navigation.navigate('Inbox')}
      />
      {hasUnread && <View style={styles.unreadMark} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bell: { marginRight: -spacing.sm },
  unreadMark: {
    backgroundColor: colors.danger,
    borderColor: colors.background,
    borderRadius: radii.pill,
    borderWidth: 2,
    height: 14,
    pointerEvents: 'none',
    position: 'absolute',
    right: spacing.sm,
    top: spacing.sm,
    width: 14,
  },
});
