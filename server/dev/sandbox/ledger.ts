import { randomUUID } from 'node:crypto';
import { generateDigits } from '../../src/crypto.js';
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
