import zenginBanks, { type ZenginBank, type ZenginEntry } from 'zengin-code';
import { ApiError, createNotFoundError } from '../../errors.js';
import type { Schemas } from '../../types/api.js';
import { FORMER_BANKS } from './formerBanks.js';
import {
  getFullBankName,
  getFullBranchName,
  JAPAN_POST_BANK_CODE,
  listBankSynonyms,
} from './names.js';
import {
  createSearchEntry,
  searchEntries,
  type SearchEntry,
} from './search.js';

type Bank = Schemas['Bank'];
type Branch = Schemas['Branch'];

/** The directory omits the kind of most offices: 豊田 is 豊田営業部, and 〇一八 is also 〇一八支店. */
const OFFICE_SUFFIX = /(?<=\S)(支?店|支所|営業部|出張所|\s+branch)\s*$/i;

function compareCodes(left: ZenginEntry, right: ZenginEntry): number {
  return Number(left.code) - Number(right.code);
}

function getZenginBank(bankCode: string): ZenginBank {
  const bank = zenginBanks[bankCode];
  if (!bank) {
    throw createNotFoundError('Bank', bankCode);
  }
  return bank;
}

function createBankEntry(bank: ZenginBank): SearchEntry<Bank> {
  const formerBanks = FORMER_BANKS.filter(
    ({ successorCode }) => successorCode === bank.code
  );
  const texts: string[] = [];
  const readings: string[] = [];
  for (const entry of [bank, ...formerBanks]) {
    const fullName = getFullBankName(entry);
    texts.push(
      entry.code,
      entry.name,
      fullName.name,
      ...listBankSynonyms(entry)
    );
    readings.push(entry.kana, fullName.kana);
  }
  return createSearchEntry(getBank(bank.code), { texts, readings });
}

// The largest banks have the lowest codes, except Japan Post Bank.
const bankEntries = [
  getZenginBank(JAPAN_POST_BANK_CODE),
  ...Object.values(zenginBanks)
    .filter((bank) => bank.code !== JAPAN_POST_BANK_CODE)
    .sort(compareCodes),
].map(createBankEntry);

const branchEntriesByBankCode = new Map<string, SearchEntry<Branch>[]>();

function createBranchEntries(bankCode: string): SearchEntry<Branch>[] {
  return Object.values(getZenginBank(bankCode).branches)
    .sort(compareCodes)
    .map((zenginBranch) => {
      const branch = getBranch(bankCode, zenginBranch.code);
      return createSearchEntry(branch, {
        texts: [branch.branchCode, zenginBranch.name, branch.branchName],
        readings: [zenginBranch.kana, `${zenginBranch.kana}シテン`],
      });
    });
}

export function getBank(bankCode: string): Bank {
  return { bankCode, bankName: getFullBankName(getZenginBank(bankCode)).name };
}

export function hasBranch(bankCode: string, branchCode: string): boolean {
  return Object.hasOwn(getZenginBank(bankCode).branches, branchCode);
}

export function getBranch(bankCode: string, branchCode: string): Branch {
  const branch = getZenginBank(bankCode).branches[branchCode];
  if (branch?.code !== branchCode) {
    throw new ApiError(
      'INVALID_BRANCH',
      `Bank ${bankCode} has no branch ${branchCode}`,
      { field: 'branchCode' }
    );
  }
  return { branchCode, branchName: getFullBranchName(bankCode, branch) };
}

export function searchBanks(query: string): Bank[] {
  return searchEntries(
    bankEntries,
    query.replace(/^\s*bank of\s+|\s+bank\s*$|株式会社|[(（]株[)）]|㈱/gi, '')
  );
}

export function searchBranches(bankCode: string, query: string): Branch[] {
  const entries =
    branchEntriesByBankCode.get(bankCode) ?? createBranchEntries(bankCode);
  branchEntriesByBankCode.set(bankCode, entries);
  const branches = searchEntries(entries, query);
  return branches.length > 0
    ? branches
    : searchEntries(entries, query.replace(OFFICE_SUFFIX, ''));
}
