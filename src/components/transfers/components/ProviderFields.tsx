import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useField } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { readItems } from '../../../api/client';
import { queryKeys } from '../../../api/queryKeys';
import { useRuntime } from '../../../hooks/useRuntime';
import type { Schemas } from '../../../types/api';
import { getVisibleError } from '../../../utils/validation';
import { QueryPlaceholder } from '../../common';
import {
  Avatar,
  FormTextField,
  ListSkeleton,
  RadioItem,
  SelectField,
  Sheet,
} from '../../ui';

export function ProviderFields(): ReactElement {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const { input, meta } = useField<Schemas['Provider'] | undefined>('provider');
  const [isOpen, setIsOpen] = useState(false);
  const query = useQuery({
    queryKey: queryKeys.providers,
    queryFn: () => readItems(api.GET('/providers')),
  });

  function handleSelect(provider: Schemas['Provider']): void {
    setIsOpen(false);
    input.onChange(provider);
  }

  return (
    <>
      <SelectField
        label={t('transfers.provider')}
        value={input.value?.providerName}
        placeholder={t('common.choose')}
        error={getVisibleError(meta)}
        onPress={() => setIsOpen(true)}
      />
      <FormTextField
        name="providerUserId"
        label={t('transfers.providerUserId')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      {isOpen && (
        <Sheet title={t('transfers.provider')} onClose={() => setIsOpen(false)}>
          {query.data?.map((provider) => (
            <RadioItem
              key={provider.providerCode}
              title={provider.providerName}
              leading={<Avatar name={provider.providerName} />}
              isSelected={provider.providerCode === input.value?.providerCode}
              onPress={() => handleSelect(provider)}
            />
          )) ?? <QueryPlaceholder query={query} skeleton={<ListSkeleton />} />}
        </Sheet>
      )}
    </>
  );
}
