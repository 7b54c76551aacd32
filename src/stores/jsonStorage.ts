import type { KeyValueStore } from '../services/KeyValueStore';

export async function readJson<Value>(
  store: KeyValueStore,
  key: string
): Promise<Value | null> {
  return JSON.parse((await store.getItem(key)) ?? 'null');
}

export function writeJson(
  store: KeyValueStore,
  key: string,
  value: unknown
): Promise<void> {
  return store.setItem(key, JSON.stringify(value));
}
