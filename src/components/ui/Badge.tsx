import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { maxFontScales, radii, spacing, tones, type Tone } from '../../theme';
import { AppText } from './AppText';

interface BadgeProps {
  label: string;
  tone: Tone;
}

export function Badge({ label, tone }: BadgeProps): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].background }]}>
      <AppText
        variant="tagBold"
        color={tone}
        maxFontSizeMultiplier={maxFontScales.compact}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    borderRadius: radii.badge,
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
  },
});
