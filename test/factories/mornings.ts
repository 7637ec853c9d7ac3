import type { Night } from '@/domain/health/health-days'
import { addDays } from '@/domain/dates'
import { createNight, createSourceDay } from './samples'

interface MorningFields {
  /** Null omits the metric. */
  hrvMs?: number | null
  rhrBpm?: number | null
  night?: Partial<Night> | null
}

/** Returns a watch's day. By default it has 60 ms HRV, 55 bpm and a night that scores 100. */
export function createMorning({ hrvMs = 60, rhrBpm = 55, night = {} }: MorningFields = {}) {
  return createSourceDay({ sdnnMs: hrvMs, rhr: rhrBpm === null ? null : { bpm: rhrBpm, endMs: 0 }, night: night && createNight(night) })
}

/** Returns health days with one of `sourceDays` on each date, the last on `lastDate`. */
export function createDaysEndingOn(lastDate: string, sourceDays) {
  return Object.fromEntries(sourceDays.map((sourceDay, index) => [addDays(lastDate, index + 1 - sourceDays.length), [sourceDay]]))
}

export function repeatMorning(dayCount: number, fields: MorningFields = {}) {
  return Array.from({ length: dayCount }, () => createMorning(fields))
}

/** A night of over 6 hours that scores 70: it loses 20 points on bedtime and 10 on restorative sleep. */
export const NIGHT_SCORING_70 = { onsetClockMinute: 120, deepMinutes: 42, remMinutes: 42 }
export const NIGHT_SCORING_69 = { ...NIGHT_SCORING_70, sleepMinutes: 460 }
export const NIGHT_SCORING_50 = { ...NIGHT_SCORING_70, awakenings: 12 }
export const NIGHT_SCORING_49 = { ...NIGHT_SCORING_69, awakenings: 12 }
