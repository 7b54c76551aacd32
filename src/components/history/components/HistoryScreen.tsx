import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useHistory } from '../../../hooks/useHistory';
import { spacing } from '../../../theme';
import {
  DownloadIcon,
  EmptyState,
  IconButton,
  Screen,
  SearchField,
  SearchIcon,
  SearchIllustration,
  SlidersHorizontalIcon,
  TabTitleBar,
  XIcon,
} from '../../ui';
import { useHistoryFilter } from '../hooks/useHistoryFilter';
import { ExportSheet } from './ExportSheet';
import { FilterChips } from './FilterChips';
import { FilterSheet } from './FilterSheet';
import { HistoryEmptyState } from './HistoryEmptyState';
import { HistoryList } from './HistoryList';
import { SpendingChart } from './SpendingChart';

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const hasEntries = useHistory().entries.length > 0;
  const [searchText, setSearchText] = useState<string>();
  const [filter, setFilter] = useHistoryFilter(searchText);
  const [openSheet, setOpenSheet] = useState<'export' | 'filter'>();
  const isSearching = searchText !== undefined;
  const hasChart = !isSearching && !filter.status;

  function clearFilter(): void {
    setFilter({});
    setSearchText(undefined);
  }

  function closeSheet(): void {
    setOpenSheet(undefined);
  }

  if (!hasEntries) {
    return <HistoryEmptyState />;
  }

  const buttons = (
    <View style={styles.buttons}>
      <IconButton
        icon={isSearching ? XIcon : SearchIcon}
        label={isSearching ? t('history.closeSearch') : t('history.search')}
        onPress={() => setSearchText(isSearching ? undefined : '')}
      />
      <IconButton
        icon={DownloadIcon}
        label={t('history.export.title')}
        onPress={() => setOpenSheet('export')}
      />
      <IconButton
        icon={SlidersHorizontalIcon}
        label={t('history.filter')}
        onPress={() => setOpenSheet('filter')}
      />
    </View>
  );

  return (
    <Screen
      isScrollable={false}
      header={<TabTitleBar title={t('tabs.History')} trailing={buttons} />}
    >
      {isSearching && (
        <View style={styles.search}>
          <SearchField
            autoFocus
            label={t('history.searchLabel')}
            value={searchText}
            onChangeText={setSearchText}
          />
        </View>
      )}
      <HistoryList
        filter={filter}
        header={
          <>
            {hasChart && <SpendingChart filter={filter} onChange={setFilter} />}
            <FilterChips filter={filter} onChange={setFilter} />
          </>
        }
        emptyState={
          <EmptyState
            illustration={!hasChart && <SearchIllustration />}
            title={t('history.noMatchTitle')}
            description={t('history.noMatchDescription')}
            action={{ label: t('history.clearFilter'), onPress: clearFilter }}
          />
        }
      />
      {openSheet === 'export' && (
        <ExportSheet filter={filter} onClose={closeSheet} />
      )}
      {openSheet === 'filter' && (
        <FilterSheet
          filter={filter}
          onChange={setFilter}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', marginRight: -spacing.sm },
  search: { paddingBottom: spacing.xs, paddingHorizontal: spacing.screen },
});
