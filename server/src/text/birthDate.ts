import { ApiError } from '../errors.js';
import { isCalendarDate, toJapanTime } from '../time.js';

const EARLIEST_BIRTH_DATE = '1900-01-01';

/** The Gregorian year before each era's first year. */
const ERA_BASE_YEARS: Record<string, number> = {
  大正: 1911,
  T: 1911,
  昭和: 1925,
  S: 1925,
  平成: 1988,
  H: 1988,
  令和: 2018,
  R: 2018,
};

const ERA_YEAR = /^(大正|昭和|平成|令和|[TSHR])\s*(\d{1,2})(?=\D)/;
const COMPACT_DATE = /^(\d{4})(\d{2})(\d{2})$/;
const SEPARATED_DATE = /^(\d{4})\D+(\d{1,2})\D+(\d{1,2})\s*日?\s*生?$/;

function replaceEraYear(text: string): string {
  return text
    .replace('元年', '1年')
    .replace(ERA_YEAR, (_match, era: string, eraYear: string) =>
      String(Number(ERA_BASE_YEARS[era]) + Number(eraYear))
    );
}

/** Accepts `19900105`, `1990/1/5`, `1990年1月5日` and `平成2年1月5日生`. Returns `YYYY-MM-DD`. */
export function parseBirthDate(
  typedDate: string,
  field: string,
  now: Date
): string {
  const text = replaceEraYear(typedDate.normalize('NFKC').trim().toUpperCase());
  const [, year = '', month = '', day = ''] =
    COMPACT_DATE.exec(text) ?? SEPARATED_DATE.exec(text) ?? [];
  const birthDate = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  const today = toJapanTime(now).format('YYYY-MM-DD');
  if (
    !isCalendarDate(birthDate) ||
    birthDate < EARLIEST_BIRTH_DATE ||
    birthDate > today
  ) {
    throw new ApiError(
      'INVALID_BIRTH_DATE',
      `${field} must be a year, month and day from ${EARLIEST_BIRTH_DATE} to ${today}`,
      { field }
    );
  }
  return birthDate;
}
