import type { ZenginEntry } from 'zengin-code';

export const JAPAN_POST_BANK_CODE = '9900';

/** Institutions below code 1000 are banks, except this funds transfer provider. */
const NON_BANK_CODES = ['0200'];

/** Zengin's abbreviations and their full forms, in names and in readings. */
const ABBREVIATIONS: [RegExp, string][] = [
  [/信金$/, '信用金庫'],
  [/信組$/, '信用組合'],
  [/労金$/, '労働金庫'],
  [/農協$/, '農業協同組合'],
  [/シンキン$/, 'シンヨウキンコ'],
  [/シンクミ$/, 'シンヨウクミアイ'],
  [/ロウキン$/, 'ロウドウキンコ'],
];

/** The trade names of cooperatives, such as JA横浜 for 横浜農協. */
const TRADE_NAMES: [RegExp, string][] = [
  [/^(.+)農協$/, 'JA$1'],
  [/^(.+)(農協|信連)$/, 'JAバンク$1'],
  [/信金$/, 'しんきん'],
  [/信組$/, 'しんくみ'],
  [/労金$/, 'ろうきん'],
];

/** Names in common use that the directory's readings do not produce. */
const BANK_SYNONYMS: Record<string, string[]> = {
  '0005': ['MUFG', 'Mitsubishi UFJ'],
  '0009': ['SMBC', 'Sumitomo Mitsui'],
  '0010': ['Resona'],
  '0017': ['Saitama Resona'],
  '0034': ['Seven'],
  '0035': ['Sony'],
  '0040': ['Aeon'],
  '0042': ['Lawson'],
  // These two merged on 2027-01-01, after the directory's latest release.
  '0120': ['フィデア銀行'],
  '0121': ['フィデア銀行'],
  [JAPAN_POST_BANK_CODE]: ['Japan Post', '郵便局', '郵貯'],
};

function expandAbbreviation(text: string): string {
  return ABBREVIATIONS.reduce(
    (result, [pattern, fullForm]) => result.replace(pattern, fullForm),
    text
  );
}

export function getFullBankName(bank: ZenginEntry): {
  name: string;
  kana: string;
} {
  const name = bank.name.normalize('NFKC');
  const isBank =
    (bank.code < '1000' && !NON_BANK_CODES.includes(bank.code)) ||
    bank.code === JAPAN_POST_BANK_CODE;
  return isBank
    ? { name: `${name}銀行`, kana: `${bank.kana}ギンコウ` }
    : { name: expandAbbreviation(name), kana: expandAbbreviation(bank.kana) };
}

export function listBankSynonyms({ code, name }: ZenginEntry): string[] {
  const tradeNames = TRADE_NAMES.filter(([pattern]) => pattern.test(name)).map(
    ([pattern, tradeName]) => name.replace(pattern, tradeName)
  );
  return [...tradeNames, ...(BANK_SYNONYMS[code] ?? [])];
}

export function getFullBranchName(
  bankCode: string,
  branch: ZenginEntry
): string {
  const name = branch.name.normalize('NFKC');
  if (bankCode === JAPAN_POST_BANK_CODE) {
    return `${name}店`;
  }
  const hasOfficeSuffix =
    /(本店|支店|代理店|本所|支所|出張所|営業所|事務所|本部|営業部|務部|センター)$/.test(
      name
    );
  return hasOfficeSuffix ? name : `${name}支店`;
}
