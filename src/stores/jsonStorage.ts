import type { KeyValueStore } from '../services/KeyValueStore';

/** A yup schema. Its defaults fill in the fields that an earlier release did not store. */
export interface StoredSchema<Value> {
  validateSync(value: unknown): Value;
}

/** Returns undefined if `value` does not match `schema`. */
export function parseStoredValue<Value>(
  schema: StoredSchema<Value>,
  value: unknown
): Value | undefined {
  try {
    return schema.validateSync(value);
  } catch {
    return undefined;
  }
}

/** Resolves to undefined if the item is missing or invalid. It rejects if `store` cannot be read. */
export async function readJson<Value>(
  store: KeyValueStore,
  key: string,
  schema: StoredSchema<Value>
): Promise<Value | undefined> {
  const text = await store.getItem(key);
  try {
    return text === null ? undefined : schema.validateSync(JSON.parse(text));
  } catch {
    return undefined;
  }
}

export function writeJson(
  store: KeyValueStore,
  key: string,
  value: unknown
): Promise<void> {
  return store.setItem(key, JSON.stringify(value));
}
