import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../api/limits';
import { useAccounts } from '../../../hooks/useAccounts';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { QueryPlaceholder, usePrerequisites } from '../../common';
import {
  AppText,
  BankIllustration,
  Button,
  EmptyState,
  ListSkeleton,
  Notice,
  PlusIcon,
  Screen,
  TabTitleBar,
} from '../../ui';
import { AccountList } from './AccountList';
import { RelinkNotice } from './RelinkNotice';

export function AccountsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isOnline = useIsOnline();
  const accountsQuery = useAccounts();
  const { runIfApproved, prerequisiteSheet } = usePrerequisites();
  const accounts = accountsQuery.data;
  const { maxAccountCount } = LIMITS;
  const usedSlotCount =
    accounts?.filter(({ status }) => status !== 'suspended').length ?? 0;
  const isFull = usedSlotCount >= maxAccountCount;
  const addAction = {
    label: t('accounts.add'),
    icon: PlusIcon,
    isDisabled: isFull || !isOnline,
    onPress: () => runIfApproved(() => navigation.navigate('LinkAccount')),
  };

  return (
    <Screen
      header={
        <TabTitleBar
          title={t('tabs.Accounts')}
          trailing={
            accounts && (
              <AppText variant="labelBold" color="muted">
                {t('accounts.usage', { usedSlotCount, maxAccountCount })}
              </AppText>
            )
          }
        />
      }
    >
      {!accounts && (
        <QueryPlaceholder query={accountsQuery} skeleton={<ListSkeleton />} />
      )}
      {accounts?.length === 0 && (
        <EmptyState
          illustration={<BankIllustration />}
          title={t('accounts.emptyTitle')}
          description={t('prerequisites.noAccount.description')}
          action={addAction}
        />
      )}
      {accounts && accounts.length > 0 && (
        <>
          <AccountList accounts={accounts} />
          {accounts
            .filter(({ status }) => status !== 'active')
            .map((account) => (
              <RelinkNotice key={account.id} account={account} />
            ))}
          {isFull && <Notice message={t('errors.ACCOUNT_LIMIT_REACHED')} />}
          <Button variant="secondary" {...addAction} />
        </>
      )}
      {prerequisiteSheet}
    </Screen>
  );
}
