import type { ScheduledNotification } from '../../src/services/NotificationService';

type ScheduleEntry = ScheduledNotification & { group: string };

/** The system's list of scheduled notifications. */
export class NotificationSchedule {
  private entries: ScheduleEntry[] = [];

  replaceGroup(group: string, notifications: ScheduledNotification[]): void {
    this.entries = [
      ...this.entries.filter((entry) => entry.group !== group),
      ...notifications.map((notification) => ({ ...notification, group })),
    ].sort((left, right) => left.triggerAtMs - right.triggerAtMs);
  }

  clear(): void {
    this.entries = [];
  }

  /** Removes and returns the notifications whose time has come, oldest first. */
  takeDueNotifications(): ScheduledNotification[] {
    const dueEntries = this.entries.filter(
      ({ triggerAtMs }) => triggerAtMs <= Date.now()
    );
    return this.entries.splice(0, dueEntries.length);
  }
}
