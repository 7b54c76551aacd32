import { setImmediate as flushPromises } from 'node:timers/promises';
import { AppState, Linking } from 'react-native';
import { createNativeBrowserService } from './NativeBrowserService';

jest.mock('react-native-inappbrowser-reborn', () => ({
  InAppBrowser: { isAvailable: async () => false },
}));

const APP_LINK = 'jikapay://account-links/1';
const PAGE_URL = 'https://bank.example/authorize';

describe('onAppLink', () => {
  beforeEach(() => {
    jest.mocked(Linking.getInitialURL).mockResolvedValue(APP_LINK);
  });

  it('reports the launch link to the first subscriber only', async () => {
    const browser = createNativeBrowserService();
    const handler = jest.fn();

    browser.onAppLink(handler);
    browser.onAppLink(handler);
    await flushPromises();

    expect(handler.mock.calls).toEqual([[APP_LINK]]);
  });

  it('keeps the launch link when a subscriber leaves before it arrives', async () => {
    const browser = createNativeBrowserService();
    const handler = jest.fn();
    const unsubscribe = browser.onAppLink(jest.fn());
    unsubscribe();

    browser.onAppLink(handler);
    await flushPromises();

    expect(handler).toHaveBeenCalledWith(APP_LINK);
  });
});

describe('without an in-app browser', () => {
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
