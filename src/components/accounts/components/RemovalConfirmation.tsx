import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { readItems } from '../../../api/client';
import { queryKeys } from '../../../api/queryKeys';
import { useAliases } from '../../../hooks/useAliases';
import { useRuntime } from '../../../hooks/useRuntime';
import type { LinkedAccount } from '../../../types/api';
import { formatAccount } from '../../../utils/formatAccounts';
import { formatPhone } from '../../../utils/formatNumbers';
import { QueryPlaceholder } from '../../common';
import { Confirmation, ListSkeleton } from '../../ui';

interface RemovalConfirmationProps {
  account: LinkedAccount;
  onCancel: () => void;
}

export function RemovalConfirmation({
  account,
  onCancel,
}: RemovalConfirmationProps): ReactElement {
  const { t } = useTranslation();
  const { api, queryClient } = useRuntime();
  const aliasesQuery = useAliases();
  const removal = useMutation({
    mutationFn: () =>
      readItems(
        api.DELETE('/accounts/{id}', { params: { path: { id: account.id } } })
      ),
    onSuccess: (accounts) => {
      queryClient.setQueryData(queryKeys.accounts, accounts);
      queryClient.invalidateQueries({ queryKey: queryKeys.aliases });
    },
  });

  if (!aliasesQuery.data) {
    return (
      <QueryPlaceholder query={aliasesQuery} skeleton={<ListSkeleton />} />
    );
  }
  const aliases = aliasesQuery.data
    .filter(({ accountId }) => accountId === account.id)
    .map(({ value }) => formatPhone(value))
    .join(', ');
  return (
    <Confirmation
      message={t('accounts.removeMessage', {
        account: formatAccount(t, account),
      })}
      warning={aliases && t('accounts.removeAliasWarning', { aliases })}
      confirmLabel={t('common.remove')}
      isLoading={removal.isPending}
      error={removal.error}
      onConfirm={removal.mutate}
      onCancel={onCancel}
    />
  );
}
