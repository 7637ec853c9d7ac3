import type { ComparedWeek } from './compared-weeks'
import type { SeriesColumn } from './series-columns'
import type { WeekGroups } from './week-groups'
import type { DateKey } from '@/domain/dates'
import type { HealthDays } from '@/domain/health/health-days'
import type { Metric } from '@/domain/health/series'
import { addDays, DAYS_PER_WEEK, listDates } from '@/domain/dates'
import { listValuesBefore, readSeriesColumns, RECENT_DAY_COUNT } from './series-columns'
import { addWeek, EMPTY_GROUPS } from './week-groups'

export interface ComparedColumn extends SeriesColumn {
  /** Returns the groups of the first `weekCount` weeks. Each week is added once, and only when a report needs it. */
  getGroups: (weekCount: number) => WeekGroups
}

/** Finished weeks with the health values of `dayCount` days, which start 28 days before the first week. */
export interface Timeline {
  weeks: readonly ComparedWeek[]
  endDate: DateKey
  dayCount: number
  columns: Record<Metric, ComparedColumn[]>
}

/** Returns the index of the day after the week's Sunday. */
export function getWeekEndIndex(weekIndex: number): number {
  return RECENT_DAY_COUNT + (weekIndex + 1) * DAYS_PER_WEEK
}

export function listComparedValues(column: SeriesColumn, week: ComparedWeek, weekIndex: number): number[] {
  return listValuesBefore(column, getWeekEndIndex(weekIndex), week.comparedDayCount)
}

function createComparedColumn(column: SeriesColumn, weeks: readonly ComparedWeek[]): ComparedColumn {
  const groupsByWeekCount = [EMPTY_GROUPS]

  function getGroups(weekCount: number): WeekGroups {
    for (let weekIndex = groupsByWeekCount.length - 1; weekIndex < weekCount; weekIndex++) {
      const week = weeks[weekIndex]!
      groupsByWeekCount.push(addWeek(groupsByWeekCount[weekIndex]!, week, listComparedValues(column, week, weekIndex)))
    }
    return groupsByWeekCount[weekCount]!
  }

  return { ...column, getGroups }
}

/** `endDate` is on or after the Sunday of the last of `weeks`. */
export function createTimeline(weeks: readonly ComparedWeek[], days: HealthDays, endDate: DateKey): Timeline {
  const dates = listDates(addDays(weeks[0]?.weekStart ?? endDate, -RECENT_DAY_COUNT), endDate)
  const { hrv, rhr, sleep } = readSeriesColumns(days, dates)
  const toComparedColumns = (columns: SeriesColumn[]): ComparedColumn[] => columns.map(column => createComparedColumn(column, weeks))
  return { weeks, endDate, dayCount: dates.length, columns: { hrv: toComparedColumns(hrv), rhr: toComparedColumns(rhr), sleep: toComparedColumns(sleep) } }
}
