import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import { colors, radii, tones, type Tone } from '../../theme';
import type { IconComponent } from './icons';

interface StatusIconProps {
  icon: IconComponent;
  tone: Tone;
  isPulsing?: boolean;
}

/** A filled circle that springs into view, inside a ring that can pulse. */
export function StatusIcon({
  icon: Icon,
  tone,
  isPulsing,
}: StatusIconProps): ReactElement {
  const size = useIsCompactScreen() ? 80 : 128;
  const circleScale = useSharedValue(0.4);
  const ringScale = useSharedValue(1);
  const circleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: circleScale.get() }],
  }));
  const ringStyle = useAnimatedStyle(() => ({
    transform: [{ scale: ringScale.get() }],
  }));

  useEffect(() => {
    circleScale.set(withSpring(1, { duration: 400, dampingRatio: 0.6 }));
    ringScale.set(
      isPulsing ? withRepeat(withTiming(0.82, { duration: 900 }), -1, true) : 1
    );
  }, [circleScale, ringScale, isPulsing]);

  return (
    <View style={[styles.container, { height: size, width: size }]}>
      <Animated.View
        style={[
          styles.ring,
          { backgroundColor: tones[tone].background },
          ringStyle,
        ]}
      />
      <Animated.View
        style={[
          styles.circle,
          { backgroundColor: tones[tone].foreground },
          circleStyle,
        ]}
      >
        <Icon size={size * 0.4} strokeWidth={2.5} color={colors.onFill} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    alignSelf: 'center',
    justifyContent: 'center',
  },
  ring: {
    borderRadius: radii.pill,
    height: '100%',
    position: 'absolute',
    width: '100%',
  },
  circle: {
    alignItems: 'center',
    borderRadius: radii.pill,
    height: '72%',
    justifyContent: 'center',
    width: '72%',
  },
});
