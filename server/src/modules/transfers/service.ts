import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import { LIMITS } from '../../limits.js';
import { parseOptionalText } from '../../text/freeText.js';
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
  if (amountYen > LIMITS.maxTransferYen) {
    throw new ApiError(
      'TRANSFER_LIMIT_EXCEEDED',
      `amountYen ${amountYen} exceeds the maximum of ${LIMITS.maxTransferYen}`,
      {
        field: 'amountYen',
      }
    );
  }
  const message = parseOptionalText(
    input.message ?? '',
    'message',
    LIMITS.maxMessageLength
  );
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
