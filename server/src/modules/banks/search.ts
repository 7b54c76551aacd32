import { toKatakana, toRomaji } from 'wanakana';
import { toZenginKana } from '../../text/kana.js';

const MAX_RESULT_COUNT = 100;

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

function toTextKey(text: string): string {
  return toZenginKana(text).replaceAll('ー', '').toLowerCase();
}

/** Drops long vowels, so that キヨウト, きょうと and "kyoto" have one key. */
function toReadingKey(text: string): string {
  const kana = toTextKey(toKatakana(text.normalize('NFKC')));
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
