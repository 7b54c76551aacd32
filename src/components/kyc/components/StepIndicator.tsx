import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../../theme';

interface StepIndicatorProps {
  stepIndex: number;
  stepCount: number;
}

export function StepIndicator({
  stepIndex,
  stepCount,
}: StepIndicatorProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('kyc.progress', { stepNumber: stepIndex + 1, stepCount })}
      style={styles.track}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[styles.segment, index <= stepIndex && styles.reachedSegment]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.screen,
  },
  segment: {
    backgroundColor: colors.divider,
    borderRadius: radii.pill,
    flex: 1,
    height: 4,
  },
  reachedSegment: { backgroundColor: colors.accent },
});
