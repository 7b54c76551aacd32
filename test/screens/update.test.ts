import { createRefusal } from '../../dev/api/FakeApi';
import {
  api,
  launchSignedIn,
  pressButton,
  queryButton,
  queryHeading,
  services,
} from '../support';

test("requests carry the app's version", async () => {
  const transport = jest.spyOn(services, 'transport');

  await launchSignedIn();

  const [request] =
    transport.mock.calls.find(([{ url }]) => url.endsWith('/me')) ?? [];
  expect(request?.headers.get('App-Version')).toBe(services.device.appVersion);
});

describe("below the server's minimum version", () => {
  const updateUrls = {
    ios: 'https://apps.example',
    android: 'https://play.example',
  };

  beforeEach(() => {
    api.setFault(
      'GET /me',
      createRefusal('APP_UPDATE_REQUIRED', { status: 426, updateUrls })
    );
    return launchSignedIn();
  });

  test('the update screen replaces Home', () => {
    expect(queryHeading('Update Jikapay')).toBeOnTheScreen();
    expect(queryButton('Scan')).not.toBeOnTheScreen();
  });

  test("Update opens this platform's page", async () => {
    await pressButton('Update');

    expect(services.browser.openedUrls).toEqual([updateUrls.ios]);
  });
});
