import type { HealthDays, HealthOrigin, Night, SourceDay } from './health-days'
import type { HrvMethod } from './health-sample'
import type { DateKey } from '@/domain/dates'
import { isSameSource } from './health-days'

export const METRICS = ['hrv', 'rhr', 'sleep'] as const
export type Metric = typeof METRICS[number]

/** One metric from one source by one method. Values of different series are never averaged together. */
export interface Series {
  metric: Metric
  origin: HealthOrigin
  sourceId: string
  /** For display only; it is not part of the series' identity. */
  sourceName: string
  /** Null unless `metric` is `hrv`. */
  method: HrvMethod | null
}

/** `value` is in ms for `hrv`, bpm for `rhr` and minutes asleep for `sleep`. */
export interface SeriesValue {
  series: Series
  value: number
}

type SleepSourceDay = SourceDay & { night: Night }

/** A night competes with the longest one when it has at least this percentage of its time asleep. */
const COMPETING_NIGHT_PERCENT = 80

/** Returns the name to show for a series, such as "Apple Watch (SDNN)". */
export function getSeriesName({ sourceName, method }: Series): string {
  return method ? `${sourceName} (${method.toUpperCase()})` : sourceName
}

function getSourceValue(sourceDay: SourceDay, metric: Metric, method: HrvMethod | null): number | null {
  if (metric === 'sleep')
    return sourceDay.night?.sleepMinutes ?? null
  if (metric === 'rhr')
    return sourceDay.rhr?.bpm ?? null
  return method === 'sdnn' ? sourceDay.sdnnMs : sourceDay.rmssdMs
}

/** Returns the value of `series` on `date`, whether or not it wins that date. */
export function getSeriesValue(days: HealthDays, date: DateKey, series: Series): number | null {
  const sourceDay = days[date]?.find(candidate => isSameSource(candidate, series))
  return sourceDay ? getSourceValue(sourceDay, series.metric, series.method) : null
}

/** Returns the candidates from `origin`, or all of them when there is none. */
function preferOrigin<Candidate extends SourceDay>(candidates: Candidate[], origin: HealthOrigin): Candidate[] {
  const preferred = candidates.filter(candidate => candidate.origin === origin)
  return preferred.length > 0 ? preferred : candidates
}

/** Returns the candidate with the highest rank. The lowest `sourceId` breaks a tie, so order has no effect. */
function findHighestRanked<Candidate extends SourceDay>(candidates: Candidate[], getRank: (candidate: Candidate) => number): Candidate | undefined {
  let best: Candidate | undefined
  for (const candidate of candidates) {
    if (!best || getRank(candidate) > getRank(best) || (getRank(candidate) === getRank(best) && candidate.sourceId < best.sourceId))
      best = candidate
  }
  return best
}

function getSleepMinutes({ night }: SleepSourceDay): number {
  return night.sleepMinutes
}

function hasStages({ night }: SleepSourceDay): boolean {
  return night.deepMinutes !== null
}

/** Picks one source's night: the ring's, else of those near the longest one with stages, else the longest. */
export function selectSleepSource(sourceDays: readonly SourceDay[]): SleepSourceDay | undefined {
  const withNight = sourceDays.filter((sourceDay): sourceDay is SleepSourceDay => sourceDay.night !== null)
  if (withNight.length <= 1)
    return withNight[0]
  const candidates = preferOrigin(withNight, 'ring')
  const longest = findHighestRanked(candidates, getSleepMinutes)!
  if (hasStages(longest))
    return longest
  const staged = candidates.filter(candidate => hasStages(candidate) && getSleepMinutes(candidate) * 100 >= getSleepMinutes(longest) * COMPETING_NIGHT_PERCENT)
  return findHighestRanked(staged, getSleepMinutes) ?? longest
}

function selectHrvSource(sourceDays: readonly SourceDay[]): SourceDay | undefined {
  const candidates = preferOrigin(sourceDays.filter(({ sdnnMs, rmssdMs }) => sdnnMs !== null || rmssdMs !== null), 'ring')
  if (candidates.length <= 1)
    return candidates[0]
  const sleepSource = selectSleepSource(sourceDays)
  return findHighestRanked(candidates, candidate => candidate === sleepSource ? 1 : 0)
}

function selectRhrSource(sourceDays: readonly SourceDay[]): SourceDay | undefined {
  return findHighestRanked(preferOrigin(sourceDays.filter(({ rhr }) => rhr !== null), 'health'), ({ rhr }) => rhr?.endMs ?? 0)
}

const SOURCE_SELECTORS = { hrv: selectHrvSource, rhr: selectRhrSource, sleep: selectSleepSource } as const

/** Returns the value of `metric` that represents `date`, with its series. Within a source, RMSSD wins over SDNN. */
export function getWinningValue(days: HealthDays, date: DateKey, metric: Metric): SeriesValue | null {
  const sourceDay = SOURCE_SELECTORS[metric](days[date] ?? [])
  if (!sourceDay)
    return null
  const { origin, sourceId, sourceName, rmssdMs } = sourceDay
  const hrvMethod = rmssdMs === null ? 'sdnn' : 'rmssd'
  const method = metric === 'hrv' ? hrvMethod : null
  // Each selector returns only a source that has the metric.
  return { series: { metric, origin, sourceId, sourceName, method }, value: getSourceValue(sourceDay, metric, method)! }
}

/** Returns the night that represents `date`. */
export function getWinningNight(days: HealthDays, date: DateKey): Night | null {
  return selectSleepSource(days[date] ?? [])?.night ?? null
}
