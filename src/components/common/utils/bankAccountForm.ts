import type { TFunction } from 'i18next';
import { mixed, object } from 'yup';
import type { Schemas } from '../../../types/api';
import { extractDigits } from '../../../utils/text';
import {
  createRequiredSchema,
  validateValues,
  type FieldErrors,
} from '../../../utils/validation';

export const JAPAN_POST_BANK_CODE = '9900';

type AccountType = Schemas['AccountType'];

export interface BankAccountValues {
  bank?: Schemas['Bank'];
  branch?: Schemas['Branch'];
  accountType: AccountType;
  accountNumber?: string;
  /** Japan Post Bank accounts have both a 記号・番号 and a branch with a number. */
  japanPostFormat: 'passbook' | 'branch';
  passbookCode?: string;
  passbookNumber?: string;
}

export const INITIAL_BANK_ACCOUNT_VALUES: BankAccountValues = {
  accountType: 'ordinary',
  japanPostFormat: 'passbook',
};

export const BANK_ACCOUNT_TEXT_FIELDS = [
  'accountNumber',
  'passbookCode',
  'passbookNumber',
];

export function usesPassbook({
  bank,
  japanPostFormat,
}: BankAccountValues): boolean {
  return (
    bank?.bankCode === JAPAN_POST_BANK_CODE && japanPostFormat === 'passbook'
  );
}

/** A 記号 that starts with 0 is always a current account, and any other never is. */
export function listAccountTypes(
  values: BankAccountValues
): [AccountType, ...AccountType[]] {
  if (!usesPassbook(values)) {
    return ['ordinary', 'current', 'savings'];
  }
  return extractDigits(values.passbookCode ?? '').startsWith('0')
    ? ['current']
    : ['ordinary', 'savings'];
}

/** Replaces a chosen type that the form no longer offers. */
export function getAccountType(values: BankAccountValues): AccountType {
  const accountTypes = listAccountTypes(values);
  return accountTypes.includes(values.accountType)
    ? values.accountType
    : accountTypes[0];
}

/** Checks that the fields are filled. The server normalizes and validates their content. */
export function validateBankAccount(
  t: TFunction,
  values: BankAccountValues
): FieldErrors {
  const selection = mixed().required(t('common.selectionRequired'));
  const text = createRequiredSchema(t('errors.FIELD_REQUIRED'));
  const schema = usesPassbook(values)
    ? object({ passbookCode: text, passbookNumber: text })
    : object({ bank: selection, branch: selection, accountNumber: text });
  return validateValues(schema, values);
}

/** `values` must have passed `validateBankAccount`. */
export function toBankAccountInput(
  values: BankAccountValues
): Schemas['BankAccountInput'] {
  const { bank, branch, accountNumber, passbookCode, passbookNumber } = values;
  const bankCode = bank?.bankCode ?? '';
  const accountType = getAccountType(values);
  return usesPassbook(values)
    ? { bankCode, accountType, passbookCode, passbookNumber }
    : { bankCode, accountType, branchCode: branch?.branchCode, accountNumber };
}
