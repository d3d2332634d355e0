import type { Category, Format } from '@third-pass/protocol';
import { fitsRazor, takesBlade } from './blades/formats';
import { SLOT_ORDER } from './categories';

const MAX_ROLL_ATTEMPTS = 20;

type Drawable = { id: string; category: Category; format: Format | null };

/** A locked slot keeps its item, or stays empty when null. */
export type Locks<Item> = Partial<Record<Category, Item | null>>;

export type RollRules<Item> = {
  candidates: ReadonlyMap<Category, readonly Item[]>;
  locks: Locks<Item>;
  /** The blade item in each razor whose blade is not due, by razor id. */
  keptBlades: ReadonlyMap<string, Item>;
  getRandom(): number;
  isLogged(combination: Item[]): Promise<boolean>;
};

const drawCombination = <Item extends Drawable>({
  candidates,
  locks,
  keptBlades,
  getRandom,
}: RollRules<Item>) => {
  const drawItem = (slot: Category, isEligible: (item: Item) => boolean = () => true) => {
    if (locks[slot] !== undefined) return locks[slot];
    const eligible = candidates.get(slot)?.filter(isEligible) ?? [];
    return eligible[Math.floor(getRandom() * eligible.length)] ?? null;
  };

  const drawBlade = (razor: Item | null) => {
    if (locks.blade !== undefined) return locks.blade;
    if (!razor || !takesBlade(razor.format)) return null;
    return (
      keptBlades.get(razor.id) ?? drawItem('blade', ({ format }) => fitsRazor(format, razor.format))
    );
  };

  const lockedBlade = locks.blade;
  const fittingRazor =
    lockedBlade && drawItem('razor', ({ format }) => fitsRazor(lockedBlade.format, format));
  const razor = fittingRazor ?? drawItem('razor');
  const others = SLOT_ORDER.filter((slot) => slot !== 'razor' && slot !== 'blade').map((slot) =>
    drawItem(slot),
  );
  return [razor, drawBlade(razor), ...others].filter((item): item is Item => item !== null);
};

/** Draws uniformly until a combination was never logged. After `MAX_ROLL_ATTEMPTS` it accepts a repeat. */
export const rollCombination = async <Item extends Drawable>(rules: RollRules<Item>) => {
  for (let attempt = 1; ; attempt += 1) {
    const items = drawCombination(rules);
    const isRepeat = await rules.isLogged(items);
    if (!isRepeat || attempt === MAX_ROLL_ATTEMPTS) return { items, isRepeat };
  }
};
