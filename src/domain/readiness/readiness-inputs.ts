import type { DateKey } from '@/domain/dates'
import type { HealthDays } from '@/domain/health/health-days'
import type { Metric } from '@/domain/health/series'
import { addDays, listDates } from '@/domain/dates'
import { getSeriesValue, getWinningValue } from '@/domain/health/series'
import { calculateSum, removeFloatError } from '@/domain/math'
import { getScoredNight } from '@/domain/sleep/sleep-score'

export const BASELINE_DAYS = { min: 3, max: 7 } as const

/** Today's value of one metric against its mean over the 7 days before. */
export interface ReadinessInput {
  /** In ms for `hrv`, bpm for `rhr` and score points for `sleep`. */
  value: number
  baselineDayCount: number
  /** Null with fewer than 3 baseline days, as is `delta`. */
  baseline: number | null
  /** `value` minus `baseline`: in percent of the baseline for `hrv`, otherwise in the unit of `value`. */
  delta: number | null
}

/** A metric with no value dated today is null. */
export type ReadinessInputs = Record<Metric, ReadinessInput | null>

function compareWithBaseline(metric: Metric, value: number, priorValues: (number | null)[]): ReadinessInput {
  const baselineValues = priorValues.filter(priorValue => priorValue !== null)
  const baselineDayCount = baselineValues.length
  if (baselineDayCount < BASELINE_DAYS.min)
    return { value, baselineDayCount, baseline: null, delta: null }
  const baseline = calculateSum(baselineValues) / baselineDayCount
  const delta = metric === 'hrv' ? 100 * (value - baseline) / baseline : value - baseline
  return { value, baselineDayCount, baseline, delta: removeFloatError(delta) }
}

export function getReadinessInputs(days: HealthDays, today: DateKey): ReadinessInputs {
  const priorDates = listDates(addDays(today, -BASELINE_DAYS.max), addDays(today, -1))

  function getHeartInput(metric: 'hrv' | 'rhr'): ReadinessInput | null {
    const current = getWinningValue(days, today, metric)
    return current && compareWithBaseline(metric, current.value, priorDates.map(date => getSeriesValue(days, date, current.series)))
  }

  function getSleepTotal(date: DateKey): number | null {
    return getScoredNight(days, date)?.score.total ?? null
  }

  const sleepTotal = getSleepTotal(today)
  return {
    hrv: getHeartInput('hrv'),
    rhr: getHeartInput('rhr'),
    sleep: sleepTotal === null ? null : compareWithBaseline('sleep', sleepTotal, priorDates.map(getSleepTotal)),
  }
}
