import { DARK_COLORS, LIGHT_COLORS } from './tokens';

/** Each text colour with the fills that it is drawn on. */
const FILLS_BY_TEXT_COLOR = {
  foreground: [
    'brand',
    'background',
    'surface',
    'border',
    'avatar-1',
    'avatar-2',
    'avatar-3',
    'avatar-4',
    'avatar-5',
    'avatar-6',
  ],
  surface: ['foreground'],
  muted: ['background', 'surface'],
  accent: ['background', 'surface'],
  success: ['surface', 'success-fill'],
  warning: ['surface', 'warning-fill'],
  danger: ['surface', 'danger-fill'],
};

/** As WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('gives all text a contrast of at least 4.5 in the %s theme', (_name, colors) => {
  const weakPairs = Object.entries(FILLS_BY_TEXT_COLOR).flatMap(([text, fills]) =>
    fills
      .filter((fill) => getContrast(colors[text], colors[fill]) < 4.5)
      .map((fill) => [text, fill])
  );
  expect(weakPairs).toEqual([]);
});
