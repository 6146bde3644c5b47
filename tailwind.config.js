const { FONT_FAMILIES, PALETTES, RADII, READING_WIDTH } = require('./src/theme/tokens.ts');

function mapValues(record, transform) {
  return Object.fromEntries(
    Object.entries(record).map(([key, value]) => [key, transform(value, key)]),
  );
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./src/**/*.tsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each weight is a separate font family, so font-bold selects a family.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      // Tailwind's base styles colour an empty input with gray.400, whose default has low contrast.
      gray: { 400: 'var(--color-quiet)' },
      ...mapValues(PALETTES.dark, (_color, token) => `var(--color-${token})`),
    },
    fontFamily: mapValues(FONT_FAMILIES, (family) => [family, FONT_FAMILIES.math, 'sans-serif']),
    extend: {
      borderRadius: mapValues(RADII, (radius) => `${radius}px`),
      maxWidth: { reading: `${READING_WIDTH}px` },
    },
  },
};
