import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';
import { maxFontScales, spacing } from '../../../theme';
import { TYPE_ICONS } from '../../common';
import { AppText, IconTile, Logo } from '../../ui';

const FEATURE_TYPES = ['payment', 'transfer', 'taxPayment'] as const;

export function WelcomeIntroduction(): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompactScreen();
  return (
    <View style={isCompact ? styles.compact : styles.regular}>
      <View style={[styles.brand, isCompact && styles.compactBrand]}>
        <Logo size={isCompact ? 56 : 72} />
        <AppText
          role="heading"
          variant={isCompact ? 'title' : 'display'}
          maxFontSizeMultiplier={maxFontScales.compact}
        >
          {t('auth.tagline')}
        </AppText>
      </View>
      <View style={styles.features}>
        {FEATURE_TYPES.map((type) => (
          <View key={type} style={styles.feature}>
            <IconTile icon={TYPE_ICONS[type]} size={isCompact ? 32 : 40} />
            <AppText variant={isCompact ? 'label' : 'body'} color="secondary">
              {t(`auth.features.${type}`)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  regular: { gap: spacing.screen, paddingTop: 56 },
  compact: { gap: spacing.lg, paddingTop: spacing.md },
  brand: { gap: spacing.screen },
  compactBrand: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  features: { gap: spacing.md },
  feature: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
});
