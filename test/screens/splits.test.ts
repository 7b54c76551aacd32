import { screen } from '@testing-library/react-native';
import { createPayment } from '../../dev/api/factories';
import {
  createPaymentRequest,
  createRequestShare,
} from '../../dev/api/transferFactories';
import { en } from '../../src/i18n/en';
import {
  advanceTime,
  api,
  fillField,
  getButton,
  launchSignedIn,
  pressButton,
  queryAlert,
  queryButton,
} from '../support';

async function openSplitForm(): Promise<void> {
  api.state.transactions = [createPayment({ amountYen: 15_502 })];
  await launchSignedIn();
  await pressButton(/Komugi Bakery/);
  await pressButton(en.splits.start);
}

describe('a new split', () => {
  beforeEach(openSplitForm);

  test("starts from the payment's amount, store and account", async () => {
    await pressButton(en.splits.create);

    expect(api.listRequests('POST /payment-requests')[0]?.body).toEqual({
      accountId: 'main',
      message: 'Komugi Bakery',
      split: { totalYen: 15_502, participantCount: 2 },
    });
  });

  test('replaces no other screen if its response arrives after Back', async () => {
    api.setFault('POST /payment-requests', { mode: 'delay', delayMs: 2000 });
    await pressButton(en.splits.create);
    await pressButton('Back');
    await pressButton('Back');

    await advanceTime(2000);

    expect(queryButton('Show Code')).toBeOnTheScreen();
  });

  test('gives the organizer the remainder', async () => {
    await pressButton(en.splits.addParticipant);

    expect(screen.getByText('¥5,167')).toBeOnTheScreen();
    expect(screen.getByText('Your share is ¥5,168')).toBeOnTheScreen();
  });

  test('has at least two people', () => {
    expect(getButton(en.splits.removeParticipant)).toBeDisabled();
  });

  test.each(['1', '200002'])(
    'refuses a total of %s between two',
    async (total) => {
      await fillField(en.splits.total, total);

      expect(
        queryAlert('Each share must be between ¥1 and ¥100,000')
      ).toBeOnTheScreen();
    }
  );
});

describe('an open split', () => {
  beforeEach(async () => {
    api.state.paymentRequests = [
      createPaymentRequest({
        amountYen: 3875,
        split: { totalYen: 15_502, participantCount: 4, cashShareCount: 0 },
        shares: [
          createRequestShare({ payerName: 'モリ サクラ', status: 'pending' }),
          createRequestShare(),
        ],
      }),
    ];
    await openSplitForm();
    await pressButton(en.splits.openExisting);
  });

  test('does not count a pending share as received', () => {
    expect(screen.getByText('of ¥11,625 received')).toBeOnTheScreen();
    expect(screen.queryByText('¥7,750')).not.toBeOnTheScreen();
  });

  test('drops a pending share that failed', async () => {
    api.state.paymentRequests[0]?.shares.shift();

    await advanceTime(5000);

    expect(screen.getAllByText('Waiting')).toHaveLength(2);
  });

  test('counts a share that is marked as paid in cash', async () => {
    await pressButton(/^Waiting/);

    await pressButton('Mark as paid');

    expect(screen.getByText('¥7,750')).toBeOnTheScreen();
  });

  test('takes a cash mark back', async () => {
    await pressButton(/^Waiting/);
    await pressButton('Mark as paid');
    await pressButton(/^Paid in cash/);

    await pressButton('Mark as unpaid');

    expect(getButton(/^Waiting/)).toBeOnTheScreen();
  });

  test('is closed after a confirmation', async () => {
    await pressButton('Close split');

    await pressButton('Close split');

    expect(screen.getByText('Closed')).toBeOnTheScreen();
    expect(queryButton(en.receive.sendLink)).not.toBeOnTheScreen();
  });
});
