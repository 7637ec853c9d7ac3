import type { DateKey } from '@/domain/dates'
import { getCalendars, getLocales } from 'expo-localization'
import { getUtcOffsetMinutes, getWeekEnd, MS_PER_MINUTE } from '@/domain/dates'

/** Every formatter prints UTC fields of a shifted time, so a change of time zone cannot make one stale. */
function createFormatter(options: Intl.DateTimeFormatOptions): (timeMs: number) => string {
  let formatter: Intl.DateTimeFormat | undefined
  return (timeMs) => {
    formatter ??= new Intl.DateTimeFormat(getLocales()[0].languageTag, { ...options, timeZone: 'UTC' })
    return formatter.format(timeMs)
  }
}

function createDateFormatter(options: Intl.DateTimeFormatOptions): (date: DateKey) => string {
  const format = createFormatter(options)
  return date => format(Date.parse(date))
}

/** "Thursday, January 14" */
export const formatLongDate = createDateFormatter({ weekday: 'long', month: 'long', day: 'numeric' })
/** "Jan 14" */
export const formatMonthDay = createDateFormatter({ month: 'short', day: 'numeric' })
/** "Jan 14, 2027" */
export const formatFullDate = createDateFormatter({ year: 'numeric', month: 'short', day: 'numeric' })
/** "Thursday" */
export const formatWeekday = createDateFormatter({ weekday: 'long' })
/** "T" */
export const formatWeekdayInitial = createDateFormatter({ weekday: 'narrow' })

const { uses24hourClock } = getCalendars()[0]
const formatUtcClock = createFormatter({ hour: 'numeric', minute: '2-digit', ...(uses24hourClock !== null && { hourCycle: uses24hourClock ? 'h23' : 'h12' }) })

/** "6:30 PM" on a wall clock at `utcOffsetMinutes`, by default the device's. */
export function formatClockTime(timeMs: number, utcOffsetMinutes: number = getUtcOffsetMinutes(timeMs)): string {
  return formatUtcClock(timeMs + utcOffsetMinutes * MS_PER_MINUTE)
}

export function getDayOfMonth(date: DateKey): number {
  return Number(date.slice(8))
}

/** "Jan 4 – 10" or "Dec 28 – Jan 3", with the year when the week ends before the year of `today`. */
export function formatWeekRange(weekStart: DateKey, today: DateKey): string {
  const weekEnd = getWeekEnd(weekStart)
  const startText = formatMonthDay(weekStart)
  if (weekEnd.slice(0, 4) < today.slice(0, 4))
    return `${startText} – ${formatFullDate(weekEnd)}`
  if (weekStart.slice(0, 7) !== weekEnd.slice(0, 7))
    return `${startText} – ${formatMonthDay(weekEnd)}`
  const isDayFirst = startText.startsWith(String(getDayOfMonth(weekStart)))
  return isDayFirst ? `${getDayOfMonth(weekStart)} – ${formatMonthDay(weekEnd)}` : `${startText} – ${getDayOfMonth(weekEnd)}`
}

/** "7 h 12 min", "8 h" or "45 min" */
export function formatDuration(minutes: number): string {
  const wholeMinutes = Math.round(minutes)
  const hours = Math.floor(wholeMinutes / 60)
  if (hours === 0)
    return `${wholeMinutes} min`
  return wholeMinutes % 60 === 0 ? `${hours} h` : `${hours} h ${wholeMinutes % 60} min`
}
