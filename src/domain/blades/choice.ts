/** Which blade a shave is saved with. */
export type BladeChoice =
  /** One more use of an existing load. */
  | { kind: 'load'; loadId: string }
  /** A new blade. `takesLaterShaves` moves the replaced blade's later shaves onto it. */
  | { kind: 'fresh'; bladeId: string; takesLaterShaves: boolean }
  /** A blade from another razor, or one that was set aside. */
  | { kind: 'move'; pieceId: string }
  /** The blade item is known, but not which physical blade. */
  | { kind: 'uncounted'; bladeId: string }
  | { kind: 'none' };
