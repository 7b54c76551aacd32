import { screen } from '@testing-library/react-native';
import { createPresentCode } from '../../dev/api/factories';
import { createRefusal } from '../../dev/api/FakeApi';
import { en } from '../../src/i18n/en';
import {
  advanceTime,
  api,
  chargeFirstCode,
  emitPushEvent,
  enterPin,
  getDisplayedCodeIndex,
  launchSignedIn,
  MINUTE_MS,
  openShowCode,
  openTab,
  pressButton,
  queryAlert,
  queryHeading,
  REQUEST_TIMEOUT_MS,
  runAndFlush,
  services,
  setConnected,
  startPayment,
  submitPayment,
  suspendApp,
} from '../support';

const CANCEL_ROUTE = 'DELETE /present-codes/{id}';
const SLOW_NOTE = /The connection is slow/;

beforeEach(() => launchSignedIn());

describe('Show Code while a scanned payment is pending', () => {
  beforeEach(async () => {
    api.state.submissionOutcome = { status: 'pending' };
    await submitPayment();
    await pressButton('View History');
    await openTab('Home');
    await pressButton('Show Code');
  });

  test('warns first, naming the merchant', () => {
    expect(
      screen.getByText(/payment to Komugi Bakery has no result yet/)
    ).toBeOnTheScreen();
  });

  test('shows a code once the user confirms', async () => {
    await pressButton('Make another payment');
    await enterPin();

    expect(getDisplayedCodeIndex()).toBe(0);
  });
});

describe('a displayed code that loses the network', () => {
  beforeEach(async () => {
    await openShowCode();
    await setConnected(false);
  });

  test('is said to be still valid', () => {
    expect(queryAlert(/This code is still valid/)).toBeOnTheScreen();
    expect(queryAlert(en.common.offlineBanner)).not.toBeOnTheScreen();
  });

  test('is no longer said to be valid after its expiry', async () => {
    await suspendApp(5 * MINUTE_MS);

    expect(queryAlert(en.common.offlineBanner)).toBeOnTheScreen();
  });

  test('is cancelled on reconnecting after it was closed', async () => {
    await pressButton('Close');
    const offlineRequestCount = api.listRequests(CANCEL_ROUTE).length;

    await setConnected(true);

    expect(api.listRequests(CANCEL_ROUTE)).toHaveLength(
      offlineRequestCount + 1
    );
  });
});

test('repeats the cancellation of a code until the server answers', async () => {
  await openShowCode();
  api.setFault(CANCEL_ROUTE, createRefusal('INTERNAL_ERROR', { status: 500 }));
  await pressButton('Close');
  api.clearFault(CANCEL_ROUTE);

  await advanceTime(10_000);

  expect(api.listRequests(CANCEL_ROUTE)).toHaveLength(2);
});

describe('polling a displayed code', () => {
  beforeEach(openShowCode);

  test('finds its charge while push and History fail', async () => {
    api.setFault('GET /history', { mode: 'dropRequest' });
    chargeFirstCode();

    await advanceTime(2000);

    expect(queryHeading('Payment Complete')).toBeOnTheScreen();
  });

  test('hides it once the server has cancelled it', async () => {
    api.state.presentCodes.push(createPresentCode('main', 0));
    api.setFault(
      'POST /present-codes/{id}/replace',
      createRefusal('CREDENTIAL_REQUIRED')
    );

    await advanceTime(2000);

    expect(getDisplayedCodeIndex()).toBe(-1);
  });
});

describe('a PIN entered while offline', () => {
  beforeEach(async () => {
    await startPayment();
    await setConnected(false);
    await enterPin();
  });

  test('sends nothing, also on reconnecting', async () => {
    await setConnected(true);

    expect(api.listRequests('POST /payments')).toHaveLength(0);
  });

  test('says that nothing was sent', () => {
    expect(queryAlert(/Nothing was sent.*\sNo money moved/)).toBeOnTheScreen();
  });
});

describe('a stalled code request', () => {
  beforeEach(async () => {
    api.setFault('POST /present-codes', { mode: 'delay', delayMs: 10_000 });
    await openShowCode();
  });

  test('is not called slow after 2 s', async () => {
    await advanceTime(2000);

    expect(screen.queryByText(SLOW_NOTE)).not.toBeOnTheScreen();
  });

  test('is called slow after 3 s', async () => {
    await advanceTime(3000);

    expect(screen.getByText(SLOW_NOTE)).toBeOnTheScreen();
  });

  test('can be cancelled', async () => {
    await pressButton('Close');

    expect(queryHeading('Recent activity')).toBeOnTheScreen();
  });
});

test('calls a stalled replacement slow after 3 s', async () => {
  await openShowCode();
  api.setFault('POST /present-codes/{id}/replace', { mode: 'dropRequest' });
  await suspendApp(5 * MINUTE_MS);

  await advanceTime(3000);

  expect(screen.getByText(SLOW_NOTE)).toBeOnTheScreen();
});

describe('a payment whose response hangs', () => {
  function emitCompletion(): Promise<void> {
    return emitPushEvent(
      'transactionCompleted',
      api.updateLatestTransaction({ status: 'completed' })
    );
  }

  beforeEach(async () => {
    api.setFault('POST /payments', { mode: 'dropResponse' });
    await submitPayment();
  });

  test('is called slow after 3 s', async () => {
    await advanceTime(3000);

    expect(screen.getByText(SLOW_NOTE)).toBeOnTheScreen();
  });

  test('shows a pushed result at once', async () => {
    await emitCompletion();

    expect(queryHeading('Payment Complete')).toBeOnTheScreen();
  });

  test('does not reopen a pushed result at the timeout', async () => {
    await emitCompletion();
    await pressButton('Done');

    await advanceTime(REQUEST_TIMEOUT_MS);

    expect(queryHeading('Recent activity')).toBeOnTheScreen();
  });
});

describe('requests', () => {
  test.each(['GET /me', 'GET /accounts', 'GET /history'] as const)(
    'of a payment do not include %s',
    async (route) => {
      await advanceTime(MINUTE_MS);

      await submitPayment();

      expect(api.listRequests(route)).toHaveLength(1);
    }
  );

  test('of an idle minute include no probe while push is connected', async () => {
    await runAndFlush(() => services.push.setConnected(true));
    const launchProbeCount = api.listRequests('GET /health').length;

    await advanceTime(MINUTE_MS);

    expect(api.listRequests('GET /health')).toHaveLength(launchProbeCount);
  });

  test('include a probe as soon as push loses its connection', async () => {
    await runAndFlush(() => services.push.setConnected(true));
    api.isReachable = false;

    await runAndFlush(() => services.push.setConnected(false));

    expect(queryAlert(en.common.offlineBanner)).toBeOnTheScreen();
  });
});
