import DataLoader from 'dataloader';
import { selectRowsByIds, type Connection, type Queryable } from './queries.js';

const MAX_BATCH_SIZE = 100;
/** Bounds how long a slow batch delays the next one. */
const MAX_WAIT_MS = 20;

/** Resolves when `batch` settles, or after `MAX_WAIT_MS`. */
function waitForBatch(batch: Promise<unknown>): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, MAX_WAIT_MS);
    void Promise.allSettled([batch]).then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}

/**
 * Returns a function whose concurrent calls on one `database` share a call of
 * `runBatch`, which returns one output for each input. Calls accumulate while
 * the previous batch runs. Nothing is cached, and no call joins a running batch.
 */
export function batchCalls<Database extends Queryable, Input, Output>(
  runBatch: (database: Database, inputs: Input[]) => Promise<Output[]>
): (database: Database, input: Input) => Promise<Output> {
  const loaders = new WeakMap<Database, DataLoader<Input, Output>>();

  function createLoader(database: Database): DataLoader<Input, Output> {
    let previousBatch: Promise<Output[]> = Promise.resolve([]);
    return new DataLoader(
      (inputs) => {
        previousBatch = runBatch(database, [...inputs]);
        return previousBatch;
      },
      {
        cache: false,
        maxBatchSize: MAX_BATCH_SIZE,
        batchScheduleFn: (dispatch) => {
          void waitForBatch(previousBatch).then(() => setImmediate(dispatch));
        },
      }
    );
  }

  return (database, input) => {
    const loader = loaders.get(database) ?? createLoader(database);
    loaders.set(database, loader);
    return loader.load(input);
  };
}

/** Returns a function that finds one row by a unique column. `sql` has one `IN (?)`, on the column `keyName`. */
export function batchLookups<Row>(
  sql: string,
  keyName: keyof Row
): (database: Queryable, key: string) => Promise<Row | undefined> {
  return batchCalls(async (database, keys) => {
    const rows = await selectRowsByIds<Row>(database, sql, keys);
    return keys.map((key) => rows.find((row) => row[keyName] === key));
  });
}

/** Returns a function that writes one item, with a statement that has no condition. */
export function batchWrites<Item>(
  writeItems: (connection: Connection, items: Item[]) => Promise<unknown>
): (connection: Connection, item: Item) => Promise<void> {
  return batchCalls(async (connection, items) => {
    await writeItems(connection, items);
    return items.map(() => undefined);
  });
}

/**
 * Like `batchWrites`, for a statement that a guard or a unique key can refuse.
 * `writeItems` returns whether it wrote every item. MySQL does not report which
 * of several items it refused, so all of them throw, and the transaction rolls back.
 */
export function batchGuardedWrites<Item>(
  writeItems: (connection: Connection, items: Item[]) => Promise<boolean>
): (connection: Connection, item: Item) => Promise<boolean> {
  return batchCalls(async (connection, items) => {
    const areAllWritten = await writeItems(connection, items);
    if (!areAllWritten && items.length > 1) {
      throw new Error(`At least one of ${items.length} writes was refused`);
    }
    return items.map(() => areAllWritten);
  });
}
