import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { FieldFrame } from './FieldFrame';
import { ChevronDownIcon } from './icons';
import { Touchable } from './Touchable';

interface SelectFieldProps {
  label: string;
  value: string | undefined;
  placeholder: string;
  error?: string;
  isDisabled?: boolean;
  onPress: () => void;
}

export function SelectField({
  label,
  value,
  placeholder,
  error,
  isDisabled,
  onPress,
}: SelectFieldProps): ReactElement {
  const text = value ?? placeholder;
  return (
    <FieldFrame label={label} error={error}>
      <Touchable
        aria-label={`${label}: ${text}`}
        disabled={isDisabled}
        style={styles.button}
        onPress={onPress}
      >
        <AppText color={value ? 'text' : 'muted'}>{text}</AppText>
        <ChevronDownIcon size={sizes.icon} color={colors.muted} />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: spacing.md,
  },
});
