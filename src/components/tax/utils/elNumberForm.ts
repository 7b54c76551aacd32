import type { TFunction } from 'i18next';
import { object } from 'yup';
import type { ElNumber } from '../../../types/api';
import {
  createRequiredSchema,
  validateValues,
  type FieldErrors,
} from '../../../utils/validation';

/** In the order in which a slip prints them. */
export const EL_NUMBER_FIELDS: (keyof ElNumber)[] = [
  'institutionCode',
  'paymentNumber',
  'confirmationNumber',
  'taxItemNumber',
];

/** The payment number may itself be written in groups. */
const EL_NUMBER_PATTERN = /^\D*(\d{5})\D+(\d.*?)\D+(\d{1,6})\D+(\d{3})\D*$/s;

/** Returns the four parts if `text` is a whole eL number. */
export function splitElNumber(text: string): string[] | undefined {
  return EL_NUMBER_PATTERN.exec(text.normalize('NFKC'))?.slice(1);
}

export function validateElNumber(t: TFunction, values: ElNumber): FieldErrors {
  const fieldSchema = createRequiredSchema(t('errors.FIELD_REQUIRED'));
  const schema = object(
    Object.fromEntries(EL_NUMBER_FIELDS.map((name) => [name, fieldSchema]))
  );
  return validateValues(schema, values);
}
