import type { Moments } from './moments'
import type { DateKey } from '@/domain/dates'
import { calculateMoments, EMPTY_MOMENTS, mergeMoments } from './moments'

/** The compared values of either the target weeks or the off weeks. A week with no value is not a member. */
export interface WeekGroup {
  days: Moments
  weeklyMeans: Moments
  span: { firstWeekStart: DateKey, lastWeekStart: DateKey } | null
}

export interface WeekGroups {
  target: WeekGroup
  off: WeekGroup
}

const EMPTY_GROUP: WeekGroup = { days: EMPTY_MOMENTS, weeklyMeans: EMPTY_MOMENTS, span: null }
export const EMPTY_GROUPS: WeekGroups = { target: EMPTY_GROUP, off: EMPTY_GROUP }

function extendGroup(group: WeekGroup, weekStart: DateKey, days: Moments): WeekGroup {
  return {
    days: mergeMoments(group.days, days),
    weeklyMeans: mergeMoments(group.weeklyMeans, { count: 1, mean: days.mean, sumOfSquares: 0 }),
    span: { firstWeekStart: group.span?.firstWeekStart ?? weekStart, lastWeekStart: weekStart },
  }
}

/** Returns `groups` with the week's `values` added. Weeks must be added oldest first. */
export function addWeek(groups: WeekGroups, week: { weekStart: DateKey, onTarget: boolean }, values: readonly number[]): WeekGroups {
  if (values.length === 0)
    return groups
  const days = calculateMoments(values)
  return week.onTarget
    ? { target: extendGroup(groups.target, week.weekStart, days), off: groups.off }
    : { target: groups.target, off: extendGroup(groups.off, week.weekStart, days) }
}

/** Returns false when all target weeks come before all off weeks, or after them. */
export function areGroupsInterleaved({ target, off }: WeekGroups): boolean {
  return target.span !== null && off.span !== null
    && target.span.lastWeekStart > off.span.firstWeekStart
    && off.span.lastWeekStart > target.span.firstWeekStart
}
