import { useState, type ReactElement } from 'react';
import { useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { ContactIcon, FormTextField, IconButton } from '../../ui';
import type { DestinationValues } from '../utils/recipientQueries';
import { ContactSheet } from './ContactSheet';

export function AliasField(): ReactElement {
  const { t } = useTranslation();
  const form = useForm<DestinationValues>();
  const [isPickingContact, setIsPickingContact] = useState(false);

  function handleSelect(address: string): void {
    setIsPickingContact(false);
    form.change('aliasValue', address);
    form.submit();
  }

  return (
    <>
      <FormTextField
        name="aliasValue"
        label={t('transfers.alias')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        trailing={
          <IconButton
            icon={ContactIcon}
            color="accent"
            label={t('transfers.contacts.pick')}
            onPress={() => setIsPickingContact(true)}
          />
        }
        onSubmitEditing={() => form.submit()}
      />
      {isPickingContact && (
        <ContactSheet
          onSelect={handleSelect}
          onClose={() => setIsPickingContact(false)}
        />
      )}
    </>
  );
}
