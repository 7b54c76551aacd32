import { screen } from '@testing-library/react-native';
import { createAccount } from '../../dev/api/factories';
import { createRefusal } from '../../dev/api/FakeApi';
import { getById } from '../../dev/api/state';
import { en } from '../../src/i18n/en';
import {
  advanceTime,
  api,
  emitPushEvent,
  fillField,
  getButton,
  launchSignedIn,
  openAppLink,
  openTab,
  pressButton,
  queryAlert,
  queryHeading,
  REQUEST_TIMEOUT_MS,
  services,
} from '../support';

const CANCEL_ROUTE = 'POST /accounts/{id}/cancel-link';

async function openAccounts(): Promise<void> {
  await launchSignedIn();
  await openTab('Accounts');
}

async function selectBank(name: RegExp): Promise<void> {
  await pressButton('Add account');
  await pressButton(/^Bank:/);
  await pressButton(name);
}

async function startLink(): Promise<void> {
  await selectBank(/三菱UFJ銀行/);
  await pressButton(/^Branch:/);
  await pressButton(/本店/);
  await fillField('Account number', '1234567');
  await pressButton('Continue to your bank');
}

function getFirstMenuButton(): ReturnType<typeof getButton> | undefined {
  return screen.getAllByRole('button', { name: /^Options for/ })[0];
}

describe('linking', () => {
  beforeEach(openAccounts);

  test("sends the details and opens the bank's page", async () => {
    await startLink();

    expect(api.listRequests('POST /accounts/link')).toMatchObject([
      {
        body: { bankCode: '0005', branchCode: '001', accountNumber: '1234567' },
      },
    ]);
    expect(services.browser.openedUrls).toEqual([
      api.state.accountLink.authorizationUrl,
    ]);
  });

  test("takes Japan Post Bank's passbook code and number", async () => {
    await selectBank(/ゆうちょ銀行/);
    await fillField('Code (記号)', '10180');
    await fillField('Number (番号)', '12345671');

    await pressButton('Continue to your bank');

    expect(api.listRequests('POST /accounts/link')).toMatchObject([
      {
        body: {
          bankCode: '9900',
          passbookCode: '10180',
          passbookNumber: '12345671',
        },
      },
    ]);
  });

  test.each(['linked', 'refused', 'holderMismatch', 'expired'] as const)(
    'shows the result "%s" after the browser was dismissed',
    async (status) => {
      await startLink();
      api.state.accountLink.status = status;

      await advanceTime(2000);

      expect(
        queryHeading(en.accounts.linkResults[status].title)
      ).toBeOnTheScreen();
    }
  );

  test('refuses a duplicate', async () => {
    api.setFault(
      'POST /accounts/link',
      createRefusal('ACCOUNT_ALREADY_LINKED')
    );

    await startLink();

    expect(queryAlert(en.errors.ACCOUNT_ALREADY_LINKED)).toBeOnTheScreen();
  });

  test("is cancelled by Back before the bank's page has opened", async () => {
    api.setFault('POST /accounts/link', { mode: 'delay', delayMs: 5000 });
    await startLink();

    await pressButton('Back');
    await advanceTime(5000);

    expect(services.browser.openedUrls).toEqual([]);
    expect(api.listRequests(CANCEL_ROUTE)).toHaveLength(1);
  });

  test('is cancelled while it waits for the bank', async () => {
    await startLink();

    await pressButton('Cancel linking');

    expect(api.listRequests(CANCEL_ROUTE)).toHaveLength(1);
    expect(getButton('Continue to your bank')).toBeOnTheScreen();
  });

  test('is cancelled after it was abandoned', async () => {
    getById(api.state.accounts, 'second').status = 'linking';
    await emitPushEvent('accountLinkFailed');

    await pressButton('Cancel linking');

    expect(screen.queryByText('Travel')).not.toBeOnTheScreen();
  });

  test('starts again for a suspended account', async () => {
    getById(api.state.accounts, 'second').status = 'suspended';
    await emitPushEvent('accountSuspended');

    await pressButton('Link again');

    expect(api.listRequests('POST /accounts/{id}/relink')).toMatchObject([
      { path: { id: 'second' } },
    ]);
  });
});

