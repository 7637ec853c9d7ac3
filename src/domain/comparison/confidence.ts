import type { WeekGroups } from './week-groups'
import { calculateMeanDifference, calculatePooledStandardError } from './moments'
import { calculateStudentPValue, calculateWelchPValue } from './t-test'
import { areGroupsInterleaved } from './week-groups'

export type ConfidenceLabel = 'probable' | 'below_threshold' | 'needs_data'
export type WeekCheck = 'holds' | 'does_not_hold' | 'not_interleaved'

/** The days that each side needs before the two are compared. */
export const MIN_DAY_COUNT = 14
export const SIGNIFICANCE_LEVEL = 0.05
const STANDARD_ERROR_THRESHOLD = 1.96

/** Counts the days that a comparison has of the `2 * MIN_DAY_COUNT` that it needs. */
export function countRequiredDays({ targetN, offN }: { targetN: number, offN: number }): number {
  return Math.min(targetN, MIN_DAY_COUNT) + Math.min(offN, MIN_DAY_COUNT)
}

/** Returns the target mean minus the off mean, or null when a side has no value. */
export function calculateEffect({ target, off }: WeekGroups): number | null {
  return target.days.count === 0 || off.days.count === 0 ? null : calculateMeanDifference(target.days, off.days)
}

export function getConfidenceLabel({ target, off }: WeekGroups): ConfidenceLabel {
  if (target.days.count < MIN_DAY_COUNT || off.days.count < MIN_DAY_COUNT)
    return 'needs_data'
  const threshold = STANDARD_ERROR_THRESHOLD * calculatePooledStandardError(target.days, off.days)
  return Math.abs(calculateMeanDifference(target.days, off.days)) > threshold ? 'probable' : 'below_threshold'
}

/**
 * Retests a `probable` figure on weekly means. The label treats days as independent, but consecutive
 * days are correlated, so it passes too often.
 */
export function getWeekCheck(groups: WeekGroups): WeekCheck | null {
  if (getConfidenceLabel(groups) !== 'probable')
    return null
  if (!areGroupsInterleaved(groups))
    return 'not_interleaved'
  const { target, off } = groups
  const isSameDirection = calculateMeanDifference(target.weeklyMeans, off.weeklyMeans) * calculateMeanDifference(target.days, off.days) > 0
  return isSameDirection && calculateStudentPValue(target.weeklyMeans, off.weeklyMeans) < SIGNIFICANCE_LEVEL ? 'holds' : 'does_not_hold'
}

/**
 * Returns the larger of Student's and Welch's p-values on weekly means. Off weeks tend to be fewer and
 * to have fewer compared days, so their means vary more, and Student's test alone then passes too often.
 */
export function calculateConservativePValue({ target, off }: WeekGroups): number {
  return Math.max(calculateStudentPValue(target.weeklyMeans, off.weeklyMeans), calculateWelchPValue(target.weeklyMeans, off.weeklyMeans))
}
