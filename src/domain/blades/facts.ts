import type { BladeLoadRecord } from '@third-pass/protocol';

export type BladeItem = { id: string; name: string; isArchived: boolean; freshThreshold: number };

/** What a shave would count as on one physical blade. */
export type UseCount = { useNumber: number; threshold: number; remindersOff: boolean };

export type CountedLoad = {
  load: BladeLoadRecord;
  item: BladeItem;
  count: UseCount;
  /** Whether the load started a blade that had never been used. */
  isFresh: boolean;
  /** Whether the blade has no later load. */
  isLatest: boolean;
  /** Whether no other shave is linked to the load. */
  isUnused: boolean;
  /** Whether the shave that is being edited opened the load. */
  isOwn: boolean;
  /** The blade's shaves after this one. Zero for a load that itself begins later. */
  laterShaveCount: number;
};

/** What the log knows about the blades that one shave could have used. */
export type BladeFacts = {
  /** False without a razor, and for an archived one. */
  canLoad: boolean;
  /** What the razor held at the shave's time, and its loads before and soon after that. */
  held?: CountedLoad;
  replaced?: CountedLoad;
  upcoming?: CountedLoad;
  /** The blade item that the user picked, and its blades in other razors or set aside. */
  picked?: BladeItem;
  usedBlades: (CountedLoad & { location: string; canMove: boolean })[];
  /** The blade of the saved shave, as long as an edit keeps its razor. */
  saved?: { crossesBladeChange: boolean; link?: CountedLoad; item?: BladeItem };
};
