import { createHash } from 'node:crypto';

/** Every choice in a run comes from its seed, ids and keys included. */
export class Dice {
  private rolls = 0;

  constructor(private readonly seed: string) {}

  bytes = (length: number): Uint8Array =>
    Uint8Array.from(createHash('shake256', { outputLength: length }).update(`${this.seed}.${this.rolls++}`).digest());

  below(limit: number): number {
    return Buffer.from(this.bytes(4)).readUInt32BE() % limit;
  }

  percent(chance: number): boolean {
    return this.below(100) < chance;
  }

  pick<T>(items: readonly T[]): T | undefined {
    return items.length > 0 ? items[this.below(items.length)] : undefined;
  }
}
