import dayjs from 'dayjs';
import type { TFunction } from 'i18next';
import type { Reminder } from '../../../hooks/useReminders';
import type { Schemas } from '../../../types/api';
import { createAppLink } from '../../../utils/appLinks';
import { getJapanMonth } from '../../../utils/formatDates';

export const LAST_DAY_OF_MONTH = 31;

/** Notifee cannot repeat monthly, so each launch schedules the coming months one by one. */
const SCHEDULED_MONTH_COUNT = 12;

export function formatMonthlyDay(t: TFunction, dayOfMonth: number): string {
  return dayOfMonth === LAST_DAY_OF_MONTH
    ? t('reminders.lastDay')
    : t('reminders.day', { dayOfMonth });
}

/** The text has no amount, because a locked phone shows it. */
export function listMonthlyReminders(
  t: TFunction,
  { payeeId, resolvedName, dayOfMonth }: Schemas['PayeeReminder']
): Reminder[] {
  const currentMonth = dayjs(getJapanMonth(new Date().toISOString()));
  return Array.from({ length: SCHEDULED_MONTH_COUNT }, (_, monthOffset) => {
    const month = currentMonth.add(monthOffset, 'month');
    const date = month
      .date(Math.min(dayOfMonth, month.daysInMonth()))
      .format('YYYY-MM-DD');
    return {
      id: `${payeeId}:${date}`,
      date,
      title: t('reminders.notificationTitle'),
      body: t('reminders.notificationBody', { name: resolvedName }),
      url: createAppLink(`payee-reminders/${payeeId}`),
    };
  });
}
