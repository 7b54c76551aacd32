import type { TFunction } from 'i18next';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type {
  LocalNotification,
  ScheduledNotification,
} from '../services/NotificationService';
import { useNotificationSetting } from './useNotificationSetting';
import { useServices } from './useRuntime';

type ReminderGroup = 'payees' | 'taxSlips';

/** iOS keeps 64 scheduled notifications, which the two groups share. */
const MAX_GROUP_SIZE = 32;
const REMINDER_TIME = '09:00:00+09:00';

export interface Reminder extends LocalNotification {
  /** `YYYY-MM-DD`. The reminder is shown at 9:00 in Japan. */
  date: string;
}

function listUpcomingNotifications(
  reminders: Reminder[]
): ScheduledNotification[] {
  return reminders
    .map(({ date, ...notification }) => ({
      ...notification,
      triggerAtMs: Date.parse(`${date}T${REMINDER_TIME}`),
    }))
    .filter(({ triggerAtMs }) => triggerAtMs > Date.now())
    .sort((left, right) => left.triggerAtMs - right.triggerAtMs)
    .slice(0, MAX_GROUP_SIZE);
}

/**
 * Keeps the scheduled notifications of `group` equal to the reminders of `records`, which
 * are a query's data. While that is undefined, the schedule stays as it is.
 * `listReminders` must keep its identity between renders.
 */
export function useReminders<Value>(
  group: ReminderGroup,
  records: Value[] | undefined,
  listReminders: (t: TFunction, record: Value) => Reminder[]
): void {
  const { t } = useTranslation();
  const { notifications, crashReports } = useServices();
  // iOS may refuse to schedule without the permission, so granting it schedules again.
  const { isOn } = useNotificationSetting();

  useEffect(() => {
    const reminders = isOn
      ? records?.flatMap((record) => listReminders(t, record))
      : [];
    if (reminders) {
      notifications
        .scheduleNotifications(group, listUpcomingNotifications(reminders))
        .catch((error: unknown) => crashReports.reportError(error));
    }
  }, [crashReports, group, isOn, listReminders, notifications, records, t]);
}
