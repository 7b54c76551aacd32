import type { TFunction } from 'i18next';
import { object } from 'yup';
import { LIMITS } from '../../../api/limits';
import type { Schemas } from '../../../types/api';
import { formatYen } from '../../../utils/formatNumbers';
import { validateValues, type FieldErrors } from '../../../utils/validation';
import {
  createAmountSchema,
  createMessageSchema,
  parseYen,
} from '../../common';
import { getShareYen } from './splits';

export interface SplitValues {
  total?: string;
  participantCount: number;
  message?: string;
}

export function toSplitInput({
  total,
  participantCount,
}: SplitValues): Schemas['SplitInput'] {
  return { totalYen: parseYen(total) ?? 0, participantCount };
}

export function validateSplit(t: TFunction, values: SplitValues): FieldErrors {
  const shareYen = getShareYen(toSplitInput(values));
  const schema = object({
    total: createAmountSchema(
      t,
      () => shareYen >= 1 && shareYen <= LIMITS.maxTransferYen,
      t('splits.shareOutOfRange', { limit: formatYen(LIMITS.maxTransferYen) })
    ).required(t('errors.FIELD_REQUIRED')),
    message: createMessageSchema(t),
  });
  return validateValues(schema, values);
}
