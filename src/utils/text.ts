/** Counts code points, so that 𠮷 is one character. */
export function countCharacters(text: string): number {
  return [...text.trim()].length;
}

/** Counts half-width and full-width digits. */
export function countDigits(text: string): number {
  return text.match(/[0-9０-９]/g)?.length ?? 0;
}

export function getInitial(text: string): string {
  return [...text][0] ?? '';
}
