const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A repeatable stand-in for `Math.random` (a Lehmer generator). `seed` is a positive integer. */
export const createSeededRandom = (seed: number) => {
  let state = (seed * MULTIPLIER) % MODULUS;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
};
