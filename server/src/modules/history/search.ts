import { toKatakana } from 'wanakana';
import type { SqlCondition } from '../../db/conditions.js';
import { normalizeDigits } from '../../text/digits.js';
import { toSearchTerms, toSearchText } from '../../text/search.js';
import { LABELS } from './labels.js';

/** Bounds the size of a statement. Further words are ignored. */
const MAX_TERM_COUNT = 10;

/** Fewer digits would match unrelated transaction numbers. */
const NUMBER_SUFFIX = /^\d{4,12}$/;
const AMOUNT = /^(?:(\d{1,8})万)?(?:(\d)千)?(\d{0,12})$/;
// A Japanese keyboard may type ¥ as a backslash.
const AMOUNT_SYMBOLS = /^\+?[¥\\]?|[,、]|(円|yen)$/g;

const TERM_SQL = `amount_yen = ? OR transaction_number LIKE ?
  OR INSTR(search_memo, ?) OR INSTR(search_details, ?) OR INSTR(search_details, ?)
  OR CASE type
    WHEN 'payment' THEN (
      SELECT INSTR(search_store_name, ?) FROM payments JOIN merchants ON merchants.id = merchant_id
      WHERE transaction_id = transactions.id)
    WHEN 'taxPayment' THEN (
      SELECT FIND_IN_SET(IF(includes_city_planning_tax, 'fixedPropertyWithCityPlanning', tax_type), ?)
      FROM tax_payments WHERE transaction_id = transactions.id)
  END`;

/** Accepts `1200`, `¥1,200`, `1200円` and `3万2千円`. Returns 0, which no transaction has, for other text. */
function readTermAmountYen(term: string): number {
  const text = term.replace(AMOUNT_SYMBOLS, '');
  const [, tenThousands = 0, thousands = 0, units = 0] =
    AMOUNT.exec(text) ?? [];
  return (
    Number(tenThousands) * 10_000 + Number(thousands) * 1000 + Number(units)
  );
}

function getNumberPattern(term: string): string | null {
  const digits = normalizeDigits(term);
  return NUMBER_SUFFIX.test(digits) ? `%${digits}` : null;
}

/** Lists the taxes whose name, in either language, contains `term`. */
function listMatchingTaxes(term: string): string[] {
  return Object.values(LABELS)
    .flatMap(({ taxes }) => Object.entries(taxes))
    .filter(([, name]) => toSearchText(name).includes(term))
    .map(([tax]) => tax);
}

function getTermCondition(term: string): SqlCondition {
  const kanaOfRomaji = /^[a-z]+$/.test(term) ? toKatakana(term) : term;
  return {
    sql: TERM_SQL,
    values: [
      readTermAmountYen(term),
      getNumberPattern(term),
      ...[term, term, kanaOfRomaji, term].map((text) => Buffer.from(text)),
      listMatchingTaxes(term).join(),
    ],
  };
}

/** Returns one condition for each word. A number is one word, whatever spaces it has. */
export function getSearchConditions(query: string): SqlCondition[] {
  const wholeText = toSearchText(query);
  const isNumber =
    readTermAmountYen(wholeText) > 0 || getNumberPattern(wholeText);
  const terms = isNumber ? [wholeText] : toSearchTerms(query);
  return terms.slice(0, MAX_TERM_COUNT).map(getTermCondition);
}
