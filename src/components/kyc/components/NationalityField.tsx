import { useState, type ReactElement } from 'react';
import { useField } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '../../../hooks/useRuntime';
import { SearchSheet } from '../../common';
import { RadioItem, SelectField } from '../../ui';
import { getCountryName, searchCountryCodes } from '../utils/countries';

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
        value={getCountryName(input.value, language)}
        placeholder={t('common.choose')}
        onPress={() => setSearchText('')}
      />
      {searchText !== undefined && (
        <SearchSheet
          title={label}
          searchLabel={t('declaration.searchCountries')}
          searchText={searchText}
          items={searchCountryCodes(searchText)}
          renderItem={(code) => (
            <RadioItem
              title={getCountryName(code, language)}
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
