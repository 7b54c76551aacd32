import { randomUUID } from 'node:crypto';
import { generateDigits } from '../../src/crypto.js';
import { createNotFoundError } from '../../src/errors.js';
import { decryptAccountNumber } from '../../src/modules/accounts/access.js';
import { findAccount } from '../../src/modules/accounts/repository.js';
import type { GatewaySchemas, Outcome } from '../../src/types/gateway.js';
import type { Sandbox } from './context.js';
import type { LedgerEntry } from './state.js';

const OPENING_BALANCE_YEN = 3_000_000;

type AccountFields = Pick<
  GatewaySchemas['AuthorizationRequest'],
  'bankCode' | 'branchCode' | 'accountType' | 'accountNumber'
>;

export function getAccountKey({
  bankCode,
  branchCode,
  accountType,
  accountNumber,
}: AccountFields): string {
  return [bankCode, branchCode, accountType, accountNumber].join('-');
}

/** Maps the server's id of a linked account to the bank's key. */
export async function getLinkedAccountKey(
  { dependencies: { pool, config } }: Sandbox,
  accountId: string
): Promise<string> {
  const account = await findAccount(pool, accountId);
  if (!account) {
    throw createNotFoundError('Account', accountId);
  }
  const accountNumber = decryptAccountNumber(config, account);
  return getAccountKey({ ...account, accountNumber });
}

export function getBalanceYen({ state }: Sandbox, accountKey: string): number {
  return state.balancesYen.get(accountKey) ?? OPENING_BALANCE_YEN;
}

export function postLedgerEntry(sandbox: Sandbox, entry: LedgerEntry): void {
  const changeYen =
    entry.direction === 'credit' ? entry.amountYen : -entry.amountYen;
  sandbox.state.balancesYen.set(
    entry.accountKey,
    getBalanceYen(sandbox, entry.accountKey) + changeYen
  );
  sandbox.state.ledger.set(randomUUID(), entry);
}

export function createAcceptance(): Outcome & { status: 'accepted' } {
  return { status: 'accepted', networkRef: generateDigits(12) };
}

export function createRefusal(
  code: GatewaySchemas['RefusalCode'],
  message?: string
): Outcome {
  return { status: 'refused', code, message };
}
