import type { TFunction } from 'i18next';
import { string, type StringSchema } from 'yup';
import { LIMITS } from '../../../api/limits';
import { createMaxLengthSchema } from '../../../utils/validation';

/** Currency signs, separators, and the invisible characters of pasted text. */
const AMOUNT_NOISE_PATTERN = /[¥円,\s\p{Default_Ignorable_Code_Point}]/gu;

/** Reads an amount as people type or paste it, such as `３，１００円`. Returns undefined unless it is a positive integer. */
export function parseYen(text = ''): number | undefined {
  const digits = text.normalize('NFKC').replace(AMOUNT_NOISE_PATTERN, '');
  return /^0*[1-9]\d{0,11}$/.test(digits) ? Number(digits) : undefined;
}

/** Validates the text of an amount field, which may be empty. */
export function createAmountSchema(
  t: TFunction,
  isInRange: (amountYen: number) => boolean,
  outOfRangeMessage: string
): StringSchema {
  return string()
    .trim()
    .test('amount', outOfRangeMessage, (text, { createError }) => {
      const amountYen = parseYen(text);
      return amountYen === undefined
        ? !text || createError({ message: t('transfers.invalidAmount') })
        : isInRange(amountYen);
    });
}

export function createTransferAmountSchema(t: TFunction): StringSchema {
  return createAmountSchema(
    t,
    (amountYen) => amountYen <= LIMITS.maxTransferYen,
    t('errors.TRANSFER_LIMIT_EXCEEDED')
  );
}

export function createMessageSchema(t: TFunction): StringSchema {
  return createMaxLengthSchema(
    LIMITS.maxMessageLength,
    t('errors.TEXT_TOO_LONG')
  );
}
