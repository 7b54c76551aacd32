import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import type { HistoryFilter } from '../../../types/api';
import { isFilterEmpty } from '../../../utils/historyFilter';
import { usePrerequisites } from '../../common';
import {
  EmptyState,
  ReceiptIllustration,
  ScanLineIcon,
  SearchIllustration,
} from '../../ui';

interface HistoryEmptyStateProps {
  filter: HistoryFilter;
  onClearFilter: () => void;
}

export function HistoryEmptyState({
  filter,
  onClearFilter,
}: HistoryEmptyStateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isOnline = useIsOnline();
  const { runIfAbleToPay, prerequisiteSheet } = usePrerequisites();

  if (!isFilterEmpty(filter)) {
    return (
      <EmptyState
        illustration={<SearchIllustration />}
        title={t('history.noMatchTitle')}
        description={t('history.noMatchDescription')}
        action={{ label: t('history.clearFilter'), onPress: onClearFilter }}
      />
    );
  }
  return (
    <>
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
      {prerequisiteSheet}
    </>
  );
}
