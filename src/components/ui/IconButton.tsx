import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, sizes, type ColorName } from '../../theme';
import type { IconComponent } from './icons';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconComponent;
  label: string;
  color?: ColorName;
  isDisabled?: boolean;
  isRepeatable?: boolean;
  onPress: () => void;
}

export function IconButton({
  icon: Icon,
  label,
  color = 'text',
  isDisabled,
  isRepeatable,
  onPress,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      style={styles.button}
      onPress={() => onPress()}
    >
      <Icon size={sizes.largeIcon} color={colors[color]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
