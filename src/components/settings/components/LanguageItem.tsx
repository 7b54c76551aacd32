import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '../../../hooks/useRuntime';
import { LANGUAGE_NAMES } from '../../../i18n';
import type { Language } from '../../../types/api';
import { LanguagesIcon, MenuItem, RadioItem, Sheet } from '../../ui';

const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

export function LanguageItem(): ReactElement {
  const { t } = useTranslation();
  const { language: currentLanguage, updatePreferences } = usePreferences();
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(language: Language): void {
    setIsOpen(false);
    updatePreferences({ language });
  }

  return (
    <>
      <MenuItem
        icon={LanguagesIcon}
        title={t('settings.language')}
        value={LANGUAGE_NAMES[currentLanguage]}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('settings.language')} onClose={() => setIsOpen(false)}>
          {LANGUAGES.map((language) => (
            <RadioItem
              key={language}
              title={LANGUAGE_NAMES[language]}
              isSelected={language === currentLanguage}
              onPress={() => handleSelect(language)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
