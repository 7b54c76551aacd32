import zenginBanks, { type ZenginBank, type ZenginEntry } from 'zengin-code';
import { ApiError, createNotFoundError } from '../../errors.js';
import type { Schemas } from '../../types/api.js';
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
  const fullName = getFullBankName(bank);
  return createSearchEntry(
    { bankCode: bank.code, bankName: fullName.name },
    {
      texts: [bank.code, bank.name, fullName.name, ...listBankSynonyms(bank)],
      readings: [bank.kana, fullName.kana],
    }
  );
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
    query.replace(/^\s*bank of\s+|\s+bank\s*$/i, '')
  );
}

export function searchBranches(bankCode: string, query: string): Branch[] {
  const entries =
    branchEntriesByBankCode.get(bankCode) ?? createBranchEntries(bankCode);
  branchEntriesByBankCode.set(bankCode, entries);
  return searchEntries(entries, query.replace(/\s+branch\s*$/i, ''));
}
