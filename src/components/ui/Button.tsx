import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import { colors, radii, sizes, spacing, type ColorName } from '../../theme';
import { AppText } from './AppText';
import type { IconComponent } from './icons';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'accent', label: 'onFill', icon: 'onFill' },
  secondary: { background: 'surface', label: 'text', icon: 'accent' },
  onSheet: { background: 'divider', label: 'text', icon: 'accent' },
  destructive: { background: 'danger', label: 'onFill', icon: 'onFill' },
} satisfies Record<string, Record<string, ColorName>>;

interface ButtonProps {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconComponent;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

export function Button({
  label,
  variant = 'primary',
  icon: Icon,
  isDisabled,
  isLoading,
  style,
  onPress,
}: ButtonProps): ReactElement {
  const palette = VARIANTS[variant];
  const isCompact = useIsCompactScreen();
  const minHeight = isCompact ? sizes.compactControl : sizes.control;
  return (
    <Touchable
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={[
        styles.button,
        { backgroundColor: colors[palette.background], minHeight },
        style,
      ]}
      onPress={() => onPress()}
    >
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[palette.icon]} />
      )}
      {Icon && !isLoading && (
        <Icon size={sizes.icon} color={colors[palette.icon]} />
      )}
      <AppText
        variant={Icon || isCompact ? 'bodyBold' : 'heading'}
        color={palette.label}
        align="center"
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radii.control,
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
    padding: spacing.sm,
  },
});
