import type {
  LocalNotification,
  NotificationService,
} from '../../src/services/NotificationService';
import type { Unsubscribe } from '../../src/services/types';
import { FakePermission } from '../fakes/FakePermission';
import { HandlerSet } from '../fakes/HandlerSet';

const BANNER_DURATION_MS = 5000;

/** Shows a notification as a banner, as a phone does while the app is open. */
export class PreviewNotificationService
  extends FakePermission
  implements NotificationService
{
  private readonly pressHandlers = new HandlerSet<string>();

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

  async clearNotifications(): Promise<void> {
    document
      .querySelectorAll('.notification')
      .forEach((banner) => banner.remove());
  }

  onNotificationPress(handler: (url: string) => void): Unsubscribe {
    return this.pressHandlers.subscribe(handler);
  }
}
