import type { Config } from '../../config.js';
import { computeHash } from '../../crypto.js';
import type { Queryable } from '../../db/queries.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import type { Gateways } from '../../gateways/index.js';
import { parseEmail } from '../../text/email.js';
import { parseRequiredText } from '../../text/freeText.js';
import { parsePhone } from '../../text/phone.js';
import type { RequestQuery, Schemas } from '../../types/api.js';
import type { GatewaySchemas } from '../../types/gateway.js';
import { decryptBankToken } from '../accounts/access.js';
import { getAccount } from '../accounts/repository.js';
import { parseBankAccount } from '../banks/bankAccount.js';
import { hasPayerShare } from '../paymentRequests/shareRepository.js';
import { getPayableRequest } from '../paymentRequests/shareService.js';

export type DestinationInput = RequestQuery<'resolveRecipient'>;
type TypedDestination = Exclude<Schemas['Destination'], { method: 'request' }>;

interface ParsedDestination {
  /** What the payer sees. */
  destination: Schemas['Destination'];
  networkDestination: GatewaySchemas['Destination'];
  identifyingFields: string[];
  requestFields?: Pick<
    Schemas['Recipient'],
    'amountYen' | 'message' | 'hasOwnShare'
  >;
}

const MAX_PROVIDER_USER_ID_LENGTH = 64;

function getRequiredField<Field extends keyof DestinationInput>(
  input: DestinationInput,
  field: Field
): NonNullable<DestinationInput[Field]> {
  const value = input[field];
  if (!value) {
    throw new ApiError(
      'FIELD_REQUIRED',
      `${field} is required for the method "${input.method}"`,
      { field }
    );
  }
  return value;
}

/** Text with a letter or an at sign is read as an e-mail address, and other text as a number. */
function parseAlias(typedAlias: string): string {
  return /[@a-z]/i.test(typedAlias.normalize('NFKC'))
    ? parseEmail(typedAlias, 'aliasValue')
    : parsePhone(typedAlias, 'aliasValue');
}

async function parseProviderDestination(
  gateways: Gateways,
  input: DestinationInput
): Promise<ParsedDestination> {
  const providerCode = getRequiredField(input, 'providerCode');
  const providerUserId = parseRequiredText(
    getRequiredField(input, 'providerUserId').normalize('NFKC'),
    'providerUserId',
    MAX_PROVIDER_USER_ID_LENGTH
  );
  const providers = await gateways.transfer.listProviders();
  const provider = providers.find(
    (candidate) => candidate.providerCode === providerCode
  );
  if (!provider) {
    throw new ApiError(
      'RECIPIENT_NOT_FOUND',
      `No provider has the code ${providerCode}`,
      { field: 'providerCode' }
    );
  }
  return describeTypedDestination(
    { method: 'providerId', ...provider, providerUserId },
    [providerCode, providerUserId]
  );
}

function describeTypedDestination(
  destination: TypedDestination,
  identifyingFields: string[]
): ParsedDestination {
  return { destination, networkDestination: destination, identifyingFields };
}

export async function getLinkedAccountDestination(
  { pool, config }: { pool: Queryable; config: Config },
  accountId: string
): Promise<GatewaySchemas['Destination']> {
  const bankToken = decryptBankToken(config, await getAccount(pool, accountId));
  return { method: 'linkedAccount', bankToken };
}

async function parseRequestDestination(
  dependencies: Dependencies,
  payerId: string,
  token: string
): Promise<ParsedDestination> {
  const { pool, clock } = dependencies;
  const request = await getPayableRequest(
    pool,
    { token, payerId },
    clock.now()
  );
  return {
    destination: { method: 'request', requestToken: token },
    networkDestination: await getLinkedAccountDestination(
      dependencies,
      request.accountId
    ),
    // Not the token, so that all requests for one account are one payee.
    identifyingFields: [request.accountId],
    requestFields: {
      amountYen: request.amountYen,
      message: request.message,
      hasOwnShare: await hasPayerShare(pool, request.id, payerId),
    },
  };
}

export async function parseDestination(
  dependencies: Dependencies,
  userId: string,
  input: DestinationInput
): Promise<ParsedDestination> {
  const { method } = input;
  switch (method) {
    case 'alias': {
      const aliasValue = parseAlias(getRequiredField(input, 'aliasValue'));
      return describeTypedDestination({ method, aliasValue }, [aliasValue]);
    }
    case 'account': {
      const account = parseBankAccount({
        ...input,
        bankCode: getRequiredField(input, 'bankCode'),
        accountType: getRequiredField(input, 'accountType'),
      });
      return describeTypedDestination({ method, ...account }, [
        account.bankCode,
        account.branchCode,
        account.accountType,
        account.accountNumber,
      ]);
    }
    case 'providerId':
      return parseProviderDestination(dependencies.gateways, input);
    case 'request':
      return parseRequestDestination(
        dependencies,
        userId,
        getRequiredField(input, 'requestToken')
      );
  }
}

/** Identifies one user's destination, whatever its display names are. */
export function computeDestinationHash(
  userId: string,
  method: DestinationInput['method'],
  identifyingFields: string[]
): string {
  return computeHash(JSON.stringify([userId, method, ...identifyingFields]));
}
