import type { DateKey } from '@/domain/dates'
import { MS_PER_DAY, MS_PER_MINUTE, toDateKey } from '@/domain/dates'

const UTC_OFFSET_LENGTH = '+00:00'.length

/** Returns the phone's minutes east of UTC at `timeMs`. */
export type OffsetLookup = (timeMs: number) => number

/** Returns the minutes east of UTC that `instant` ends with, or null for `Z`, which states no local time. */
export function parseStatedOffset(instant: string): number | null {
  return instant.endsWith('Z') ? null : 0 - Date.parse(`1970-01-01T00:00:00${instant.slice(-UTC_OFFSET_LENGTH)}`) / MS_PER_MINUTE
}

/** Returns the wall clock of `instant`, which is at `timeMs`, as milliseconds since 1970-01-01T00:00 on that clock. */
export function toWallClockMs(instant: string, timeMs: number, getPhoneOffset: OffsetLookup): number {
  return timeMs + (parseStatedOffset(instant) ?? getPhoneOffset(timeMs)) * MS_PER_MINUTE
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
