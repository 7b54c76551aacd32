import notifee, {
  AlarmType,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import escapeHtml from 'escape-html';
import { Platform } from 'react-native';
import type {
  LocalNotification,
  NotificationService,
  ScheduledNotification,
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

/** An inexact alarm can be overdue. It is left to fire, because it could not be set again. */
async function listFutureTriggerIds(): Promise<string[]> {
  const triggerNotifications = await notifee.getTriggerNotifications();
  return triggerNotifications
    .filter(
      ({ trigger }) => 'timestamp' in trigger && trigger.timestamp > Date.now()
    )
    .flatMap(({ notification }) => notification.id ?? []);
}

async function replaceTriggers(
  group: string,
  notifications: ScheduledNotification[]
): Promise<void> {
  const idPrefix = `${group}:`;
  const triggerIds = await listFutureTriggerIds();
  await notifee.cancelTriggerNotifications(
    triggerIds.filter((id) => id.startsWith(idPrefix))
  );
  for (const { id, triggerAtMs, ...content } of notifications) {
    // Notifee rejects a timestamp in the past.
    if (triggerAtMs > Date.now()) {
      await notifee.createTriggerNotification(
        convertNotification({ ...content, id: idPrefix + id }),
        {
          type: TriggerType.TIMESTAMP,
          timestamp: triggerAtMs,
          // An inexact alarm needs no permission, and this type also fires in Doze.
          alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
        }
      );
    }
  }
}

export function createNativeNotificationService(): NotificationService {
  const pressedIds = new Set<string>();
  let pressHandler: ((url: string) => void) | undefined;
  let pendingUrl: string | undefined;
  let latestUpdate = Promise.resolve();

  /** Runs updates in order, so that no trigger is created after a sign-out has removed them. */
  function enqueueUpdate(update: () => Promise<void>): Promise<void> {
    latestUpdate = latestUpdate.then(update, update);
    return latestUpdate;
  }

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

    scheduleNotifications(group, notifications) {
      return enqueueUpdate(() => replaceTriggers(group, notifications));
    },

    clearNotifications() {
      pendingUrl = undefined;
      return enqueueUpdate(() => notifee.cancelAllNotifications());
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
