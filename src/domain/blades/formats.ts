import type { Format } from '@third-pass/protocol';

const SHAVETTE_BLADE_FORMATS: (Format | null)[] = ['shavette', 'doubleEdge', 'artistClub'];

export const takesBlade = (razorFormat: Format | null) => razorFormat !== 'straight';

export const fitsRazor = (bladeFormat: Format | null, razorFormat: Format | null) => {
  if (razorFormat === 'shavette') return SHAVETTE_BLADE_FORMATS.includes(bladeFormat);
  return takesBlade(razorFormat) && bladeFormat === razorFormat;
};
