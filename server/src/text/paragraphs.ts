import { parseOptionalText, parseRequiredText } from './freeText.js';

/** Like `parseOptionalText`, but keeps line breaks, with at most one blank line in a row. */
export function parseOptionalParagraphs(
  typedText: string,
  field: string,
  maxLength: number
): string {
  // The limit applies to the whole text.
  parseOptionalText(typedText, field, maxLength);
  return typedText
    .split('\n')
    .map((line) => parseOptionalText(line, field, maxLength))
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

export function parseRequiredParagraphs(
  typedText: string,
  field: string,
  maxLength: number
): string {
  parseRequiredText(typedText, field, maxLength);
  return parseOptionalParagraphs(typedText, field, maxLength);
}
