import { describe, expect, it } from 'vitest';
import { createDevEnvironment } from '../../dev/environment.js';
import { hashNewPin, verifyPinHash } from '../../src/modules/auth/pinHash.js';

const config = { PIN_HASH_SECRET: createDevEnvironment().PIN_HASH_SECRET };

describe('verifyPinHash', () => {
  it('gives each queued check its own result', async () => {
    const pinHash = await hashNewPin(config, '135790');
    const expectedResults = Array.from(
      { length: 30 },
      (_, index) => index % 3 === 0
    );

    const results = await Promise.all(
      expectedResults.map((isCorrect) =>
        verifyPinHash(config, pinHash, isCorrect ? '135790' : '246801')
      )
    );

    expect(results).toEqual(expectedResults);
  });

  it('answers a check although every check queued behind it throws', async () => {
    const pinHash = await hashNewPin(config, '135790');
    const pinHashes = [pinHash, ...Array(20).fill('malformed')];

    const [result] = await Promise.allSettled(
      pinHashes.map((storedHash) => verifyPinHash(config, storedHash, '135790'))
    );

    expect(result).toEqual({ status: 'fulfilled', value: true });
  });
});
