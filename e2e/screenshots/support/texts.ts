/** Matches a translation whatever the values of its placeholders are. */
export function toPattern(translation: string): RegExp {
  const literals = translation
    .split(/\{\{\w+\}\}/)
    .map((literal) => literal.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&'));
  return new RegExp(`^${literals.join('.+')}$`);
}
