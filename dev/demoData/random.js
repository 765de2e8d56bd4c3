import { v4 as createUuid } from 'uuid';

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** A Lehmer generator: the same `seed` gives the same sequence. */
export function createRandom(seed) {
  let state = seed;

  function getNumber(min, max) {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state / MODULUS) * (max - min);
  }

  /** Both bounds are included. */
  function getInteger(min, max) {
    return Math.floor(getNumber(min, max + 1));
  }

  return {
    getNumber,
    getInteger,
    getBoolean: probability => getNumber(0, 1) < probability,
    pickItem: items => items[getInteger(0, items.length - 1)],
    createId: () => createUuid({ random: new Uint8Array(16).map(() => getInteger(0, 255)) }),
  };
}
