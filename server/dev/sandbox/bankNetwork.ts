import { createNotFoundError } from '../../src/errors.js';
import { toZenginKana } from '../../src/text/kana.js';
import type { GatewaySchemas, Outcome } from '../../src/types/gateway.js';
import type { Sandbox } from './context.js';
import {
  createAcceptance,
  createRefusal,
  getAccountKey,
  getBalanceYen,
  postLedgerEntry,
} from './ledger.js';
import { isUnderMaintenance } from './maintenance.js';
import type { Authorization } from './state.js';
import { enqueueWebhook } from './webhooks.js';

export const PAYMENT_LIMIT_YEN = 300_000;

/** Linking this account number finds the bank under maintenance. */
export const MAINTENANCE_ACCOUNT_NUMBER = '9999999';

const BANK_TOKEN_PREFIX = 'bank-token-';

export function getAuthorization(
  { state }: Sandbox,
  reference: string
): Authorization {
  const authorization = state.authorizations.get(reference);
  if (!authorization) {
    throw createNotFoundError('Authorization', reference);
  }
  return authorization;
}

export function getTokenAuthorization(
  sandbox: Sandbox,
  bankToken: string
): Authorization {
  return getAuthorization(sandbox, bankToken.slice(BANK_TOKEN_PREFIX.length));
}

export function createAuthorization(
  sandbox: Sandbox,
  reference: string,
  { applicantNameKana, ...request }: GatewaySchemas['AuthorizationRequest']
): GatewaySchemas['AuthorizationPage'] {
  const { state, url } = sandbox;
  if (
    request.accountNumber === MAINTENANCE_ACCOUNT_NUMBER ||
    isUnderMaintenance(sandbox, request.bankCode)
  ) {
    return { status: 'unavailable' };
  }
  state.authorizations.set(reference, {
    ...request,
    reference,
    accountKey: getAccountKey(request),
    holderNameKana: applicantNameKana,
    status: state.revokedAuthorizations.get(reference) ? 'refused' : 'pending',
  });
  return {
    status: 'created',
    authorizationUrl: `${url}/authorize/${reference}`,
  };
}

export function describeAuthorization(
  sandbox: Sandbox,
  reference: string
): GatewaySchemas['Authorization'] {
  const { status, holderNameKana, applicantBirthDate, isApplicantMatched } =
    getAuthorization(sandbox, reference);
  if (status !== 'approved') {
    return { status };
  }
  return {
    status,
    bankToken: BANK_TOKEN_PREFIX + reference,
    holderNameKana: toZenginKana(holderNameKana),
    holderBirthDate: applicantBirthDate,
    isApplicantMatched,
    paymentLimitYen: PAYMENT_LIMIT_YEN,
  };
}

export type AuthorizationDecision =
  'approve' | 'approveWithoutMatching' | 'approveAsOtherHolder' | 'refuse';

export function decideAuthorization(
  sandbox: Sandbox,
  reference: string,
  decision: AuthorizationDecision
): void {
  const authorization = getAuthorization(sandbox, reference);
  if (authorization.status === 'pending') {
    sandbox.state.authorizations.set(reference, {
      ...authorization,
      status: decision === 'refuse' ? 'refused' : 'approved',
      isApplicantMatched:
        decision === 'approve' && authorization.applicantName !== undefined,
      holderNameKana:
        decision === 'approveAsOtherHolder'
          ? 'ベツノ メイギニン'
          : authorization.holderNameKana,
    });
  }
}

/** Also applies to an authorization whose request has not arrived yet. */
export function revokeAuthorization(
  { state }: Sandbox,
  reference: string
): void {
  state.revokedAuthorizations.set(reference, true);
  const authorization = state.authorizations.get(reference);
  if (authorization) {
    state.authorizations.set(reference, {
      ...authorization,
      status: 'refused',
    });
  }
}

/** Revokes an account's consents on the bank's side, and tells the server. */
export function revokeConsents(sandbox: Sandbox, accountKey: string): void {
  for (const authorization of sandbox.state.authorizations.list()) {
    if (
      authorization.accountKey === accountKey &&
      authorization.status === 'approved'
    ) {
      revokeAuthorization(sandbox, authorization.reference);
      enqueueWebhook(sandbox, 'bank', {
        type: 'consentRevoked',
        authorizationReference: authorization.reference,
      });
    }
  }
}

export function debitAccount(
  sandbox: Sandbox,
  {
    reference,
    bankToken,
    amountYen,
  }: Pick<
    GatewaySchemas['DebitRequest'],
    'reference' | 'bankToken' | 'amountYen'
  >
): Outcome {
  const { status, accountKey, bankCode } = getTokenAuthorization(
    sandbox,
    bankToken
  );
  if (isUnderMaintenance(sandbox, bankCode)) {
    return createRefusal('BANK_UNAVAILABLE');
  }
  if (status !== 'approved') {
    return createRefusal('CONSENT_REVOKED');
  }
  if (getBalanceYen(sandbox, accountKey) < amountYen) {
    return createRefusal('INSUFFICIENT_FUNDS');
  }
  postLedgerEntry(sandbox, {
    accountKey,
    reference,
    direction: 'debit',
    amountYen,
  });
  return createAcceptance();
}

export function executeDebit(
  sandbox: Sandbox,
  request: GatewaySchemas['DebitRequest']
): Outcome {
  return request.amountYen > PAYMENT_LIMIT_YEN
    ? createRefusal('BANK_LIMIT_EXCEEDED')
    : debitAccount(sandbox, request);
}

export function getDebitedAccountKey(
  sandbox: Sandbox,
  debitReference: string
): string {
  const instruction = sandbox.state.references.get(debitReference)?.instruction;
  if (instruction?.type !== 'debit') {
    throw createNotFoundError('Debit', debitReference);
  }
  return getTokenAuthorization(sandbox, instruction.bankToken).accountKey;
}

/** Credits every refund, so that the ledger would show a double refund by the server. */
export function executeRefund(
  sandbox: Sandbox,
  { reference, debitReference, amountYen }: GatewaySchemas['RefundRequest']
): Outcome {
  const accountKey = getDebitedAccountKey(sandbox, debitReference);
  postLedgerEntry(sandbox, {
    accountKey,
    reference,
    direction: 'credit',
    amountYen,
  });
  return createAcceptance();
}
