/** Zero-width and direction marks, which pasted text carries and the server drops. */
const INVISIBLE_MARKS =
  /[\u00AD\u200B\u200C\u200E\u200F\u202A-\u202E\u2060-\u206F\uFEFF]/g;

const KATAKANA_CODE_POINT_OFFSET = 0x60;

export function removeInvisibleMarks(text: string): string {
  return text.replace(INVISIBLE_MARKS, '');
}

/** Counts code points, so that 𠮷 is one character. */
export function countCharacters(text: string): number {
  return [...removeInvisibleMarks(text).trim()].length;
}

/** Returns the half-width and full-width digits of `text`, all half-width. */
export function extractDigits(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '');
}

export function countDigits(text: string): number {
  return extractDigits(text).length;
}

export function getInitial(text: string): string {
  return [...text][0] ?? '';
}

/** Ignores width, case, spaces, dashes and the difference between hiragana and katakana. */
export function toSearchKey(text: string): string {
  return removeInvisibleMarks(text)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s()\-−ー]/g, '')
    .replace(/[ぁ-ゖ]/g, (hiragana) =>
      String.fromCharCode(hiragana.charCodeAt(0) + KATAKANA_CODE_POINT_OFFSET)
    );
}
