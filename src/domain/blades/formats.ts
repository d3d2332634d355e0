import { FORMATS, type Category, type Format } from '@third-pass/protocol';

const SHAVETTE_BLADE_FORMATS: (Format | null)[] = ['shavette', 'doubleEdge', 'artistClub'];

export const takesBlade = (razorFormat: Format | null) => razorFormat !== 'straight';

export const fitsRazor = (bladeFormat: Format | null, razorFormat: Format | null) => {
  if (razorFormat === 'shavette') return SHAVETTE_BLADE_FORMATS.includes(bladeFormat);
  return takesBlade(razorFormat) && bladeFormat === razorFormat;
};

export const listFittingFormats = (razorFormat: Format | null) =>
  FORMATS.filter((format) => fitsRazor(format, razorFormat));

/** The formats that an item of `category` can be given. */
export const listFormats = (category: Category) =>
  FORMATS.filter(
    (format) => category === 'razor' || (format !== 'straight' && format !== 'shavette'),
  );
