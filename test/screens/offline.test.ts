import { screen } from '@testing-library/react-native';
import { createPayment } from '../../dev/api/factories';
import { en } from '../../src/i18n/en';
import {
  advanceTime,
  api,
  closeApp,
  getButton,
  launchApp,
  launchSignedIn,
  MINUTE_MS,
  openTab,
  pressButton,
  pressKeys,
  queryAlert,
  restartApp,
  scanMerchantCode,
  setConnected,
  shiftSystemTime,
  waitForCacheWrite,
} from '../support';

const WEEK_MS = 7 * 24 * 60 * MINUTE_MS;

beforeEach(async () => {
  api.state.transactions = [createPayment()];
  await launchSignedIn();
});

test('shows the banner without a network', async () => {
  await setConnected(false);

  expect(queryAlert(en.common.offlineBanner)).toBeOnTheScreen();
});

test('shows the banner when the server stops answering', async () => {
  api.setFault('GET /health', { mode: 'dropRequest' });

  await advanceTime(25_000);

  expect(queryAlert(en.common.offlineBanner)).toBeOnTheScreen();
});

test('hides the banner when the server answers again', async () => {
  api.isReachable = false;
  await advanceTime(15_000);
  api.isReachable = true;

  await advanceTime(2000);

  expect(queryAlert(en.common.offlineBanner)).not.toBeOnTheScreen();
});

test('disables the money buttons of Home', async () => {
  await setConnected(false);

  for (const name of ['Scan', 'Show Code', 'Send', 'Pay Tax']) {
    expect(getButton(name)).toBeDisabled();
  }
});

test('disables Pay on a form that is already open', async () => {
  await scanMerchantCode();
  await pressKeys('1200');

  await setConnected(false);

  expect(getButton('Pay')).toBeDisabled();
});

describe('an offline cold start a week later', () => {
  beforeEach(async () => {
    await waitForCacheWrite();
    closeApp();
    await setConnected(false);
    shiftSystemTime(WEEK_MS);
    await launchApp();
  });

  test('shows the cached Home', () => {
    expect(screen.getByText('Everyday')).toBeOnTheScreen();
    expect(screen.getByText('Komugi Bakery')).toBeOnTheScreen();
  });

  test('shows the cached History with the time of its last update', async () => {
    await openTab('History');

    expect(screen.getByText('Komugi Bakery')).toBeOnTheScreen();
    expect(screen.getByText('Last updated May 15, 12:00')).toBeOnTheScreen();
  });

  test("opens a cached transaction's details", async () => {
    await pressButton(/Komugi Bakery/);

    expect(screen.getByText('2026/05/15 12:00:00')).toBeOnTheScreen();
  });

  test('keeps the cache for the next offline start', async () => {
    await waitForCacheWrite();

    await restartApp();

    expect(screen.getByText('Komugi Bakery')).toBeOnTheScreen();
  });

  test('refreshes on reconnecting', async () => {
    api.state.transactions.unshift(createPayment({ storeName: 'Aoba Cafe' }));

    await setConnected(true);
    await advanceTime(1000);

    expect(screen.getByText('Aoba Cafe')).toBeOnTheScreen();
  });
});
