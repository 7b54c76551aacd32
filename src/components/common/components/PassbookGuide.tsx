import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, maxFontScales, radii, spacing } from '../../../theme';
import { AppText } from '../../ui';

/** As printed, so they are Japanese in every language. */
const SAMPLE_PARTS = [
  { label: '記号', digits: '12340' },
  { digits: '2' },
  { label: '番号', digits: '12345671' },
];

/** Shows where a Japan Post Bank passbook or cash card has its two numbers. */
export function PassbookGuide(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.guide}>
      <View aria-hidden style={styles.sample}>
        {SAMPLE_PARTS.map(({ label, digits }) => (
          <View
            key={digits}
            style={[styles.part, Boolean(label) && styles.markedPart]}
          >
            <AppText
              variant="captionBold"
              color="mint"
              maxFontSizeMultiplier={maxFontScales.fixed}
            >
              {label}
            </AppText>
            <AppText
              variant="number"
              color={label ? 'text' : 'muted'}
              maxFontSizeMultiplier={maxFontScales.fixed}
              style={!label && styles.omittedDigit}
            >
              {digits}
            </AppText>
          </View>
        ))}
      </View>
      <AppText variant="caption" color="secondary" align="center">
        {t('bank.passbookGuide')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  guide: {
    backgroundColor: colors.surface,
    borderRadius: radii.control,
    gap: spacing.sm,
    padding: spacing.md,
  },
  sample: {
    alignItems: 'flex-end',
    flexDirection: 'row',
    justifyContent: 'center',
  },
  part: {
    borderColor: colors.surface,
    borderRadius: radii.badge,
    borderWidth: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  markedPart: { borderColor: colors.mint },
  omittedDigit: { textDecorationLine: 'line-through' },
});
