import dayjs from 'dayjs';

export type PeriodUnit = 'month' | 'year';

/** The first and last day, as `YYYY-MM-DD`. */
export interface DateRange {
  from: string;
  to: string;
}

const DATE_FORMAT = 'YYYY-MM-DD';
const PERIOD_FORMATS = { month: 'YYYY-MM', year: 'YYYY' };

const COMPACT_DATE = /^(\d{4})(\d{2})(\d{2})$/;
const SEPARATED_DATE = /^\D*(\d{4})\D+(\d{1,2})\D+(\d{1,2})\D*$/;

export const WINDOW_MONTH_COUNT = 6;

/** Lists `periodCount` months or years, from the one that holds `date` backwards. */
export function listPeriods(
  date: string,
  unit: PeriodUnit,
  periodCount: number
): string[] {
  return Array.from({ length: periodCount }, (_, index) =>
    dayjs(date).subtract(index, unit).format(PERIOD_FORMATS[unit])
  );
}

/** Totals load in windows of six months, counted back from `today`. Lists the window of `month`, newest first. */
export function listWindowMonths(today: string, month: string): string[] {
  const monthOffset = Math.max(dayjs(today).diff(month, 'month'), 0);
  const lastMonth = dayjs(today).subtract(
    monthOffset - (monthOffset % WINDOW_MONTH_COUNT),
    'month'
  );
  return listPeriods(
    lastMonth.format(DATE_FORMAT),
    'month',
    WINDOW_MONTH_COUNT
  );
}

export function getPeriodRange(period: string, unit: PeriodUnit): DateRange {
  return {
    from: dayjs(period).format(DATE_FORMAT),
    to: dayjs(period).endOf(unit).format(DATE_FORMAT),
  };
}

/** Accepts `20260401`, `2026/4/1` and `2026年4月1日`, in either width. Returns `YYYY-MM-DD`. */
export function parseTypedDate(typedDate = ''): string | undefined {
  const text = typedDate.normalize('NFKC').trim();
  const [, year = '', month = '', day = ''] =
    COMPACT_DATE.exec(text) ?? SEPARATED_DATE.exec(text) ?? [];
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return dayjs(date).format(DATE_FORMAT) === date ? date : undefined;
}
