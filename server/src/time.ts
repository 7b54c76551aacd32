import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const JAPAN_UTC_OFFSET = '+09:00';
const MAX_BACKOFF_MS = 5 * MINUTE_MS;

export interface Clock {
  now(): Date;
}

/** Includes `start` and excludes `end`. */
export interface TimeRange {
  start: Date;
  end: Date;
}

export const systemClock: Clock = { now: () => new Date() };

export function addMilliseconds(date: Date, durationMs: number): Date {
  return new Date(date.getTime() + durationMs);
}

export function addYears(date: Date, yearCount: number): Date {
  return dayjs.utc(date).add(yearCount, 'year').toDate();
}

export function getSecondsUntil(date: Date, now: Date): number {
  return Math.ceil((date.getTime() - now.getTime()) / SECOND_MS);
}

/** Returns the delay after `attemptCount` attempts: 2 s, 4 s, ... up to 5 minutes. */
export function getBackoffMs(attemptCount: number): number {
  return Math.min(2 ** attemptCount * SECOND_MS, MAX_BACKOFF_MS);
}

export function toJapanTime(date: Date): Dayjs {
  return dayjs.utc(date).utcOffset(JAPAN_UTC_OFFSET);
}

/** Returns `YYYY-MM-DD`. */
export function formatJapanDate(date: Date): string {
  return toJapanTime(date).format('YYYY-MM-DD');
}

export function getJapanDayStart(date: Date): Date {
  return new Date(`${formatJapanDate(date)}T00:00${JAPAN_UTC_OFFSET}`);
}

/** `isoDate` is `YYYY-MM-DD`. */
export function getJapanDayRange(isoDate: string): TimeRange {
  const start = getJapanDayStart(new Date(isoDate));
  return { start, end: addMilliseconds(start, DAY_MS) };
}

/** Returns the half-open range of `month` (`YYYY-MM`) in Japan time. */
export function getJapanMonthRange(month: string): TimeRange {
  const nextMonth = dayjs.utc(month).add(1, 'month').format('YYYY-MM');
  return {
    start: new Date(`${month}-01T00:00${JAPAN_UTC_OFFSET}`),
    end: new Date(`${nextMonth}-01T00:00${JAPAN_UTC_OFFSET}`),
  };
}

/** Tests whether `isoDate` (`YYYY-MM-DD`) is a day of the calendar. */
export function isCalendarDate(isoDate: string): boolean {
  return dayjs.utc(isoDate).format('YYYY-MM-DD') === isoDate;
}
