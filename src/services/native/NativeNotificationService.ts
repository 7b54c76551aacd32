import notifee, {
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import escapeHtml from 'escape-html';
import { Platform } from 'react-native';
import type {
  LocalNotification,
  NotificationService,
} from '../NotificationService';
import type { PermissionStatus } from '../types';

/** MainApplication.kt creates this channel. */
const ANDROID_CHANNEL_ID = 'account_activity';

function convertSettings({
  authorizationStatus,
}: NotificationSettings): PermissionStatus {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED
    ? 'granted'
    : 'denied';
}

/** Notifee parses text as HTML on Android, and only there. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? escapeHtml(text).replace(/\n/g, '<br>')
    : text;
}

function convertNotification({
  id,
  title,
  body,
  url,
}: LocalNotification): Notification {
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: { url },
    android: {
      channelId: ANDROID_CHANNEL_ID,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
      // Notifee rejects this style with an empty text.
      ...(body && {
        style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) },
      }),
    },
  };
}

export function createNativeNotificationService(): NotificationService {
  const pressedIds = new Set<string>();
  let pressHandler: ((url: string) => void) | undefined;
  let pendingUrl: string | undefined;

  function flushPendingUrl(): void {
    const url = pendingUrl;
    if (url && pressHandler) {
      pendingUrl = undefined;
      pressHandler(url);
    }
  }

  /** The press that launches the app can arrive both as an event and as the initial notification. */
  function handlePress({ id, data }: Notification = {}): void {
    if (id && !pressedIds.has(id) && typeof data?.url === 'string') {
      pressedIds.add(id);
      pendingUrl = data.url;
      flushPendingUrl();
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  notifee
    .getInitialNotification()
    .then((launch) => handlePress(launch?.notification));

  return {
    async getPermission() {
      return convertSettings(await notifee.getNotificationSettings());
    },

    async requestPermission() {
      return convertSettings(await notifee.requestPermission());
    },

    async showNotification(notification) {
      pressedIds.delete(notification.id);
      await notifee.displayNotification(convertNotification(notification));
    },

    async clearNotifications() {
      pendingUrl = undefined;
      await notifee.cancelDisplayedNotifications();
    },

    onNotificationPress(handler) {
      pressHandler = handler;
      flushPendingUrl();
      return () => {
        pressHandler = undefined;
      };
    },
  };
}
