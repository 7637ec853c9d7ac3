import type { WeekCounts } from './compared-weeks'
import type { MetricComparison } from './metric-comparison'
import type { Metric } from '@/domain/health/series'
import { SIGNIFICANCE_LEVEL } from './confidence'

export interface Finding {
  metric: Metric
  /** Whether the target weeks have the higher mean. */
  isHigher: boolean
}

/** Why no metric has enough days on both sides. */
export type DataShortage = 'no_health_data' | 'no_finished_week' | 'never_missed' | 'no_off_week' | 'no_target_week' | 'too_few_days'

/** What a report leads with. Only `difference` claims that target and off weeks differ. */
export type Headline
  = | { kind: 'difference', findings: Finding[] }
    | { kind: 'early_sign' | 'change_over_time' | 'does_not_hold', metrics: Metric[] }
    | { kind: 'no_difference' }
    | { kind: 'needs_data', shortage: DataShortage }

const UNCONFIRMED_KINDS = [
  { weekCheck: 'holds', kind: 'early_sign' },
  { weekCheck: 'not_interleaved', kind: 'change_over_time' },
  { weekCheck: 'does_not_hold', kind: 'does_not_hold' },
] as const

function getDataShortage(comparisons: readonly MetricComparison[], weekCounts: WeekCounts): DataShortage {
  if (comparisons.every(({ source }) => source === null))
    return 'no_health_data'
  if (weekCounts.finished === 0)
    return 'no_finished_week'
  if (weekCounts.onTarget === weekCounts.finished)
    return 'never_missed'
  if (weekCounts.onTarget === 0)
    return 'no_target_week'
  return weekCounts.offTarget === 0 ? 'no_off_week' : 'too_few_days'
}

/**
 * Three week checks at 5% each would let about one report in seven claim a difference where there is
 * none. The headline therefore divides the 5% among the compared metrics (Bonferroni's correction).
 */
export function selectHeadline(comparisons: readonly MetricComparison[], weekCounts: WeekCounts): Headline {
  const compared = comparisons.filter(({ label }) => label !== 'needs_data')
  if (compared.length === 0)
    return { kind: 'needs_data', shortage: getDataShortage(comparisons, weekCounts) }

  const findings = compared
    .filter(({ weekCheck, weeklyPValue }) => weekCheck === 'holds' && weeklyPValue < SIGNIFICANCE_LEVEL / compared.length)
    .map(({ metric, effect }) => ({ metric, isHigher: effect !== null && effect > 0 }))
  if (findings.length > 0)
    return { kind: 'difference', findings }

  for (const { weekCheck, kind } of UNCONFIRMED_KINDS) {
    const metrics = compared.filter(comparison => comparison.weekCheck === weekCheck).map(({ metric }) => metric)
    if (metrics.length > 0)
      return { kind, metrics }
  }
  return { kind: 'no_difference' }
}
