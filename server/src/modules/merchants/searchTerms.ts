import { normalizeDigits } from '../../text/digits.js';
import { toSearchTerms } from '../../text/search.js';
import type { MerchantSearchTerm } from '../../types/merchant.js';

export function toMerchantSearchTerms(query: string): MerchantSearchTerm[] {
  return toSearchTerms(query.replaceAll('〒', ' ')).map((text) => {
    const digits = normalizeDigits(text);
    return { text, digits: /^\d+$/.test(digits) ? digits : null };
  });
}
