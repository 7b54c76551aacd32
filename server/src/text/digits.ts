import { removeInvisibleCharacters } from './invisible.js';

const SEPARATORS = /[\s\p{Dash}ー().]/u;

/** Converts full-width digits, removes invisible characters, and splits at spaces, brackets, dots and dashes. */
export function splitDigitGroups(typedText: string): string[] {
  return removeInvisibleCharacters(typedText)
    .normalize('NFKC')
    .split(SEPARATORS)
    .filter(Boolean);
}

export function normalizeDigits(typedText: string): string {
  return splitDigitGroups(typedText).join('');
}
