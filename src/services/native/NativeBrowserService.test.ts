import { setImmediate as flushPromises } from 'node:timers/promises';
import { AppState, Linking, NativeModules, Platform } from 'react-native';
import { createNativeBrowserService } from './NativeBrowserService';

jest.mock('react-native-inappbrowser-reborn', () => {
  require('react-native').NativeModules.RNInAppBrowser = {
    isAvailable: jest.fn(),
    open: jest.fn(),
  };
  return jest.requireActual('react-native-inappbrowser-reborn');
});

const APP_LINK = 'jikapay://show-code';
const PAGE_URL = 'https://bank.example/authorize';
const { RNInAppBrowser } = NativeModules;

describe('onAppLink', () => {
  beforeEach(() => {
    jest.mocked(Linking.getInitialURL).mockResolvedValue(APP_LINK);
  });

  it('reports the same launch link again for a new activity in a running process', async () => {
    const browser = createNativeBrowserService();
    const handler = jest.fn();
    const unsubscribe = browser.onAppLink(jest.fn());
    await flushPromises();
    unsubscribe();

    browser.onAppLink(handler);
    await flushPromises();

    expect(handler.mock.calls).toEqual([[APP_LINK]]);
  });

  it('reports nothing to a subscriber that left before the launch link arrived', async () => {
    const handler = jest.fn();
    const unsubscribe = createNativeBrowserService().onAppLink(handler);

    unsubscribe();
    await flushPromises();

    expect(handler).not.toHaveBeenCalled();
  });
});

it('opens a second authorization on Android after a return by the launcher icon', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  RNInAppBrowser.isAvailable.mockResolvedValue(true);
  RNInAppBrowser.open.mockResolvedValue({ type: 'dismiss' });
  const browser = createNativeBrowserService();
  browser.openAuthorization(PAGE_URL);
  await flushPromises();

  await browser.openAuthorization(PAGE_URL);

  expect(RNInAppBrowser.open).toHaveBeenCalledTimes(2);
});

describe('without an in-app browser', () => {
  beforeEach(() => {
    RNInAppBrowser.isAvailable.mockResolvedValue(false);
  });

  it('opens a page in the system browser', async () => {
    await createNativeBrowserService().openPage(PAGE_URL);

    expect(Linking.openURL).toHaveBeenCalledWith(PAGE_URL);
  });

  it('ends an authorization only when the app resumes', async () => {
    const handleEnd = jest.fn();
    createNativeBrowserService().openAuthorization(PAGE_URL).then(handleEnd);
    await flushPromises();
    expect(handleEnd).not.toHaveBeenCalled();

    const emitAppState = jest.mocked(AppState.addEventListener).mock
      .lastCall?.[1];
    emitAppState?.('active');
    await flushPromises();

    expect(handleEnd).toHaveBeenCalled();
  });
});
