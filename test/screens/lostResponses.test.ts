import { screen } from '@testing-library/react-native';
import { getTimestamp } from '../../dev/api/factories';
import { createRefusal } from '../../dev/api/FakeApi';
import type { Route } from '../../dev/api/routes';
import { en } from '../../src/i18n/en';
import {
  advanceTime,
  api,
  enterPin,
  launchApp,
  launchSignedIn,
  openSetting,
  openTab,
  pressButton,
  pressControl,
  pressKeys,
  queryAlert,
  queryHeading,
  REQUEST_TIMEOUT_MS,
  restartApp,
  selectOption,
  setConnected,
  verifyPhone,
} from '../support';

const NEW_PIN = '918273';

async function runWithDroppedResponse(
  route: Route,
  action: () => Promise<void>
): Promise<void> {
  api.setFault(route, { mode: 'dropResponse' });
  await action();
  api.clearFault(route);
}

function waitForRepeat(): Promise<void> {
  return advanceTime(REQUEST_TIMEOUT_MS + 2000);
}

/** Stays offline until the app has given up its repeat of the request. */
async function outlastRepeat(): Promise<void> {
  await setConnected(false);
  await advanceTime(REQUEST_TIMEOUT_MS + 12_000);
}

function listIdempotencyKeys(route: Route): (string | null)[] {
  return api.listRequests(route).map(({ idempotencyKey }) => idempotencyKey);
}

function expectOneRepeat(route: Route): void {
  const [firstKey] = listIdempotencyKeys(route);
  expect(firstKey).not.toBeNull();
  expect(listIdempotencyKeys(route)).toEqual([firstKey, firstKey]);
}

describe('a lost response while signing in', () => {
  beforeEach(launchApp);

  test('to the SMS code leads to the PIN step', async () => {
    await runWithDroppedResponse('POST /auth/sms/verify', verifyPhone);

    await waitForRepeat();

    expect(queryHeading('Enter your PIN')).toBeOnTheScreen();
    expectOneRepeat('POST /auth/sms/verify');
  });

  test('to the first PIN leads to the biometric offer', async () => {
    api.state.signInProgress.nextStep = 'createPin';
    await verifyPhone();
    await enterPin();
    await runWithDroppedResponse('POST /auth/pin', enterPin);

    await waitForRepeat();

    expect(queryHeading(en.auth.biometricOffer.title)).toBeOnTheScreen();
  });

  test('to a PIN that was set before a restart is explained', async () => {
    api.state.signInProgress.nextStep = 'createPin';
    api.setFault('POST /auth/pin', createRefusal('PIN_ALREADY_SET'));
    await verifyPhone();

    await enterPin();
    await enterPin();

    expect(screen.getByText(/PIN you entered earlier/)).toBeOnTheScreen();
  });
});

describe('a lost response to a PIN change', () => {
  beforeEach(async () => {
    await launchSignedIn();
    await openSetting('Change PIN');
    await enterPin();
    await pressKeys(NEW_PIN);
    await runWithDroppedResponse('PUT /me/pin', () => pressKeys(NEW_PIN));
  });

  test('ends with the PIN shown as changed', async () => {
    await waitForRepeat();

    expect(queryHeading(en.pin.changedTitle)).toBeOnTheScreen();
    expectOneRepeat('PUT /me/pin');
  });

  test('is shown as unconfirmed while offline', async () => {
    await outlastRepeat();

    expect(screen.getByText(/may already be set/)).toBeOnTheScreen();
  });

  test('is confirmed with the same key after reconnecting', async () => {
    await outlastRepeat();
    await setConnected(true);

    await pressButton('Check the result');

    expect(queryHeading(en.pin.changedTitle)).toBeOnTheScreen();
    expectOneRepeat('PUT /me/pin');
  });
});

describe('a lost response to a change of settings', () => {
  test('ends with a removed account gone', async () => {
    await launchSignedIn();
    await openTab('Accounts');
    await pressButton('Options for Travel');
    await pressButton('Remove account');
    await runWithDroppedResponse('DELETE /accounts/{id}', () =>
      pressButton('Remove')
    );

    await waitForRepeat();

    expect(screen.queryByText('Travel')).not.toBeOnTheScreen();
  });

  test('ends with a deleted payee gone', async () => {
    api.state.payees = [
      { ...api.state.recipient, id: 'payee', lastUsedAt: getTimestamp() },
    ];
    await launchSignedIn();
    await openSetting(en.payees.title);
    await pressButton(/^Delete/);
    await runWithDroppedResponse('DELETE /payees/{id}', () =>
      pressButton('Delete')
    );

    await waitForRepeat();

    expect(screen.queryByText('サトウ ハナコ')).not.toBeOnTheScreen();
  });

  test("shows the server's default account if the repeat is lost too", async () => {
    await launchSignedIn();
    await openSetting(/Default account/);
    api.setFault('PATCH /accounts/{id}', { mode: 'dropResponse' });
    await selectOption(/Travel/);

    await waitForRepeat();
    await waitForRepeat();

    expect(screen.getByRole('radio', { name: /Travel/ })).toBeChecked();
  });

  test('ends with biometrics off, even while offline', async () => {
    await launchSignedIn({ hasBiometrics: true });
    await openTab('Settings');
    await runWithDroppedResponse('DELETE /me/biometrics', () =>
      pressControl('switch', 'Biometrics')
    );

    await outlastRepeat();

    expect(
      screen.getByRole('switch', { name: /Biometrics/ })
    ).not.toBeChecked();
  });
});

describe('an unanswered deletion of the user', () => {
  async function restartWithRevokedToken(): Promise<void> {
    api.setFault('GET /me', createRefusal('UNAUTHENTICATED', { status: 401 }));
    await restartApp();
  }

  beforeEach(async () => {
    await launchSignedIn();
    await openSetting('Delete account');
    await pressButton('Delete account');
    await runWithDroppedResponse('POST /me/deletion', enterPin);
  });

  test('is reported as done after its repeat', async () => {
    await waitForRepeat();

    expect(screen.getByText(en.auth.signOutReasons.deleted)).toBeOnTheScreen();
  });

  test('is reported as done after a restart', async () => {
    await restartWithRevokedToken();

    expect(screen.getByText(en.auth.signOutReasons.deleted)).toBeOnTheScreen();
  });

  test('is forgotten once the user has loaded again', async () => {
    await restartApp();

    await restartWithRevokedToken();

    expect(queryAlert(en.errors.UNAUTHENTICATED)).toBeOnTheScreen();
  });
});
