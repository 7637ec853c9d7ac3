import { MS_PER_DAY, MS_PER_HOUR } from '@/domain/dates'
import { calculateMean } from '@/domain/math'
import { getDayNumber } from './wall-clock'

export const HRV_LIMITS_MS = { min: 1, max: 500 } as const
export const RHR_LIMITS_BPM = { min: 25, max: 150 } as const

export const MORNING_END_MS = 10 * MS_PER_HOUR

export interface TimeSpan {
  startMs: number
  endMs: number
}

/** A plausible HRV or resting heart rate sample. */
export interface HeartReading extends TimeSpan {
  startWallClockMs: number
  value: number
}

function compareReadings(left: HeartReading, right: HeartReading): number {
  return left.startMs - right.startMs || left.endMs - right.endMs || left.value - right.value
}

/**
 * Returns `readings` sorted, without duplicates and without those that start inside one of `sortedSessionWindows`,
 * by the day number of their start. Sorts `readings` in place.
 */
export function groupReadingsByDay(readings: HeartReading[], sortedSessionWindows: readonly TimeSpan[]): Map<number, HeartReading[]> {
  const readingsByDay = new Map<number, HeartReading[]>()
  let previous: HeartReading | undefined
  let windowIndex = 0
  for (const reading of readings.sort(compareReadings)) {
    const isDuplicate = previous !== undefined && compareReadings(previous, reading) === 0
    previous = reading
    while (windowIndex < sortedSessionWindows.length && sortedSessionWindows[windowIndex]!.endMs < reading.startMs)
      windowIndex += 1
    const window = sortedSessionWindows[windowIndex]
    if (isDuplicate || (window && window.startMs <= reading.startMs))
      continue
    const dayNumber = getDayNumber(reading.startWallClockMs)
    const dayReadings = readingsByDay.get(dayNumber)
    if (dayReadings)
      dayReadings.push(reading)
    else
      readingsByDay.set(dayNumber, [reading])
  }
  return readingsByDay
}

/** Returns the mean HRV inside `night`, else the mean from 00:00 to 10:00 of `dayNumber`, else null. */
export function calculateNightHrv(readingsByDay: ReadonlyMap<number, HeartReading[]>, dayNumber: number, night: TimeSpan | undefined): number | null {
  const dayReadings = readingsByDay.get(dayNumber) ?? []
  // The next day matters after travel, when only the sleep samples state their UTC offset.
  const nearbyReadings = (readingsByDay.get(dayNumber - 1) ?? []).concat(dayReadings, readingsByDay.get(dayNumber + 1) ?? [])
  const nightReadings = night ? nearbyReadings.filter(({ startMs }) => startMs >= night.startMs && startMs <= night.endMs) : []
  const readings = nightReadings.length > 0
    ? nightReadings
    : dayReadings.filter(({ startWallClockMs }) => startWallClockMs <= dayNumber * MS_PER_DAY + MORNING_END_MS)
  return calculateMean(readings.map(({ value }) => value))
}

/** Returns the reading that ends last. Of two that end together, the later in `dayReadings` wins. */
export function findLatestEndingReading(dayReadings: readonly HeartReading[]): HeartReading {
  return dayReadings.reduce((latest, reading) => reading.endMs >= latest.endMs ? reading : latest)
}
