import { useTranslation } from 'react-i18next';
import { useAccounts } from '../../../hooks/useAccounts';
import { getAccountLabel } from '../../../utils/formatAccounts';
import type { SelectionProps } from '../../ui';

/** The first option, without a value, stands for all accounts. */
export function useAccountOptions(): SelectionProps<
  string | undefined
>['options'] {
  const { t } = useTranslation();
  const accounts = useAccounts().data ?? [];
  return [
    { value: undefined, label: t('history.all') },
    ...accounts.map((account) => ({
      value: account.id,
      label: getAccountLabel(account),
    })),
  ];
}
