import type {
  LocalNotification,
  NotificationService,
  ScheduledNotification,
} from '../../src/services/NotificationService';
import type { Unsubscribe } from '../../src/services/types';
import { FakePermission } from './FakePermission';
import { HandlerSet } from './HandlerSet';
import { NotificationSchedule } from './NotificationSchedule';

export class FakeNotificationService
  extends FakePermission
  implements NotificationService
{
  shownNotifications: LocalNotification[] = [];
  private readonly schedule = new NotificationSchedule();
  private readonly pressHandlers = new HandlerSet<string>();

  async showNotification(notification: LocalNotification): Promise<void> {
    this.shownNotifications.push(notification);
  }

  async scheduleNotifications(
    group: string,
    notifications: ScheduledNotification[]
  ): Promise<void> {
    this.schedule.replaceGroup(group, notifications);
  }

  async clearNotifications(): Promise<void> {
    this.schedule.clear();
    this.shownNotifications = [];
  }

  onNotificationPress(handler: (url: string) => void): Unsubscribe {
    return this.pressHandlers.subscribe(handler);
  }

  /** Plays the system, which shows a scheduled notification when its time has come. */
  showDueNotifications(): void {
    this.shownNotifications.push(...this.schedule.takeDueNotifications());
  }

  pressLatestNotification(): void {
    const notification = this.shownNotifications.pop();
    if (!notification) {
      throw new Error('shownNotifications is empty');
    }
    this.pressHandlers.emit(notification.url);
  }
}
