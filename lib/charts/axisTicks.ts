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

/** Whole positions from 1, at the top, down to the worst of `values`. */
export function getInvertedAxisTicks(values: readonly number[]): AxisTicks {
  const step = Math.max(1, Math.ceil((Math.max(1, ...values) - 1) / 2));
  return [1 + 2 * step, 1 + step, 1];
}
