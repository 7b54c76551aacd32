const INVISIBLE_CHARACTER = /\p{Default_Ignorable_Code_Point}/gu;

/** The invisible characters that change how the text looks. */
const MEANINGFUL_SEQUENCES = [
  // The variant of a kanji.
  /\p{Script=Han}[\uFE00-\uFE02\u{E0100}-\u{E01EF}]/u,
  // The presentation of an emoji or a keycap.
  /\p{Extended_Pictographic}\p{Variation_Selector}|\uFE0F\u20E3/u,
  // A joiner between the parts of an emoji.
  /(?<=[\uFE0F\p{Extended_Pictographic}\p{Emoji_Modifier}])\u200D(?=\p{Extended_Pictographic})/u,
  // The tags of a region's flag.
  /\u{1F3F4}[\u{E0020}-\u{E007F}]+/u,
];

const MEANINGFUL_OR_INVISIBLE = new RegExp(
  `(${MEANINGFUL_SEQUENCES.map(({ source }) => source).join('|')})|${INVISIBLE_CHARACTER.source}`,
  'gu'
);

/** For numbers, kana, dates and e-mail addresses, in which pasted text has them only by accident. */
export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTER, '');
}

/** For names and messages: keeps those that are part of a kanji or an emoji. */
export function removeStrayInvisibleCharacters(text: string): string {
  return text.replace(MEANINGFUL_OR_INVISIBLE, '$1');
}
