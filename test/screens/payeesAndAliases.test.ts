import { screen } from '@testing-library/react-native';
import { createTransfer } from '../../dev/api/factories';
import { createRefusal } from '../../dev/api/FakeApi';
import {
  createAccountDestination,
  createPayee,
} from '../../dev/api/transferFactories';
import { en } from '../../src/i18n/en';
import {
  api,
  fillField,
  getButton,
  launchSignedIn,
  openSetting,
  pressButton,
  queryAlert,
  queryButton,
  queryHeading,
  selectOption,
} from '../support';

const EMAIL_ALIAS = {
  id: 'alias',
  kind: 'email',
  value: 'taro@example.com',
  accountId: 'main',
  verified: true,
  isRemoving: false,
} as const;

describe('a saved payee', () => {
  beforeEach(async () => {
    api.state.transactions = [createTransfer()];
    api.state.payees = [createPayee()];
    await launchSignedIn();
  });

  test('is resolved again on reuse, and a changed name is pointed out', async () => {
    api.state.recipient.resolvedName = 'スズキ イチロウ';
    await pressButton('Send');

    await pressButton(/サトウ ハナコ/);

    expect(screen.getByText('スズキ イチロウ')).toBeOnTheScreen();
    expect(queryAlert(/name has changed/)).toBeOnTheScreen();
  });

  test("is resolved again from a transaction's details", async () => {
    await pressButton(/サトウ ハナコ/);

    await pressButton('Send again');

    expect(api.listRequests('GET /recipients/resolve')).toMatchObject([
      { query: { aliasValue: 'hanako@example.com' } },
    ]);
  });

  test('starts with the amount of the transfer that is sent again', async () => {
    await pressButton(/サトウ ハナコ/);
    await pressButton('Send again');

    await pressButton('Yes, enter amount');

    expect(screen.getByText('¥1,200')).toBeOnTheScreen();
  });

  test('says so if it is no longer registered', async () => {
    api.setFault(
      'GET /recipients/resolve',
      createRefusal('ALIAS_NOT_REGISTERED')
    );
    await pressButton('Send');

    await pressButton(/サトウ ハナコ/);

    expect(queryHeading('No longer registered')).toBeOnTheScreen();
    expect(queryButton(en.common.retry)).not.toBeOnTheScreen();
  });

  test('is deleted after a confirmation', async () => {
    await openSetting('Saved Payees');
    await pressButton('Delete サトウ ハナコ');

    await pressButton('Delete');

    expect(queryHeading('No saved payees yet')).toBeOnTheScreen();
  });
});

test('payees with one name and the same last digits can be told apart', async () => {
  api.state.payees = [
    createPayee({ destination: createAccountDestination() }),
    createPayee({
      destination: createAccountDestination({
        branchName: '新宿支店',
        accountNumber: '9994567',
      }),
    }),
  ];
  await launchSignedIn();

  await pressButton('Send');

  expect(getButton(/渋谷支店.*1234567/)).toBeOnTheScreen();
  expect(getButton(/新宿支店.*9994567/)).toBeOnTheScreen();
});

describe('a new alias', () => {
  beforeEach(async () => {
    await launchSignedIn();
    await openSetting('Receive Settings');
  });

  test("registers the user's own number", async () => {
    await pressButton('Register my number');

    await pressButton('Register');

    expect(getButton(/090-1111-0001/)).toBeOnTheScreen();
  });

  test('registers an e-mail address with its code', async () => {
    await pressButton('Register an e-mail');
    await fillField('E-mail address', 'taro@example.com');
    await pressButton('Send me a code');

    await fillField('Verification code', '135790');

    expect(api.listRequests('POST /aliases')).toMatchObject([
      {
        body: { email: 'taro@example.com', code: '135790', accountId: 'main' },
      },
    ]);
  });

  test('says so if it is registered elsewhere', async () => {
    api.setFault('POST /aliases', createRefusal('ALIAS_REGISTERED_ELSEWHERE'));
    await pressButton('Register my number');

    await pressButton('Register');

    expect(queryAlert(en.errors.ALIAS_REGISTERED_ELSEWHERE)).toBeOnTheScreen();
  });
});

describe('a registered alias', () => {
  beforeEach(async () => {
    api.state.aliases = [{ ...EMAIL_ALIAS }];
    await launchSignedIn();
    await openSetting('Receive Settings');
    await pressButton(/taro@example.com/);
  });

  test('moves to another account', async () => {
    await selectOption(/Travel/);

    expect(api.state.aliases).toMatchObject([{ accountId: 'second' }]);
  });

  test('is removed after a confirmation', async () => {
    await pressButton('Stop receiving here');

    await pressButton('Stop receiving here');

    expect(queryButton(/taro@example.com/)).not.toBeOnTheScreen();
  });
});

test('an alias that the network still delivers to says so', async () => {
  api.state.aliases = [{ ...EMAIL_ALIAS, isRemoving: true }];
  await launchSignedIn();

  await openSetting('Receive Settings');

  expect(screen.getByText(en.aliases.removing)).toBeOnTheScreen();
  expect(queryAlert(en.aliases.removingMessage)).toBeOnTheScreen();
});
