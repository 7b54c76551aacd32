import { useEffect, type ReactElement } from 'react';
import { StyleSheet, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { colors, radii } from '../../theme';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  borderRadius?: number;
}

export function Skeleton({
  height,
  width = '100%',
  borderRadius = radii.badge,
}: SkeletonProps): ReactElement {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)),
    [opacity]
  );
  return (
    <Animated.View
      style={[styles.block, { height, width, borderRadius }, pulseStyle]}
    />
  );
}

const styles = StyleSheet.create({
  block: { backgroundColor: colors.divider },
});
