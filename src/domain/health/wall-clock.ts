import type { DateKey } from '@/domain/dates'
import { getUtcOffsetMinutes, MS_PER_DAY, MS_PER_MINUTE, toDateKey } from '@/domain/dates'

const UTC_OFFSET_LENGTH = '+00:00'.length

/**
 * Returns the wall clock of `instant` as milliseconds since 1970-01-01T00:00 on that clock. An instant that
 * states an offset keeps it, so travel does not move a sample. With `Z` the device's time zone applies.
 */
export function toWallClockMs(instant: string, timeMs: number): number {
  const localTime = instant.endsWith('Z') ? null : instant.slice(0, -UTC_OFFSET_LENGTH)
  return localTime ? Date.parse(`${localTime}Z`) : timeMs + getUtcOffsetMinutes(timeMs) * MS_PER_MINUTE
}

/** Returns the date of `wallClockMs` as days since 1970-01-01, which is cheaper than a date key per sample. */
export function getDayNumber(wallClockMs: number): number {
  return Math.floor(wallClockMs / MS_PER_DAY)
}

export function dateToDayNumber(date: DateKey): number {
  return getDayNumber(Date.parse(date))
}

export function dayNumberToDate(dayNumber: number): DateKey {
  return toDateKey(dayNumber * MS_PER_DAY, 0)
}
