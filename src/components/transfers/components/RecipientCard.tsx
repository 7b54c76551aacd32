import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { colors, radii, sizes, spacing } from '../../../theme';
import { AppText, CircleCheckIcon } from '../../ui';
import {
  NameChangeNotice,
  type NameChangeNoticeProps,
} from './NameChangeNotice';

export function RecipientCard({
  name,
  previousName,
}: NameChangeNoticeProps): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(`${t('transfers.recipientName')} ${name}`);
  return (
    <>
      <View style={styles.card}>
        <CircleCheckIcon size={sizes.largeIcon} color={colors.accent} />
        <View style={styles.texts}>
          <AppText variant="caption" color="muted">
            {t('transfers.recipientName')}
          </AppText>
          <AppText variant="heading">{name}</AppText>
        </View>
      </View>
      <NameChangeNotice name={name} previousName={previousName} />
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    backgroundColor: colors.accentSurface,
    borderColor: colors.accent,
    borderRadius: radii.card,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.lg,
  },
  texts: { flex: 1 },
});
