import { screen } from '@testing-library/react-native';
import { createPayment, getTimestamp } from '../../dev/api/factories';
import { en } from '../../src/i18n/en';
import {
  api,
  emitPushEvent,
  fillField,
  getButton,
  launchSignedIn,
  openAppLink,
  pressButton,
  queryAlert,
  queryHeading,
  selectOption,
  services,
} from '../support';

beforeEach(async () => {
  api.state.transactions = [
    createPayment({ id: 'payment', transactionNumber: '123456789012' }),
  ];
  await launchSignedIn();
  await openAppLink('jikapay://transactions/payment');
  await pressButton(en.history.reportProblem);
});

async function reportDoublePayment(): Promise<void> {
  await selectOption('Paid twice');
  await fillField('Details (optional)', 'Charged again at 12:05');
  await pressButton('Send report');
}

test('sends the reason and the comment, and shows the claim', async () => {
  await reportDoublePayment();

  expect(api.state.claims).toMatchObject([
    { reason: 'paidTwice', comment: 'Charged again at 12:05' },
  ]);
  expect(queryHeading(en.claims.headings.open)).toBeOnTheScreen();
});

test("shows the claim on the transaction's detail", async () => {
  await reportDoublePayment();

  await pressButton('Back');

  expect(getButton('View your report')).toHaveTextContent(/Received/);
});

test('shows an answer when it arrives', async () => {
  await reportDoublePayment();
  const answer = { text: 'The store refunded it.', createdAt: getTimestamp() };
  api.state.claims[0].answers = [answer];

  await emitPushEvent('claimAnswered', api.state.transactions[0]);

  expect(screen.getByText('The store refunded it.')).toBeOnTheScreen();
});

test('shares a summary with the reason and the transaction number', async () => {
  jest.spyOn(services.share, 'shareText');
  await reportDoublePayment();

  await pressButton('Share summary for your bank');

  expect(services.share.shareText).toHaveBeenCalledWith(
    expect.stringMatching(/Reason: Paid twice.*no.: 1234 5678 9012/s)
  );
});

test('asks before Back discards a comment', async () => {
  await fillField('Details (optional)', 'Charged again');

  await pressButton('Back');

  expect(queryHeading('Discard this report?')).toBeOnTheScreen();
});

describe('"Not mine"', () => {
  beforeEach(() => selectOption('Not mine'));

  test('reports and freezes in one step', async () => {
    await pressButton('Report and freeze');

    expect(api.state.claims).toMatchObject([{ reason: 'notMine' }]);
    expect(queryAlert(en.errors.SESSION_FROZEN)).toBeOnTheScreen();
  });

  test('can be reported without a freeze', async () => {
    await pressButton('Continue without freezing');

    await pressButton('Send report');

    expect(api.state.claims).toMatchObject([{ reason: 'notMine' }]);
    expect(api.listRequests('POST /me/freeze')).toEqual([]);
  });
});
