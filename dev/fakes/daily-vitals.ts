import type { WeekPattern } from './week-pattern'
import type { DateKey } from '@/domain/dates'
import { addDays, DAYS_PER_WEEK, listDates } from '@/domain/dates'
import { calculateSum } from '@/domain/math'
import { createRandom } from './seeded-random'
import { isTargetWeek } from './week-pattern'

/** The values of one date that a wearable's samples are generated from. */
export interface DailyVitals {
  hrvMs: number
  rhrBpm: number
  sleepMinutes: number
  /** The most times that sleep is interrupted. */
  awakeRunCount: number
}

/** Fixes one date's vitals against the mean of the 7 days before it, which fixes its readiness call. */
export interface Morning extends Pick<DailyVitals, 'sleepMinutes' | 'awakeRunCount'> {
  hrvFactor: number
  rhrChangeBpm: number
}

export interface VitalsModel {
  seed: number
  weekPattern: WeekPattern
}

const TARGET_WEEK_HRV_GAIN_MS = 7
/** Weights of the noise of a date and of the two dates before it. Their squares sum to about 1. */
const NOISE_WEIGHTS = [0.85, 0.45, 0.25]

function generateCorrelatedNoise(seed: number, name: string, date: DateKey): number {
  return calculateSum(NOISE_WEIGHTS.map((weight, lag) => weight * createRandom(seed, name, addDays(date, -lag)).getNormal()))
}

/** Only HRV depends on the week pattern. Resting heart rate moves against HRV's noise, as it does in people. */
export function generateDailyVitals({ seed, weekPattern }: VitalsModel, date: DateKey): DailyVitals {
  const recovery = generateCorrelatedNoise(seed, 'recovery', date)
  const random = createRandom(seed, 'vitals', date)
  return {
    hrvMs: 46 + 2.8 * recovery + (isTargetWeek(weekPattern, date) ? TARGET_WEEK_HRV_GAIN_MS : 0),
    rhrBpm: Math.round(55 - 0.8 * recovery + 1.3 * random.getNormal()),
    sleepMinutes: Math.round(425 + 24 * random.getNormal()),
    awakeRunCount: random.getInteger(4, 8),
  }
}

export function generateMorningVitals(model: VitalsModel, date: DateKey, morning: Morning): DailyVitals {
  const priorDays = listDates(addDays(date, -DAYS_PER_WEEK), addDays(date, -1)).map(priorDate => generateDailyVitals(model, priorDate))
  return {
    hrvMs: morning.hrvFactor * calculateSum(priorDays.map(day => day.hrvMs)) / DAYS_PER_WEEK,
    rhrBpm: morning.rhrChangeBpm + Math.round(calculateSum(priorDays.map(day => day.rhrBpm)) / DAYS_PER_WEEK),
    sleepMinutes: morning.sleepMinutes,
    awakeRunCount: morning.awakeRunCount,
  }
}
