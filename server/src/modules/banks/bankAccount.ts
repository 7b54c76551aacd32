import { ApiError } from '../../errors.js';
import { normalizeDigits } from '../../text/digits.js';
import type { Schemas } from '../../types/api.js';
import { getBank, getBranch, hasBranch } from './directory.js';
import { JAPAN_POST_BANK_CODE } from './names.js';

type BankAccountInput = Schemas['BankAccountInput'];

export type BankAccount = Schemas['Bank'] &
  Schemas['Branch'] & {
    accountType: Schemas['AccountType'];
    accountNumber: string;
  };

const ACCOUNT_NUMBER_LENGTH = 7;

/** Converts a Japan Post Bank 記号 and 番号 to a branch code, type and account number. */
function convertPassbook(input: BankAccountInput): BankAccountInput {
  const { bankCode, accountType } = input;
  const passbookCode = normalizeDigits(input.passbookCode ?? '');
  const passbookNumber = normalizeDigits(input.passbookNumber ?? '');
  const isGiroAccount = passbookCode.startsWith('0');
  const branchCode = passbookCode.slice(1, 3) + (isGiroAccount ? '9' : '8');
  if (!/^[01]\d{4}$/.test(passbookCode) || !hasBranch(bankCode, branchCode)) {
    throw new ApiError(
      'INVALID_PASSBOOK_CODE',
      'passbookCode must be 5 digits that start with 0 or 1 and identify a branch',
      {
        field: 'passbookCode',
      }
    );
  }
  if (!(isGiroAccount ? /^\d{1,7}$/ : /^\d{1,7}1$/).test(passbookNumber)) {
    throw new ApiError(
      'INVALID_PASSBOOK_NUMBER',
      'passbookNumber must be at most 8 digits that end with 1, or at most 7 digits if passbookCode starts with 0',
      { field: 'passbookNumber' }
    );
  }

  if (isGiroAccount) {
    return {
      bankCode,
      branchCode,
      accountType: 'current',
      accountNumber: passbookNumber,
    };
  }
  return {
    bankCode,
    branchCode,
    accountType: accountType === 'savings' ? 'savings' : 'ordinary',
    accountNumber: passbookNumber.slice(0, -1),
  };
}

/** Validates typed account details against the Zengin directory. */
export function parseBankAccount(typedInput: BankAccountInput): BankAccount {
  const hasPassbook =
    typedInput.bankCode === JAPAN_POST_BANK_CODE &&
    typedInput.passbookCode !== undefined;
  const input = hasPassbook ? convertPassbook(typedInput) : typedInput;

  const accountNumber = normalizeDigits(input.accountNumber ?? '');
  if (
    !/^\d+$/.test(accountNumber) ||
    accountNumber.length > ACCOUNT_NUMBER_LENGTH
  ) {
    throw new ApiError(
      'INVALID_ACCOUNT_NUMBER',
      `accountNumber must be 1 to ${ACCOUNT_NUMBER_LENGTH} digits`,
      {
        field: 'accountNumber',
      }
    );
  }
  return {
    ...getBank(input.bankCode),
    ...getBranch(input.bankCode, normalizeDigits(input.branchCode ?? '')),
    accountType: input.accountType,
    accountNumber: accountNumber.padStart(ACCOUNT_NUMBER_LENGTH, '0'),
  };
}
