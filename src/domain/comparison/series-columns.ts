import type { DateKey } from '@/domain/dates'
import type { HealthDays, HealthOrigin, SourceDay } from '@/domain/health/health-days'
import type { HrvMethod } from '@/domain/health/health-sample'
import type { Metric } from '@/domain/health/series'
import { selectSleepSource } from '@/domain/health/series'

/** The days that choose a report's series and give its peer position. */
export const RECENT_DAY_COUNT = 28

export interface MetricSource {
  /** One name for a heart metric. Sleep takes each date's night from the source that wins it. */
  names: string[]
  method: HrvMethod | null
}

/** Values that can be compared with each other, indexed like the dates that they were read for. */
export interface SeriesColumn {
  source: MetricSource
  /** Whether the series' origin wins a date that both the ring and the health store report. */
  isPreferred: boolean
  values: (number | null)[]
  /** `valueCounts[index]` is the number of values before `index`, so any range is counted in one step. */
  valueCounts: number[]
}

interface SourceHistory {
  origin: HealthOrigin
  sourceId: string
  /** The latest name, because a source can be renamed. */
  name: string
  sdnn: (number | null)[]
  rmssd: (number | null)[]
  rhr: (number | null)[]
}

function createColumn(source: MetricSource, isPreferred: boolean, values: (number | null)[]): SeriesColumn {
  let count = 0
  return { source, isPreferred, values, valueCounts: [0].concat(values.map(value => value === null ? count : ++count)) }
}

/** Returns the heart values of each source, in an order that does not depend on the order of `sourceDaysByIndex`. */
function readSourceHistories(sourceDaysByIndex: readonly (readonly SourceDay[])[]): SourceHistory[] {
  const historiesByOrigin: Record<HealthOrigin, Map<string, SourceHistory>> = { health: new Map(), ring: new Map() }
  const createValues = (): (number | null)[] => sourceDaysByIndex.map(() => null)
  sourceDaysByIndex.forEach((sourceDays, index) => {
    for (const { origin, sourceId, sourceName, sdnnMs, rmssdMs, rhr } of sourceDays) {
      let history = historiesByOrigin[origin].get(sourceId)
      if (!history) {
        history = { origin, sourceId, name: sourceName, sdnn: createValues(), rmssd: createValues(), rhr: createValues() }
        historiesByOrigin[origin].set(sourceId, history)
      }
      history.name = sourceName
      history.sdnn[index] = sdnnMs
      history.rmssd[index] = rmssdMs
      history.rhr[index] = rhr && rhr.bpm
    }
  })
  return [...historiesByOrigin.health.values(), ...historiesByOrigin.ring.values()].sort((left, right) => left.sourceId < right.sourceId ? -1 : 1)
}

function readSleepColumn(sourceDaysByIndex: readonly (readonly SourceDay[])[]): SeriesColumn {
  const namesBySourceId = new Map<string, string>()
  const values = sourceDaysByIndex.map((sourceDays) => {
    const winner = selectSleepSource(sourceDays)
    if (!winner)
      return null
    namesBySourceId.set(winner.sourceId, winner.sourceName)
    return winner.night.sleepMinutes
  })
  return createColumn({ names: [...new Set(namesBySourceId.values())], method: null }, true, values)
}

/** Returns one column per series of each heart metric, and the single column of each date's night. */
export function readSeriesColumns(days: HealthDays, dates: readonly DateKey[]): Record<Metric, SeriesColumn[]> {
  const sourceDaysByIndex = dates.map(date => days[date] ?? [])
  const histories = readSourceHistories(sourceDaysByIndex)
  const readHeartColumns = (field: HrvMethod | 'rhr', preferredOrigin: HealthOrigin): SeriesColumn[] => histories
    .filter(history => history[field].some(Boolean))
    .map(history => createColumn({ names: [history.name], method: field === 'rhr' ? null : field }, history.origin === preferredOrigin, history[field]))
  return {
    hrv: [...readHeartColumns('rmssd', 'ring'), ...readHeartColumns('sdnn', 'ring')],
    rhr: readHeartColumns('rhr', 'health'),
    sleep: [readSleepColumn(sourceDaysByIndex)],
  }
}

/** Lists the values of the `dayCount` days before `endIndex`. */
export function listValuesBefore({ values }: SeriesColumn, endIndex: number, dayCount: number): number[] {
  return values.slice(endIndex - dayCount, endIndex).filter(value => value !== null)
}

function countRecentValues({ valueCounts }: SeriesColumn, endIndex: number): number {
  return valueCounts[endIndex]! - valueCounts[endIndex - RECENT_DAY_COUNT]!
}

function isBetterColumn(column: SeriesColumn, other: SeriesColumn, endIndex: number): boolean {
  const recentCount = countRecentValues(column, endIndex)
  const otherRecentCount = countRecentValues(other, endIndex)
  if (recentCount !== otherRecentCount)
    return recentCount > otherRecentCount
  if (recentCount > 0 && column.isPreferred !== other.isPreferred)
    return column.isPreferred
  return column.valueCounts[endIndex]! > other.valueCounts[endIndex]!
}

/**
 * Returns the column with the most values in the 28 days before `endIndex`. A tie goes to the preferred
 * origin, then to the longer history. With no recent value at all, the longer history wins.
 */
export function selectColumn<Column extends SeriesColumn>(columns: readonly Column[], endIndex: number): Column | null {
  let best: Column | null = null
  for (const column of columns) {
    if (best ? isBetterColumn(column, best, endIndex) : column.valueCounts[endIndex]! > 0)
      best = column
  }
  return best
}
