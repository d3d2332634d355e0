const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

// NFD does not decompose these letters, and iOS types curly quotes for straight ones.
const PLAIN_FORMS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const HAS_PLAIN_FORM = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');

/** The key for uniqueness and search: ignores case, accents, and outer or doubled spaces. */
export const foldText = (text: string) =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_ACCENTS, '')
    .replace(HAS_PLAIN_FORM, (character) => PLAIN_FORMS[character] ?? character)
    .replace(/\s+/g, ' ')
    .trim();
