import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';
import { useIsSlow } from '../../../hooks/useIsSlow';
import { colors, radii, spacing } from '../../../theme';
import { AppText, QrCodeIcon, TextButton } from '../../ui';

interface CodePlaceholderProps {
  message: string;
  isLoading?: boolean;
  onRetry?: () => void;
}

/** Has the size of the code card, so that the screen does not jump. */
export function CodePlaceholder({
  message,
  isLoading = false,
  onRetry,
}: CodePlaceholderProps): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompactScreen();
  const isSlow = useIsSlow(isLoading);
  useAnnouncement(isSlow ? t('common.slowConnection') : message);
  return (
    <View style={[styles.card, isCompact && styles.compactCard]}>
      <QrCodeIcon size={72} color={colors.border} />
      <AppText color="secondary" align="center">
        {message}
      </AppText>
      {isLoading && <ActivityIndicator aria-hidden color={colors.accent} />}
      {isSlow && (
        <AppText variant="label" color="warning" align="center">
          {t('common.slowConnection')}
        </AppText>
      )}
      {onRetry && <TextButton label={t('common.retry')} onPress={onRetry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    gap: spacing.lg,
    justifyContent: 'center',
    minHeight: 436,
    padding: spacing.md,
  },
  compactCard: { minHeight: 289 },
});
