import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LinkedAccount } from '../../../types/api';
import { formatShortAccount } from '../../../utils/formatAccounts';
import { ErrorNotice, Notice } from '../../ui';
import { useCancelLink, useStartLink } from '../hooks/useAccountLink';

interface RelinkNoticeProps {
  account: LinkedAccount;
}

export function RelinkNotice({ account }: RelinkNoticeProps): ReactElement {
  const { t } = useTranslation();
  const link = useStartLink();
  const cancellation = useCancelLink();
  const isBusy = link.isPending || cancellation.isPending;
  const cancelAction = {
    label: t('accounts.cancelLink'),
    isDisabled: isBusy,
    onPress: () => cancellation.mutate(account.id),
  };
  const state = account.status === 'linking' ? 'linking' : 'suspended';
  return (
    <>
      <Notice
        tone={state === 'linking' ? 'warning' : 'danger'}
        message={t(`accounts.relink.${state}.message`, {
          account: formatShortAccount(account),
        })}
        action={{
          label: t(`accounts.relink.${state}.action`),
          isDisabled: isBusy,
          onPress: () => link.mutate({ accountId: account.id }),
        }}
        secondAction={state === 'linking' ? cancelAction : undefined}
      />
      <ErrorNotice error={cancellation.error ?? link.error} />
    </>
  );
}
