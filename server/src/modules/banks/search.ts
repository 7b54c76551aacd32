import { toKatakana, toRomaji } from 'wanakana';
import { ApiError } from '../../errors.js';
import { toZenginKana } from '../../text/kana.js';

const MAX_RESULT_COUNT = 100;
const MAX_QUERY_LENGTH = 100;
const KANJI_DIGITS = '〇一二三四五六七八九';

export interface SearchEntry<Item> {
  item: Item;
  keys: string[];
}

/** Strongest first. */
const MATCHERS: ((key: string, term: string) => boolean)[] = [
  (key, term) => key === term,
  (key, term) => key.startsWith(term),
  (key, term) => key.includes(term),
];

/** 自由が丘, 自由ヶ丘 and 自由ケ丘 have one key, as have 第1 and 第一, and ○一八 and 〇一八. */
function toTextKey(text: string): string {
  return toZenginKana(text)
    .replaceAll('ー', '')
    .replace(/(?<=\p{Script=Han})ガ(?=\p{Script=Han}|$)/gu, 'ケ')
    .replace(/[○◯]/g, '〇')
    .replace(/(?<=第)\d|\d(?=丁目)/g, (digit) =>
      KANJI_DIGITS.charAt(Number(digit))
    )
    .toLowerCase();
}

/** Converts Hepburn spellings (Kyōto, Shimbashi, Hatchobori) to the ones that wanakana reads. */
function normalizeRomaji(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0302\u0304]/g, '')
    .toLowerCase()
    .replace(/m(?=[bmp])/g, 'n')
    .replaceAll('tch', 'cch');
}

/** Drops long vowels, so that キヨウト, きょうと and "kyoto" have one key. */
function toReadingKey(text: string): string {
  const reading = text.replace(/銀行$/, 'ギンコウ').replace(/支店$/, 'シテン');
  const kana = toTextKey(toKatakana(normalizeRomaji(reading)));
  return toRomaji(kana)
    .replace(/o[ou]/g, 'o')
    .replace(/uu/g, 'u')
    .replace(/'/g, '');
}

export function createSearchEntry<Item>(
  item: Item,
  { texts, readings }: { texts: string[]; readings: string[] }
): SearchEntry<Item> {
  return {
    item,
    keys: [...texts.map(toTextKey), ...readings.map(toReadingKey)],
  };
}

/** Orders by the strength of the match, and then as in `entries`. An empty query matches all. */
export function searchEntries<Item>(
  entries: SearchEntry<Item>[],
  query: string
): Item[] {
  // NFKC turns one character into as many as 18.
  if (query.normalize('NFKC').length > MAX_QUERY_LENGTH) {
    throw new ApiError(
      'INVALID_REQUEST',
      `query must be at most ${MAX_QUERY_LENGTH} characters after normalization`,
      { field: 'query' }
    );
  }
  const terms = [toTextKey(query), toReadingKey(query)];
  const matches = MATCHERS.flatMap((isMatch) =>
    entries.filter(({ keys }) =>
      keys.some((key) => terms.some((term) => isMatch(key, term)))
    )
  );
  return [...new Set(matches)]
    .slice(0, MAX_RESULT_COUNT)
    .map(({ item }) => item);
}
