import {createHash} from 'node:crypto';

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

export interface Random {
  nextFloat(min: number, max: number): number;
  /** Both bounds are included. */
  nextInt(min: number, max: number): number;
  nextBoolean(probability?: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** Returns the item at `index`, wrapping past the end of `items`. */
export function getCyclicItem<Item>(
  items: readonly Item[],
  index: number,
): Item {
  return items[index % items.length] as Item;
}

/** A Park-Miller generator: the same `seed` gives the same sequence on every machine. */
export function createRandom(seed: string): Random {
  let state =
    (createHash('sha256').update(seed).digest().readUInt32BE() %
      (MODULUS - 1)) +
    1;

  function nextFloat(min: number, max: number): number {
    state = (state * MULTIPLIER) % MODULUS;
    return min + ((max - min) * state) / MODULUS;
  }

  function nextInt(min: number, max: number): number {
    return Math.floor(nextFloat(min, max + 1));
  }

  return {
    nextFloat,
    nextInt,
    nextBoolean: (probability = 0.5) => nextFloat(0, 1) < probability,
    pickItem: items => getCyclicItem(items, nextInt(0, items.length - 1)),
  };
}
