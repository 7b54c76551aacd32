import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';
import { colors, radii, spacing } from '../../../theme';
import { AppText, QrCodeIcon, TextButton } from '../../ui';

interface CodePlaceholderProps {
  message: string;
  onRetry?: () => void;
}

/** Has the size of the code card, so that the screen does not jump. */
export function CodePlaceholder({
  message,
  onRetry,
}: CodePlaceholderProps): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompactScreen();
  useAnnouncement(message);
  return (
    <View style={[styles.card, isCompact && styles.compactCard]}>
      <QrCodeIcon size={72} color={colors.border} />
      <AppText color="secondary" align="center">
        {message}
      </AppText>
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
