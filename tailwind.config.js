const { COLORS, FONT_FAMILY, FONT_SIZES, SIZES } = require('./src/theme/tokens');

const LEADING = 2;
// VT323 squeezes "fi" and "fl" into one cell. Any spacing turns ligatures off on iOS and the web.
const LETTER_SPACING = '0.01px';

const mapValues = (object, convert) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, convert(value)]));

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...COLORS, transparent: 'transparent' },
    fontFamily: { display: [FONT_FAMILY] },
    fontSize: mapValues(FONT_SIZES, (size) => [
      `${size}px`,
      { lineHeight: `${size + LEADING}px`, letterSpacing: LETTER_SPACING },
    ]),
    extend: { spacing: mapValues(SIZES, (size) => `${size}px`) },
  },
};
