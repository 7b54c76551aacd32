import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';
import { colors, maxFontScales, radii, spacing } from '../../../theme';
import { AppText } from '../../ui';

const CORNERS_PATH =
  'M1 22V11A10 10 0 0 1 11 1H22M78 1H89A10 10 0 0 1 99 11V22M99 78V89A10 10 0 0 1 89 99H78M22 99H11A10 10 0 0 1 1 89V78';

interface ScanFrameProps {
  instruction: string | undefined;
  isBusy: boolean;
}

export function ScanFrame({
  instruction,
  isBusy,
}: ScanFrameProps): ReactElement {
  const size = useIsCompactScreen() ? 180 : 260;
  return (
    <View style={styles.container}>
      <View style={[styles.frame, { height: size, width: size }]}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          <Path
            d={CORNERS_PATH}
            fill="none"
            stroke={colors.accent}
            strokeWidth={2}
            strokeLinecap="round"
          />
        </Svg>
        {isBusy && (
          <ActivityIndicator
            aria-hidden
            size="large"
            color={colors.accent}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      {instruction !== undefined && (
        <View style={styles.instruction}>
          <AppText align="center" maxFontSizeMultiplier={maxFontScales.fixed}>
            {instruction}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    flex: 1,
    gap: spacing.screen,
    justifyContent: 'center',
    overflow: 'hidden',
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
    pointerEvents: 'none',
  },
  frame: { flexShrink: 1 },
  instruction: {
    backgroundColor: colors.backdrop,
    borderRadius: radii.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
