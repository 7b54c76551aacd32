import { screen } from '@testing-library/react-native';
import { en } from '../../src/i18n/en';
import {
  api,
  fillField,
  launchSignedIn,
  pressButton,
  selectOption,
} from '../support';

function listOfferedAccountTypes(): string[] {
  return Object.values(en.bank.accountTypes).filter((name) =>
    screen.queryByRole('radio', { name })
  );
}

beforeEach(async () => {
  await launchSignedIn();
  await pressButton('Send');
});

test('marks no field that has appeared since a failed submit', async () => {
  await pressButton('Look up recipient');

  await selectOption(en.transfers.methods.account);

  expect(screen.queryAllByRole('alert')).toHaveLength(0);
});

test('says that a list of 100 banks is incomplete', async () => {
  api.state.banks = Array.from({ length: 100 }, (_, index) => ({
    bankCode: String(1000 + index),
    bankName: `Bank ${index}`,
  }));
  await selectOption(en.transfers.methods.account);

  await pressButton(/^Bank:/);

  expect(screen.getByText(/Showing the first 100/)).toBeOnTheScreen();
});

describe("Japan Post Bank's passbook fields", () => {
  beforeEach(async () => {
    await selectOption(en.transfers.methods.account);
    await pressButton(/^Bank:/);
    await pressButton(/ゆうちょ銀行/);
  });

  test('show where the numbers are printed', () => {
    expect(screen.getByText(/single digit between/)).toBeOnTheScreen();
  });

  test.each([
    ['10180', ['Ordinary', 'Savings']],
    ['00100', []],
    ['００１００', []],
  ])('offer for the code %s the types %j', async (code, expectedTypes) => {
    await fillField('Code (記号)', code);

    expect(listOfferedAccountTypes()).toEqual(expectedTypes);
  });
});
