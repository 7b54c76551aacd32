import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { queryKeys } from '../../../api/queryKeys';
import { usePermission } from '../../../hooks/usePermission';
import { useServices } from '../../../hooks/useRuntime';
import { PermissionDenied, QueryPlaceholder, SearchSheet } from '../../common';
import { Avatar, ContactIcon, ListItem, ListSkeleton } from '../../ui';
import { searchContacts } from '../utils/searchContacts';

interface ContactSheetProps {
  onSelect: (address: string) => void;
  onClose: () => void;
}

/** Contacts are searched on the phone and never stored. Only the picked address is sent. */
export function ContactSheet({
  onSelect,
  onClose,
}: ContactSheetProps): ReactElement {
  const { t } = useTranslation();
  const { contacts } = useServices();
  const permission = usePermission('contacts');
  const [searchText, setSearchText] = useState('');
  const query = useQuery({
    queryKey: queryKeys.contacts,
    queryFn: () => contacts.listContacts(),
    enabled: permission === 'granted',
    networkMode: 'always',
    gcTime: 0,
  });

  return (
    <SearchSheet
      title={t('transfers.contacts.title')}
      searchLabel={t('transfers.contacts.search')}
      searchText={searchText}
      items={query.data && searchContacts(query.data, searchText)}
      placeholder={
        permission === 'denied' ? (
          <PermissionDenied
            icon={ContactIcon}
            title={t('transfers.contacts.denied')}
            description={t('transfers.contacts.purpose')}
          />
        ) : (
          <QueryPlaceholder
            query={query}
            skeleton={<ListSkeleton rowCount={6} />}
          />
        )
      }
      renderItem={({ name, address }) => (
        <ListItem
          title={name}
          subtitle={address}
          leading={<Avatar name={name} />}
          onPress={() => onSelect(address)}
        />
      )}
      onSearchTextChange={setSearchText}
      onClose={onClose}
    />
  );
}
