export interface Random {
  /** Returns an integer from 0 to `limit - 1`. */
  getInteger(limit: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A Lehmer generator: the same positive `seed` gives the same sequence on every platform. */
export function createRandom(seed: number): Random {
  let state = seed;

  function getInteger(limit: number): number {
    state = (state * MULTIPLIER) % MODULUS;
    return Math.floor((state / MODULUS) * limit);
  }

  return { getInteger, pickItem: (items) => items[getInteger(items.length)]! };
}
