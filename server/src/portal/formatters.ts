import { getJapanDayStart, toJapanTime } from '../time.js';

const WEEKDAY_NAMES = '日月火水木金土';

export function formatMonth(date: Date): string {
  return toJapanTime(date).format('YYYY年M月');
}

export function formatDay(date: Date): string {
  const japanTime = toJapanTime(date);
  return `${japanTime.format('M月D日')}（${WEEKDAY_NAMES[japanTime.day()]}）`;
}

export function formatTime(date: Date): string {
  return toJapanTime(date).format('H:mm');
}

export function formatRelativeTime(date: Date, now: Date): string {
  return date >= getJapanDayStart(now)
    ? `本日 ${formatTime(date)}`
    : toJapanTime(date).format('YYYY/M/D H:mm');
}
