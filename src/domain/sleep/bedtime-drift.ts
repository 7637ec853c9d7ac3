import type { DateKey } from '@/domain/dates'
import type { HealthDays } from '@/domain/health/health-days'
import { addDays, MINUTES_PER_DAY } from '@/domain/dates'
import { getWinningNight } from '@/domain/health/series'
import { calculateSum } from '@/domain/math'

export const BEDTIME_NIGHTS = { min: 3, max: 7 } as const
const LOOKBACK_DAYS = 14

/** Returns the shorter way around the clock from `fromMinute` to `toMinute`, positive when `toMinute` is later. */
function subtractClockMinutes(toMinute: number, fromMinute: number): number {
  const difference = toMinute - fromMinute
  return difference - MINUTES_PER_DAY * Math.round(difference / MINUTES_PER_DAY)
}

/** A clock has no first minute, so times are ordered around the one that is nearest to all the others. */
function calculateClockMedian(clockMinutes: readonly number[]): number {
  const totalDistances = clockMinutes.map(center => calculateSum(clockMinutes.map(minute => Math.abs(subtractClockMinutes(minute, center)))))
  const center = clockMinutes[totalDistances.indexOf(Math.min(...totalDistances))]!
  const offsets = clockMinutes.map(minute => subtractClockMinutes(minute, center)).sort((left, right) => left - right)
  const middleIndex = (offsets.length - 1) / 2
  return center + (offsets[Math.floor(middleIndex)]! + offsets[Math.ceil(middleIndex)]!) / 2
}

/** Lists the onsets of the latest nights before `date`, as minutes after midnight. */
export function listPriorOnsets(days: HealthDays, date: DateKey): number[] {
  const onsets: number[] = []
  for (let daysBack = 1; daysBack <= LOOKBACK_DAYS && onsets.length < BEDTIME_NIGHTS.max; daysBack++) {
    const night = getWinningNight(days, addDays(date, -daysBack))
    if (night)
      onsets.push(night.onsetClockMinute)
  }
  return onsets
}

/** Returns the minutes by which `onsetClockMinute` is later than the median of `priorOnsets`, or null with too few of them. */
export function calculateBedtimeDrift(onsetClockMinute: number, priorOnsets: readonly number[]): number | null {
  return priorOnsets.length < BEDTIME_NIGHTS.min ? null : subtractClockMinutes(onsetClockMinute, calculateClockMedian(priorOnsets))
}
