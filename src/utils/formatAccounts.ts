import type { TFunction } from 'i18next';
import { accountGradients } from '../theme';
import type { Destination, LinkedAccount } from '../types/api';
import { formatPhone, maskAccountNumber } from './formatNumbers';

export function getAccountName(account: LinkedAccount): string {
  return account.nickname || account.bankName;
}

/** For a place that shows no number beside the name, where two accounts at one bank must differ. */
export function getAccountLabel(account: LinkedAccount): string {
  return account.nickname || formatShortAccount(account);
}

export function getAccountGradient(bankCode: string): {
  start: string;
  end: string;
} {
  return (
    accountGradients[Number(bankCode) % accountGradients.length] ??
    accountGradients[0]
  );
}

export function formatAccount(
  t: TFunction,
  account: Pick<
    LinkedAccount,
    'bankName' | 'accountType' | 'accountNumberLast4'
  >
): string {
  return `${account.bankName} ${t(`bank.accountTypes.${account.accountType}`)} ${maskAccountNumber(account.accountNumberLast4)}`;
}

export function formatShortAccount(
  account: Pick<LinkedAccount, 'bankName' | 'accountNumberLast4'>
): string {
  return `${account.bankName} ${maskAccountNumber(account.accountNumberLast4)}`;
}

export function formatDestination(
  t: TFunction,
  destination: Destination
): string {
  switch (destination.method) {
    case 'alias':
      return formatPhone(destination.aliasValue);
    case 'account':
      return `${destination.bankName} ${destination.branchName} ${t(`bank.accountTypes.${destination.accountType}`)} ${destination.accountNumber}`;
    case 'providerId':
      return `${destination.providerName} ${destination.providerUserId}`;
    case 'request':
      return t('transfers.request');
  }
}
