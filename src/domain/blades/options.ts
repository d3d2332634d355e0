import type { BladeChoice } from './choice';
import type { BladeFacts, BladeItem, CountedLoad, UseCount } from './facts';

export type BladeOption = {
  id: string;
  label: string;
  choice: BladeChoice;
  item?: BladeItem;
  count?: UseCount;
  /** Whether the blade is in another razor or set aside. */
  isElsewhere?: boolean;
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
): BladeOption => ({ id, label, item, count, choice: { kind: 'load', loadId: load.id } });

const toUncountedOption = (id: string, item: BladeItem): BladeOption => ({
  id,
  label: 'Not counted',
  item,
  choice: { kind: 'uncounted', bladeId: item.id },
});

const isSameBlade = (a: CountedLoad, b?: CountedLoad) => a.load.pieceId === b?.load.pieceId;

/** The load that a fresh blade would replace. The shave's own load stays if later shaves use it. */
const getReplaceableLoad = ({ saved, held }: BladeFacts) =>
  saved?.link?.isOwn && saved.link.laterShaveCount > 0 ? saved.link : held;

/** Whether the saved shave itself replaced the blade that the razor held. */
const isOwnChange = ({ held, saved }: BladeFacts) =>
  saved?.link?.isOwn === true && saved.link.load.loadedAt === held?.load.removedAt;

const getSameOption = (facts: BladeFacts): BladeOption | undefined => {
  const { held, saved: { link } = {} } = facts;
  if (!held) return undefined;
  // A saved link to the same physical blade stays as it is.
  const option = toLoadOption('same', 'Same blade', link && isSameBlade(held, link) ? link : held);
  const canJoinBlades =
    isOwnChange(facts) && held.isLatest && link?.isFresh && link.laterShaveCount > 0;
  return canJoinBlades
    ? { ...option, choice: { kind: 'load', loadId: held.load.id, takesLaterShaves: true } }
    : option;
};

const getFreshOption = (facts: BladeFacts): BladeOption | undefined => {
  const { canLoad, held, upcoming, picked, saved } = facts;
  const item = picked ?? saved?.item ?? held?.item;
  if (!item) return undefined;
  if (!canLoad || item.isArchived) {
    const isOnOffer = item.id === held?.item.id || item.id === saved?.item?.id;
    return isOnOffer ? undefined : toUncountedOption('uncounted', item);
  }

  const isFirstUse = (blade?: CountedLoad) =>
    blade?.item.id === item.id && blade.count.useNumber === 1;
  if (isFirstUse(saved?.link) || (held?.isUnused && isFirstUse(held))) return undefined;

  const replaceable = getReplaceableLoad(facts);
  // The user entered the change first, and now logs the shave at its real time.
  if (
    upcoming?.isFresh &&
    upcoming.isUnused &&
    isFirstUse(upcoming) &&
    !replaceable?.laterShaveCount
  ) {
    return toLoadOption('fresh', 'Fresh blade', upcoming);
  }
  const takesLaterShaves =
    replaceable !== undefined && (replaceable.isOwn || replaceable.item.id === item.id);
  return {
    id: 'fresh',
    label: 'Fresh blade',
    item,
    count: { useNumber: 1, threshold: item.freshThreshold, remindersOff: false },
    choice: { kind: 'fresh', bladeId: item.id, takesLaterShaves },
  };
};

const getSavedOption = (facts: BladeFacts) => {
  const { saved, held } = facts;
  if (!saved?.link) return saved?.item && toUncountedOption('saved', saved.item);
  const { link } = saved;
  if (isSameBlade(link, held)) return getSameOption(facts);
  const isTheFreshOne = link.isOwn && link.isFresh && !getFreshOption(facts);
  return toLoadOption('saved', isTheFreshOne ? 'Fresh blade' : 'As logged', link);
};

const getBeforeChangeOption = ({ held, replaced, saved }: BladeFacts) =>
  held?.isUnused && replaced && !isSameBlade(replaced, saved?.link)
    ? toLoadOption('beforeChange', 'Before the change', replaced)
    : undefined;

const listUsedBladeOptions = ({ usedBlades, held, saved }: BladeFacts) =>
  usedBlades
    .filter((blade) => !isSameBlade(blade, held) && !isSameBlade(blade, saved?.link))
    // A blade that only this shave has used ceases to exist when the shave leaves it.
    .filter(({ isOwn, isFresh, isUnused }) => !(isOwn && isFresh && isUnused))
    .map((blade): BladeOption => {
      const {
        load: { pieceId },
        location,
        count,
        canMove,
      } = blade;
      const label = `${location} (use ${count.useNumber})`;
      const option = { ...toLoadOption(pieceId, label, blade), isElsewhere: true };
      return canMove ? { ...option, choice: { kind: 'move', pieceId } } : option;
    });

/** Only the user changes a saved link, but a time across a blade change proposes the blade of that time. */
const keepsSavedBlade = (facts: BladeFacts) => {
  const { saved, held } = facts;
  if (!saved) return false;
  if (!saved.crossesBladeChange || !held) return true;
  // The shave's own blade change goes with it, as long as it passes no shave on the old blade.
  return isOwnChange(facts) && held.laterShaveCount === 0;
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
    ...listUsedBladeOptions(facts),
  ];

  const current = keepsSavedBlade(facts) ? saved : same;
  const { picked } = facts;
  const proposed = picked
    ? [current, same, saved, fresh].find((option) => option?.item?.id === picked.id)
    : current;
  return {
    options: options.filter((option) => option !== undefined),
    proposed: proposed ?? NO_BLADE_OPTION,
    replaceable: getReplaceableLoad(facts),
    savedLink: facts.saved?.link,
  };
};

export type BladeOptions = ReturnType<typeof listBladeOptions>;
