import type { Dependencies } from '../dependencies.js';
import { createNotFoundError } from '../errors.js';
import { findLink } from '../modules/accountLinks/repository.js';
import { applyConsentRevocation } from '../modules/accountLinks/resultService.js';
import { recordDiscrepancy } from '../modules/reconciliation/discrepancyService.js';
import { getHandler } from '../modules/transactions/handler.js';
import {
  applyOutcome,
  isContradicted,
} from '../modules/transactions/outcomes.js';
import { findTransaction } from '../modules/transactions/repository.js';
import { recordIncomingTransfer } from '../modules/transfers/incomingService.js';
import type { GatewaySchemas, Network, Outcome } from '../types/gateway.js';
import type { Webhook } from './schema.js';

async function applyLateOutcome(
  dependencies: Dependencies,
  network: Network,
  { reference, outcome }: { reference: string; outcome: Outcome }
): Promise<void> {
  const finding = {
    network,
    reference,
    networkOutcome: outcome,
    networkAmountYen: null,
    statementDate: null,
  };
  const transaction = await findTransaction(dependencies.pool, reference);
  if (
    !transaction ||
    getHandler(dependencies.transactionHandlers, transaction).network !==
      network
  ) {
    await recordDiscrepancy(dependencies, {
      ...finding,
      kind: 'unknownWebhook',
    });
    throw createNotFoundError('Reference', reference);
  }
  const stored = await applyOutcome(dependencies, transaction, outcome);
  if (isContradicted(stored, outcome)) {
    await recordDiscrepancy(dependencies, {
      ...finding,
      kind: 'outcomeMismatch',
    });
  }
}

async function applyIncomingTransfer(
  dependencies: Dependencies,
  webhook: GatewaySchemas['TransferReceivedWebhook']
): Promise<void> {
  const { authorizationReference, networkRef, amountYen } = webhook;
  const link = await findLink(dependencies.pool, authorizationReference);
  if (!link) {
    await recordDiscrepancy(dependencies, {
      network: 'transfer',
      reference: networkRef,
      kind: 'unknownWebhook',
      networkOutcome: { status: 'accepted', networkRef },
      networkAmountYen: amountYen,
      statementDate: null,
    });
    throw createNotFoundError('Authorization', authorizationReference);
  }
  await recordIncomingTransfer(dependencies, link, webhook);
}

/** Resolves after the commit. Safe to repeat and to reorder. */
export function applyWebhook(
  dependencies: Dependencies,
  network: Network,
  webhook: Webhook
): Promise<void> {
  switch (webhook.type) {
    case 'outcomeChanged':
      return applyLateOutcome(dependencies, network, webhook);
    case 'transferReceived':
      return applyIncomingTransfer(dependencies, webhook);
    case 'consentRevoked':
      return applyConsentRevocation(
        dependencies,
        webhook.authorizationReference
      );
  }
}
