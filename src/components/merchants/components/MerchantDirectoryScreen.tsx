import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../hooks/useRuntime';
import { useSearchQuery } from '../../../hooks/useSearchQuery';
import { spacing } from '../../../theme';
import type { Schemas } from '../../../types/api';
import type { ScreenProps } from '../../../types/navigation';
import { PagedList } from '../../common';
import {
  EmptyState,
  Notice,
  Screen,
  SearchField,
  SearchIllustration,
  StoreIllustration,
  TitleBar,
} from '../../ui';
import { useMerchants } from '../hooks/useMerchants';
import { CategoryChips } from './CategoryChips';
import { MerchantItem } from './MerchantItem';

export function MerchantDirectoryScreen({
  navigation,
}: ScreenProps<'MerchantDirectory'>): ReactElement {
  const { t } = useTranslation();
  const { maps } = useServices();
  const [searchText, setSearchText] = useState('');
  const [category, setCategory] = useState<Schemas['MerchantCategory']>();
  const [hasMapError, setHasMapError] = useState(false);
  const query = useSearchQuery(searchText);
  const merchantsQuery = useMerchants(query, category);

  function handleOpenAddress(address: string): void {
    setHasMapError(false);
    maps.openAddress(address).catch(() => setHasMapError(true));
  }

  function handleShowAll(): void {
    setSearchText('');
    setCategory(undefined);
  }

  const emptyState =
    query || category ? (
      <EmptyState
        illustration={<SearchIllustration />}
        title={t('common.noMatches')}
        description={t('merchants.noMatchesDescription')}
        action={{ label: t('merchants.showAll'), onPress: handleShowAll }}
      />
    ) : (
      <EmptyState
        illustration={<StoreIllustration />}
        title={t('merchants.emptyTitle')}
        description={t('merchants.emptyDescription')}
      />
    );

  return (
    <Screen
      isScrollable={false}
      header={
        <TitleBar title={t('merchants.title')} onBack={navigation.goBack} />
      }
    >
      <View style={styles.search}>
        {hasMapError && (
          <Notice tone="danger" message={t('merchants.mapUnavailable')} />
        )}
        <SearchField
          label={t('merchants.searchLabel')}
          placeholder={t('merchants.searchExample')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <CategoryChips category={category} onChange={setCategory} />
      <PagedList
        // Another search starts at the top of its results.
        key={`${category}:${query}`}
        query={merchantsQuery}
        emptyState={emptyState}
        getKey={({ id }) => id}
        renderItem={(merchant) => (
          <MerchantItem merchant={merchant} onOpenAddress={handleOpenAddress} />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { gap: spacing.sm, paddingHorizontal: spacing.screen },
});
