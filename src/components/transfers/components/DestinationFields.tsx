import type { ReactElement } from 'react';
import { useField } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { BankAccountFields } from '../../common';
import { SegmentedControl } from '../../ui';
import type { TypedMethod } from '../utils/recipientQueries';
import { AliasField } from './AliasField';
import { ProviderFields } from './ProviderFields';

const METHODS: TypedMethod[] = ['alias', 'account', 'providerId'];

export function DestinationFields(): ReactElement {
  const { t } = useTranslation();
  const { input: method } = useField<TypedMethod>('method');
  return (
    <>
      <SegmentedControl
        label={t('transfers.method')}
        options={METHODS.map((value) => ({
          value,
          label: t(`transfers.methods.${value}`),
        }))}
        value={method.value}
        onChange={method.onChange}
      />
      {method.value === 'alias' && <AliasField />}
      {method.value === 'account' && <BankAccountFields />}
      {method.value === 'providerId' && <ProviderFields />}
    </>
  );
}
