import { screen } from '@testing-library/react-native';
import { createPayment } from '../../dev/api/factories';
import { createRefusal } from '../../dev/api/FakeApi';
import { en } from '../../src/i18n/en';
import {
  advanceTime,
  api,
  enterPin,
  getButton,
  launchSignedIn,
  openSetting,
  openTab,
  PIN,
  pressButton,
  pressControl,
  pressKeys,
  queryAlert,
  restartApp,
  runAndFlush,
  selectOption,
  services,
  submitPayment,
} from '../support';

beforeEach(() => launchSignedIn());

test('changes the account that payments start with', async () => {
  await openSetting(/Default account/);

  await selectOption(/Travel/);
  await openTab('Home');
  await submitPayment();

  expect(api.state.transactions).toMatchObject([{ accountId: 'second' }]);
});

test('changes the PIN', async () => {
  await openSetting('Change PIN');
  await enterPin();

  await pressKeys('918273');
  await pressKeys('918273');

  expect(api.listRequests('PUT /me/pin')).toMatchObject([
    { body: { pin: PIN, newPin: '918273' } },
  ]);
});

test('shows that the system blocks notifications', async () => {
  services.notifications.status = 'denied';

  await openTab('Settings');

  expect(screen.getByText(en.settings.notificationsDenied)).toBeOnTheScreen();
});

describe('biometrics', () => {
  async function enableBiometrics(): Promise<void> {
    await openTab('Settings');
    await pressControl('switch', 'Biometrics');
    await enterPin();
  }

  test('are turned on with the PIN', async () => {
    await enableBiometrics();

    expect(screen.getByRole('switch', { name: 'Biometrics' })).toBeChecked();
  });

  test("stay off if the system's prompt is cancelled", async () => {
    jest.spyOn(services.biometrics, 'saveSecret').mockResolvedValue(false);

    await enableBiometrics();

    expect(
      screen.getByRole('switch', { name: 'Biometrics' })
    ).not.toBeChecked();
  });

  test('lose their secret on both sides when turned off', async () => {
    await enableBiometrics();

    await pressControl('switch', 'Biometrics');

    expect(api.listRequests('DELETE /me/biometrics')).toHaveLength(1);
    expect(await services.biometrics.readSecret()).toEqual({
      status: 'unavailable',
    });
  });
});

describe('a change of language', () => {
  beforeEach(async () => {
    await openSetting(/Language/);
    await selectOption('日本語');
  });

  test('lasts past a restart', async () => {
    await restartApp();

    expect(screen.getByRole('tab', { name: 'ホーム' })).toBeOnTheScreen();
  });

  test('is sent to the server', () => {
    expect(api.state.user.language).toBe('ja');
  });
});

describe('the deletion of the user', () => {
  async function deleteUser(): Promise<void> {
    await openSetting('Delete account');
    await pressButton('Delete account');
    await enterPin();
  }

  test('takes the PIN and returns to Welcome', async () => {
    await deleteUser();

    expect(screen.getByText(en.auth.signOutReasons.deleted)).toBeOnTheScreen();
  });

  test("is reported as such if the token's revocation arrives first", async () => {
    api.setFault('POST /me/deletion', { mode: 'delay', delayMs: 1000 });
    await deleteUser();
    await runAndFlush(() =>
      services.push.emitMessage({
        type: 'sessionEnded',
        code: 'UNAUTHENTICATED',
      })
    );

    await advanceTime(1000);

    expect(screen.getByText(en.auth.signOutReasons.deleted)).toBeOnTheScreen();
  });

  test('waits for a pending transaction', async () => {
    api.state.transactions = [createPayment({ status: 'pending' })];

    await openSetting('Delete account');

    expect(getButton('Delete account')).toBeDisabled();
  });

  test('keeps the session if the server refuses it', async () => {
    api.setFault(
      'POST /me/deletion',
      createRefusal('PENDING_TRANSACTIONS_EXIST')
    );

    await deleteUser();

    expect(queryAlert(en.errors.PENDING_TRANSACTIONS_EXIST)).toBeOnTheScreen();
  });
});
