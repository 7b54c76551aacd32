import { setImmediate as flushPromises } from 'node:timers/promises';
import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { createNativeNotificationService } from './NativeNotificationService';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  AndroidStyle: { BIGTEXT: 1 },
  EventType: { DISMISSED: 0, PRESS: 1 },
  default: {
    displayNotification: jest.fn(),
    getInitialNotification: jest.fn(),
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
