import type { TFunction } from 'i18next';
import type { Destination } from '../../../types/api';
import { formatDestination } from '../../../utils/formatAccounts';
import type { Detail } from '../../ui';

/** A bank account takes a row for each part that the sender typed. */
export function listDestinationDetails(
  t: TFunction,
  destination: Destination
): Detail[] {
  if (destination.method !== 'account') {
    return [
      {
        label: t('transfers.destination'),
        value: formatDestination(t, destination),
      },
    ];
  }
  const { bankName, branchName, branchCode, accountType, accountNumber } =
    destination;
  return [
    { label: t('bank.bank'), value: bankName },
    { label: t('bank.branch'), value: `${branchName} (${branchCode})` },
    {
      label: t('bank.accountNumber'),
      value: `${t(`bank.accountTypes.${accountType}`)} ${accountNumber}`,
    },
  ];
}
