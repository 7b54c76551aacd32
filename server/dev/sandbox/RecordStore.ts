import pLimit from 'p-limit';
import type { Pool } from '../../src/db/Pool.js';
import { selectRows } from '../../src/db/queries.js';

interface StoredRecord {
  collection: string;
  id: string;
  value: unknown;
}

/** Values are immutable: store a changed copy with `set`. `list` returns insertion order. */
export interface Collection<Value> {
  get(id: string): Value | undefined;
  set(id: string, value: Value): void;
  delete(id: string): void;
  list(): Value[];
}

/**
 * Keeps the sandbox's records in memory, so that each operation is synchronous
 * and atomic, and writes them to one MySQL table, so that they survive a restart.
 */
export class RecordStore {
  private unsavedRecords: StoredRecord[] = [];
  private readonly runExclusively = pLimit(1);

  private constructor(
    private readonly pool: Pool,
    private readonly loadedRecords: StoredRecord[]
  ) {}

  static async load(pool: Pool): Promise<RecordStore> {
    await pool.query(`
      CREATE TABLE IF NOT EXISTS sandbox_records (
        position BIGINT AUTO_INCREMENT PRIMARY KEY,
        collection VARCHAR(32) NOT NULL,
        id VARCHAR(400) NOT NULL,
        value JSON NOT NULL,
        UNIQUE KEY record (collection, id)
      ) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin`);
    const records = await selectRows<StoredRecord>(
      pool,
      'SELECT collection, id, value FROM sandbox_records ORDER BY position'
    );
    return new RecordStore(pool, records);
  }

  openCollection<Value>(collection: string): Collection<Value> {
    const values = new Map(
      this.loadedRecords
        .filter(
          (record) => record.collection === collection && record.value !== null
        )
        .map((record) => [record.id, record.value as Value])
    );
    return {
      get: (id) => values.get(id),
      list: () => [...values.values()],
      set: (id, value) => {
        values.set(id, value);
        this.unsavedRecords.push({ collection, id, value });
      },
      delete: (id) => {
        if (values.delete(id)) {
          this.unsavedRecords.push({ collection, id, value: null });
        }
      },
    };
  }

  /** Resolves when every earlier change is committed. */
  save(): Promise<void> {
    return this.runExclusively(async () => {
      const rows = this.unsavedRecords.map(({ collection, id, value }) => [
        collection,
        id,
        JSON.stringify(value),
      ]);
      if (rows.length > 0) {
        await this.pool.query(
          `INSERT INTO sandbox_records (collection, id, value) VALUES ? AS new
           ON DUPLICATE KEY UPDATE value = new.value`,
          [rows]
        );
        this.unsavedRecords = this.unsavedRecords.slice(rows.length);
      }
    });
  }
}
