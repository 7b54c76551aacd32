import { screen } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import { createIncomingTransfer, getTimestamp } from '../../dev/api/factories';
import {
  createPaymentRequest,
  createRequestShare,
} from '../../dev/api/transferFactories';
import { en } from '../../src/i18n/en';
import {
  advanceTime,
  api,
  emitPushEvent,
  fillField,
  getButton,
  launchSignedIn,
  MINUTE_MS,
  openAppLink,
  pressButton,
  queryAlert,
  queryButton,
  queryHeading,
  REQUEST_TIMEOUT_MS,
  restartApp,
  selectSecondAccount,
  services,
} from '../support';

function getShownUrl(): string | undefined {
  return screen.UNSAFE_queryByType(QRCode)?.props.value;
}

async function requestAmount(text: string): Promise<void> {
  await pressButton(en.receive.addTerms);
  await fillField(en.receive.optionalAmount, text);
  await fillField(en.transfers.optionalMessage, '映画');
  await pressButton(en.receive.showCode);
}

beforeEach(() => launchSignedIn());

describe('opening Receive', () => {
  test("reuses the account's open code", async () => {
    const request = createPaymentRequest();
    api.state.paymentRequests = [request];

    await pressButton('Receive');

    expect(getShownUrl()).toBe(request.url);
  });

  test.each([
    ['has an amount', () => ({ amountYen: 500 })],
    ['is for another account', () => ({ accountId: 'second' })],
    ['expires soon', () => ({ expiresAt: getTimestamp(MINUTE_MS) })],
  ])('does not reuse a code that %s', async (_description, getOverrides) => {
    api.state.paymentRequests = [createPaymentRequest(getOverrides())];

    await pressButton('Receive');

    expect(api.listRequests('POST /payment-requests')).toHaveLength(1);
  });

  test('does not show the next payer who paid earlier', async () => {
    const share = createRequestShare({
      createdAt: getTimestamp(-11 * MINUTE_MS),
    });
    api.state.paymentRequests = [createPaymentRequest({ shares: [share] })];

    await pressButton('Receive');

    expect(getShownUrl()).toBeDefined();
    expect(screen.queryByText(share.payerName)).not.toBeOnTheScreen();
  });

  test('offers no link if the server has no public address', async () => {
    api.state.paymentRequests = [
      createPaymentRequest({ url: 'jikapay://r/token' }),
    ];

    await pressButton('Receive');

    expect(getShownUrl()).toBe('jikapay://r/token');
    expect(queryButton(en.receive.sendLink)).not.toBeOnTheScreen();
  });
});

describe('a receive code', () => {
  beforeEach(() => pressButton('Receive'));

  test('takes an amount as typed, and a message', async () => {
    await requestAmount('３，１００円');

    expect(api.state.paymentRequests[0]).toMatchObject({
      amountYen: 3100,
      message: '映画',
      url: getShownUrl(),
    });
  });

  test.each([
    ['100001', en.errors.TRANSFER_LIMIT_EXCEEDED],
    ['31.5', en.transfers.invalidAmount],
  ])('refuses the amount %s', async (text, expectedMessage) => {
    await requestAmount(text);

    expect(queryAlert(expectedMessage)).toBeOnTheScreen();
  });

  test('keeps its amount when the account changes', async () => {
    await requestAmount('3100');

    await selectSecondAccount();

    expect(api.state.paymentRequests[0]).toMatchObject({
      accountId: 'second',
      amountYen: 3100,
      url: getShownUrl(),
    });
  });

  test('is shared as a link, with its message and amount', async () => {
    const shareText = jest.spyOn(services.share, 'shareText');
    await requestAmount('3100');

    await pressButton(en.receive.sendLink);

    expect(shareText).toHaveBeenCalledWith(
      `映画\nPlease send me ¥3,100 with Jikapay:\n${getShownUrl()}`
    );
  });

  test('shows money as it arrives', async () => {
    api.state.paymentRequests[0]?.shares.push(
      createRequestShare({ payerName: 'モリ サクラ' })
    );

    await emitPushEvent('transferReceived', createIncomingTransfer());

    expect(screen.getByText('モリ サクラ')).toBeOnTheScreen();
  });

  test('is opened from the list of open requests', async () => {
    const request = createPaymentRequest({ message: 'ランチ代' });
    api.state.paymentRequests.push(request);
    await pressButton(en.receive.openList);

    await pressButton(/ランチ代/);

    expect(getShownUrl()).toBe(request.url);
  });

  test('shows as cancelled after a cancellation whose responses were lost', async () => {
    api.setFault('DELETE /payment-requests/{id}', { mode: 'dropResponse' });
    await pressButton('Cancel this code');
    await pressButton('Cancel this code');

    await advanceTime(2 * REQUEST_TIMEOUT_MS + 2000);

    expect(api.state.paymentRequests).toMatchObject([{ status: 'cancelled' }]);
    expect(queryHeading('Code cancelled')).toBeOnTheScreen();
  });

  describe('that is cancelled', () => {
    beforeEach(async () => {
      await pressButton('Cancel this code');
      await pressButton('Cancel this code');
    });

    test('can no longer be scanned', () => {
      expect(queryHeading('Code cancelled')).toBeOnTheScreen();
      expect(getShownUrl()).toBeUndefined();
    });

    test('is replaced on request', async () => {
      await pressButton(en.receive.newCode);

      expect(api.state.paymentRequests).toMatchObject([
        { status: 'open', url: getShownUrl() },
        { status: 'cancelled' },
      ]);
    });
  });
});

describe('receiving by phone number', () => {
  beforeEach(() => {
    api.state.accountLink.status = 'linked';
  });

  test('is offered after the first account link', async () => {
    api.state.accounts.splice(1);
    await restartApp();
    await openAppLink('jikapay://account-links/link');

    await pressButton(en.aliases.offer);
    await pressButton('Register');

    expect(getButton(/090-1111-0001/)).toBeOnTheScreen();
  });

  test('is not offered to a user whose number was released', async () => {
    api.state.accounts.splice(1);
    api.state.user.phoneVerified = false;
    await restartApp();

    await openAppLink('jikapay://account-links/link');

    expect(queryButton(en.aliases.offer)).not.toBeOnTheScreen();
  });

  test('is not offered after a later link', async () => {
    await openAppLink('jikapay://account-links/link');

    expect(queryButton(en.aliases.offer)).not.toBeOnTheScreen();
  });
});
