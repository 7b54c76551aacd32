import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { spacing } from '../../../theme';
import { Button } from '../../ui';

interface ButtonRowProps {
  buttons: ComponentProps<typeof Button>[];
}

/** Secondary buttons side by side. With large text they stack. */
export function ButtonRow({ buttons }: ButtonRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.buttons, !isLargeText && styles.row]}>
      {buttons.map((button) => (
        <Button
          key={button.label}
          variant="secondary"
          style={!isLargeText && styles.button}
          {...button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  button: { flex: 1 },
});
