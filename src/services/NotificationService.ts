import type { PermissionStatus, Unsubscribe } from './types';

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  /** The app link that a tap opens. */
  url: string;
}

export interface NotificationService {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** `title` and `body` are plain text, and may hold other users' words. */
  showNotification(notification: LocalNotification): Promise<void>;
  clearNotifications(): Promise<void>;
  /** Reports each tap once, including the one that launched the app. */
  onNotificationPress(handler: (url: string) => void): Unsubscribe;
}
