import type { Category } from '@third-pass/protocol';
import type { RecordFields } from '../../src/db/records';
import { fitsRazor } from '../../src/domain/blades/formats';
import { DEFAULT_BLADE_THRESHOLD } from '../../src/domain/blades/wear';
import { systemClock } from '../../src/services/clock/clock.adapter';
import { groupBy } from '../../src/utils/collections';
import { SHAVE_NOTES } from './catalog';
import type { SampleItem } from './generate-den';
import type { Sampler } from './sampler';

const SLOT_PROBABILITIES: [Category, number][] = [
  ['brush', 1],
  ['soap', 1],
  ['splash', 0.85],
  ['bowl', 0.3],
  ['preshave', 0.2],
  ['balm', 0.25],
  ['additionalCare', 0.3],
  ['fragrance', 0.3],
];
const LAST_SHARP_USE = 4;

type Load = RecordFields<'bladeLoad'> & { id: string };

/** One shave at each of `instants` (ascending), with each blade changed at its threshold. */
export const generateLog = (
  { createId, getRandom, pickSkewed }: Sampler,
  items: SampleItem[],
  instants: number[],
) => {
  const activeItems = groupBy(
    items.filter(({ status }) => status === 'active'),
    ({ category }) => category,
  );
  const bladeLoad: Load[] = [];
  const bladeByRazor = new Map<string, { load: Load; item: SampleItem; uses: number }>();

  const recordBladeUse = (razor: SampleItem, instant: number) => {
    const current = bladeByRazor.get(razor.id);
    if (current && current.uses < current.load.threshold) {
      current.uses += 1;
      return current;
    }
    const item = pickSkewed(
      activeItems.get('blade')?.filter(({ format }) => fitsRazor(format, razor.format)),
    );
    if (!item) return undefined;
    if (current) Object.assign(current.load, { removedAt: instant, endReason: 'discarded' });
    const load: Load = {
      id: createId(),
      pieceId: createId(),
      razorId: razor.id,
      bladeId: item.id,
      loadedAt: instant,
      removedAt: null,
      endReason: null,
      startUses: null,
      threshold: item.bladeThreshold ?? DEFAULT_BLADE_THRESHOLD,
      remindersOff: false,
      openedByShaveId: null,
      replacedLoadId: current?.load.id ?? null,
    };
    const fresh = { load, item, uses: 1 };
    bladeLoad.push(load);
    bladeByRazor.set(razor.id, fresh);
    return fresh;
  };

  const shave = instants.map((performedAt): RecordFields<'shave'> => {
    const razor = pickSkewed(activeItems.get('razor'));
    const blade = razor && recordBladeUse(razor, performedAt);
    const others = SLOT_PROBABILITIES.map(([slot, probability]) =>
      getRandom() < probability ? pickSkewed(activeItems.get(slot)) : undefined,
    );
    const dullness = Math.min(2, Math.max(0, (blade?.uses ?? 0) - LAST_SHARP_USE) * 0.8);
    return {
      id: createId(),
      performedAt,
      utcOffsetMinutes: systemClock.getUtcOffsetMinutes(performedAt),
      area: getRandom() < 0.88 ? 'face' : 'head',
      items: [razor, blade?.item, ...others].flatMap((item) =>
        item ? [{ itemId: item.id, slot: item.category }] : [],
      ),
      bladeLoadId: blade?.load.id ?? null,
      setting: razor?.brand === 'Rockwell' ? 'Plate 4' : null,
      passes: getRandom() < 0.7 ? 3 : 2,
      rating: getRandom() < 0.85 ? Math.round((3.6 + getRandom() * 1.4 - dullness) * 2) / 2 : null,
      notes: getRandom() < 0.2 ? (pickSkewed(SHAVE_NOTES) ?? null) : null,
      photoKey: null,
      createdAt: performedAt,
    };
  });
  return { bladeLoad, shave };
};
