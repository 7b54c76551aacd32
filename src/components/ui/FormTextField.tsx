import type { ReactElement } from 'react';
import { useField } from 'react-final-form';
import { View } from 'react-native';
import { useScrollIntoView } from '../../hooks/useScrollIntoView';
import { getVisibleError } from '../../utils/validation';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps extends Omit<TextFieldProps, 'value' | 'error'> {
  name: string;
}

/** A text field of the enclosing react-final-form. */
export function FormTextField({
  name,
  onChangeText,
  ...textFieldProps
}: FormTextFieldProps): ReactElement {
  const { viewRef, scrollIntoView } = useScrollIntoView();
  const { input, meta } = useField<string>(name, { beforeSubmit: revealError });

  /** The error may have been shown already, and scrolled away since. */
  function revealError(): void {
    if (meta.error) {
      scrollIntoView();
    }
  }

  function handleChangeText(text: string): void {
    input.onChange(text);
    onChangeText?.(text);
  }

  return (
    <View ref={viewRef}>
      <TextField
        {...textFieldProps}
        value={input.value}
        error={getVisibleError(meta)}
        onChangeText={handleChangeText}
      />
    </View>
  );
}
