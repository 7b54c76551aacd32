import { createI18n } from '../i18n';
import {
  formatCalendarDate,
  formatMonth,
  formatRelativeTime,
  formatTimestamp,
  getJapanMonth,
} from './formatDates';

const { t } = createI18n('en');

test('the tests run in a zone that is neither UTC nor Japan time', () => {
  expect(new Date('2026-01-01T00:00:00Z').getHours()).toBe(16);
});

test.each([
  ['2026-04-30T14:59:59Z', '2026-04'],
  ['2026-04-30T15:00:00Z', '2026-05'],
])('%s is in the Japan month %s', (timestamp, expectedMonth) => {
  expect(getJapanMonth(timestamp)).toBe(expectedMonth);
});

test("formats a Japan time that the device's daylight saving skips", () => {
  expect(formatTimestamp('2026-03-07T17:30:00Z')).toBe('2026/03/08 02:30:00');
});

test.each([
  ['2026-01-03T00:00:00+09:00', 'Today 0:00'],
  ['2026-01-02T23:59:00+09:00', 'Yesterday 23:59'],
  ['2026-01-01T00:00:00+09:00', 'Jan 1, 0:00'],
  ['2025-12-31T23:59:00+09:00', 'Dec 31, 2025 23:59'],
])('on 3 January in Japan, %s is "%s"', (timestamp, expectedText) => {
  jest.useFakeTimers({ now: new Date('2026-01-03T08:00:00+09:00') });

  expect(formatRelativeTime(t, timestamp)).toBe(expectedText);
});

test("does not shift a calendar date into the device's zone", () => {
  expect(formatCalendarDate(t, '2026-06-01')).toBe('Jun 1, 2026');
});

test('formats a month in Japanese', () => {
  expect(formatMonth(createI18n('ja').t, '2026-06')).toBe('2026年6月');
});
