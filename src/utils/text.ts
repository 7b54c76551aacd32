/** Counts code points, so that 𠮷 is one character. */
export function countCharacters(text: string): number {
  return [...text.trim()].length;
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
