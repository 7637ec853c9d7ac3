import type { TimeSpan } from './heart-readings'
import type { DateKey } from '@/domain/dates'
import { z } from 'zod'
import { getWeekStart, MS_PER_HOUR, toLocalMidnight } from '@/domain/dates'
import { dateToDayNumber, dayNumberToDate, getDayNumber } from './wall-clock'

/** Wearables upload and revise values up to two weeks late, so each refresh reads this many days again. */
export const RECENT_DAY_COUNT = 14
const HISTORY_DAY_COUNT = 365
/** A date depends on sleep periods of up to 24 hours, in a time zone that can differ from the device's. */
const MARGIN_DAY_COUNT = 2
const MAX_UTC_OFFSET_MS = 14 * MS_PER_HOUR

/** Day numbers, both inclusive. */
export interface DayRange {
  firstDay: number
  lastDay: number
}

/** The work left for one origin. It is stored with the days, so a read resumes after a kill. */
export const readPlanSchema = z.object({
  /** Every day in this range has been read or is in `pendingDays`. */
  firstDay: z.int(),
  lastDay: z.int(),
  /** Ascending. */
  pendingDays: z.array(z.int()),
  /** What the latest read of the recent days delivered; see `SliceResult`. */
  recentKeys: z.array(z.string()),
})

export type ReadPlan = z.infer<typeof readPlanSchema>

function listDays({ firstDay, lastDay }: DayRange): number[] {
  return Array.from({ length: Math.max(0, lastDay - firstDay + 1) }, (_, index) => firstDay + index)
}

/** Returns the days to keep current: a year, or back to the week of `firstStartDate` when that is earlier. */
export function getHistoryRange(today: DateKey, firstStartDate: DateKey = today): DayRange {
  const lastDay = dateToDayNumber(today)
  return { firstDay: Math.min(lastDay - HISTORY_DAY_COUNT + 1, dateToDayNumber(getWeekStart(firstStartDate))), lastDay }
}

/** Returns a plan that reads all of `range`. */
export function createReadPlan(range: DayRange): ReadPlan {
  return { firstDay: range.firstDay, lastDay: range.lastDay, pendingDays: listDays(range), recentKeys: [] }
}

/** Queues those of `days` that are inside the plan's range. */
export function addPendingDays(plan: ReadPlan, days: readonly number[]): ReadPlan {
  const pendingDays = [...new Set([...plan.pendingDays, ...days])].filter(day => day >= plan.firstDay && day <= plan.lastDay)
  return { ...plan, pendingDays: pendingDays.sort((left, right) => left - right) }
}

/** Queues the recent days, counted from the previous refresh when that was on an earlier date. */
export function planRecentDays(plan: ReadPlan, lastDay: number): ReadPlan {
  const firstDay = Math.min(plan.lastDay, lastDay) - RECENT_DAY_COUNT + 1
  return addPendingDays({ ...plan, lastDay }, listDays({ firstDay, lastDay }))
}

/** Moves the plan to `range` and queues the days that it did not cover. */
export function movePlan(plan: ReadPlan, range: DayRange): ReadPlan {
  if (plan.firstDay === range.firstDay && plan.lastDay === range.lastDay)
    return plan
  const earlierDays = listDays({ firstDay: range.firstDay, lastDay: plan.firstDay - 1 })
  return addPendingDays(planRecentDays({ ...plan, firstDay: range.firstDay }, range.lastDay), earlierDays)
}

/** Lists the days whose values a session's window can affect in any time zone, the following night included. */
export function listAffectedDays({ startMs, endMs }: TimeSpan): number[] {
  return listDays({ firstDay: getDayNumber(startMs - MAX_UTC_OFFSET_MS), lastDay: getDayNumber(endMs + MAX_UTC_OFFSET_MS) + 1 })
}

/** Returns the newest pending days, at most `RECENT_DAY_COUNT` from first to last, or null when none is left. */
export function getNextSlice({ pendingDays }: ReadPlan): DayRange | null {
  const lastDay = pendingDays.at(-1)
  if (lastDay === undefined)
    return null
  return { firstDay: pendingDays.slice(-RECENT_DAY_COUNT).find(day => day > lastDay - RECENT_DAY_COUNT) ?? lastDay, lastDay }
}

/** Returns the time span whose samples determine the dates of `slice`. */
export function getSampleSpan({ firstDay, lastDay }: DayRange): TimeSpan {
  return {
    startMs: toLocalMidnight(dayNumberToDate(firstDay - MARGIN_DAY_COUNT)).getTime(),
    endMs: toLocalMidnight(dayNumberToDate(lastDay + 1 + MARGIN_DAY_COUNT)).getTime(),
  }
}

export function coversRecentDays(plan: ReadPlan, slice: DayRange): boolean {
  return slice.lastDay === plan.lastDay && slice.lastDay - slice.firstDay + 1 === RECENT_DAY_COUNT
}

/**
 * Marks `slice` as read. When the recent days deliver a source or sample type that they lacked before, a wearable
 * was added or a permission granted, and either can reveal older samples: all other days are then queued again.
 */
export function completeSlice(plan: ReadPlan, slice: DayRange, deliveredKeys: string[]): ReadPlan {
  const recentKeys = coversRecentDays(plan, slice) ? deliveredKeys : plan.recentKeys
  const pendingDays = recentKeys.every(key => plan.recentKeys.includes(key)) ? plan.pendingDays : listDays(plan)
  return { ...plan, recentKeys, pendingDays: pendingDays.filter(day => day < slice.firstDay || day > slice.lastDay) }
}

/** Returns the share of the plan's days that has been read, from 0 to 1. */
export function getReadProgress(plan: ReadPlan): number {
  return 1 - plan.pendingDays.length / (plan.lastDay - plan.firstDay + 1)
}
