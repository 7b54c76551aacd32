import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';

/** A sequence of values that depends only on `seed`. */
export class Random {
  private drawCount = 0;

  constructor(private readonly seed: string) {}

  nextBoolean(probability: number): boolean {
    return this.nextFraction() < probability;
  }

  /** Both bounds are inclusive. */
  nextInteger(min: number, max: number): number {
    return min + Math.floor(this.nextFraction() * (max - min + 1));
  }

  pickItem<Item>(items: readonly Item[]): Item {
    const item = items[this.nextInteger(0, items.length - 1)];
    assert(item !== undefined, 'items must not be empty');
    return item;
  }

  private nextFraction(): number {
    const digest = createHash('sha256')
      .update(`${this.seed}:${this.drawCount++}`)
      .digest();
    return digest.readUInt32BE() / 2 ** 32;
  }
}
