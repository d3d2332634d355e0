const { COLORS, FONT_FAMILY, FONT_SIZES, SIZES } = require('./src/theme/tokens');

const LEADING = 2;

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
    fontSize: mapValues(FONT_SIZES, (size) => [`${size}px`, `${size + LEADING}px`]),
    extend: { spacing: mapValues(SIZES, (size) => `${size}px`) },
  },
};
