import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  /** A link opens a page outside the app. */
  role?: 'button' | 'link';
  isDisabled?: boolean;
  onPress: () => void;
}

export function TextButton({
  label,
  role = 'button',
  isDisabled,
  onPress,
}: TextButtonProps): ReactElement {
  return (
    <Touchable
      role={role}
      disabled={isDisabled}
      style={styles.button}
      onPress={() => onPress()}
    >
      <AppText
        variant={role === 'link' ? 'caption' : 'labelBold'}
        color="accent"
        align="center"
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center' },
});
