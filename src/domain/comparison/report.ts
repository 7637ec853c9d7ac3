import type { ComparedWeek, WeekCounts } from './compared-weeks'
import type { ConfidenceLabel } from './confidence'
import type { Headline } from './headline'
import type { MetricComparison } from './metric-comparison'
import type { Timeline } from './timeline'
import type { WeekGroups } from './week-groups'
import type { DateKey } from '@/domain/dates'
import type { HealthDays } from '@/domain/health/health-days'
import type { Metric } from '@/domain/health/series'
import type { PeerProfile } from '@/domain/peers/peer-position'
import type { SessionHistory } from '@/domain/protocols/week-records'
import { getWeekEnd, getWeekStart } from '@/domain/dates'
import { METRICS } from '@/domain/health/series'
import { countWeeks, listComparedWeeks } from './compared-weeks'
import { getConfidenceLabel } from './confidence'
import { selectHeadline } from './headline'
import { compareMetric } from './metric-comparison'
import { selectColumn } from './series-columns'
import { createTimeline, getWeekEndIndex } from './timeline'
import { EMPTY_GROUPS } from './week-groups'

export interface ReportInput {
  /** A `Logbook` satisfies this type. */
  logbook: SessionHistory & { profile: PeerProfile | null }
  days: HealthDays
  today: DateKey
}

export interface Report {
  /** The report's week; the current week for the "So far" report. */
  weekStart: DateKey
  /** The first and last of the finished weeks that are covered; null when there is none. */
  span: { from: DateKey, to: DateKey } | null
  weekCounts: WeekCounts
  headline: Headline
  /** In the order of `METRICS`. */
  metrics: MetricComparison[]
}

/** A finished week with the labels of its report. */
export interface WeekSummary extends ComparedWeek {
  labels: Record<Metric, ConfidenceLabel>
  /** The input of `getWeekCheck`. Its cost grows with the number of weeks, so it is left to the rows on screen. */
  groups: Record<Metric, WeekGroups>
}

export interface ReportList {
  soFar: Report
  /** Newest first. */
  weeks: WeekSummary[]
}

function createReport(timeline: Timeline, profile: PeerProfile | null): Report {
  const { weeks, endDate } = timeline
  const firstWeek = weeks[0]
  const lastWeek = weeks.at(-1)
  const weekCounts = countWeeks(weeks)
  const metrics = METRICS.map(metric => compareMetric(timeline, metric, profile))
  return {
    weekStart: getWeekStart(endDate),
    span: firstWeek && lastWeek ? { from: firstWeek.weekStart, to: getWeekEnd(lastWeek.weekStart) } : null,
    weekCounts,
    headline: selectHeadline(metrics, weekCounts),
    metrics,
  }
}

/** Returns the report of every finished week. Its last 28 days end on `today`. */
export function getReportSoFar({ logbook, days, today }: ReportInput): Report {
  return createReport(createTimeline(listComparedWeeks(logbook, today), days, today), logbook.profile)
}

/** Returns the report through the week of `weekStart`, or null when that is not the Monday of a finished week. */
export function findWeekReport({ logbook, days, today }: ReportInput, weekStart: string): Report | null {
  const weeks = listComparedWeeks(logbook, today)
  const weekIndex = weeks.findIndex(week => week.weekStart === weekStart)
  if (weekIndex === -1)
    return null
  return createReport(createTimeline(weeks.slice(0, weekIndex + 1), days, getWeekEnd(weekStart)), logbook.profile)
}

function summarizeWeek({ columns }: Timeline, week: ComparedWeek, weekIndex: number): WeekSummary {
  const getGroups = (metric: Metric): WeekGroups => selectColumn(columns[metric], getWeekEndIndex(weekIndex))?.getGroups(weekIndex + 1) ?? EMPTY_GROUPS
  const groups = { hrv: getGroups('hrv'), rhr: getGroups('rhr'), sleep: getGroups('sleep') }
  return { ...week, groups, labels: { hrv: getConfidenceLabel(groups.hrv), rhr: getConfidenceLabel(groups.rhr), sleep: getConfidenceLabel(groups.sleep) } }
}

/** Lists every report in one pass over the history. */
export function listReports({ logbook, days, today }: ReportInput): ReportList {
  const timeline = createTimeline(listComparedWeeks(logbook, today), days, today)
  return {
    soFar: createReport(timeline, logbook.profile),
    weeks: timeline.weeks.map((week, weekIndex) => summarizeWeek(timeline, week, weekIndex)).reverse(),
  }
}
