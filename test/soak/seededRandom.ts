import { createHash } from 'node:crypto';

export interface SeededRandom {
  /** Returns a number from 0 up to, but not including, 1. */
  getFraction: () => number;
  /** `min` and `max` are inclusive. */
  getInteger: (min: number, max: number) => number;
  /** Returns undefined if `items` is empty. */
  pickItem: <Item>(items: readonly Item[]) => Item | undefined;
}

export function createSeededRandom(seed: string): SeededRandom {
  let drawCount = 0;

  function getFraction(): number {
    drawCount += 1;
    return createHash('sha256').update(`${seed}:${drawCount}`).digest().readUInt32BE() / 2 ** 32;
  }

  function getInteger(min: number, max: number): number {
    return min + Math.floor(getFraction() * (max - min + 1));
  }

  return { getFraction, getInteger, pickItem: (items) => items[getInteger(0, items.length - 1)] };
}
