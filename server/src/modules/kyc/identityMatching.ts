import type { CardHolder } from './certificate.js';

const KANJI_DIGITS = '一二三四五六七八九';
const KANJI_NUMBER_BEFORE_CHOME = /[一二三四五六七八九十]+(?=丁目)/g;

/** Only Latin letters are normalized, because NFKC would change kanji such as U+FA19. */
function normalizeName(name: string): string {
  return name
    .replace(/[！-～]/g, (character) => character.normalize('NFKC'))
    .replace(/\s/g, '')
    .toUpperCase();
}

/** Converts 一 to 九十九. */
function parseKanjiNumber(text: string): number {
  return [...text].reduce(
    (value, character) =>
      character === '十'
        ? (value || 1) * 10
        : value + KANJI_DIGITS.indexOf(character) + 1,
    0
  );
}

/** Gives 本町一丁目２番３号 and 本町1-2-3 the same form. */
function normalizeAddress(address: string): string {
  return address
    .normalize('NFKC')
    .replace(KANJI_NUMBER_BEFORE_CHOME, (text) =>
      String(parseKanjiNumber(text))
    )
    .replace(/(?<=\d)(丁目|番地|[番号のー\s\p{Dash}])+/gu, '-')
    .replace(/-(?!\d)|\s/g, '');
}

export function isSameName(left: CardHolder, right: CardHolder): boolean {
  return normalizeName(left.fullName) === normalizeName(right.fullName);
}

/** Compares the name, birth date and address. A doubtful pair does not match, and goes to an operator. */
export function isSamePerson(left: CardHolder, right: CardHolder): boolean {
  return (
    isSameName(left, right) &&
    left.birthDate === right.birthDate &&
    normalizeAddress(left.address) === normalizeAddress(right.address)
  );
}
