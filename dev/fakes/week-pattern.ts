import type { DateKey } from '@/domain/dates'
import { EARLIEST_DATE } from '@contracts/records'
import { countDaysBetween, DAYS_PER_WEEK, getWeekStart } from '@/domain/dates'

/** A repeating sequence of weeks: `T` is on target and `-` is off. */
export type WeekPattern = string

export const INTERLEAVED_WEEKS: WeekPattern = 'TT-T-TT--T-TT-T-'
export const ALTERNATING_WEEKS: WeekPattern = 'T-'

/** The pattern is anchored to the calendar, so stored sessions still match the samples generated on a later day. */
export function isTargetWeek(pattern: WeekPattern, date: DateKey): boolean {
  const weekIndex = countDaysBetween(getWeekStart(EARLIEST_DATE), getWeekStart(date)) / DAYS_PER_WEEK
  return pattern[weekIndex % pattern.length] === 'T'
}
