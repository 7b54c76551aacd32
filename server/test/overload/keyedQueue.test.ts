import { setImmediate } from 'node:timers/promises';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { KeyedQueue } from '../../src/KeyedQueue.js';
import { runConcurrently } from '../support/concurrency.js';

describe('KeyedQueue, with one task of a key running', () => {
  let queue;
  let finishFirstTask;

  beforeEach(async () => {
    queue = new KeyedQueue({ concurrency: 1, maxWaitMs: 10_000 });
    void queue.runTask(
      'key',
      () => new Promise((resolve) => (finishFirstTask = resolve))
    );
    await setImmediate();
  });

  afterEach(() => vi.restoreAllMocks());

  it('does not start a second task of that key', async () => {
    const task = vi.fn();

    void queue.runTask('key', task);
    await setImmediate();

    expect(task).not.toHaveBeenCalled();
  });

  it('starts the next task when the first one finishes', async () => {
    const result = queue.runTask('key', async () => 'second');

    finishFirstTask();

    expect(await result).toBe('second');
  });

  it('keeps its limit after the first task finishes', async () => {
    void queue.runTask('key', () => new Promise(() => undefined));
    finishFirstTask();
    await setImmediate();
    const task = vi.fn();

    void queue.runTask('key', task);
    await setImmediate();

    expect(task).not.toHaveBeenCalled();
  });

  it('runs a task of another key', async () => {
    expect(await queue.runTask('otherKey', async () => 'done')).toBe('done');
  });

  it('refuses a task when 64 are waiting', async () => {
    void runConcurrently(64, () => queue.runTask('key', vi.fn()));

    await expect(queue.runTask('key', vi.fn())).rejects.toMatchObject({
      code: 'SERVICE_UNAVAILABLE',
    });
  });

  it('refuses a task that has waited too long', async () => {
    const result = queue.runTask('key', vi.fn());
    const laterMs = performance.now() + 10_001;
    vi.spyOn(performance, 'now').mockReturnValue(laterMs);

    finishFirstTask();

    await expect(result).rejects.toMatchObject({ code: 'SERVICE_UNAVAILABLE' });
  });
});
