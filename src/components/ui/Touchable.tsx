import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { opacities, sizes } from '../../theme';
import { acceptTap } from './DoubleTapGuard';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** Takes quick taps in succession, as a key or a stepper does. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A button with the minimum touch target, a pressed state and a disabled state. It ignores the second tap of a double tap. */
export function Touchable({
  isRepeatable,
  style,
  disabled,
  onPress,
  ...pressableProps
}: TouchableProps): ReactElement {
  function handlePress(event: GestureResponderEvent): void {
    if (acceptTap(event, isRepeatable)) {
      onPress?.(event);
    }
  }

  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      onPress={handlePress}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
