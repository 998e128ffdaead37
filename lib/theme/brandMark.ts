/** The mark's geometry in a 100 × 100 box. `npm run build:icons` draws the app icons from it. */
export const BRAND_MARK = {
  cornerRadius: 28,
  linePath: 'M21 69 40 47 54 59 75 33',
  lineWidth: 10,
  dot: { cx: 75, cy: 33, r: 9.5 },
};
