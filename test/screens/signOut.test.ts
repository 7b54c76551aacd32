import { screen } from '@testing-library/react-native';
import { createRefusal } from '../../dev/api/FakeApi';
import {
  api,
  closeApp,
  fillField,
  launchApp,
  launchSignedIn,
  openSetting,
  openTab,
  pressButton,
  pressControl,
  queryHeading,
  services,
  setConnected,
  signIn,
  signOut,
} from '../support';

function countSignOutRequests(): number {
  return api.listRequests('POST /auth/sign-out').length;
}

beforeEach(() => launchSignedIn());

describe('a sign-out made offline', () => {
  let offlineRequestCount: number;

  beforeEach(async () => {
    await setConnected(false);
    await signOut();
    offlineRequestCount = countSignOutRequests();
  });

  test('reaches the server on reconnection', async () => {
    await setConnected(true);

    expect(countSignOutRequests()).toBe(offlineRequestCount + 1);
  });

  test('reaches the server at the next launch', async () => {
    closeApp();
    await setConnected(true);

    await launchApp();

    expect(countSignOutRequests()).toBe(offlineRequestCount + 1);
  });

  test('leaves nothing in the keychain once it is delivered', async () => {
    await setConnected(true);

    expect(services.keychain.items.size).toBe(0);
  });

  test('leaves nothing in the keychain if the token has expired meanwhile', async () => {
    api.setFault(
      'POST /auth/sign-out',
      createRefusal('SESSION_EXPIRED', { status: 401 })
    );

    await setConnected(true);

    expect(services.keychain.items.size).toBe(0);
  });
});

describe('the next user of the device', () => {
  test('starts with the default preferences', async () => {
    await openTab('Settings');
    await pressControl('switch', 'Notifications');
    await signOut();

    await signIn();
    await openTab('Settings');

    expect(screen.getByRole('switch', { name: 'Notifications' })).toBeChecked();
  });

  test("is not led into the first user's PIN reset", async () => {
    await openSetting('Change PIN');
    await pressButton('Forgot your PIN?');
    await pressButton('Sign out and reset');

    await fillField('Mobile number', '090-2222-0002');
    await pressButton('Send me a code');
    await fillField('Verification code', '135790');

    expect(queryHeading('Enter your PIN')).toBeOnTheScreen();
  });
});
