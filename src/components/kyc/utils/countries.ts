import { getNames, registerLocale } from 'i18n-iso-countries';
import englishLocale from 'i18n-iso-countries/langs/en.json';
import japaneseLocale from 'i18n-iso-countries/langs/ja.json';
import type { Language } from '../../../types/api';
import { toSearchKey } from '../../../utils/text';

registerLocale(englishLocale);
registerLocale(japaneseLocale);

const NAMES = {
  en: getNames('en', { select: 'all' }),
  ja: getNames('ja', { select: 'all' }),
};
/** The library has only the formal Japanese names of these. */
const JAPANESE_ALIASES: Record<string, string> = {
  CN: '中国',
  KR: '韓国',
  US: '米国',
  GB: '英国',
};
/** Japan, and common nationalities of its foreign residents. */
const COMMON_CODES = ['JP', 'CN', 'VN', 'KR', 'PH', 'NP', 'BR', 'ID'];
const CODES = [...new Set([...COMMON_CODES, ...Object.keys(NAMES.en)])];

export function getCountryName(code: string, language: Language): string {
  return NAMES[language][code]?.[0] ?? code;
}

/** Searches the names in both languages. The common countries come first. */
export function searchCountryCodes(searchText: string): string[] {
  return CODES.filter((code) => {
    const names = [NAMES.en[code], NAMES.ja[code], JAPANESE_ALIASES[code]];
    return toSearchKey(names.join()).includes(toSearchKey(searchText));
  });
}
