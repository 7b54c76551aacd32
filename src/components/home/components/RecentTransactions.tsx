import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHistory } from '../../../hooks/useHistory';
import { useIsOutdated } from '../../../hooks/useIsOutdated';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { getEntryKey } from '../../../utils/transactions';
import { LastUpdated, QueryPlaceholder, TransactionItem } from '../../common';
import {
  Card,
  IconTile,
  ListItem,
  ListSkeleton,
  ReceiptTextIcon,
  Section,
  TextButton,
} from '../../ui';

const RECENT_ENTRY_COUNT = 5;

export function RecentTransactions(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { query, entries } = useHistory();
  const isOutdated = useIsOutdated(query);

  if (!query.data) {
    return (
      <Section title={t('home.recent')}>
        <QueryPlaceholder query={query} skeleton={<ListSkeleton />} />
      </Section>
    );
  }

  const seeAllButton = entries.length > 0 && (
    <TextButton
      label={t('common.seeAll')}
      onPress={() => navigation.navigate('Tabs', { screen: 'History' })}
    />
  );
  return (
    <Section
      title={t('home.recent')}
      trailing={isOutdated ? <LastUpdated query={query} /> : seeAllButton}
    >
      <Card>
        {entries.slice(0, RECENT_ENTRY_COUNT).map((entry) => (
          <TransactionItem key={getEntryKey(entry)} entry={entry} />
        ))}
        {entries.length === 0 && (
          <ListItem
            title={t('history.emptyTitle')}
            subtitle={t('history.emptyDescription')}
            leading={<IconTile icon={ReceiptTextIcon} />}
          />
        )}
      </Card>
    </Section>
  );
}
