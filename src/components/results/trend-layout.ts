import type { TrendPoint } from '@/domain/comparison/metric-comparison'
import type { Metric } from '@/domain/health/series'
import { listAxisTicks } from '@/domain/comparison/trend-axis'
import { clampToRange } from '@/domain/math'

export const PLOT_HEIGHT = 136
/** Leaves room for a marker on the top or bottom tick. */
const VERTICAL_PADDING = 14
const AXIS_WIDTHS: Record<Metric, number> = { hrv: 28, rhr: 28, sleep: 44 }

export interface TrendLayout {
  width: number
  axisWidth: number
  columnWidth: number
  ticks: { value: number, y: number }[]
  /** `y` is null for a week without a value. */
  columns: { point: TrendPoint, x: number, y: number | null }[]
  /** SVG path data that joins neighbouring weeks and leaves each gap open. */
  linePath: string
}

/** At least one of `points` has a mean. */
export function createTrendLayout(metric: Metric, points: readonly TrendPoint[], width: number): TrendLayout {
  const tickValues = listAxisTicks(metric, points.flatMap(({ mean }) => mean ?? []))
  const min = Math.min(...tickValues)
  const max = Math.max(...tickValues)
  const toY = (value: number): number => VERTICAL_PADDING + (max - value) / (max - min) * (PLOT_HEIGHT - 2 * VERTICAL_PADDING)
  const axisWidth = AXIS_WIDTHS[metric]
  const columnWidth = (width - axisWidth) / points.length
  const columns = points.map((point, index) => ({ point, x: axisWidth + (index + 0.5) * columnWidth, y: point.mean === null ? null : toY(point.mean) }))
  const linePath = columns.flatMap(({ x, y }, index) => {
    const continuesLine = index > 0 && columns[index - 1]!.y !== null
    return y === null ? [] : [`${continuesLine ? 'L' : 'M'}${x.toFixed(1)} ${y.toFixed(1)}`]
  }).join(' ')
  return { width, axisWidth, columnWidth, ticks: tickValues.map(value => ({ value, y: toY(value) })), columns, linePath }
}

/** Returns the index of the column nearest to `x`. */
export function findColumnIndex({ axisWidth, columnWidth, columns }: TrendLayout, x: number): number {
  return clampToRange(Math.floor((x - axisWidth) / columnWidth), { min: 0, max: columns.length - 1 })
}
