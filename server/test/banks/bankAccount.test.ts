import { describe, expect, it } from 'vitest';
import { parseBankAccount } from '../../src/modules/banks/bankAccount.js';

const ACCOUNT = {
  bankCode: '0001',
  branchCode: '001',
  accountType: 'ordinary',
  accountNumber: '1234567',
};
const PASSBOOK = {
  bankCode: '9900',
  accountType: 'ordinary',
  passbookCode: '10530',
  passbookNumber: '12345671',
};

describe('parseBankAccount', () => {
  it.each([
    ['12345', '0012345'],
    ['１２３−４５６７', '1234567'],
  ])('reads the account number %s as %s', (accountNumber, expectedNumber) => {
    const account = parseBankAccount({ ...ACCOUNT, accountNumber });

    expect(account.accountNumber).toBe(expectedNumber);
  });

  it.each([
    [{ accountNumber: '' }, 'INVALID_ACCOUNT_NUMBER'],
    [{ accountNumber: '12345678' }, 'INVALID_ACCOUNT_NUMBER'],
    [{ accountNumber: '12345a7' }, 'INVALID_ACCOUNT_NUMBER'],
    [{ branchCode: '000' }, 'INVALID_BRANCH'],
    [{ branchCode: 'constructor' }, 'INVALID_BRANCH'],
    [{ bankCode: '0002' }, 'NOT_FOUND'],
  ])('refuses %j with %s', (fields, code) => {
    expect(() => parseBankAccount({ ...ACCOUNT, ...fields })).toThrow(
      expect.objectContaining({ code })
    );
  });
});

describe('parseBankAccount with a Japan Post Bank passbook', () => {
  it.each([
    ['10530', '12345671', '058', 'ordinary', '1234567'],
    ['12340', '45671', '238', 'ordinary', '0004567'],
    ['１０５３０', '１２３４５６７１', '058', 'ordinary', '1234567'],
    ['00120', '123456', '019', 'current', '0123456'],
    ['00100', '1-123456', '019', 'current', '0123456'],
    ['00100', '１　１２３４５６', '019', 'current', '0123456'],
    ['00100-1', '123456', '019', 'current', '0123456'],
    ['00100', '123-456', '019', 'current', '0123456'],
    ['10530', '2-12345671', '058', 'ordinary', '1234567'],
  ])(
    'converts %s %s',
    (passbookCode, passbookNumber, branchCode, accountType, accountNumber) => {
      const account = parseBankAccount({
        ...PASSBOOK,
        passbookCode,
        passbookNumber,
      });

      expect(account).toMatchObject({ branchCode, accountType, accountNumber });
    }
  );

  it('keeps the type savings when the user chose it', () => {
    const account = parseBankAccount({ ...PASSBOOK, accountType: 'savings' });

    expect(account.accountType).toBe('savings');
  });

  it('gives the same account as its branch code and account number', () => {
    const expectedAccount = parseBankAccount({
      ...ACCOUNT,
      bankCode: '9900',
      branchCode: '058',
    });

    expect(parseBankAccount(PASSBOOK)).toEqual(expectedAccount);
  });

  it.each([
    [{ passbookCode: '20530' }, 'INVALID_PASSBOOK_CODE'],
    [{ passbookCode: '1053' }, 'INVALID_PASSBOOK_CODE'],
    [
      { passbookCode: '09990', passbookNumber: '123456' },
      'INVALID_PASSBOOK_CODE',
    ],
    [
      { passbookCode: '00100', passbookNumber: '1-123-456' },
      'INVALID_PASSBOOK_NUMBER',
    ],
    [{ passbookNumber: '12345672' }, 'INVALID_PASSBOOK_NUMBER'],
    [{ passbookNumber: '123456781' }, 'INVALID_PASSBOOK_NUMBER'],
  ])('refuses %j with %s', (fields, code) => {
    expect(() => parseBankAccount({ ...PASSBOOK, ...fields })).toThrow(
      expect.objectContaining({ code })
    );
  });
});
