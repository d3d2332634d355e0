import { replacesHeldLoad } from './choice';
import type { BladeOption, BladeOptions } from './options';

const ONE_SHAVE_ONLY = 'For this shave only. Your razors keep the blades that they hold now.';

/** What saving with `option` does beyond adding a use, where its label does not say. */
export const describeBladeChange = (
  { id, choice, item, isElsewhere }: BladeOption,
  { replaceable: old, savedLink }: BladeOptions,
) => {
  if (choice.kind === 'load' && isElsewhere) return ONE_SHAVE_ONLY;
  if (id === 'same' && savedLink?.isOwn && savedLink.isUnused && savedLink.isLatest)
    return 'This takes back the blade change that this shave made.';
  if (!old) return null;

  const replacement = `${item?.name} replaces ${old.item.name}.`;
  if (choice.kind === 'move') return replacement;
  if (choice.kind !== 'fresh') return null;
  if (!replacesHeldLoad(choice, old.load, old.laterShaveCount)) return ONE_SHAVE_ONLY;
  return choice.bladeId === old.item.id ? null : replacement;
};
