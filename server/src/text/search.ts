import { unifyKanaScript } from './kana.js';

/** A search column is a VARBINARY(1000), and a code point takes up to four bytes. */
const MAX_SEARCH_TEXT_LENGTH = 250;

/**
 * Returns the form in which text is searched, byte by byte. Case, width, kana
 * script, the kind of dash and spaces do not count. Symbols and voiced marks do.
 */
export function toSearchText(text: string): string {
  const searchText = unifyKanaScript(text).toLowerCase().replace(/\s/g, '');
  return [...searchText].slice(0, MAX_SEARCH_TEXT_LENGTH).join('');
}

/** Splits `query` at spaces into distinct terms, all of which a match must contain. */
export function toSearchTerms(query: string): string[] {
  return [...new Set(query.split(/\s+/).map(toSearchText))].filter(Boolean);
}
