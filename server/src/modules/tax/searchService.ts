import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import { normalizeDigits } from '../../text/digits.js';
import type { Schemas } from '../../types/api.js';
import type { GatewaySchemas } from '../../types/gateway.js';
import { assertKycApproved } from '../kyc/service.js';
import { getUser } from '../users/repository.js';
import { ELQR_FIELDS } from './elqr.js';
import { readPrintedFields } from './service.js';

type ElNumber = GatewaySchemas['ElNumber'];

/** The other digits of a part are leading zeros, which a slip may not print. */
const MIN_DIGIT_COUNTS: Record<keyof ElNumber, number> = {
  institutionCode: 5,
  paymentNumber: 1,
  confirmationNumber: 1,
  taxItemNumber: 3,
};

function parseElNumber(typedNumber: ElNumber): ElNumber {
  function parsePart(field: keyof ElNumber): string {
    const digits = normalizeDigits(typedNumber[field]);
    const minCount = MIN_DIGIT_COUNTS[field];
    const { width } = ELQR_FIELDS[field];
    if (
      /\D/.test(digits) ||
      digits.length < minCount ||
      digits.length > width
    ) {
      throw new ApiError(
        'INVALID_EL_NUMBER',
        `${field} must be ${minCount} to ${width} digits`,
        { field }
      );
    }
    return digits.padStart(width, '0');
  }

  return {
    institutionCode: parsePart('institutionCode'),
    paymentNumber: parsePart('paymentNumber'),
    confirmationNumber: parsePart('confirmationNumber'),
    taxItemNumber: parsePart('taxItemNumber'),
  };
}

/** Searches need an approved identity and are rate limited, because a guessed number discloses a stranger's tax. */
export async function searchSlips(
  { pool, gateways, rateLimiters }: Dependencies,
  userId: string,
  typedNumber: ElNumber
): Promise<Schemas['TaxSlipMatch'][]> {
  assertKycApproved(await getUser(pool, userId));
  const elNumber = parseElNumber(typedNumber);
  await rateLimiters.taxSlipSearchesPerUser.countUse(userId);
  const { qrPayloads } = await gateways.tax.searchSlips(elNumber);
  if (qrPayloads.length === 0) {
    throw new ApiError('TAX_SLIP_NOT_FOUND', 'No slip has the eL number');
  }
  return qrPayloads
    .map((qrPayload) => ({ ...readPrintedFields(qrPayload), qrPayload }))
    .sort((left, right) => left.dueDate.localeCompare(right.dueDate));
}
