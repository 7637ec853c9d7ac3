import type { DailyVitals } from './daily-vitals'
import type { Random } from './seeded-random'
import type { SleepStage } from '@/domain/health/health-sample'
import { calculateSum } from '@/domain/math'

export interface SleepSegment {
  stage: SleepStage
  minutes: number
}

/** Each cycle's share of the night's deep and REM sleep: deep sleep comes early and REM late. */
const SLEEP_CYCLES = [
  { deep: 0.38, rem: 0.08 },
  { deep: 0.3, rem: 0.15 },
  { deep: 0.17, rem: 0.21 },
  { deep: 0.1, rem: 0.26 },
  { deep: 0.05, rem: 0.3 },
]

/** Returns consecutive segments that start and end asleep and hold exactly `sleepMinutes` of sleep. */
export function generateSleepSegments({ sleepMinutes, awakeRunCount }: DailyVitals, random: Random): SleepSegment[] {
  const deepMinutes = sleepMinutes * random.getInteger(10, 16) / 100
  const remMinutes = sleepMinutes * random.getInteger(17, 22) / 100
  const lightRunMinutes = Math.floor((sleepMinutes - deepMinutes - remMinutes) / (2 * SLEEP_CYCLES.length + 1))
  const cycleSegments = SLEEP_CYCLES.flatMap((cycle): SleepSegment[] => [
    { stage: 'light', minutes: lightRunMinutes },
    { stage: 'deep', minutes: Math.round(deepMinutes * cycle.deep) },
    { stage: 'light', minutes: lightRunMinutes },
    { stage: 'rem', minutes: Math.round(remMinutes * cycle.rem) },
  ])
  const remainingMinutes = sleepMinutes - calculateSum(cycleSegments.map(segment => segment.minutes))
  // A 1-minute run is awake time but too short to be an awakening.
  const awakeIndexes = new Set(Array.from({ length: awakeRunCount }, () => random.getInteger(0, cycleSegments.length - 1)))
  return [
    ...cycleSegments.flatMap((segment, index): SleepSegment[] =>
      awakeIndexes.has(index) ? [segment, { stage: 'awake', minutes: random.getInteger(1, 10) }] : [segment]),
    { stage: 'light', minutes: remainingMinutes },
  ]
}
