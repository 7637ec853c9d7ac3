import type { TrendPoint } from '@/domain/comparison/metric-comparison'
import type { Metric } from '@/domain/health/series'
import { METRIC_NAMES } from '@/domain/comparison/metric-text'
import { formatCount } from '@/domain/plural'
import { WEEK_STATUS_LABELS } from '@/domain/protocols/week-text'
import { formatMonthDay } from '@/lib/format'
import { formatMetricValue } from './format-metric'

/** Returns the week's mean, or why it has none. */
export function describePointValue(metric: Metric, { mean, comparedDayCount }: TrendPoint): string {
  if (mean !== null)
    return formatMetricValue(metric, mean)
  return comparedDayCount === 0 ? 'No days count' : 'No readings'
}

export function describePointWeek({ weekStart, status }: TrendPoint): string {
  return `Week of ${formatMonthDay(weekStart)}, ${WEEK_STATUS_LABELS[status].toLowerCase()}`
}

/** Returns what a screen reader says in place of the chart: the range, then every week. */
export function summarizeTrend(metric: Metric, points: readonly TrendPoint[]): string {
  const means = points.flatMap(({ mean }) => mean ?? [])
  const lowest = formatMetricValue(metric, Math.min(...means))
  const highest = formatMetricValue(metric, Math.max(...means))
  const range = lowest === highest ? `level at ${lowest}` : `ranging from ${lowest} to ${highest}`
  const weeks = points.map(point => `${describePointWeek(point)}: ${describePointValue(metric, point)}.`)
  return [`${METRIC_NAMES[metric].title} chart of the last ${formatCount(points.length, 'week')}, ${range}.`, ...weeks].join(' ')
}
