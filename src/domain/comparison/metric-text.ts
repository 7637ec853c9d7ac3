import type { Metric } from '@/domain/health/series'

/** `title` starts a line, `shortTitle` fits a narrow column, and `noun` goes inside a sentence. */
export const METRIC_NAMES: Record<Metric, { title: string, shortTitle: string, noun: string }> = {
  hrv: { title: 'HRV', shortTitle: 'HRV', noun: 'HRV' },
  rhr: { title: 'Resting heart rate', shortTitle: 'Resting HR', noun: 'resting heart rate' },
  sleep: { title: 'Sleep', shortTitle: 'Sleep', noun: 'sleep' },
}

/** Returns "a", "a and b" or "a, b and c". Hermes has no Intl.ListFormat. */
export function formatList(items: readonly string[]): string {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`
}

export function formatMetricList(metrics: readonly Metric[]): string {
  return formatList(metrics.map(metric => METRIC_NAMES[metric].noun))
}
