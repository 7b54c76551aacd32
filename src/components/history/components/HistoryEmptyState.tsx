import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHistory } from '../../../hooks/useHistory';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import {
  QueryPlaceholder,
  usePrerequisites,
  usePullToRefresh,
} from '../../common';
import {
  EmptyState,
  ListSkeleton,
  ReceiptIllustration,
  ScanLineIcon,
  Screen,
  TabTitleBar,
} from '../../ui';

/** The History tab while it has no rows to chart, search or filter. */
export function HistoryEmptyState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isOnline = useIsOnline();
  const { query } = useHistory();
  const refreshControl = usePullToRefresh(() => query.refetch());
  const { runIfAbleToPay, prerequisiteSheet } = usePrerequisites();

  return (
    <Screen
      header={<TabTitleBar title={t('tabs.History')} />}
      refreshControl={refreshControl}
    >
      {query.data ? (
        <EmptyState
          illustration={<ReceiptIllustration />}
          title={t('history.emptyTitle')}
          description={t('history.emptyDescription')}
          action={{
            label: t('payments.scanToPay'),
            icon: ScanLineIcon,
            isDisabled: !isOnline,
            onPress: () =>
              runIfAbleToPay(() =>
                navigation.navigate('Scan', { target: 'anyCode' })
              ),
          }}
        />
      ) : (
        <QueryPlaceholder
          query={query}
          skeleton={<ListSkeleton rowCount={7} />}
        />
      )}
      {prerequisiteSheet}
    </Screen>
  );
}
