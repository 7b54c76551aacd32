import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useHistory } from '../../../hooks/useHistory';
import { spacing } from '../../../theme';
import type { HistoryFilter } from '../../../types/api';
import {
  Badge,
  ChipGroup,
  IconButton,
  Screen,
  SlidersHorizontalIcon,
  TabTitleBar,
} from '../../ui';
import { FilterSheet } from './FilterSheet';
import { HistoryList } from './HistoryList';

const TYPES = [undefined, 'payment', 'transfer', 'taxPayment'] as const;

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<HistoryFilter>({});
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const hasEntries = useHistory().entries.length > 0;
  const sheetFilterCount = [
    filter.status,
    filter.accountId,
    filter.month,
  ].filter(Boolean).length;

  const filterButton = (
    <View style={styles.filterButton}>
      {sheetFilterCount > 0 && (
        <Badge
          tone="accent"
          label={t('history.activeFilters', { filterCount: sheetFilterCount })}
        />
      )}
      <IconButton
        icon={SlidersHorizontalIcon}
        label={t('history.filter')}
        onPress={() => setIsFilterOpen(true)}
      />
    </View>
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <TabTitleBar
          title={t('tabs.History')}
          trailing={hasEntries && filterButton}
        />
      }
    >
      {hasEntries && (
        <View style={styles.types}>
          <ChipGroup
            label={t('history.type')}
            options={TYPES.map((value) => ({
              value,
              label: value ? t(`history.types.${value}`) : t('history.all'),
            }))}
            value={filter.type}
            onChange={(type) => setFilter({ ...filter, type })}
          />
        </View>
      )}
      <HistoryList
        key={JSON.stringify(filter)}
        filter={filter}
        onClearFilter={() => setFilter({})}
      />
      {isFilterOpen && (
        <FilterSheet
          filter={filter}
          onChange={setFilter}
          onClose={() => setIsFilterOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filterButton: {
    alignItems: 'center',
    flexDirection: 'row',
    marginRight: -spacing.sm,
  },
  types: { paddingHorizontal: spacing.screen },
});
