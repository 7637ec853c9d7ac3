import type { HealthDays, HealthOrigin, Night } from './health-days'
import type { HrvMethod } from './health-sample'
import type { SeriesValue } from './series'
import type { DateKey } from '@/domain/dates'
import { toInstant } from '@/domain/dates'
import { getWinningNight, getWinningValue } from './series'

interface SleepMetrics {
  sleepMinutes: number | null
  awakeMinutes: number | null
  deepMinutes: number | null
  remMinutes: number | null
  awakenings: number | null
  sleepOnset: string | null
}

/** The winning values of one date as a flat record. */
export interface DailyMetrics extends SleepMetrics {
  date: DateKey
  hrvMs: number | null
  hrvMethod: HrvMethod | null
  rhrBpm: number | null
  /** `ring` when any of the values comes from the ring. */
  source: HealthOrigin
  hrvSourceId: string | null
  rhrSourceId: string | null
  sleepSourceId: string | null
}

const NO_SLEEP: SleepMetrics = { sleepMinutes: null, awakeMinutes: null, deepMinutes: null, remMinutes: null, awakenings: null, sleepOnset: null }

function toSleepMetrics({ sleepMinutes, awakeMinutes, deepMinutes, remMinutes, awakenings, onsetMs }: Night): SleepMetrics {
  return { sleepMinutes, awakeMinutes, deepMinutes, remMinutes, awakenings, sleepOnset: toInstant(onsetMs) }
}

function getSourceId(winner: SeriesValue | null): string | null {
  return winner?.series.sourceId ?? null
}

/** Returns null when `date` has no values. */
export function getDailyMetrics(days: HealthDays, date: DateKey): DailyMetrics | null {
  if (!days[date])
    return null
  const hrv = getWinningValue(days, date, 'hrv')
  const rhr = getWinningValue(days, date, 'rhr')
  const sleep = getWinningValue(days, date, 'sleep')
  const night = getWinningNight(days, date)
  return {
    date,
    hrvMs: hrv && hrv.value,
    hrvMethod: hrv && hrv.series.method,
    rhrBpm: rhr && rhr.value,
    ...(night ? toSleepMetrics(night) : NO_SLEEP),
    source: [hrv, rhr, sleep].some(winner => winner?.series.origin === 'ring') ? 'ring' : 'health',
    hrvSourceId: getSourceId(hrv),
    rhrSourceId: getSourceId(rhr),
    sleepSourceId: getSourceId(sleep),
  }
}

/** Lists the metrics of every date that has values, oldest first. */
export function listDailyMetrics(days: HealthDays): DailyMetrics[] {
  return Object.keys(days).sort().flatMap(date => getDailyMetrics(days, date) ?? [])
}
