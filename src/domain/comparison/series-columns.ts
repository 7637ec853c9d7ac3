import type { DateKey } from '@/domain/dates'
import type { HealthDays } from '@/domain/health/health-days'
import type { Metric, Series, SeriesValue } from '@/domain/health/series'
import { getSeriesKey, getWinningValue, listSeriesValues } from '@/domain/health/series'

/** The days that choose a report's series and give its peer position. */
export const RECENT_DAY_COUNT = 28

/** The values that can be compared with each other, indexed like the dates that they were read for. */
export interface SeriesColumn {
  key: string
  /** The series of the first value. Only a sleep column mixes series. */
  series: Series
  entries: (SeriesValue | null)[]
  /** `valueCounts[index]` is the number of values before `index`, so any range is counted in one step. */
  valueCounts: number[]
}

function listComparableValues(days: HealthDays, date: DateKey, metric: Metric): SeriesValue[] {
  if (metric !== 'sleep')
    return listSeriesValues(days, date, metric)
  const winner = getWinningValue(days, date, metric)
  return winner ? [winner] : []
}

function countCumulatively(entries: readonly (SeriesValue | null)[]): number[] {
  const counts = [0]
  let count = 0
  for (const entry of entries)
    counts.push(entry ? ++count : count)
  return counts
}

/** Returns one column per series of a heart metric, or the single column of each date's night. */
export function readSeriesColumns(days: HealthDays, dates: readonly DateKey[], metric: Metric): SeriesColumn[] {
  const columns = new Map<string, Omit<SeriesColumn, 'valueCounts'>>()
  dates.forEach((date, index) => {
    for (const entry of listComparableValues(days, date, metric)) {
      const key = metric === 'sleep' ? metric : getSeriesKey(entry.series)
      let column = columns.get(key)
      if (!column) {
        column = { key, series: entry.series, entries: dates.map(() => null) }
        columns.set(key, column)
      }
      column.entries[index] = entry
    }
  })
  return [...columns.values()].map(column => ({ ...column, valueCounts: countCumulatively(column.entries) }))
}

/** Lists the values of the `dayCount` days before `endIndex`. */
export function listValuesBefore({ entries }: SeriesColumn, endIndex: number, dayCount: number): number[] {
  const values: number[] = []
  for (let index = endIndex - dayCount; index < endIndex; index++) {
    const entry = entries[index]
    if (entry)
      values.push(entry.value)
  }
  return values
}

/**
 * Returns the column with the most values in the 28 days before `endIndex`. A tie goes to the origin that
 * wins a shared date, then to the longer history. With no recent value at all, the longer history wins.
 */
export function selectColumn<Column extends SeriesColumn>(columns: readonly Column[], endIndex: number): Column | null {
  const candidates = columns.map((column) => {
    const totalCount = column.valueCounts[endIndex]!
    const recentCount = totalCount - column.valueCounts[endIndex - RECENT_DAY_COUNT]!
    const isPreferred = recentCount > 0 && column.series.origin === (column.series.metric === 'rhr' ? 'health' : 'ring')
    return { column, totalCount, recentCount, preference: isPreferred ? 1 : 0 }
  })
  const best = candidates.sort((left, right) => right.recentCount - left.recentCount
    || right.preference - left.preference
    || right.totalCount - left.totalCount
    || (left.column.key < right.column.key ? -1 : 1))[0]
  return best && best.totalCount > 0 ? best.column : null
}
