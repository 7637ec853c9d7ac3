import type { WeekCheck } from '@/domain/comparison/confidence'
import type { MetricComparison } from '@/domain/comparison/metric-comparison'
import { isBetter } from '@/domain/comparison/metric-comparison'
import { formatDifference } from './format-metric'

export type DifferenceData = Pick<MetricComparison, 'metric' | 'targetMean' | 'offMean' | 'effect' | 'weekCheck'>

export interface DifferenceText {
  /** Null when both means are displayed alike. */
  size: string | null
  verdict: string
  check: string
  /** Only a difference that holds week by week is shown as good or bad news. */
  outcome: 'better' | 'worse' | 'unsettled'
}

const WEEK_CHECK_TEXTS: Record<WeekCheck, string> = {
  holds: 'It holds week by week.',
  does_not_hold: 'It does not hold week by week yet.',
  not_interleaved: 'This could be a change over time.',
}

export function describeDifference({ metric, targetMean, offMean, effect, weekCheck }: DifferenceData): DifferenceText {
  const check = weekCheck ? WEEK_CHECK_TEXTS[weekCheck] : 'A gap this size could be chance.'
  const size = targetMean === null || offMean === null ? null : formatDifference(metric, targetMean, offMean)
  if (!effect || size === null)
    return { size: null, verdict: 'About the same on both sides', check: weekCheck ? check : 'There is no gap to explain.', outcome: 'unsettled' }
  const direction = isBetter(metric, effect > 0) ? 'better' : 'worse'
  return weekCheck === 'holds'
    ? { size, verdict: `${direction} in target weeks`, check, outcome: direction }
    : { size, verdict: `in the ${direction} direction`, check, outcome: 'unsettled' }
}
