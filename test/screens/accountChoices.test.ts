import { createAccount } from '../../dev/api/factories';
import { getById } from '../../dev/api/state';
import {
  api,
  getButton,
  launchSignedIn,
  openTab,
  queryAlert,
  scanMerchantCode,
} from '../support';

test('a payment starts with an active account while the default is suspended', async () => {
  getById(api.state.accounts, 'main').status = 'suspended';
  await launchSignedIn();

  await scanMerchantCode();

  expect(getButton(/Change/)).toHaveTextContent(/Travel/);
});

describe('two unnamed accounts at one bank', () => {
  beforeEach(async () => {
    api.state.accounts = [
      createAccount({ accountNumberLast4: '1111', isDefault: true }),
      createAccount({ accountNumberLast4: '2222', status: 'suspended' }),
    ];
    await launchSignedIn();
  });

  test('differ in the notice of a suspension', async () => {
    await openTab('Accounts');

    expect(queryAlert(/みずほ銀行 •••2222/)).toBeOnTheScreen();
  });

  test('differ in their menus', async () => {
    await openTab('Accounts');

    expect(getButton('Options for みずほ銀行 •••2222')).toBeOnTheScreen();
  });

  test('differ in the default account setting', async () => {
    await openTab('Settings');

    expect(getButton(/Default account/)).toHaveTextContent(/•••1111/);
  });
});
