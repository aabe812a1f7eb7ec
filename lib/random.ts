export interface Random {
  /** Uniform in [0, 1). */
  nextFloat(): number;
  /** Uniform integer in [min, max], both inclusive. */
  nextInteger(min: number, max: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
  /** Returns a shuffled copy. */
  shuffleItems<Item>(items: readonly Item[]): Item[];
}

/** A deterministic generator: a Weyl sequence passed through the MurmurHash3 32-bit finaliser. */
export function createRandom(seed: number): Random {
  let state = mixBits(seed);

  function nextFloat() {
    state = (state + 0x9e3779b9) | 0;
    return mixBits(state) / 2 ** 32;
  }

  function nextInteger(min: number, max: number) {
    return min + Math.floor(nextFloat() * (max - min + 1));
  }

  return {
    nextFloat,
    nextInteger,
    pickItem: (items) => items[nextInteger(0, items.length - 1)],
    shuffleItems(items) {
      const shuffled = [...items];
      for (let index = shuffled.length - 1; index > 0; index--) {
        const swapIndex = nextInteger(0, index);
        [shuffled[index], shuffled[swapIndex]] = [shuffled[swapIndex], shuffled[index]];
      }
      return shuffled;
    },
  };
}

function mixBits(value: number): number {
  let bits = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
  bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
  return (bits ^ (bits >>> 16)) >>> 0;
}
