import { isCalendarDate } from '../time.js';
import { removeInvisibleCharacters } from './invisible.js';

/** An era is typed by its name, its first kanji or its initial. */
const ERAS = [
  { name: '大正', initial: 'T', firstYear: 1912, yearCount: 15 },
  { name: '昭和', initial: 'S', firstYear: 1926, yearCount: 64 },
  { name: '平成', initial: 'H', firstYear: 1989, yearCount: 31 },
  { name: '令和', initial: 'R', firstYear: 2019, yearCount: Infinity },
];

const ERA_DATE = /^(大正?|昭和?|平成?|令和?|[TSHR])[\s.]*(\d{1,2})(\D.*)/;
const COMPACT_DATE = /^(\d{4})(\d{2})(\d{2})$/;
const SEPARATED_DATE = /^(\d{4})\D+(\d{1,2})\D+(\d{1,2})\s*日?\s*生?$/;

interface EraDate {
  /** Such as 昭和55年. */
  eraYear: string;
  /** The date with a Gregorian year, or undefined if the era has no such year. */
  gregorianText: string | undefined;
}

function normalizeDate(typedDate: string): string {
  return removeInvisibleCharacters(typedDate)
    .normalize('NFKC')
    .replace('西暦', '')
    .replace('元', '1')
    .trim()
    .toUpperCase();
}

/** Returns undefined unless `typedDate` starts with an era and a year. */
export function parseEraDate(typedDate: string): EraDate | undefined {
  const [, prefix, yearDigits, monthAndDay] =
    ERA_DATE.exec(normalizeDate(typedDate)) ?? [];
  const era = ERAS.find(
    ({ name, initial }) =>
      prefix && (name.startsWith(prefix) || initial === prefix)
  );
  if (!era) {
    return undefined;
  }
  const year = Number(yearDigits);
  const isInEra = year >= 1 && year <= era.yearCount;
  return {
    eraYear: `${era.name}${year}年`,
    gregorianText: isInEra
      ? `${era.firstYear + year - 1}${monthAndDay}`
      : undefined,
  };
}

/** Accepts `19900105`, `1990/1/5`, `西暦1990年1月5日` and `平成2年1月5日生`. Returns `YYYY-MM-DD`. */
export function parseTypedDate(typedDate: string): string | undefined {
  const text =
    parseEraDate(typedDate)?.gregorianText ?? normalizeDate(typedDate);
  const [, year = '', month = '', day = ''] =
    COMPACT_DATE.exec(text) ?? SEPARATED_DATE.exec(text) ?? [];
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isCalendarDate(date) ? date : undefined;
}
