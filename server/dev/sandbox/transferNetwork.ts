import { ApiError } from '../../src/errors.js';
import type { GatewaySchemas, Outcome } from '../../src/types/gateway.js';
import { debitAccount, getTokenAuthorization } from './bankNetwork.js';
import type { Sandbox } from './context.js';
import { getAccountKey, postLedgerEntry } from './ledger.js';
import type { AliasRecord, Authorization } from './state.js';
import { storeOutcome } from './statements.js';
import { enqueueWebhook } from './webhooks.js';

type RecipientLookup = GatewaySchemas['RecipientLookup'];

export const PROVIDERS: GatewaySchemas['Provider'][] = [
  { providerCode: 'kotori', providerName: 'ことりウォレット' },
  { providerCode: 'momiji', providerName: 'もみじマネー' },
];

export const EXTERNAL_ALIAS_NAMES = new Map([
  ['hanako@example.com', 'サトウ ハナコ'],
  ['ken@example.com', 'ヤマモト ケン'],
  ['+818011110003', 'タナカ ユイ'],
]);

export const PROVIDER_USER_NAMES = new Map([
  ['hanako', 'サトウ ハナコ'],
  ['mio2001', 'イトウ ミ＊'],
]);

/** Every other account number exists. */
export const UNKNOWN_ACCOUNT_NUMBER = '0000000';

/** The token of a registered alias or a linked account is its authorization reference. Any other token has this prefix. */
const EXTERNAL_TOKEN_PREFIX = 'external:';

function findExternalAliasName(
  { state }: Sandbox,
  aliasValue: string
): string | undefined {
  return (
    state.externalAliasNames.get(aliasValue) ??
    EXTERNAL_ALIAS_NAMES.get(aliasValue)
  );
}

function findAlias(
  { state }: Sandbox,
  aliasValue: string
): AliasRecord | undefined {
  return state.aliases
    .list()
    .find(({ registration }) => registration?.value === aliasValue);
}

function describeExternalRecipient(
  key: string,
  name: string | undefined
): RecipientLookup {
  return name
    ? { status: 'found', recipientToken: EXTERNAL_TOKEN_PREFIX + key, name }
    : { status: 'notFound' };
}

function describeHolder({
  reference,
  holderNameKana,
}: Authorization): RecipientLookup {
  return { status: 'found', recipientToken: reference, name: holderNameKana };
}

function lookUpAlias(sandbox: Sandbox, aliasValue: string): RecipientLookup {
  const registration = findAlias(sandbox, aliasValue)?.registration;
  if (!registration) {
    return describeExternalRecipient(
      aliasValue,
      findExternalAliasName(sandbox, aliasValue)
    );
  }
  return describeHolder(getTokenAuthorization(sandbox, registration.bankToken));
}

export function lookUpRecipient(
  sandbox: Sandbox,
  destination: GatewaySchemas['Destination']
): RecipientLookup {
  switch (destination.method) {
    case 'alias':
      return lookUpAlias(sandbox, destination.aliasValue);
    case 'account': {
      const name =
        destination.accountNumber === UNKNOWN_ACCOUNT_NUMBER
          ? undefined
          : 'スズキ イチロウ';
      return describeExternalRecipient(getAccountKey(destination), name);
    }
    case 'providerId':
      return describeExternalRecipient(
        destination.providerUserId,
        PROVIDER_USER_NAMES.get(destination.providerUserId)
      );
    case 'linkedAccount': {
      const authorization = getTokenAuthorization(
        sandbox,
        destination.bankToken
      );
      return authorization.status === 'approved'
        ? describeHolder(authorization)
        : { status: 'notFound' };
    }
  }
}

export function registerAlias(
  sandbox: Sandbox,
  reference: string,
  registration: GatewaySchemas['AliasRequest']
): GatewaySchemas['AliasRegistration'] {
  const record = sandbox.state.aliases.get(reference);
  const isOutdated =
    record && (record.registration?.version ?? Infinity) > registration.version;
  if (isOutdated) {
    return { status: 'registered' };
  }
  const current = findAlias(sandbox, registration.value);
  const hasOtherHolder =
    current && current.registration?.holderId !== registration.holderId;
  if (hasOtherHolder || findExternalAliasName(sandbox, registration.value)) {
    return { status: 'conflict' };
  }
  if (current) {
    deregisterAlias(sandbox, current.reference);
  }
  sandbox.state.aliases.set(reference, { reference, registration });
  return { status: 'registered' };
}

export function deregisterAlias({ state }: Sandbox, reference: string): void {
  state.aliases.set(reference, { reference });
}

/** Returns undefined for a recipient outside Jikapay, and for a closed account. */
function findCreditedAccount(
  { state }: Sandbox,
  recipientToken: string
): Authorization | undefined {
  const recipient = state.authorizations.get(recipientToken);
  return recipient && !state.closedAccounts.get(recipient.accountKey)
    ? recipient
    : undefined;
}

export function executeTransfer(
  sandbox: Sandbox,
  request: GatewaySchemas['TransferRequest']
): Outcome {
  const { reference, amountYen, message } = request;
  const outcome = debitAccount(sandbox, request);
  const recipient = findCreditedAccount(sandbox, request.recipientToken);
  if (outcome.status === 'accepted' && recipient) {
    postLedgerEntry(sandbox, {
      accountKey: recipient.accountKey,
      reference,
      direction: 'credit',
      amountYen,
    });
    enqueueWebhook(sandbox, 'transfer', {
      type: 'transferReceived',
      networkRef: outcome.networkRef,
      authorizationReference: recipient.reference,
      senderName: getTokenAuthorization(sandbox, request.bankToken)
        .holderNameKana,
      message,
      amountYen,
    });
  }
  return outcome;
}

/** Plays a receiving bank that rejects an accepted transfer, which it has not credited. */
export function returnTransfer(sandbox: Sandbox, reference: string): void {
  const { instruction, outcome } =
    sandbox.state.references.get(reference) ?? {};
  if (
    instruction?.type !== 'transfer' ||
    outcome?.status !== 'accepted' ||
    findCreditedAccount(sandbox, instruction.recipientToken)
  ) {
    throw new ApiError(
      'INVALID_REQUEST',
      `Reference ${reference} is not an accepted transfer to an external recipient or a closed account`
    );
  }
  const { accountKey } = getTokenAuthorization(sandbox, instruction.bankToken);
  const returnedOutcome: Outcome = { ...outcome, status: 'returned' };
  postLedgerEntry(sandbox, {
    accountKey,
    reference,
    direction: 'credit',
    amountYen: instruction.amountYen,
  });
  storeOutcome(sandbox, instruction, returnedOutcome);
  enqueueWebhook(sandbox, 'transfer', {
    type: 'outcomeChanged',
    reference,
    outcome: returnedOutcome,
  });
}
