const STEP_FACTORS = [1, 1.2, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10];

/** Three evenly spaced axis values, from the bottom of the chart to its top. */
export type AxisTicks = [bottom: number, middle: number, top: number];

/** From zero to a round value at or above the maximum. Each tick is a multiple of `precision`. */
export function getAxisTicks(values: readonly number[], precision: number): AxisTicks {
  const minStep = Math.max(1, Math.max(0, ...values) / precision / 2);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const factor = STEP_FACTORS.find((candidate) => candidate * magnitude >= minStep) ?? 10;
  const step = Math.ceil(factor * magnitude) * precision;
  return [0, step, 2 * step];
}

/** Whole positions that cover `values`, with the best at the top. */
export function getInvertedAxisTicks(values: readonly number[]): AxisTicks {
  const top = values.length > 0 ? Math.floor(Math.min(...values)) : 1;
  const step = Math.max(1, Math.ceil((Math.max(top, ...values) - top) / 2));
  return [top + 2 * step, top + step, top];
}
