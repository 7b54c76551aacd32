import { ApiError } from '../../errors.js';
import { normalizeDigits, splitDigitGroups } from '../../text/digits.js';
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

// A single digit is often printed between 記号 and 番号, as in 00100-1-123456. It belongs to neither.

function readPassbookCode(typedCode = ''): string {
  const [firstGroup = '', ...laterGroups] = splitDigitGroups(typedCode);
  const remainder = laterGroups.join('');
  const hasMiddleDigit = firstGroup.length === 5 && remainder.length === 1;
  return hasMiddleDigit ? firstGroup : firstGroup + remainder;
}

/** Returns undefined for a number such as 1-234-567, whose first digit may or may not belong to it. */
function readPassbookNumber(typedNumber = ''): string | undefined {
  const groups = splitDigitGroups(typedNumber);
  if (groups.length > 1 && groups[0]?.length === 1) {
    return groups.length === 2 ? groups[1] : undefined;
  }
  return groups.join('');
}

/** Converts a Japan Post Bank 記号 and 番号 to a branch code, type and account number. */
function convertPassbook(input: BankAccountInput): BankAccountInput {
  const { bankCode, accountType } = input;
  const passbookCode = readPassbookCode(input.passbookCode);
  const passbookNumber = readPassbookNumber(input.passbookNumber) ?? '';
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
      'passbookNumber must be at most 8 digits that end with 1, or at most 7 digits if passbookCode starts with 0, without the middle digit',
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
