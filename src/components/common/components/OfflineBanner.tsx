import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { colors, maxFontScales, sizes, spacing } from '../../../theme';
import { AppText, WifiOffIcon } from '../../ui';

interface OfflineBannerProps {
  /** Replaces the general text. */
  screenMessage: string | undefined;
}

export function OfflineBanner({
  screenMessage,
}: OfflineBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const isCompact = useIsCompactScreen();
  const message = useIsOnline()
    ? undefined
    : (screenMessage ?? t('common.offlineBanner'));
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View style={styles.banner}>
      <WifiOffIcon size={isCompact ? 16 : sizes.icon} color={colors.onFill} />
      <AppText
        role="alert"
        variant={isCompact ? 'captionBold' : 'labelBold'}
        color="onFill"
        maxFontSizeMultiplier={maxFontScales.compact}
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    backgroundColor: colors.warning,
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
    padding: spacing.sm,
  },
  message: { flexShrink: 1 },
});
