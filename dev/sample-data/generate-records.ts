import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { startOfDay } from 'date-fns/startOfDay';
import { CATALOG } from './catalog';
import { generateDen } from './generate-den';
import { generateLog } from './generate-log';
import { createSampler } from './sampler';

const SAMPLE_SIZES = {
  small: { itemCount: CATALOG.length, shaveCount: 20, dayCount: 28 },
  sample: { itemCount: CATALOG.length, shaveCount: 280, dayCount: 400 },
  usual: { itemCount: 200, shaveCount: 2_000, dayCount: 2_400 },
  large: { itemCount: 2_000, shaveCount: 20_000, dayCount: 10_000 },
};

export type SampleSize = keyof typeof SAMPLE_SIZES;

const FIRST_SHAVING_HOUR = 6.5;

/** A den and a log of morning shaves that ends yesterday. The same `seed` gives the same records. */
export const generateSampleRecords = (size: SampleSize, { seed = 7, now = Date.now() } = {}) => {
  const { itemCount, shaveCount, dayCount } = SAMPLE_SIZES[size];
  const sampler = createSampler(seed);
  const today = startOfDay(now).getTime();

  const days = Array.from({ length: dayCount }, (_, index) => ({
    daysAgo: index + 1,
    rank: index && sampler.getRandom(),
  })).sort((a, b) => a.rank - b.rank);
  const instants = Array.from({ length: shaveCount }, (_, index) => {
    const dayStart = today - (days[index % dayCount]?.daysAgo ?? 0) * millisecondsInDay;
    return (
      dayStart + Math.round((FIRST_SHAVING_HOUR + sampler.getRandom() * 2) * millisecondsInHour)
    );
  }).sort((a, b) => a - b);

  const den = generateDen(sampler, itemCount, today - dayCount * millisecondsInDay);
  return { ...den, ...generateLog(sampler, den.item, instants) };
};
