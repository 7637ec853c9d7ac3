import type { HealthDays, HealthOrigin } from './health-days'
import type { Metric, SeriesValue } from './series'
import type { DateKey } from '@/domain/dates'
import { getWinningValue, METRICS } from './series'

export interface LatestValue {
  metric: Metric
  /** Null when `origin` has never delivered the metric. */
  latest: (SeriesValue & { date: DateKey }) | null
}

/** Lists what `origin` last delivered for each metric, whether or not the other origin won that date. */
export function listLatestValues(days: HealthDays, origin: HealthOrigin): LatestValue[] {
  const newestFirst = Object.keys(days).sort().reverse()
  return METRICS.map((metric) => {
    for (const date of newestFirst) {
      const winner = getWinningValue({ [date]: days[date]!.filter(sourceDay => sourceDay.origin === origin) }, date, metric)
      if (winner)
        return { metric, latest: { ...winner, date } }
    }
    return { metric, latest: null }
  })
}
