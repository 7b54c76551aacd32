export interface KeyValueStore {
  /** Resolves to null only if nothing is stored. A read error rejects. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
