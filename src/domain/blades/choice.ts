import type { BladeLoadRecord } from '@third-pass/protocol';

/** Which blade a shave is saved with. */
export type BladeChoice =
  /** One more use of an existing load. `takesLaterShaves` joins the blade that the shave had loaded to it. */
  | { kind: 'load'; loadId: string; takesLaterShaves?: boolean }
  /** A new blade. `takesLaterShaves` moves the replaced blade's later shaves onto it. */
  | { kind: 'fresh'; bladeId: string; takesLaterShaves: boolean }
  /** A blade from another razor, or one that was set aside. */
  | { kind: 'move'; pieceId: string }
  /** The blade item is known, but not which physical blade. */
  | { kind: 'uncounted'; bladeId: string }
  | { kind: 'none' };

export type FreshChoice = Extract<BladeChoice, { kind: 'fresh' }>;

/**
 * Whether a fresh blade takes the place of the `held` load. Where later records have the old blade
 * in use again, the fresh one lasts for its own shave only.
 */
export const replacesHeldLoad = (
  { bladeId, takesLaterShaves }: FreshChoice,
  held: Pick<BladeLoadRecord, 'bladeId' | 'removedAt'>,
  laterShaveCount: number,
) => (laterShaveCount > 0 ? takesLaterShaves : held.removedAt === null || held.bladeId === bladeId);
