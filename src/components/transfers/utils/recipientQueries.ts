import type { TFunction } from 'i18next';
import { mixed, object } from 'yup';
import { readData, type ApiClient } from '../../../api/client';
import type { Destination, RecipientQuery, Schemas } from '../../../types/api';
import {
  createRequiredSchema,
  validateValues,
  type FieldErrors,
} from '../../../utils/validation';
import {
  toBankAccountInput,
  validateBankAccount,
  type BankAccountValues,
} from '../../common';

/** A request is scanned or opened, never typed. */
export type TypedMethod = Exclude<Destination['method'], 'request'>;

export interface DestinationValues extends BankAccountValues {
  method: TypedMethod;
  aliasValue?: string;
  provider?: Schemas['Provider'];
  providerUserId?: string;
}

export function validateDestination(
  t: TFunction,
  values: DestinationValues
): FieldErrors {
  const text = createRequiredSchema(t('errors.FIELD_REQUIRED'));
  switch (values.method) {
    case 'alias':
      return validateValues(object({ aliasValue: text }), values);
    case 'account':
      return validateBankAccount(t, values);
    case 'providerId':
      return validateValues(
        object({
          provider: mixed().required(t('common.selectionRequired')),
          providerUserId: text,
        }),
        values
      );
  }
}

export function createQueryFromValues(
  values: DestinationValues
): RecipientQuery {
  const { method } = values;
  switch (method) {
    case 'alias':
      return { method, aliasValue: values.aliasValue };
    case 'account':
      return { method, ...toBankAccountInput(values) };
    case 'providerId':
      return {
        method,
        providerCode: values.provider?.providerCode,
        providerUserId: values.providerUserId,
      };
  }
}

export function createQueryFromDestination(
  destination: Destination
): RecipientQuery {
  switch (destination.method) {
    case 'alias':
    case 'request':
      return destination;
    case 'account': {
      const { method, bankCode, branchCode, accountType, accountNumber } =
        destination;
      return { method, bankCode, branchCode, accountType, accountNumber };
    }
    case 'providerId': {
      const { method, providerCode, providerUserId } = destination;
      return { method, providerCode, providerUserId };
    }
  }
}

export function resolveRecipient(
  api: ApiClient,
  query: RecipientQuery
): Promise<Schemas['Recipient']> {
  return readData(api.GET('/recipients/resolve', { params: { query } }));
}
