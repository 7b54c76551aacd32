import { useState, type ReactElement } from 'react';
import { useField } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '../../../hooks/useRuntime';
import { SearchSheet } from '../../common';
import { RadioItem, SelectField } from '../../ui';
import { searchCountries } from '../utils/countries';

export function NationalityField(): ReactElement {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const { input } = useField<string>('nationality');
  // Undefined while the sheet is closed.
  const [searchText, setSearchText] = useState<string>();
  const label = t('declaration.nationality');

  function handleSelect(code: string): void {
    input.onChange(code);
    setSearchText(undefined);
  }

  return (
    <>
      <SelectField
        label={label}
        value={
          searchCountries(language).find(({ code }) => code === input.value)
            ?.name
        }
        placeholder={t('common.choose')}
        onPress={() => setSearchText('')}
      />
      {searchText !== undefined && (
        <SearchSheet
          title={label}
          searchLabel={t('declaration.searchCountries')}
          searchText={searchText}
          items={searchCountries(language, searchText)}
          placeholder={<></>}
          renderItem={({ code, name }) => (
            <RadioItem
              title={name}
              isSelected={code === input.value}
              onPress={() => handleSelect(code)}
            />
          )}
          onSearchTextChange={setSearchText}
          onClose={() => setSearchText(undefined)}
        />
      )}
    </>
  );
}
