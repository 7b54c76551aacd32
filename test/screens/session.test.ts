import { screen } from '@testing-library/react-native';
import { createIncomingTransfer, createPayment } from '../../dev/api/factories';
import { createRefusal } from '../../dev/api/FakeApi';
import { en } from '../../src/i18n/en';
import {
  KEYCHAIN_PENDING_SIGN_OUT_KEY,
  STORAGE_KEYS,
} from '../../src/stores/storageKeys';
import {
  api,
  captureCrashReports,
  closeApp,
  emitPushEvent,
  enterPin,
  getButton,
  launchApp,
  launchSignedIn,
  listNotificationTitles,
  openSetting,
  PIN,
  pressButton,
  queryAlert,
  queryHeading,
  restartApp,
  runAndFlush,
  services,
  setConnected,
  signIn,
  signOut,
  startPayment,
  verifyPhone,
  waitForCacheWrite,
} from '../support';

function readStorage(): string {
  return [...services.storage.items.values()].join();
}

test('never writes a PIN, token or biometric secret to unencrypted storage', async () => {
  const setItem = jest.spyOn(services.storage, 'setItem');
  await launchApp();
  await verifyPhone();
  await enterPin();
  await pressButton('Use biometrics');
  await pressButton('Show Code');
  await waitForCacheWrite();
  await pressButton('Close');
  await startPayment();
  await pressButton('Done');
  services.biometrics.sensorState = 'cancelled';
  await startPayment();
  await setConnected(false);
  await enterPin();
  await waitForCacheWrite();

  const writtenText = setItem.mock.calls.join();

  expect(writtenText).toContain('Komugi Bakery');
  expect(writtenText).not.toContain(PIN);
  expect(writtenText).not.toContain(api.state.signInProgress.token);
  expect(writtenText).not.toContain(api.state.biometricSecret);
  expect(writtenText).not.toContain(api.state.presentCodes[0]?.token);
});

describe('with a session', () => {
  beforeEach(async () => {
    api.state.transactions = [createPayment()];
    await launchSignedIn({ hasBiometrics: true });
    await waitForCacheWrite();
  });

  describe('a sign-out', () => {
    test('revokes the token and stops push messages', async () => {
      await signOut();

      expect(api.listRequests('POST /auth/sign-out')).toHaveLength(1);
      expect(services.push.registeredToken).toBeUndefined();
    });

    test('keeps only the token to revoke in the keychain while offline', async () => {
      await setConnected(false);

      await signOut();

      expect([...services.keychain.items.keys()]).toEqual([
        KEYCHAIN_PENDING_SIGN_OUT_KEY,
      ]);
    });

    test('erases the stored cache at once while offline', async () => {
      await setConnected(false);
      await openSetting('Sign out');
      await waitForCacheWrite();

      await pressButton('Sign out');

      expect(readStorage()).not.toMatch(/Komugi Bakery|Everyday|819011110001/);
    });

    test('clears the notifications', async () => {
      await emitPushEvent('transferReceived', createIncomingTransfer());

      await signOut();

      expect(listNotificationTitles()).toEqual([]);
    });

    test('lasts past a restart even if storage fails', async () => {
      captureCrashReports();
      jest
        .spyOn(services.storage, 'removeItem')
        .mockRejectedValue(new Error('I/O error'));
      await signOut();

      await restartApp();

      expect(getButton('Send me a code')).toBeOnTheScreen();
    });

    test('leaves the next user no cached transaction', async () => {
      await signOut();
      api.setFault('GET /history', { mode: 'dropRequest' });

      await signIn();

      expect(screen.queryByText('Komugi Bakery')).not.toBeOnTheScreen();
    });
  });

  describe('a revoked token', () => {
    test('returns to Welcome with the reason of a 401', async () => {
      api.setFault(
        'GET /me',
        createRefusal('SESSION_EXPIRED', { status: 401 })
      );

      await restartApp();

      expect(queryAlert(en.errors.SESSION_EXPIRED)).toBeOnTheScreen();
    });

    test('returns to Welcome with the reason of a push message', async () => {
      await runAndFlush(() =>
        services.push.emitMessage({
          type: 'sessionEnded',
          code: 'SESSION_REPLACED',
        })
      );

      expect(queryAlert(en.errors.SESSION_REPLACED)).toBeOnTheScreen();
    });
  });

  describe('a launch', () => {
    test('after a reinstall erases what the keychain kept', async () => {
      closeApp();
      services.storage.items.clear();

      await launchApp();

      expect(getButton('Send me a code')).toBeOnTheScreen();
      expect(services.keychain.items.size).toBe(0);
    });

    test('with a keychain read error keeps the session for the next attempt', async () => {
      captureCrashReports();
      jest.spyOn(console, 'error').mockImplementation();
      jest
        .spyOn(services.keychain, 'getItem')
        .mockRejectedValueOnce(new Error('Keychain unavailable'));
      await restartApp();

      await pressButton('Restart the app');

      expect(queryHeading('Recent activity')).toBeOnTheScreen();
    });

    test('with an unreadable cache loads from the server', async () => {
      captureCrashReports();
      jest.spyOn(console, 'error').mockImplementation();
      jest.spyOn(console, 'warn').mockImplementation();
      closeApp();
      services.storage.items.set(STORAGE_KEYS.queryCache, '{');

      await launchApp();

      expect(screen.getByText('Komugi Bakery')).toBeOnTheScreen();
    });
  });

  describe('a render error', () => {
    const error = new Error('BarcodeView failed');
    let reportError: jest.Mock;

    beforeEach(async () => {
      reportError = captureCrashReports();
      jest.spyOn(console, 'error').mockImplementation();
      services.barcode.BarcodeView = () => {
        throw error;
      };
      await pressButton('Show Code');
    });

    test('is reported', () => {
      expect(reportError).toHaveBeenCalledWith(error);
    });

    test('offers a restart that returns to Home', async () => {
      await pressButton('Restart the app');

      expect(queryHeading('Recent activity')).toBeOnTheScreen();
    });
  });
});
