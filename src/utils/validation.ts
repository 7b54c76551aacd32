import type { FieldRenderProps } from 'react-final-form';
import { string, ValidationError, type Schema, type StringSchema } from 'yup';
import { countCharacters } from './text';

export type FieldErrors = Record<string, string>;

/** Adapts a yup schema to react-final-form's `validate`. */
export function validateValues(schema: Schema, values: object): FieldErrors {
  try {
    schema.validateSync(values, { abortEarly: false });
    return {};
  } catch (error) {
    if (!ValidationError.isError(error)) {
      throw error;
    }
    return Object.fromEntries(
      error.inner.map(({ path, message }) => [path, message])
    );
  }
}

export function createRequiredSchema(message: string): StringSchema<string> {
  return string().trim().required(message);
}

/** Unlike yup's `max`, it counts code points. */
export function createMaxLengthSchema(
  maxLength: number,
  message: string
): StringSchema {
  return string()
    .trim()
    .test(
      'maxLength',
      message,
      (text = '') => countCharacters(text) <= maxLength
    );
}

/** Shows a validation error once the field has a value or has been part of a failed submit, and a server error until the next edit. */
export function getVisibleError(
  meta: FieldRenderProps['meta']
): string | undefined {
  if (meta.error && (meta.dirty || meta.touched)) {
    return meta.error;
  }
  return meta.dirtySinceLastSubmit ? undefined : meta.submitError;
}
