const SEPARATORS = /[\s\p{Dash}\p{Cf}ー().]/gu;

/** Converts full-width digits, and removes spaces, brackets, dots, dashes and invisible marks. */
export function normalizeDigits(typedText: string): string {
  return typedText.normalize('NFKC').replace(SEPARATORS, '');
}
