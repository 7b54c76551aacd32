import { screen } from '@testing-library/react-native';
import { createTransfer } from '../../dev/api/factories';
import { createRefusal } from '../../dev/api/FakeApi';
import { en } from '../../src/i18n/en';
import {
  api,
  fillField,
  getButton,
  launchSignedIn,
  openSetting,
  pressButton,
  queryAlert,
  queryHeading,
  selectOption,
} from '../support';

describe('a saved payee', () => {
  beforeEach(async () => {
    const transfer = createTransfer();
    const { destination, resolvedName, createdAt } = transfer;
    api.state.transactions = [transfer];
    api.state.payees = [
      { id: 'payee', destination, resolvedName, lastUsedAt: createdAt },
    ];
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

  test('is deleted after a confirmation', async () => {
    await openSetting('Saved Payees');
    await pressButton('Delete サトウ ハナコ');

    await pressButton('Delete');

    expect(queryHeading('No saved payees yet')).toBeOnTheScreen();
  });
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
    api.state.aliases = [
      {
        id: 'alias',
        kind: 'email',
        value: 'taro@example.com',
        accountId: 'main',
        verified: true,
      },
    ];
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

    expect(queryHeading(en.aliases.emptyTitle)).toBeOnTheScreen();
  });
});
