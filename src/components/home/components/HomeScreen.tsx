import { useMemo, useState, type ReactElement } from 'react';
import { refreshHistory } from '../../../api/transactionCache';
import { useAccounts } from '../../../hooks/useAccounts';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useRuntime } from '../../../hooks/useRuntime';
import { radii } from '../../../theme';
import { sortByPreference } from '../../../utils/sortAccounts';
import { QueryPlaceholder, usePullToRefresh } from '../../common';
import { Logo, Screen, Skeleton, TabTitleBar } from '../../ui';
import { ACCOUNT_CARD_HEIGHT, AccountCarousel } from './AccountCarousel';
import { AttentionRow } from './AttentionRow';
import { InboxBell } from './InboxBell';
import { MoneyActions } from './MoneyActions';
import { RecentTransactions } from './RecentTransactions';
import { SetupCard } from './SetupCard';

export function HomeScreen(): ReactElement {
  const { queryClient } = useRuntime();
  const isOnline = useIsOnline();
  const accountsQuery = useAccounts();
  const refreshControl = usePullToRefresh(() =>
    Promise.all([
      refreshHistory(queryClient),
      queryClient.refetchQueries({ type: 'active' }, { cancelRefetch: false }),
    ])
  );
  const [accountIndex, setAccountIndex] = useState(0);
  const accounts = useMemo(
    () => accountsQuery.data && sortByPreference(accountsQuery.data),
    [accountsQuery.data]
  );

  // The recent transactions would repeat the same message below the accounts'.
  const isUnavailable = !accounts && (accountsQuery.isError || !isOnline);

  function renderAccounts(): ReactElement {
    if (!accounts) {
      return (
        <QueryPlaceholder
          query={accountsQuery}
          skeleton={
            <Skeleton height={ACCOUNT_CARD_HEIGHT} borderRadius={radii.card} />
          }
        />
      );
    }
    if (accounts.length === 0) {
      return <SetupCard />;
    }
    // A change of the accounts or their order starts again at the default account.
    return (
      <AccountCarousel
        key={accounts.map(({ id }) => id).join()}
        accounts={accounts}
        index={accountIndex}
        onIndexChange={setAccountIndex}
      />
    );
  }

  return (
    <Screen
      header={
        <TabTitleBar
          title="Jikapay"
          titleVariant="wordmark"
          leading={<Logo size={30} />}
          trailing={<InboxBell />}
        />
      }
      refreshControl={refreshControl}
    >
      {renderAccounts()}
      <MoneyActions accountId={accounts?.[accountIndex]?.id} />
      <AttentionRow />
      {!isUnavailable && <RecentTransactions />}
    </Screen>
  );
}
