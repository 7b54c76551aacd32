import { createNotFoundError } from '../../errors.js';
import {
  addMilliseconds,
  getJapanDayRange,
  getJapanMonthRange,
  toJapanTime,
  type TimeRange,
} from '../../time.js';

const PERIOD_UNITS = {
  day: { format: 'YYYY-MM-DD', path: '/days', getRange: getJapanDayRange },
  month: { format: 'YYYY-MM', path: '/months', getRange: getJapanMonthRange },
};

export type PeriodUnit = keyof typeof PERIOD_UNITS;

/** A day or a month in Japan time. */
interface Period {
  range: TimeRange;
  csvPath: string;
  previousPath: string;
  /** Undefined until the period has ended. */
  nextPath: string | undefined;
}

/** Returns the name of the period that contains `date`, such as `2027-01-31` or `2027-01`. */
export function getPeriodName(unit: PeriodUnit, date: Date): string {
  return toJapanTime(date).format(PERIOD_UNITS[unit].format);
}

export function getPeriodPath(unit: PeriodUnit, date: Date): string {
  return `${PERIOD_UNITS[unit].path}/${getPeriodName(unit, date)}`;
}

export function parsePeriod(unit: PeriodUnit, name: string, now: Date): Period {
  const { start, end } = PERIOD_UNITS[unit].getRange(name);
  if (!/^2\d{3}-/.test(name) || getPeriodName(unit, start) !== name) {
    throw createNotFoundError(`The ${unit}`, name);
  }
  return {
    range: { start, end },
    csvPath: `${getPeriodPath(unit, start)}/sales.csv`,
    previousPath: getPeriodPath(unit, addMilliseconds(start, -1)),
    nextPath: end <= now ? getPeriodPath(unit, end) : undefined,
  };
}
