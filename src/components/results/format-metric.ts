import type { Metric } from '@/domain/health/series'
import { formatDuration } from '@/lib/format'

/** "58.5 ms", "52.1 bpm" or "7 h 12 min" */
export function formatMetricValue(metric: Metric, value: number): string {
  if (metric === 'sleep')
    return formatDuration(value)
  return `${value.toFixed(1)} ${metric === 'hrv' ? 'ms' : 'bpm'}`
}

/** "+5.5 ms" or "−12 min"; null when the difference rounds to zero. */
export function formatEffect(metric: Metric, effect: number): string | null {
  const size = formatMetricValue(metric, Math.abs(effect))
  return size === formatMetricValue(metric, 0) ? null : `${effect > 0 ? '+' : '−'}${size}`
}

/** "55", "7 h" or "7 h 30" */
export function formatAxisTick(metric: Metric, value: number): string {
  return metric === 'sleep' ? formatDuration(value).replace(/(h \d+) min$/, '$1') : String(value)
}
