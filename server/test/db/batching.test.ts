import { describe, expect, it, vi } from 'vitest';
import { batchCalls, batchGuardedWrites } from '../../src/db/batching.js';

const database = {};

describe('batchCalls', () => {
  function createDoubler() {
    const runBatch = vi.fn(async (_database, inputs) =>
      inputs.map((input) => 2 * input)
    );
    return { runBatch, doubleNumber: batchCalls(runBatch) };
  }

  it('answers concurrent calls from one batch', async () => {
    const { runBatch, doubleNumber } = createDoubler();

    const outputs = await Promise.all([
      doubleNumber(database, 1),
      doubleNumber(database, 2),
    ]);

    expect(outputs).toEqual([2, 4]);
    expect(runBatch).toHaveBeenCalledTimes(1);
  });

  it('keeps the calls on different connections apart', async () => {
    const { runBatch, doubleNumber } = createDoubler();

    await Promise.all([doubleNumber({}, 1), doubleNumber({}, 2)]);

    expect(runBatch).toHaveBeenCalledTimes(2);
  });

  it('caches nothing', async () => {
    const { runBatch, doubleNumber } = createDoubler();

    await doubleNumber(database, 1);
    await doubleNumber(database, 1);

    expect(runBatch).toHaveBeenCalledTimes(2);
  });

  it('runs the next batch after one that failed', async () => {
    const { runBatch, doubleNumber } = createDoubler();
    runBatch.mockRejectedValueOnce(new Error('Batch failed'));
    await expect(doubleNumber(database, 1)).rejects.toThrow('Batch failed');

    expect(await doubleNumber(database, 2)).toBe(4);
  });

  it('runs the next batch while one hangs', async () => {
    const { runBatch, doubleNumber } = createDoubler();
    runBatch.mockReturnValueOnce(new Promise(() => undefined));
    void doubleNumber(database, 1);
    await vi.waitFor(() => expect(runBatch).toHaveBeenCalled());

    expect(await doubleNumber(database, 2)).toBe(4);
  });
});

describe('batchGuardedWrites, when its statement is refused', () => {
  const writeItem = batchGuardedWrites(async () => false);

  it('returns false to a single call', async () => {
    expect(await writeItem(database, 1)).toBe(false);
  });

  it('rejects each of several calls', async () => {
    const results = await Promise.allSettled([
      writeItem(database, 1),
      writeItem(database, 2),
    ]);

    expect(results).toMatchObject([
      { status: 'rejected' },
      { status: 'rejected' },
    ]);
  });
});
