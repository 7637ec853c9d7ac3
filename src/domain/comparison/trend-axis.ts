import type { Metric } from '@/domain/health/series'

/** The smallest step keeps a nearly flat series from looking like a large swing. */
const TICK_STEPS: Record<Metric, number[]> = {
  hrv: [2, 5, 10, 20, 50, 100, 200],
  rhr: [1, 2, 5, 10, 20, 50],
  sleep: [15, 30, 60, 120, 240, 480],
}
const MIN_INTERVAL_COUNT = 2
const MAX_INTERVAL_COUNT = 3

/** Returns 3 or 4 round, ascending values that enclose `values`, which is not empty. */
export function listAxisTicks(metric: Metric, values: readonly number[]): number[] {
  const min = Math.min(...values)
  const max = Math.max(...values)
  const countIntervals = (step: number): number => Math.ceil(max / step) - Math.floor(min / step)
  const step = TICK_STEPS[metric].find(step => countIntervals(step) <= MAX_INTERVAL_COUNT) ?? Math.ceil(max / MAX_INTERVAL_COUNT)
  const intervalCount = Math.max(MIN_INTERVAL_COUNT, countIntervals(step))
  const firstMultiple = Math.max(0, Math.ceil(max / step) - intervalCount + (countIntervals(step) === 0 ? 1 : 0))
  return Array.from({ length: intervalCount + 1 }, (_, index) => (firstMultiple + index) * step)
}
