import { setImmediate as flushPromises } from 'node:timers/promises';
import notifee, {
  AlarmType,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { createNativeNotificationService } from './NativeNotificationService';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...jest.requireActual('@notifee/react-native/dist/types/Trigger'),
  AndroidStyle: { BIGTEXT: 1 },
  EventType: { DISMISSED: 0, PRESS: 1 },
  default: {
    cancelAllNotifications: jest.fn(),
    cancelTriggerNotifications: jest.fn(),
    createTriggerNotification: jest.fn(),
    displayNotification: jest.fn(),
    getInitialNotification: jest.fn(),
    getTriggerNotifications: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
  },
}));

const APP_LINK = 'jikapay://transactions/1';
const NOTIFICATION = {
  id: '1',
  title: 'A&B',
  body: '<b>Hi</b>',
  url: APP_LINK,
};
const PRESS_DETAIL = {
  notification: { id: '1', data: { url: APP_LINK } },
  pressAction: { id: 'default' },
};
const mockNotifee = jest.mocked(notifee);

function emitEvent(type: EventType): void {
  const handleEvent = mockNotifee.onBackgroundEvent.mock.lastCall?.[0];
  handleEvent?.({ type, detail: PRESS_DETAIL });
}

beforeEach(() => {
  jest.restoreAllMocks();
  mockNotifee.getInitialNotification.mockResolvedValue(null);
});

describe('showNotification', () => {
  it('escapes HTML on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await createNativeNotificationService().showNotification(NOTIFICATION);

    expect(mockNotifee.displayNotification.mock.lastCall?.[0]).toMatchObject({
      title: 'A&amp;B',
      body: '&lt;b&gt;Hi&lt;/b&gt;',
      android: { style: { text: '&lt;b&gt;Hi&lt;/b&gt;' } },
    });
  });

  it('leaves the text unchanged on iOS', async () => {
    await createNativeNotificationService().showNotification(NOTIFICATION);

    expect(mockNotifee.displayNotification.mock.lastCall?.[0]).toMatchObject({
      title: 'A&B',
      body: '<b>Hi</b>',
    });
  });
});

describe('scheduleNotifications', () => {
  const triggerAtMs = Date.now() + 3_600_000;
  const scheduledNotification = { ...NOTIFICATION, triggerAtMs };

  function createTrigger(id: string, timestamp: number) {
    return {
      notification: { id },
      trigger: { type: TriggerType.TIMESTAMP, timestamp },
    } as const;
  }

  beforeEach(() => {
    jest.clearAllMocks();
    mockNotifee.getTriggerNotifications.mockResolvedValue([
      createTrigger('payees:1', triggerAtMs),
      createTrigger('taxSlips:1', triggerAtMs),
    ]);
  });

  it('sets an inexact alarm that carries the app link', async () => {
    await createNativeNotificationService().scheduleNotifications('payees', [
      scheduledNotification,
    ]);

    expect(mockNotifee.createTriggerNotification.mock.lastCall).toMatchObject([
      { id: 'payees:1', data: { url: APP_LINK } },
      {
        timestamp: triggerAtMs,
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    ]);
  });

  it('cancels the earlier triggers of its own group only', async () => {
    await createNativeNotificationService().scheduleNotifications('payees', []);

    expect(mockNotifee.cancelTriggerNotifications).toHaveBeenCalledWith([
      'payees:1',
    ]);
  });

  it('leaves an overdue alarm to fire', async () => {
    mockNotifee.getTriggerNotifications.mockResolvedValue([
      createTrigger('payees:1', Date.now()),
    ]);

    await createNativeNotificationService().scheduleNotifications('payees', []);

    expect(mockNotifee.cancelTriggerNotifications).toHaveBeenCalledWith([]);
  });

  it('skips a time that has passed', async () => {
    await createNativeNotificationService().scheduleNotifications('payees', [
      { ...NOTIFICATION, triggerAtMs: Date.now() },
    ]);

    expect(mockNotifee.createTriggerNotification).not.toHaveBeenCalled();
  });

  it('finishes before a later clearNotifications cancels everything', async () => {
    const notifications = createNativeNotificationService();

    await Promise.all([
      notifications.scheduleNotifications('payees', [scheduledNotification]),
      notifications.clearNotifications(),
    ]);

    const [creationOrder = Infinity] =
      mockNotifee.createTriggerNotification.mock.invocationCallOrder;
    const [cancellationOrder] =
      mockNotifee.cancelAllNotifications.mock.invocationCallOrder;
    expect(cancellationOrder).toBeGreaterThan(creationOrder);
  });
});

describe('onNotificationPress', () => {
  it('reports the launching press to a later subscriber', async () => {
    mockNotifee.getInitialNotification.mockResolvedValue(PRESS_DETAIL);
    const notifications = createNativeNotificationService();
    const handler = jest.fn();
    await flushPromises();

    notifications.onNotificationPress(handler);

    expect(handler).toHaveBeenCalledWith(APP_LINK);
  });

  it('reports the launching press once when it also arrives as an event', async () => {
    mockNotifee.getInitialNotification.mockResolvedValue(PRESS_DETAIL);
    const handler = jest.fn();
    createNativeNotificationService().onNotificationPress(handler);

    emitEvent(EventType.PRESS);
    await flushPromises();

    expect(handler).toHaveBeenCalledTimes(1);
  });

  it('reports a press on a later notification with the same id', async () => {
    const notifications = createNativeNotificationService();
    const handler = jest.fn();
    notifications.onNotificationPress(handler);
    emitEvent(EventType.PRESS);

    await notifications.showNotification(NOTIFICATION);
    emitEvent(EventType.PRESS);

    expect(handler).toHaveBeenCalledTimes(2);
  });

  it('ignores a dismissal', () => {
    const handler = jest.fn();
    createNativeNotificationService().onNotificationPress(handler);

    emitEvent(EventType.DISMISSED);

    expect(handler).not.toHaveBeenCalled();
  });
});
