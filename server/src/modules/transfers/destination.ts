import { computeHash } from '../../crypto.js';
import { ApiError } from '../../errors.js';
import type { Gateways } from '../../gateways/index.js';
import { parseEmail } from '../../text/email.js';
import { parseRequiredText } from '../../text/freeText.js';
import { parsePhone } from '../../text/phone.js';
import type { RequestQuery, Schemas } from '../../types/api.js';
import { parseBankAccount } from '../banks/bankAccount.js';

export type DestinationInput = RequestQuery<'resolveRecipient'>;
type Destination = Schemas['Destination'];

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
): Promise<Destination> {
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
  return { method: 'providerId', ...provider, providerUserId };
}

export async function parseDestination(
  gateways: Gateways,
  input: DestinationInput
): Promise<Destination> {
  switch (input.method) {
    case 'alias':
      return {
        method: 'alias',
        aliasValue: parseAlias(getRequiredField(input, 'aliasValue')),
      };
    case 'account':
      return {
        method: 'account',
        ...parseBankAccount({
          ...input,
          bankCode: getRequiredField(input, 'bankCode'),
          accountType: getRequiredField(input, 'accountType'),
        }),
      };
    case 'providerId':
      return parseProviderDestination(gateways, input);
  }
}

function getIdentifyingFields(destination: Destination): string[] {
  switch (destination.method) {
    case 'alias':
      return [destination.aliasValue];
    case 'account':
      return [
        destination.bankCode,
        destination.branchCode,
        destination.accountType,
        destination.accountNumber,
      ];
    case 'providerId':
      return [destination.providerCode, destination.providerUserId];
  }
}

/** Identifies one user's destination, whatever its display names are. */
export function computeDestinationHash(
  userId: string,
  destination: Destination
): string {
  return computeHash(
    JSON.stringify([
      userId,
      destination.method,
      ...getIdentifyingFields(destination),
    ])
  );
}
