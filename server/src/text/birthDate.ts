import { ApiError } from '../errors.js';
import { formatJapanDate } from '../time.js';
import { parseEraDate, parseTypedDate } from './date.js';

const EARLIEST_BIRTH_DATE = '1900-01-01';

/** Returns `YYYY-MM-DD`. */
export function parseBirthDate(
  typedDate: string,
  field: string,
  now: Date
): string {
  const eraDate = parseEraDate(typedDate);
  if (eraDate && !eraDate.gregorianText) {
    const { eraYear } = eraDate;
    throw new ApiError(
      'INVALID_BIRTH_DATE',
      `${field} has the year ${eraYear}, which does not exist`,
      { field, eraYear }
    );
  }

  const birthDate = parseTypedDate(typedDate);
  const today = formatJapanDate(now);
  if (!birthDate || birthDate < EARLIEST_BIRTH_DATE || birthDate > today) {
    throw new ApiError(
      'INVALID_BIRTH_DATE',
      `${field} must be a year, month and day from ${EARLIEST_BIRTH_DATE} to ${today}`,
      { field }
    );
  }
  return birthDate;
}
