const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** Returns a repeatable Lehmer generator of numbers in [0, 1). */
export function createRandom(seed: number): () => number {
  let state = (Math.abs(seed) % (MODULUS - 1)) + 1;
  return function getRandom() {
    state = (state * MULTIPLIER) % MODULUS;
    return (state - 1) / (MODULUS - 1);
  };
}

export function pickRandomItem<Item>(getRandom: () => number, items: readonly Item[]): Item {
  return items[Math.floor(getRandom() * items.length)] as Item;
}
