const TICK_STEPS = [1, 2, 5, 10];
const TARGET_INTERVAL_COUNT = 3;

export type ChartScale = { min: number; max: number; ticks: number[] };

/** Returns an axis that spans `values` with at least two ticks, at round whole numbers. `values` must not be empty. */
export function getChartScale(values: readonly number[]): ChartScale {
  const lowestValue = Math.min(...values);
  const highestValue = Math.max(...values);
  const exactStep = Math.max(1, (highestValue - lowestValue) / TARGET_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(exactStep));
  const step = Math.min(...TICK_STEPS.map((factor) => factor * magnitude).filter((size) => size >= exactStep));
  const min = Math.floor(lowestValue / step) * step;
  const intervalCount = Math.max(1, Math.ceil((highestValue - min) / step));
  const ticks = Array.from({ length: intervalCount + 1 }, (_, tickIndex) => min + tickIndex * step);
  return { min, max: min + intervalCount * step, ticks };
}
