import type { DateKey } from '@/domain/dates'
import type { HealthDays, Night } from '@/domain/health/health-days'
import { getWinningNight } from '@/domain/health/series'
import { calculateSum, clampToRange, removeFloatError } from '@/domain/math'
import { calculateBedtimeDrift, listPriorOnsets } from './bedtime-drift'

export const SLEEP_PARTS = ['performance', 'efficiency', 'restorative', 'bedtime', 'interruptions'] as const
export type SleepPart = typeof SLEEP_PARTS[number]

export const MAX_PART_POINTS = 20
export const MAX_SLEEP_SCORE = SLEEP_PARTS.length * MAX_PART_POINTS

export const SLEEP_TARGETS = {
  sleepMinutes: 480,
  efficiencyPercent: 85,
  restorativePercent: 35,
  driftMinutesPerPoint: 5,
  maxAwakenings: 5,
  pointsPerExtraAwakening: 3,
} as const

/** Each part is 0 to 20 points. */
export interface SleepScore {
  date: DateKey
  total: number
  performance: number
  efficiency: number
  /** Null when the night has no stages; `total` is then rescaled from the other four parts. */
  restorative: number | null
  bedtime: number
  interruptions: number
}

export interface ScoredNight {
  score: SleepScore
  night: Night
  efficiencyPercent: number
  restorativePercent: number | null
  /** Positive when later than usual. Null with too few prior nights, which makes `score.bedtime` provisional. */
  driftMinutes: number | null
}

function roundPoints(points: number): number {
  return clampToRange(Math.round(removeFloatError(points)), { min: 0, max: MAX_PART_POINTS })
}

function scoreAgainstTarget(value: number, target: number): number {
  return roundPoints(MAX_PART_POINTS * value / target)
}

export function scoreNight(date: DateKey, night: Night, priorOnsets: readonly number[]): ScoredNight {
  const { sleepMinutes, awakeMinutes, deepMinutes, remMinutes, awakenings } = night
  const efficiencyPercent = 100 * sleepMinutes / (sleepMinutes + awakeMinutes)
  const restorativePercent = deepMinutes === null || remMinutes === null ? null : 100 * (deepMinutes + remMinutes) / sleepMinutes
  const driftMinutes = calculateBedtimeDrift(night.onsetClockMinute, priorOnsets)
  const parts = {
    performance: scoreAgainstTarget(sleepMinutes, SLEEP_TARGETS.sleepMinutes),
    efficiency: scoreAgainstTarget(efficiencyPercent, SLEEP_TARGETS.efficiencyPercent),
    restorative: restorativePercent === null ? null : scoreAgainstTarget(restorativePercent, SLEEP_TARGETS.restorativePercent),
    bedtime: roundPoints(MAX_PART_POINTS - Math.abs(driftMinutes ?? 0) / SLEEP_TARGETS.driftMinutesPerPoint),
    interruptions: roundPoints(MAX_PART_POINTS - SLEEP_TARGETS.pointsPerExtraAwakening * (awakenings - SLEEP_TARGETS.maxAwakenings)),
  }
  const scoredParts = Object.values(parts).filter(points => points !== null)
  const total = Math.round(calculateSum(scoredParts) * SLEEP_PARTS.length / scoredParts.length)
  return { score: { date, total, ...parts }, night, efficiencyPercent, restorativePercent, driftMinutes }
}

/** Scores the night that ended on `date`. Returns null when there is none. */
export function getScoredNight(days: HealthDays, date: DateKey): ScoredNight | null {
  const night = getWinningNight(days, date)
  return night && scoreNight(date, night, listPriorOnsets(days, date))
}
