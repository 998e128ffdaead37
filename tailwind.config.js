const { FONT_FAMILIES, LIGHT_COLORS } = require('./lib/theme/tokens');

const colors = Object.fromEntries(
  Object.keys(LIGHT_COLORS).map((name) => [name, `var(--color-${name})`])
);
const fontFamily = Object.fromEntries(
  Object.entries(FONT_FAMILIES).map(([weight, family]) => [`roboto-${weight}`, [family]])
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./{app,components}/**/*.{ts,tsx}', './dev/panel/**/*.tsx'] },
  presets: [require('nativewind/preset')],
  // ThemeRoot sets the colours. With the default, 'media', NativeWind throws in the browser preview.
  darkMode: 'class',
  theme: {
    colors: { transparent: 'transparent', ...colors },
    extend: { fontFamily, borderRadius: { card: '20px', button: '18px', tile: '12px' } },
  },
};
