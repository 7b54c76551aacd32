import type { Outcome } from '../../src/types/gateway.js';
import {
  executeDebit,
  executeRefund,
  getDebitedAccountKey,
  getTokenAuthorization,
} from './bankNetwork.js';
import type { Sandbox } from './context.js';
import { createRefusal } from './ledger.js';
import type { Fault, Instruction } from './state.js';
import { NETWORKS, storeOutcome } from './statements.js';
import { executeTaxPayment } from './taxNetwork.js';
import { executeTransfer } from './transferNetwork.js';
import { enqueueWebhook } from './webhooks.js';

function executeInstruction(
  sandbox: Sandbox,
  instruction: Instruction
): Outcome {
  switch (instruction.type) {
    case 'debit':
      return executeDebit(sandbox, instruction);
    case 'refund':
      return executeRefund(sandbox, instruction);
    case 'transfer':
      return executeTransfer(sandbox, instruction);
    case 'taxPayment':
      return executeTaxPayment(sandbox, instruction);
  }
}

function takeFault(
  sandbox: Sandbox,
  instruction: Instruction
): Fault | undefined {
  const accountKey =
    instruction.type === 'refund'
      ? getDebitedAccountKey(sandbox, instruction.debitReference)
      : getTokenAuthorization(sandbox, instruction.bankToken).accountKey;
  const fault = sandbox.state.faults.get(accountKey);
  if (fault) {
    sandbox.state.faults.delete(accountKey);
    sandbox.state.appliedFaults.set(instruction.reference, fault);
  }
  return fault;
}

/** Records and executes a reference at most once. Returns the fault that was applied to it. */
export function receiveInstruction(
  sandbox: Sandbox,
  instruction: Instruction
): Fault['mode'] | undefined {
  const { state, clock } = sandbox;
  const { reference } = instruction;
  if (state.references.get(reference)) {
    return undefined;
  }
  const fault = takeFault(sandbox, instruction);
  switch (fault?.mode) {
    case 'dropRequest':
      break;
    case 'unavailable':
      state.references.set(reference, {
        instruction,
        outcome: createRefusal('BANK_UNAVAILABLE'),
      });
      break;
    case 'delay':
      state.references.set(reference, {
        instruction,
        outcome: { status: 'processing' },
      });
      state.delayedInstructions.set(reference, {
        instruction,
        executeAtMs: clock.now().getTime() + fault.delayMs,
      });
      break;
    default:
      storeOutcome(
        sandbox,
        instruction,
        executeInstruction(sandbox, instruction)
      );
  }
  return fault?.mode;
}

export function finalizeReference(
  { state }: Sandbox,
  reference: string
): Outcome {
  const record = state.references.get(reference);
  if (record) {
    return record.outcome;
  }
  const outcome = createRefusal('NOT_RECEIVED');
  state.references.set(reference, { outcome });
  return outcome;
}

export async function executeDueInstructions(sandbox: Sandbox): Promise<void> {
  const { state, clock } = sandbox;
  for (const { instruction, executeAtMs } of state.delayedInstructions.list()) {
    if (executeAtMs <= clock.now().getTime()) {
      const { reference } = instruction;
      const outcome = executeInstruction(sandbox, instruction);
      state.delayedInstructions.delete(reference);
      storeOutcome(sandbox, instruction, outcome);
      enqueueWebhook(sandbox, NETWORKS[instruction.type], {
        type: 'outcomeChanged',
        reference,
        outcome,
      });
      sandbox.executions.emit(reference);
    }
  }
  await state.save();
}
