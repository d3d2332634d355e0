export const DEFAULT_BLADE_THRESHOLD = 5;

export type BladeCount = { uses: number; threshold: number; remindersOff: boolean };
export type Wear = 'healthy' | 'lastUse' | 'due';

export const isDue = ({ uses, threshold, remindersOff }: BladeCount) =>
  !remindersOff && uses >= threshold;

export const getWear = (blade: BladeCount): Wear => {
  if (isDue(blade)) return 'due';
  return isDue({ ...blade, uses: blade.uses + 1 }) ? 'lastUse' : 'healthy';
};

export const describeUsesLeft = (blade: BladeCount) => {
  if (blade.remindersOff) return 'No reminder';
  return isDue(blade) ? 'Change blade' : `${blade.threshold - blade.uses} left`;
};
