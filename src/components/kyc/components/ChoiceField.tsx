import { useState, type ReactElement } from 'react';
import { useField } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { getVisibleError } from '../../../utils/validation';
import { type Choice, ChoiceSheet, SelectField } from '../../ui';

interface ChoiceFieldProps {
  name: string;
  label: string;
  choices: Choice[];
}

/** A field of the enclosing form whose value is chosen in a sheet. */
export function ChoiceField({
  name,
  label,
  choices,
}: ChoiceFieldProps): ReactElement {
  const { t } = useTranslation();
  const { input, meta } = useField<string>(name);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        label={label}
        value={choices.find(({ value }) => value === input.value)?.label}
        placeholder={t('common.choose')}
        error={getVisibleError(meta)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          title={label}
          choices={choices}
          selectedValue={input.value}
          onSelect={input.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
