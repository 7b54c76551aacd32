import { z } from 'zod';
import { selectRows } from '../../src/db/queries.js';
import { createNotFoundError } from '../../src/errors.js';
import { parseSlipCode } from '../../src/modules/tax/elqr.js';
import { formatJapanDate } from '../../src/time.js';
import type {
  GatewaySchemas,
  Network,
  Outcome,
} from '../../src/types/gateway.js';
import type { Sandbox } from './context.js';
import { createRefusal } from './ledger.js';
import type { Instruction, StatementRecord } from './state.js';

const PAGE_SIZE = 100;

export const NETWORKS: Record<Instruction['type'], Network> = {
  debit: 'bank',
  refund: 'bank',
  transfer: 'transfer',
  taxPayment: 'tax',
};

export const statementErrorSchema = z.object({
  reference: z.string(),
  error: z.enum(['omit', 'changeAmount', 'refuse']).default('omit'),
});

function getRecordId(reference: string, status: Outcome['status']): string {
  return `${reference} ${status}`;
}

function getAcceptedRecord(
  { state }: Sandbox,
  reference: string
): StatementRecord {
  const record = state.statementRecords.get(getRecordId(reference, 'accepted'));
  if (!record) {
    throw createNotFoundError('Statement entry', reference);
  }
  return record;
}

/** Stores the outcome of an executed or returned instruction, and lists it in today's statement if money moved. */
export function storeOutcome(
  { state, clock }: Sandbox,
  instruction: Instruction,
  outcome: Outcome
): void {
  const { reference, type } = instruction;
  state.references.set(reference, { instruction, outcome });
  if ('networkRef' in outcome) {
    const { amountYen } =
      type === 'taxPayment'
        ? parseSlipCode(instruction.qrPayload)
        : instruction;
    state.statementRecords.set(getRecordId(reference, outcome.status), {
      network: NETWORKS[type],
      date: formatJapanDate(clock.now()),
      entry: {
        reference,
        type: type === 'debit' ? 'payment' : type,
        amountYen,
        outcome,
      },
    });
  }
}

/** Moves the entries of seeded transactions to the statements of the past days on which they completed. */
export async function backdateStatementEntries(
  sandbox: Sandbox,
  userId: string
): Promise<void> {
  const rows = await selectRows<{ id: string; date: string }>(
    sandbox.dependencies.pool,
    `SELECT id, DATE(completed_at + INTERVAL 9 HOUR) AS date FROM transactions
     WHERE user_id = ? AND type <> 'incomingTransfer' AND completed_at IS NOT NULL`,
    [userId]
  );
  for (const { id, date } of rows) {
    sandbox.state.statementRecords.set(getRecordId(id, 'accepted'), {
      ...getAcceptedRecord(sandbox, id),
      date,
    });
  }
}

/** Makes a statement disagree with the outcome that the server was told. */
export function plantStatementError(
  sandbox: Sandbox,
  { reference, error }: z.infer<typeof statementErrorSchema>
): void {
  const { statementRecords } = sandbox.state;
  const { entry, ...record } = getAcceptedRecord(sandbox, reference);
  const recordId = getRecordId(reference, 'accepted');
  if (error === 'omit') {
    statementRecords.delete(recordId);
    return;
  }
  const changes =
    error === 'refuse'
      ? { outcome: createRefusal('DECLINED') }
      : { amountYen: entry.amountYen + 1 };
  statementRecords.set(recordId, {
    ...record,
    entry: { ...entry, ...changes },
  });
}

export function getStatementPage(
  { state }: Sandbox,
  { network, date }: Partial<Record<string, string>>,
  cursor: unknown
): GatewaySchemas['StatementPage'] {
  const entries = state.statementRecords
    .list()
    .filter((record) => record.network === network && record.date === date)
    .map(({ entry }) => entry);
  const startIndex = Number(cursor ?? 0);
  const endIndex = startIndex + PAGE_SIZE;
  return {
    entries: entries.slice(startIndex, endIndex),
    nextCursor: endIndex < entries.length ? String(endIndex) : null,
  };
}
