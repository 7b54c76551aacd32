import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, type ColorName } from '../../theme';

interface ProgressBarProps {
  /** From 0 to 1. A larger value fills the bar. */
  fraction: number;
  color?: ColorName;
}

/** Hidden from screen readers: the text beside it must give the same figures. */
export function ProgressBar({
  fraction,
  color = 'accent',
}: ProgressBarProps): ReactElement {
  return (
    <View aria-hidden style={styles.track}>
      <View
        style={[
          styles.fill,
          {
            backgroundColor: colors[color],
            width: `${Math.min(fraction, 1) * 100}%`,
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    backgroundColor: colors.border,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  fill: { borderRadius: radii.pill, height: 8 },
});
