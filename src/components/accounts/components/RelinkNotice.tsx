import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LinkedAccount } from '../../../types/api';
import { formatShortAccount } from '../../../utils/formatAccounts';
import { ErrorNotice, Notice } from '../../ui';
import { useStartLink } from '../hooks/useAccountLink';

interface RelinkNoticeProps {
  account: LinkedAccount;
}

export function RelinkNotice({ account }: RelinkNoticeProps): ReactElement {
  const { t } = useTranslation();
  const link = useStartLink();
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
          isDisabled: link.isPending,
          onPress: () => link.mutate({ accountId: account.id }),
        }}
      />
      <ErrorNotice error={link.error} />
    </>
  );
}
