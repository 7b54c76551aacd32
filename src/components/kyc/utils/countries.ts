import { getNames, registerLocale } from 'i18n-iso-countries';
import englishLocale from 'i18n-iso-countries/langs/en.json';
import japaneseLocale from 'i18n-iso-countries/langs/ja.json';
import type { Language } from '../../../types/api';

registerLocale(englishLocale);
registerLocale(japaneseLocale);

/** Japan, and the most common nationalities of its foreign residents. */
const COMMON_CODES = ['JP', 'CN', 'VN', 'KR', 'PH', 'NP', 'BR', 'ID'];

export interface Country {
  code: string;
  name: string;
}

/** Lists the countries whose name in either language contains `searchText`, the common ones first. */
export function searchCountries(
  language: Language,
  searchText = ''
): Country[] {
  const names = { en: getNames('en'), ja: getNames('ja') };
  // Most Japanese names are in katakana, which an IME first shows as hiragana.
  const query = searchText
    .normalize('NFKC')
    .trim()
    .toLowerCase()
    .replace(/[ぁ-ゖ]/g, (kana) =>
      String.fromCharCode(kana.charCodeAt(0) + 0x60)
    );
  return [...new Set([...COMMON_CODES, ...Object.keys(names.en)])]
    .filter((code) =>
      `${names.en[code]} ${names.ja[code]}`.toLowerCase().includes(query)
    )
    .map((code) => ({ code, name: names[language][code] ?? code }));
}
