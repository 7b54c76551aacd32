import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { array, object, string } from 'yup';
import { parseStoredValue, type StoredSchema } from '../stores/jsonStorage';
import type { LinkedAccount, Schemas, User } from '../types/api';
import { queryKeys } from './queryKeys';
import {
  accountSchema,
  accountTotalsSchema,
  aliasSchema,
  monthlyTotalSchema,
  payeeReminderSchema,
  payeeSchema,
  savedTaxSlipListSchema,
  transactionSchema,
  userSchema,
} from './storedSchemas';
import type { HistoryData } from './transactionCache';

type StoredQuery = PersistedClient['clientState']['queries'][number];

/** The type check fails if `schema` lacks a required field of `Data`. */
function defineQuery<Data>(
  [queryName]: readonly string[],
  schema: StoredSchema<Data | undefined>
): [queryName: unknown, schema: StoredSchema<unknown>] {
  return [queryName, schema];
}

const historySchema = object({
  pages: array(
    object({
      items: array(transactionSchema).defined(),
      nextCursor: string().nullable().defined(),
    })
  ).defined(),
  pageParams: array().defined(),
});

const QUERY_SCHEMAS = new Map([
  defineQuery<User>(queryKeys.user, userSchema),
  defineQuery<LinkedAccount[]>(queryKeys.accounts, array(accountSchema)),
  defineQuery<Schemas['ReceiveAlias'][]>(queryKeys.aliases, array(aliasSchema)),
  defineQuery<Schemas['Payee'][]>(queryKeys.payees, array(payeeSchema)),
  defineQuery<Schemas['SavedTaxSlipList']>(
    queryKeys.savedTaxSlips,
    savedTaxSlipListSchema
  ),
  defineQuery<Schemas['PayeeReminder'][]>(
    queryKeys.payeeReminders,
    array(payeeReminderSchema)
  ),
  defineQuery<HistoryData>(queryKeys.allHistories, historySchema),
  defineQuery<Schemas['AccountTotals']>(
    queryKeys.accountTotals,
    accountTotalsSchema
  ),
  defineQuery<Schemas['MonthlyTotal'][]>(
    queryKeys.allMonthlyTotals,
    array(monthlyTotalSchema)
  ),
]);

function migrateQuery(query: StoredQuery): StoredQuery[] {
  const schema = QUERY_SCHEMAS.get(query.queryKey[0]);
  const data = schema && parseStoredValue(schema, query.state.data);
  return data ? [{ ...query, state: { ...query.state, data } }] : [];
}

/** Drops each query whose data is invalid, so that it loads again. Throws if `json` is not a cache. */
export function parseQueryCache(json: string): PersistedClient {
  const cache: PersistedClient = JSON.parse(json);
  const queries = cache.clientState.queries.flatMap(migrateQuery);
  return { ...cache, clientState: { queries, mutations: [] } };
}
