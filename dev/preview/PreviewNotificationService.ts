import type {
  LocalNotification,
  NotificationService,
  ScheduledNotification,
} from '../../src/services/NotificationService';
import type { PermissionStatus, Unsubscribe } from '../../src/services/types';
import { FakePermission } from '../fakes/FakePermission';
import { HandlerSet } from '../fakes/HandlerSet';
import { NotificationSchedule } from '../fakes/NotificationSchedule';

const BANNER_DURATION_MS = 5000;
const SCHEDULE_CHECK_INTERVAL_MS = 1000;

/** Shows a notification as a banner, as a phone does while the app is open. */
export class PreviewNotificationService
  extends FakePermission
  implements NotificationService
{
  private readonly schedule = new NotificationSchedule();
  private readonly pressHandlers = new HandlerSet<string>();

  constructor(status: PermissionStatus) {
    super(status);
    setInterval(() => {
      this.schedule
        .takeDueNotifications()
        .forEach((notification) => this.showNotification(notification));
    }, SCHEDULE_CHECK_INTERVAL_MS);
  }

  async showNotification({
    title,
    body,
    url,
  }: LocalNotification): Promise<void> {
    if (this.status === 'denied') {
      return;
    }
    const banner = Object.assign(document.createElement('button'), {
      className: 'notification',
    });
    banner.append(
      Object.assign(document.createElement('strong'), { textContent: title }),
      body
    );
    banner.addEventListener('click', () => {
      banner.remove();
      this.pressHandlers.emit(url);
    });
    document.body.append(banner);
    setTimeout(() => banner.remove(), BANNER_DURATION_MS);
  }

  async scheduleNotifications(
    group: string,
    notifications: ScheduledNotification[]
  ): Promise<void> {
    this.schedule.replaceGroup(group, notifications);
  }

  async clearNotifications(): Promise<void> {
    this.schedule.clear();
    document
      .querySelectorAll('.notification')
      .forEach((banner) => banner.remove());
  }

  onNotificationPress(handler: (url: string) => void): Unsubscribe {
    return this.pressHandlers.subscribe(handler);
  }
}
