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

export type SleepSourceDay = SourceDay & { night: Night }

/** A night competes with the longest one when it has at least this percentage of its time asleep. */
const COMPETING_NIGHT_PERCENT = 80
const HRV_METHODS_BY_PREFERENCE: readonly HrvMethod[] = ['rmssd', 'sdnn']
const NO_METHOD = [null] as const

/** Returns a string that is equal for equal series. */
export function getSeriesKey({ metric, origin, method, sourceId }: Series): string {
  return `${metric}/${origin}/${method}/${sourceId}`
}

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

function listSourceValues(sourceDays: readonly SourceDay[], metric: Metric): SeriesValue[] {
  const values: SeriesValue[] = []
  for (const sourceDay of sourceDays) {
    for (const method of metric === 'hrv' ? HRV_METHODS_BY_PREFERENCE : NO_METHOD) {
      const value = getSourceValue(sourceDay, metric, method)
      if (value !== null)
        values.push({ series: { metric, origin: sourceDay.origin, sourceId: sourceDay.sourceId, sourceName: sourceDay.sourceName, method }, value })
    }
  }
  return values
}

/** Lists the value of every series of `metric` on `date`. */
export function listSeriesValues(days: HealthDays, date: DateKey, metric: Metric): SeriesValue[] {
  return listSourceValues(days[date] ?? [], metric)
}

/** Returns the candidates from `origin`, or all of them when there is none. */
function preferOrigin<Candidate extends SourceDay>(candidates: Candidate[], origin: HealthOrigin): Candidate[] {
  const preferred = candidates.filter(candidate => candidate.origin === origin)
  return preferred.length > 0 ? preferred : candidates
}

/** Returns the candidate with the highest rank. The lowest `sourceId` breaks a tie, so order has no effect. */
function findHighestRanked<Candidate extends SourceDay>(candidates: Candidate[], getRank: (candidate: Candidate) => number): Candidate | undefined {
  return candidates.sort((left, right) => getRank(right) - getRank(left) || (left.sourceId < right.sourceId ? -1 : 1))[0]
}

/** Picks one source's night: the ring's, else of those near the longest one with stages, else the longest. */
export function selectSleepSource(sourceDays: readonly SourceDay[]): SleepSourceDay | undefined {
  const withNight = sourceDays.filter((sourceDay): sourceDay is SleepSourceDay => sourceDay.night !== null)
  if (withNight.length <= 1)
    return withNight[0]
  const candidates = preferOrigin(withNight, 'ring')
  const longestMinutes = Math.max(...candidates.map(({ night }) => night.sleepMinutes))
  const staged = candidates.filter(({ night }) => night.deepMinutes !== null && night.sleepMinutes * 100 >= longestMinutes * COMPETING_NIGHT_PERCENT)
  return findHighestRanked(staged.length > 0 ? staged : candidates, ({ night }) => night.sleepMinutes)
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

/** Returns the value of `metric` that represents `date`, with its series. */
export function getWinningValue(days: HealthDays, date: DateKey, metric: Metric): SeriesValue | null {
  const sourceDay = SOURCE_SELECTORS[metric](days[date] ?? [])
  return sourceDay ? listSourceValues([sourceDay], metric)[0] ?? null : null
}

/** Returns the night that represents `date`. */
export function getWinningNight(days: HealthDays, date: DateKey): Night | null {
  return selectSleepSource(days[date] ?? [])?.night ?? null
}
