import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';
import type { TFunction } from 'i18next';

dayjs.extend(utc);

const JAPAN_OFFSET_HOURS = 9;

/** For formatting only: the UTC fields of the result hold Japan's wall-clock time. */
function toJapanTime(timestamp: string | number): Dayjs {
  return dayjs.utc(timestamp).add(JAPAN_OFFSET_HOURS, 'hour');
}

/** Returns `YYYY-MM-DD`. */
export function getJapanDate(timestamp: string | number): string {
  return toJapanTime(timestamp).format('YYYY-MM-DD');
}

/** Returns `YYYY-MM`. */
export function getJapanMonth(timestamp: string): string {
  return toJapanTime(timestamp).format('YYYY-MM');
}

/** Counts from today in Japan. The result is negative for a past date. */
export function countDaysUntil(isoDate: string): number {
  return dayjs.utc(isoDate).diff(toJapanTime(Date.now()).startOf('day'), 'day');
}

export function subtractDays(isoDate: string, dayCount: number): string {
  return dayjs.utc(isoDate).subtract(dayCount, 'day').format('YYYY-MM-DD');
}

export function formatTimestamp(timestamp: string): string {
  return toJapanTime(timestamp).format('YYYY/MM/DD HH:mm:ss');
}

/** Omits the parts of the date that today shares. */
export function formatRelativeTime(
  t: TFunction,
  timestamp: string | number
): string {
  const time = toJapanTime(timestamp);
  const now = toJapanTime(Date.now());
  if (time.isSame(now, 'day')) {
    return time.format(t('dateFormats.today'));
  }
  if (time.isSame(now.subtract(1, 'day'), 'day')) {
    return time.format(t('dateFormats.yesterday'));
  }
  return time.format(
    time.isSame(now, 'year')
      ? t('dateFormats.thisYear')
      : t('dateFormats.otherYear')
  );
}

export function formatCalendarDate(t: TFunction, isoDate: string): string {
  return dayjs.utc(isoDate).format(t('dateFormats.date'));
}

export function formatMonthAndDay(t: TFunction, isoDate: string): string {
  return dayjs.utc(isoDate).format(t('dateFormats.monthAndDay'));
}

export function formatShortMonth(t: TFunction, month: string): string {
  return dayjs.utc(month).format(t('dateFormats.shortMonth'));
}

export function formatMonth(t: TFunction, month: string): string {
  return dayjs.utc(month).format(t('dateFormats.month'));
}
