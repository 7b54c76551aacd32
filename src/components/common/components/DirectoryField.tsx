import {
  keepPreviousData,
  useQuery,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useField } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { getVisibleError } from '../../../utils/validation';
import {
  ListItem,
  ListSkeleton,
  SelectField,
  type ListItemProps,
} from '../../ui';
import { QueryPlaceholder } from './QueryPlaceholder';
import { SearchSheet } from './SearchSheet';

/** The API returns only this many best matches. */
const MAX_RESULT_COUNT = 100;

interface DirectoryFieldProps<Item> {
  name: string;
  label: string;
  createQuery: (searchText: string) => UseQueryOptions<Item[]>;
  describeItem: (
    item: Item
  ) => Pick<ListItemProps, 'title' | 'subtitle' | 'leading'>;
  onSelect?: (item: Item) => void;
}

/** A form field whose value is picked from a directory that the server searches. */
export function DirectoryField<Item>({
  name,
  label,
  createQuery,
  describeItem,
  onSelect,
}: DirectoryFieldProps<Item>): ReactElement {
  const { t } = useTranslation();
  const { input, meta } = useField<Item>(name);
  const [isOpen, setIsOpen] = useState(false);
  const [searchText, setSearchText] = useState('');
  const query = useQuery({
    ...createQuery(searchText.trim()),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
  const items = query.isPaused ? undefined : query.data;

  function handlePress(): void {
    setSearchText('');
    setIsOpen(true);
  }

  function handleSelect(item: Item): void {
    setIsOpen(false);
    input.onChange(item);
    onSelect?.(item);
  }

  return (
    <>
      <SelectField
        label={label}
        value={input.value ? describeItem(input.value).title : undefined}
        placeholder={t('common.choose')}
        error={getVisibleError(meta)}
        onPress={handlePress}
      />
      {isOpen && (
        <SearchSheet
          title={label}
          searchLabel={t('bank.searchLabel')}
          searchText={searchText}
          note={
            items?.length === MAX_RESULT_COUNT
              ? t('bank.resultLimit', { resultCount: MAX_RESULT_COUNT })
              : undefined
          }
          items={items}
          placeholder={
            <QueryPlaceholder
              query={query}
              skeleton={<ListSkeleton rowCount={6} />}
            />
          }
          renderItem={(item) => (
            <ListItem
              {...describeItem(item)}
              onPress={() => handleSelect(item)}
            />
          )}
          onSearchTextChange={setSearchText}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
