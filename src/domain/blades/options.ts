import type { BladeLoadRecord } from '@third-pass/protocol';
import type { BladeChoice } from './choice';

type BladeItem = { id: string; name: string; isArchived: boolean; freshThreshold: number };

/** What a shave would count as on one physical blade. */
type UseCount = { useNumber: number; threshold: number; remindersOff: boolean };
type CountedBlade = { pieceId: string; item: BladeItem; count: UseCount };

export type CountedLoad = CountedBlade & {
  load: BladeLoadRecord;
  /** Whether no other shave is linked to the load. */
  isUnused: boolean;
  laterShaveCount: number;
};

export type BladeFacts = {
  shaveId: string;
  hasRazor: boolean;
  /** What the razor held at the shave's time, and the load that this one replaced. */
  held?: CountedLoad;
  replaced?: CountedLoad;
  /** The blade item that the user picked, and its blades in other razors or set aside. */
  picked?: BladeItem;
  usedBlades: (CountedBlade & { razorName: string | null })[];
  /** The blade of the saved shave, as long as an edit keeps its razor. */
  saved?: { isSameTime: boolean; link?: CountedLoad; item?: BladeItem };
};

export type BladeOption = {
  id: string;
  label: string;
  choice: BladeChoice;
  item?: BladeItem;
  count?: UseCount;
};

export const NO_BLADE_OPTION: BladeOption = {
  id: 'none',
  label: 'No blade',
  choice: { kind: 'none' },
};

const toLoadOption = (
  id: string,
  label: string,
  { load, item, count }: CountedLoad,
): BladeOption => ({
  id,
  label,
  item,
  count,
  choice: { kind: 'load', loadId: load.id },
});

const toUncountedOption = (id: string, item: BladeItem): BladeOption => ({
  id,
  label: 'Not counted',
  item,
  choice: { kind: 'uncounted', bladeId: item.id },
});

const getSameOption = ({ held, saved }: BladeFacts) =>
  // A saved link to the same physical blade stays as it is.
  held &&
  toLoadOption('same', 'Same blade', saved?.link?.pieceId === held.pieceId ? saved.link : held);

const getSavedOption = (facts: BladeFacts) => {
  const { saved, held, shaveId } = facts;
  if (!saved?.link) return saved?.item && toUncountedOption('saved', saved.item);
  const { link } = saved;
  if (link.pieceId === held?.pieceId) return getSameOption(facts);
  const isFresh = link.load.openedByShaveId === shaveId && link.count.useNumber === 1;
  return toLoadOption('saved', isFresh ? 'Fresh blade' : 'As logged', link);
};

const getFreshOption = ({ hasRazor, held, picked, saved }: BladeFacts): BladeOption | undefined => {
  if (!hasRazor)
    return picked && picked.id !== saved?.item?.id
      ? toUncountedOption('uncounted', picked)
      : undefined;
  const item = picked ?? held?.item ?? saved?.item;
  if (!item) return undefined;
  const isHeldItem = item.id === held?.item.id;
  const isAlreadyFresh = [held, saved?.link].some(
    (blade) => blade?.item.id === item.id && blade.count.useNumber === 1,
  );
  if (isAlreadyFresh || (item.isArchived && isHeldItem)) return undefined;
  return {
    id: 'fresh',
    label: 'Fresh blade',
    item,
    count: { useNumber: 1, threshold: item.freshThreshold, remindersOff: false },
    choice: { kind: 'fresh', bladeId: item.id, takesLaterShaves: isHeldItem },
  };
};

const getBeforeChangeOption = ({ held, replaced, saved }: BladeFacts) =>
  held?.isUnused && replaced && replaced.pieceId !== saved?.link?.pieceId
    ? toLoadOption('beforeChange', 'Before the change', replaced)
    : undefined;

const listMoveOptions = ({ usedBlades, held, saved }: BladeFacts) =>
  usedBlades
    .filter(({ pieceId }) => pieceId !== held?.pieceId && pieceId !== saved?.link?.pieceId)
    .map(({ pieceId, razorName, item, count }): BladeOption => ({
      id: pieceId,
      label: `${razorName ? `From ${razorName}` : 'Set aside'} (use ${count.useNumber})`,
      item,
      count,
      choice: { kind: 'move', pieceId },
    }));

/** Only the user changes a saved link, but a new time proposes the blade of that time. */
const keepsSavedBlade = ({ saved, held, shaveId }: BladeFacts) => {
  if (!saved) return false;
  if (saved.isSameTime || !held) return true;
  // The shave's own blade change goes with it, as long as it passes no shave on the old blade.
  const ownLoad = saved.link?.load;
  return (
    ownLoad?.openedByShaveId === shaveId &&
    ownLoad.replacedLoadId === held.load.id &&
    held.laterShaveCount === 0
  );
};

export const listBladeOptions = (facts: BladeFacts) => {
  const same = getSameOption(facts);
  const saved = getSavedOption(facts);
  const fresh = getFreshOption(facts);
  const options = [
    same,
    saved?.id === 'saved' ? saved : undefined,
    fresh,
    getBeforeChangeOption(facts),
    ...listMoveOptions(facts),
  ];

  const current = keepsSavedBlade(facts) ? saved : same;
  const { picked } = facts;
  const proposed = picked
    ? [current, same, saved, fresh].find((option) => option?.item?.id === picked.id)
    : current;
  return {
    options: options.filter((option) => option !== undefined),
    proposed: proposed ?? NO_BLADE_OPTION,
    /** The shaves that a fresh blade could take along from the one that it replaces. */
    laterShaveCount: facts.held?.laterShaveCount ?? 0,
  };
};

export type BladeOptions = ReturnType<typeof listBladeOptions>;
