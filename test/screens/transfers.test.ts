import { screen } from '@testing-library/react-native';
import { createTransfer } from '../../dev/api/factories';
import { createAccountDestination } from '../../dev/api/transferFactories';
import { createRefusal } from '../../dev/api/FakeApi';
import { en } from '../../src/i18n/en';
import {
  advanceTime,
  api,
  emitPushEvent,
  enterPin,
  fillField,
  getButton,
  launchSignedIn,
  lookUpAlias,
  openTransferConfirmation,
  pressButton,
  pressKeys,
  queryAlert,
  queryButton,
  queryHeading,
  restartApp,
  selectOption,
  selectSecondAccount,
  services,
  submitTransfer,
} from '../support';

beforeEach(() => launchSignedIn());

describe('the recipient', () => {
  test('is shown by the name that the network returned', async () => {
    api.state.recipient.resolvedName = 'サ＊＊ ハ＊＊';

    await lookUpAlias();

    expect(screen.getByText('サ＊＊ ハ＊＊')).toBeOnTheScreen();
  });

  test('is withdrawn when the destination is edited', async () => {
    await lookUpAlias();

    await fillField('Mobile number or e-mail address', 'ken@example.com');

    expect(queryButton('Yes, enter amount')).not.toBeOnTheScreen();
  });

  test('is not offered for a destination that was edited during the lookup', async () => {
    api.setFault('GET /recipients/resolve', { mode: 'delay', delayMs: 2000 });
    await lookUpAlias();
    await fillField('Mobile number or e-mail address', 'ken@example.com');

    await advanceTime(2000);

    expect(queryButton('Yes, enter amount')).not.toBeOnTheScreen();
  });

  test('is looked up by the address of a picked contact only', async () => {
    await pressButton('Send');
    await pressButton('Choose from contacts');

    await pressButton(/山本 健/);

    expect(api.listRequests('GET /recipients/resolve')[0]?.query).toEqual({
      method: 'alias',
      aliasValue: 'ken@example.com',
    });
  });

  test('cannot be picked without the contacts permission', async () => {
    services.contacts.status = 'denied';
    await pressButton('Send');

    await pressButton('Choose from contacts');

    expect(getButton('Open settings')).toBeOnTheScreen();
  });

  test('is looked up by bank account', async () => {
    await pressButton('Send');
    await selectOption(en.transfers.methods.account);
    await pressButton(/^Bank:/);
    await pressButton(/三菱UFJ銀行/);
    await pressButton(/^Branch:/);
    await pressButton(/本店/);
    await fillField('Account number', '1234567');

    await pressButton('Look up recipient');

    expect(api.listRequests('GET /recipients/resolve')).toMatchObject([
      {
        query: {
          method: 'account',
          bankCode: '0005',
          branchCode: '001',
          accountNumber: '1234567',
        },
      },
    ]);
  });

  test('is looked up by provider and payee ID', async () => {
    await pressButton('Send');
    await selectOption(en.transfers.methods.providerId);
    await pressButton(/^Provider:/);
    await selectOption(/Sakura Pay/);
    await fillField('Payee ID', 'hanako01');

    await pressButton('Look up recipient');

    expect(api.listRequests('GET /recipients/resolve')).toMatchObject([
      {
        query: {
          method: 'providerId',
          providerCode: 'sakura',
          providerUserId: 'hanako01',
        },
      },
    ]);
  });
});

describe('an unregistered alias', () => {
  beforeEach(async () => {
    api.setFault(
      'GET /recipients/resolve',
      createRefusal('ALIAS_NOT_REGISTERED')
    );
    await lookUpAlias();
  });

  test('is refused', () => {
    expect(
      queryAlert('No account registered for this number/address')
    ).toBeOnTheScreen();
  });

  test('offers the bank account form, without errors on its fields', async () => {
    await pressButton(en.transfers.useBankAccount);

    expect(getButton(/^Bank:/)).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test('offers an invitation to share', async () => {
    const shareText = jest.spyOn(services.share, 'shareText');

    await pressButton(en.transfers.invite);

    expect(shareText).toHaveBeenCalledWith(
      `${en.transfers.invitation}\nhttps://api.jikapay.example/invitation`
    );
  });
});

describe('the amount', () => {
  beforeEach(async () => {
    await lookUpAlias();
    await pressButton('Yes, enter amount');
  });

  test('may be 100,000 yen', async () => {
    await pressKeys('100000');

    expect(getButton('Confirm')).toBeEnabled();
  });

  test('may not be 100,001 yen', async () => {
    await pressKeys('100001');

    expect(getButton('Confirm')).toBeDisabled();
    expect(queryAlert('Maximum 100,000 yen per transfer')).toBeOnTheScreen();
  });
});

describe('the Confirm step', () => {
  beforeEach(openTransferConfirmation);

  test('states the fee, the finality and the compensation scheme', () => {
    expect(screen.getByText(en.transfers.noFee)).toBeOnTheScreen();
    expect(screen.getByText(en.transfers.irrevocable)).toBeOnTheScreen();
    expect(screen.getByText(en.submission.compensation)).toBeOnTheScreen();
  });

  test('refuses a message of 21 characters', async () => {
    await fillField('Message (optional)', 'あ'.repeat(21));

    expect(getButton('Send money')).toBeDisabled();
  });

  test('sends the confirmed recipient, the amount and the message', async () => {
    await fillField('Message (optional)', 'ランチ代');

    await pressButton('Send money');
    await enterPin();

    expect(api.listRequests('POST /transfers')).toMatchObject([
      {
        body: {
          recipientId: 'recipient',
          amountYen: 5000,
          message: 'ランチ代',
        },
      },
    ]);
  });

  test('keeps its account and message after Back', async () => {
    await selectSecondAccount();
    await fillField('Message (optional)', 'ランチ代');
    await pressButton('Back');
    await pressKeys('0');
    await pressButton('Confirm');

    await pressButton('Send money');
    await enterPin();

    expect(api.listRequests('POST /transfers')).toMatchObject([
      { body: { accountId: 'second', amountYen: 50_000, message: 'ランチ代' } },
    ]);
  });

  test('resolves an expired recipient again and keeps the amount', async () => {
    api.setFault('POST /transfers', createRefusal('RECIPIENT_EXPIRED'));
    await pressButton('Send money');
    await enterPin();

    await pressButton('Look up recipient');
    await pressButton('Yes, enter amount');

    expect(api.listRequests('GET /recipients/resolve')).toHaveLength(2);
    expect(screen.getByText('¥5,000')).toBeOnTheScreen();
  });
});

test('the Confirm step shows the branch and the whole number of a bank account', async () => {
  api.state.recipient.destination = createAccountDestination();

  await openTransferConfirmation();

  expect(screen.getByText('渋谷支店 (210)')).toBeOnTheScreen();
  expect(screen.getByText(/ 1234567$/)).toBeOnTheScreen();
});

test('a completed transfer changes to Returned when the receiving bank rejects it', async () => {
  await submitTransfer();

  await emitPushEvent(
    'transferReturned',
    api.updateLatestTransaction({ status: 'returned' })
  );

  expect(queryHeading('Returned')).toBeOnTheScreen();
});

test('a second transfer to a payee with a pending one asks first', async () => {
  api.state.transactions = [createTransfer({ status: 'pending' })];
  await restartApp();
  await openTransferConfirmation();

  await pressButton('Send money');

  expect(queryHeading('An earlier payment is pending')).toBeOnTheScreen();
});
