import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSavedTaxSlips } from '../../../hooks/useSavedTaxSlips';
import { useTaxAccountId } from '../../../hooks/useTaxAccountId';
import type { ScreenProps } from '../../../types/navigation';
import { LastUpdated, QueryPlaceholder, usePullToRefresh } from '../../common';
import {
  EmptyState,
  ListSkeleton,
  ReceiptIllustration,
  Screen,
  TitleBar,
} from '../../ui';
import { useSlipSelection } from '../hooks/useSlipSelection';
import { AddSlipCard } from './AddSlipCard';
import { SavedSlipList } from './SavedSlipList';
import { SelectionFooter } from './SelectionFooter';

/** Another user's pending payment of a saved slip sends this user no push message. */
const PENDING_POLL_INTERVAL_MS = 5000;

export function TaxSlipsScreen({
  navigation,
  route,
}: ScreenProps<'TaxSlips'>): ReactElement {
  const { t } = useTranslation();
  const accountId = useTaxAccountId(route.params.accountId);
  const query = useSavedTaxSlips(
    useIsFocused() ? PENDING_POLL_INTERVAL_MS : undefined
  );
  const refreshControl = usePullToRefresh(() => query.refetch());
  const slips = query.data?.items ?? [];
  const selection = useSlipSelection(slips, route.params.selectedSlipIds);

  function renderSlips(): ReactElement {
    if (!query.data) {
      return <QueryPlaceholder query={query} skeleton={<ListSkeleton />} />;
    }
    if (slips.length === 0) {
      return (
        <EmptyState
          illustration={<ReceiptIllustration />}
          title={t('tax.saved.emptyTitle')}
          description={t('tax.saved.emptyDescription')}
        />
      );
    }
    return <SavedSlipList slips={slips} selection={selection} />;
  }

  return (
    <Screen
      header={
        <TitleBar
          title={t('scan.titles.taxSlip')}
          onClose={navigation.goBack}
        />
      }
      footer={
        slips.length > 0 && (
          <SelectionFooter
            slips={selection.selectedSlips}
            accountId={accountId}
          />
        )
      }
      refreshControl={refreshControl}
    >
      <AddSlipCard accountId={accountId} />
      {renderSlips()}
      <LastUpdated query={query} />
    </Screen>
  );
}
