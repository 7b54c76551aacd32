import type { ReactElement } from 'react';
import { useField } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { SegmentedField } from '../../ui';

interface YesNoFieldProps {
  name: string;
  label: string;
}

export function YesNoField({ name, label }: YesNoFieldProps): ReactElement {
  const { t } = useTranslation();
  const { input } = useField<boolean>(name);
  return (
    <SegmentedField
      label={label}
      options={[
        { value: false, label: t('declaration.no') },
        { value: true, label: t('declaration.yes') },
      ]}
      value={Boolean(input.value)}
      onChange={input.onChange}
    />
  );
}
