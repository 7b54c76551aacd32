import { createInstance, type i18n as I18n } from 'i18next';
import type { Language } from '../types/api';
import { en } from './en';
import { ja } from './ja';

/** Each language is named in itself. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  ja: '日本語',
  en: 'English',
};

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: { ja: { translation: ja }, en: { translation: en } },
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would show.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
