import { createSeededRandom } from './seeded-random';

export type Sampler = ReturnType<typeof createSampler>;

/** The random choices behind the sample data, repeatable from `seed`. */
export const createSampler = (seed: number) => {
  const getRandom = createSeededRandom(seed);
  return {
    getRandom,
    createId: () =>
      'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
        Math.floor(getRandom() * 16).toString(16),
      ),
    /** Favours the start of `values`, as shavers favour a few of their items. */
    pickSkewed: <Value>(values: readonly Value[] = []) =>
      values[Math.floor(getRandom() ** 2 * values.length)],
  };
};
