import { screen } from '@testing-library/react-native';
import { getTimestamp } from '../../dev/api/factories';
import { createRefusal } from '../../dev/api/FakeApi';
import { en } from '../../src/i18n/en';
import {
  advanceTime,
  api,
  getButton,
  launchSignedIn,
  MINUTE_MS,
  openShowCode,
  pressButton,
  queryHeading,
  services,
  suspendApp,
} from '../support';

const LOCK_TITLE = 'Your PIN is locked';

describe('a lock that the server reports', () => {
  beforeEach(async () => {
    api.state.user.pinLock = { endsAt: getTimestamp(10 * MINUTE_MS) };
    await launchSignedIn({ hasBiometrics: true });
  });

  test('shows before any credential is taken', async () => {
    await pressButton('Show Code');

    expect(queryHeading(LOCK_TITLE)).toBeOnTheScreen();
    expect(api.listRequests('POST /present-codes')).toHaveLength(0);
  });

  test('counts down', async () => {
    await pressButton('Show Code');

    await advanceTime(5000);

    expect(screen.getByRole('timer')).toHaveTextContent('9:55');
  });

  test('gives way to the keypad at its end', async () => {
    await pressButton('Show Code');

    await suspendApp(11 * MINUTE_MS);

    expect(getButton('1')).toBeEnabled();
  });

  test('lets biometrics unlock the app', async () => {
    services.biometrics.sensorState = 'cancelled';
    await suspendApp(5 * MINUTE_MS);
    services.biometrics.sensorState = 'verified';

    await pressButton('Use biometrics');

    expect(queryHeading('Recent activity')).toBeOnTheScreen();
  });
});

test('a clock offset of one second adds no minute to the lock message', async () => {
  api.state.user.pinLock = { endsAt: getTimestamp(30 * MINUTE_MS + 1000) };
  await launchSignedIn();

  await pressButton('Show Code');

  expect(screen.getByText(/in about 30 min/)).toBeOnTheScreen();
});

test('a lock from a refusal shows on the next sheet', async () => {
  api.setFault(
    'POST /present-codes',
    createRefusal('PIN_LOCKED', { retryAfterSeconds: 1800 })
  );
  await launchSignedIn();
  await openShowCode();
  await pressButton('Close');

  await pressButton('Show Code');

  expect(queryHeading(LOCK_TITLE)).toBeOnTheScreen();
});

test('a lock without an end asks for a reset', async () => {
  api.state.user.pinLock = { endsAt: null };
  await launchSignedIn();

  await pressButton('Show Code');

  expect(screen.getByText(en.errors.PIN_RESET_REQUIRED)).toBeOnTheScreen();
});
