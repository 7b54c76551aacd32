import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import {
  AppText,
  EmptyState,
  SearchField,
  SearchIllustration,
  Sheet,
} from '../../ui';

interface SearchSheetProps<Item> {
  title: string;
  searchLabel: string;
  searchText: string;
  /** Stands between the search field and the results. */
  note?: string;
  /** `placeholder` is shown while this is undefined. */
  items: Item[] | undefined;
  placeholder?: ReactElement;
  renderItem: (item: Item) => ReactElement;
  onSearchTextChange: (searchText: string) => void;
  onClose: () => void;
}

export function SearchSheet<Item>({
  title,
  searchLabel,
  searchText,
  note,
  items,
  placeholder,
  renderItem,
  onSearchTextChange,
  onClose,
}: SearchSheetProps<Item>): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet isFullHeight title={title} onClose={onClose}>
      <View style={styles.padded}>
        <SearchField
          label={searchLabel}
          value={searchText}
          onChangeText={onSearchTextChange}
        />
        {note ? (
          <AppText variant="caption" color="muted" style={styles.note}>
            {note}
          </AppText>
        ) : null}
      </View>
      <FlashList
        data={items}
        renderItem={({ item }) => renderItem(item)}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.padded}
        ListEmptyComponent={
          items ? (
            <EmptyState
              illustration={<SearchIllustration />}
              title={t('common.noMatches')}
              description={t('common.noMatchesDescription')}
            />
          ) : (
            placeholder
          )
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: spacing.sm },
  padded: { paddingBottom: spacing.sm, paddingHorizontal: spacing.screen },
});
