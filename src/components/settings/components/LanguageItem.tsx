import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '../../../hooks/useRuntime';
import { LANGUAGE_NAMES } from '../../../i18n';
import type { Language } from '../../../types/api';
import { ChoiceSheet, LanguagesIcon, MenuItem } from '../../ui';

const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

export function LanguageItem(): ReactElement {
  const { t } = useTranslation();
  const { language: currentLanguage, updatePreferences } = usePreferences();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <MenuItem
        icon={LanguagesIcon}
        title={t('settings.language')}
        value={LANGUAGE_NAMES[currentLanguage]}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          title={t('settings.language')}
          choices={LANGUAGES.map((value) => ({
            value,
            label: LANGUAGE_NAMES[value],
          }))}
          selectedValue={currentLanguage}
          onSelect={(language) => updatePreferences({ language })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
