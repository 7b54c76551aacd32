import type { Dependencies } from '../../dependencies.js';
import {
  assertTransferAmount,
  parseTransferMessage,
} from '../../text/transferFields.js';
import type { Schemas } from '../../types/api.js';
import { isWithinNewAge } from '../fraud/rules.js';
import type { TransactionDraft } from '../transactions/admission.js';
import {
  submitTransaction,
  type SubmissionResult,
  type UserCaller,
} from '../transactions/pipeline.js';
import { getConfirmedRecipient } from './recipientService.js';

type TransferInput = Schemas['TransferInput'];

async function createTransferDraft(
  dependencies: Dependencies,
  userId: string,
  input: TransferInput
): Promise<TransactionDraft> {
  const { accountId, amountYen } = input;
  assertTransferAmount(amountYen);
  const message = parseTransferMessage(input.message);
  const {
    destination,
    destinationHash,
    resolvedName,
    recipientToken,
    firstTransferAt,
  } = await getConfirmedRecipient(dependencies, userId, input.recipientId);
  const isNewPayee =
    !firstTransferAt ||
    isWithinNewAge(firstTransferAt, dependencies.clock.now());
  return {
    userId,
    accountId,
    amountYen,
    details: {
      type: 'transfer',
      destination,
      destinationHash,
      resolvedName,
      recipientToken,
      message,
      isNewPayee,
    },
  };
}

export function submitTransfer(
  dependencies: Dependencies,
  caller: UserCaller,
  input: TransferInput
): Promise<SubmissionResult> {
  return submitTransaction(dependencies, {
    caller,
    parameters: [
      'transfer',
      input.recipientId,
      input.accountId,
      input.amountYen,
      input.message ?? '',
    ],
    createDraft: () =>
      createTransferDraft(dependencies, caller.session.userId, input),
  });
}
