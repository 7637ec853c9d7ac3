import type { MetricComparison } from '@/domain/comparison/metric-comparison'
import type { Report } from '@/domain/comparison/report'
import { countRequiredDays } from '@/domain/comparison/confidence'
import { describeHeadline } from '@/domain/comparison/headline-text'
import { formatMetricList } from '@/domain/comparison/metric-text'
import { formatCount } from '@/domain/plural'

export interface DataProgress {
  title: string
  detail: string
  /** Names the metrics that the wearable does not write. Null when it writes all of them, or none. */
  missingMetricsNote: string | null
  /** The day counts of the metric that is closest to a comparison; null without health data. */
  dayCounts: Pick<MetricComparison, 'targetN' | 'offN'> | null
}

function formatMetrics(comparisons: readonly MetricComparison[]): string {
  return formatMetricList(comparisons.map(({ metric }) => metric))
}

/** Says how much of `report` a subscription would show, without any of its findings. */
export function describeDataProgress(report: Report): DataProgress {
  const ready = report.metrics.filter(({ label }) => label !== 'needs_data')
  const missing = report.metrics.filter(({ source }) => source === null)
  const [closest] = report.metrics.filter(({ source }) => source !== null).sort((first, second) => countRequiredDays(second) - countRequiredDays(first))
  const text = ready.length === 0
    ? describeHeadline(report)
    : { title: 'Your comparison is ready.', detail: `After ${formatCount(report.weekCounts.finished, 'week')}, you have enough days to compare ${formatMetrics(ready)}.` }
  return {
    ...text,
    missingMetricsNote: closest && missing.length > 0 ? `Results can’t include ${formatMetrics(missing)} until your wearable writes readings to your phone’s health app.` : null,
    dayCounts: closest ? { targetN: closest.targetN, offN: closest.offN } : null,
  }
}