test('a link result never shows its account as still linking', async () => {
  const account = getById(api.state.accounts, api.state.accountLink.accountId);
  account.status = 'linking';
  await launchSignedIn();
  account.status = 'active';
  api.state.accountLink.status = 'linked';
  api.setFault('GET /accounts', { mode: 'delay', delayMs: 1000 });

  await openAppLink('jikapay://account-links/link');

  expect(screen.queryByText(en.accounts.statuses.linking)).toBeNull();
});

describe("an account's menu", () => {
  beforeEach(openAccounts);

  test('makes it the default', async () => {
    await pressButton('Options for Travel');

    await pressButton('Make default');
    await openTab('Settings');

    expect(getButton(/Default account/)).toHaveTextContent(/Travel/);
  });

  test('renames it', async () => {
    await pressButton('Options for Travel');
    await pressButton('Rename');
    await fillField('Nickname', 'Rent');

    await pressButton('Save');

    expect(screen.getByText('Rent')).toBeOnTheScreen();
  });

  test('refuses a nickname of 21 characters', async () => {
    await pressButton('Options for Travel');
    await pressButton('Rename');

    await fillField('Nickname', 'あ'.repeat(21));

    expect(queryAlert(en.errors.TEXT_TOO_LONG)).toBeOnTheScreen();
  });

  test('moves it before the server answers', async () => {
    api.setFault('PUT /accounts/order', { mode: 'delay', delayMs: 5000 });
    await pressButton('Options for Travel');

    await pressButton('Move up');

    expect(getFirstMenuButton()).toHaveAccessibleName('Options for Travel');
  });

  test('restores the order if the server refuses the move', async () => {
    api.setFault('PUT /accounts/order', createRefusal('INVALID_REQUEST'));
    await pressButton('Options for Travel');

    await pressButton('Move up');

    expect(getFirstMenuButton()).toHaveAccessibleName('Options for Everyday');
  });

  test("shows the server's order after a lost response", async () => {
    api.setFault('PUT /accounts/order', { mode: 'dropResponse' });
    await pressButton('Options for Travel');

    await pressButton('Move up');
    await advanceTime(REQUEST_TIMEOUT_MS);

    expect(getFirstMenuButton()).toHaveAccessibleName('Options for Travel');
  });

  test('does not remove the default while another account is active', async () => {
    await pressButton('Options for Everyday');

    expect(getButton('Remove account')).toBeDisabled();
  });

  test('warns that a removal also removes its aliases', async () => {
    api.state.aliases = [
      {
        id: 'alias',
        kind: 'email',
        value: 'taro@example.com',
        accountId: 'second',
        verified: true,
      },
    ];
    await pressButton('Options for Travel');

    await pressButton('Remove account');

    expect(queryAlert(/taro@example.com/)).toBeOnTheScreen();
  });
});

test('removes the default account if it is the last', async () => {
  api.state.accounts.pop();
  await openAccounts();
  await pressButton('Options for Everyday');
  await pressButton('Remove account');

  await pressButton('Remove');

  expect(queryHeading('No accounts yet')).toBeOnTheScreen();
});

describe('with eight accounts', () => {
  beforeEach(async () => {
    api.state.accounts.push(
      ...Array.from({ length: 6 }, () => createAccount())
    );
    await openAccounts();
  });

  test('disables Add and says why', () => {
    expect(getButton('Add account')).toBeDisabled();
    expect(screen.getByText(en.errors.ACCOUNT_LIMIT_REACHED)).toBeOnTheScreen();
  });

  test('enables Add after a removal', async () => {
    await pressButton('Options for Travel');
    await pressButton('Remove account');

    await pressButton('Remove');

    expect(getButton('Add account')).toBeEnabled();
  });
});
