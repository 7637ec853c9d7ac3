import { parseISO } from 'date-fns/parseISO'

/** A calendar date as `YYYY-MM-DD`. String order equals date order. */
export type DateKey = string

export const MS_PER_SECOND = 1000
export const MS_PER_MINUTE = 60 * MS_PER_SECOND
export const MS_PER_HOUR = 60 * MS_PER_MINUTE
export const MS_PER_DAY = 24 * MS_PER_HOUR
export const MINUTES_PER_DAY = 24 * 60
export const DAYS_PER_WEEK = 7

const MS_PER_WEEK = DAYS_PER_WEEK * MS_PER_DAY
const FIRST_MONDAY_MS = Date.parse('1970-01-05')

export function toInstant(timeMs: number): string {
  return new Date(timeMs).toISOString()
}

/** Returns the minutes east of UTC of the device's time zone at `timeMs`. */
export function getUtcOffsetMinutes(timeMs: number): number {
  // Subtracting from 0 avoids -0 in UTC.
  return 0 - new Date(timeMs).getTimezoneOffset()
}

/** Returns the date on a wall clock at `utcOffsetMinutes`, by default the device's. */
export function toDateKey(timeMs: number, utcOffsetMinutes: number = getUtcOffsetMinutes(timeMs)): DateKey {
  return toInstant(timeMs + utcOffsetMinutes * MS_PER_MINUTE).slice(0, 10)
}

/** Returns the start of `date` in the device's time zone. */
export function toLocalMidnight(date: DateKey): Date {
  return parseISO(date)
}

// Date.parse reads a date key as UTC midnight, so the arithmetic below has no daylight saving cases.

export function addDays(date: DateKey, dayCount: number): DateKey {
  return toDateKey(Date.parse(date) + dayCount * MS_PER_DAY, 0)
}

export function countDaysBetween(from: DateKey, to: DateKey): number {
  return (Date.parse(to) - Date.parse(from)) / MS_PER_DAY
}

/** Returns 0 for Monday through 6 for Sunday. */
export function getWeekdayIndex(date: DateKey): number {
  return countDaysBetween(getWeekStart(date), date)
}

/** Numbers the Monday-to-Sunday week of a time on a wall clock at `utcOffsetMinutes`, without formatting a date. */
export function getWeekNumber(timeMs: number, utcOffsetMinutes: number): number {
  return Math.floor((timeMs + utcOffsetMinutes * MS_PER_MINUTE - FIRST_MONDAY_MS) / MS_PER_WEEK)
}

/** Returns the Monday of a week from `getWeekNumber`. */
export function toWeekStart(weekNumber: number): DateKey {
  return toDateKey(FIRST_MONDAY_MS + weekNumber * MS_PER_WEEK, 0)
}

export function getWeekStart(date: DateKey): DateKey {
  return toWeekStart(getWeekNumber(Date.parse(date), 0))
}

export function getWeekEnd(weekStart: DateKey): DateKey {
  return addDays(weekStart, DAYS_PER_WEEK - 1)
}

/** Lists every `stepDays`-th date from `from` through `to`, both inclusive. */
export function listDates(from: DateKey, to: DateKey, stepDays: number = 1): DateKey[] {
  const dates: DateKey[] = []
  const lastMs = Date.parse(to)
  for (let timeMs = Date.parse(from); timeMs <= lastMs; timeMs += stepDays * MS_PER_DAY)
    dates.push(toDateKey(timeMs, 0))
  return dates
}
