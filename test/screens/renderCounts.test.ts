import { screen, within } from '@testing-library/react-native';
import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { createPayment } from '../../dev/api/factories';
import { en } from '../../src/i18n/en';
import { queryKeys } from '../../src/api/queryKeys';
import * as appTextModule from '../../src/components/ui/AppText';
import {
  advanceTime,
  api,
  enterPin,
  getList,
  launchSignedIn,
  openTab,
  pressButton,
  pressKeys,
  restartApp,
  runAndFlush,
  scanMerchantCode,
  scrollListToRow,
  services,
  startPayment,
  waitForCacheWrite,
} from '../support';

const renderAppText = jest.spyOn(appTextModule, 'AppText');

/** Every text of the app is an AppText, so its renders show which components rendered. */
async function listRenderedTexts(
  action: () => Promise<void>
): Promise<unknown[]> {
  // Lets the navigators' transitions end.
  await advanceTime(500);
  renderAppText.mockClear();
  await action();
  return renderAppText.mock.calls
    .map(([{ children }]) => children)
    .filter(Boolean);
}

function countMountedRows(): number {
  return within(getList()).getAllByText(/^Store \d+$/, {
    includeHiddenElements: true,
  }).length;
}

function createPayments(
  paymentCount: number
): ReturnType<typeof createPayment>[] {
  return Array.from({ length: paymentCount }, (_, index) =>
    createPayment({ storeName: `Store ${index}` })
  );
}

test('Home renders from the cache before any response', async () => {
  api.state.transactions = [createPayment()];
  await launchSignedIn();
  await waitForCacheWrite();
  services.transport = () => new Promise(() => undefined);

  await restartApp();

  expect(screen.getByText('Everyday')).toBeOnTheScreen();
  expect(screen.getByText('Komugi Bakery')).toBeOnTheScreen();
});

test('Home lists the last five transactions', async () => {
  api.state.transactions = createPayments(6);

  await launchSignedIn();

  expect(screen.getAllByText(/^Store \d$/)).toHaveLength(5);
});

test('History requests the next page near the end of the list', async () => {
  api.state.transactions = createPayments(120);
  await launchSignedIn();
  await openTab('History');

  await scrollListToRow(15);

  expect(
    api.listRequests('GET /history').map(({ query }) => query.cursor)
  ).toEqual([undefined, '20']);
});

test('History mounts under 60 of 10,000 rows while it scrolls', async () => {
  await launchSignedIn();
  await openTab('History');
  // Stands for 200 page requests.
  const queryClient: QueryClient =
    screen.UNSAFE_getByType(QueryClientProvider).props.client;
  await runAndFlush(() =>
    queryClient.setQueryData(queryKeys.history({}), {
      pages: [{ items: createPayments(10_000), nextCursor: null }],
      pageParams: [undefined],
    })
  );

  const mountedRowCounts = [];
  for (let rowIndex = 0; rowIndex < 10_000; rowIndex += 2000) {
    await scrollListToRow(rowIndex + 2000, rowIndex);
    mountedRowCounts.push(countMountedRows());
  }

  expect(screen.queryByText('Store 0')).not.toBeOnTheScreen();
  expect(Math.max(...mountedRowCounts)).toBeLessThan(60);
});

test('a countdown tick renders only the countdown', async () => {
  await launchSignedIn();
  await pressButton('Show Code');
  await enterPin();

  const renderedTexts = await listRenderedTexts(() => advanceTime(1000));

  expect(renderedTexts).toEqual(['Refreshes in 4:59']);
});

test('an amount key renders only the amount and the action that depends on it', async () => {
  await launchSignedIn();
  await scanMerchantCode();

  const renderedTexts = await listRenderedTexts(() => pressKeys('7'));

  expect(renderedTexts).toEqual([
    '¥7',
    'Up to ¥500,000 per payment',
    'Pay',
    en.submission.compensation,
  ]);
});

test('a PIN key renders only the status of the pad', async () => {
  await launchSignedIn();
  await startPayment();

  const renderedTexts = await listRenderedTexts(() => pressKeys('7'));

  expect(renderedTexts).toEqual(['Pay ¥1,200 to Komugi Bakery']);
});
