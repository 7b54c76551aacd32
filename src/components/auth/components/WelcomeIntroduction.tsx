import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';
import { useSessionStore } from '../../../hooks/useRuntime';
import { maxFontScales, spacing } from '../../../theme';
import { AppText } from '../../ui';
import { WelcomeIllustration } from './WelcomeIllustration';

export function WelcomeIntroduction(): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompactScreen();
  const signOutReason = useSessionStore((state) => state.signOutReason);
  return (
    <View style={styles.introduction}>
      {/* The screen fits the illustration or `SignOutNotice`, not both. */}
      {!signOutReason && <WelcomeIllustration />}
      <AppText
        role="heading"
        variant={isCompact ? 'heading' : 'display'}
        align="center"
        maxFontSizeMultiplier={maxFontScales.compact}
      >
        {t('auth.tagline')}
      </AppText>
      {!isCompact && (
        <AppText variant="label" color="secondary" align="center">
          {t('auth.introduction')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, gap: spacing.sm, justifyContent: 'center' },
});
