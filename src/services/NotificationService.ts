import type { PermissionStatus, Unsubscribe } from './types';

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  /** The app link that a tap opens. */
  url: string;
}

export interface ScheduledNotification extends LocalNotification {
  triggerAtMs: number;
}

export interface NotificationService {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** `title` and `body` are plain text, and may hold other users' words. */
  showNotification(notification: LocalNotification): Promise<void>;
  /** Replaces the notifications that are scheduled in `group`. The system shows them, also while the app is closed. */
  scheduleNotifications(
    group: string,
    notifications: ScheduledNotification[]
  ): Promise<void>;
  /** Removes the shown and the scheduled notifications. */
  clearNotifications(): Promise<void>;
  /** Reports each tap once, including the one that launched the app. */
  onNotificationPress(handler: (url: string) => void): Unsubscribe;
}
