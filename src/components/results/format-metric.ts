import type { Metric } from '@/domain/health/series'
import { formatDuration } from '@/lib/format'

function roundForDisplay(metric: Metric, value: number): number {
  return Number(value.toFixed(metric === 'sleep' ? 0 : 1))
}

/** "58.5 ms", "52.1 bpm" or "7 h 12 min" */
export function formatMetricValue(metric: Metric, value: number): string {
  if (metric === 'sleep')
    return formatDuration(value)
  return `${value.toFixed(1)} ${metric === 'hrv' ? 'ms' : 'bpm'}`
}

/** "+5.5 ms" or "−12 min", or null for none. It subtracts the displayed values, so that the figures on screen add up. */
export function formatDifference(metric: Metric, targetMean: number, offMean: number): string | null {
  const difference = roundForDisplay(metric, targetMean) - roundForDisplay(metric, offMean)
  return difference === 0 ? null : `${difference > 0 ? '+' : '−'}${formatMetricValue(metric, Math.abs(difference))}`
}

/** "55", "7 h" or "7 h 30" */
export function formatAxisTick(metric: Metric, value: number): string {
  return metric === 'sleep' ? formatDuration(value).replace(/(h \d+) min$/, '$1') : String(value)
}
