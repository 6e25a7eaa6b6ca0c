import { createHash } from 'node:crypto';

/** A seeded source of every choice in a run. */
export class Random {
  private pool = Buffer.alloc(0);
  private used = 0;
  private refills = 0;

  constructor(private readonly seed: string | number) {}

  /** From 0 up to, but not including, 1. */
  next(): number {
    return this.bytes(4).readUInt32LE() / 2 ** 32;
  }

  chance(probability: number): boolean {
    return this.next() < probability;
  }

  /** A whole number, both ends included. */
  between(least: number, most: number): number {
    return least + Math.floor(this.next() * (most - least + 1));
  }

  pick<T>(choices: readonly T[]): T | undefined {
    return choices[this.between(0, choices.length - 1)];
  }

  uuid(): `${string}-${string}-${string}-${string}-${string}` {
    const hex = this.bytes(16).toString('hex');
    return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-4${hex.slice(13, 16)}-8${hex.slice(17, 20)}-${hex.slice(20)}`;
  }

  private bytes(count: number): Buffer {
    if (this.used + count > this.pool.length) {
      this.pool = createHash('shake128', { outputLength: 4096 }).update(`${this.seed}/${this.refills++}`).digest();
      this.used = 0;
    }
    return this.pool.subarray(this.used, (this.used += count));
  }
}
