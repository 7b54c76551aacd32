import type {
  LocalNotification,
  NotificationService,
} from '../../src/services/NotificationService';
import type { Unsubscribe } from '../../src/services/types';
import { FakePermission } from './FakePermission';
import { HandlerSet } from './HandlerSet';

export class FakeNotificationService
  extends FakePermission
  implements NotificationService
{
  shownNotifications: LocalNotification[] = [];
  private readonly pressHandlers = new HandlerSet<string>();

  async showNotification(notification: LocalNotification): Promise<void> {
    this.shownNotifications.push(notification);
  }

  async clearNotifications(): Promise<void> {
    this.shownNotifications = [];
  }

  onNotificationPress(handler: (url: string) => void): Unsubscribe {
    return this.pressHandlers.subscribe(handler);
  }

  pressLatestNotification(): void {
    const notification = this.shownNotifications.pop();
    if (!notification) {
      throw new Error('shownNotifications is empty');
    }
    this.pressHandlers.emit(notification.url);
  }
}
