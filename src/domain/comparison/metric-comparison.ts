import type { ComparedWeek } from './compared-weeks'
import type { ConfidenceLabel, WeekCheck } from './confidence'
import type { MetricSource, SeriesColumn } from './series-columns'
import type { Timeline } from './timeline'
import type { Metric } from '@/domain/health/series'
import type { PeerComparison, PeerProfile } from '@/domain/peers/peer-position'
import { calculateMean } from '@/domain/math'
import { compareWithPeers } from '@/domain/peers/peer-position'
import { calculateConservativePValue, calculateEffect, getConfidenceLabel, getWeekCheck } from './confidence'
import { getMean } from './moments'
import { listValuesBefore, RECENT_DAY_COUNT, selectColumn } from './series-columns'
import { listComparedValues } from './timeline'
import { EMPTY_GROUPS } from './week-groups'

const TREND_WEEK_COUNT = 8

/** One week of the chart. `mean` covers the week's compared days and is null when they have no value. */
export interface TrendPoint extends ComparedWeek {
  mean: number | null
}

/** Means and `effect` are in ms for `hrv`, bpm for `rhr` and minutes asleep for `sleep`. */
export interface MetricComparison {
  metric: Metric
  /** Null when no wearable wrote the metric. */
  source: MetricSource | null
  targetMean: number | null
  offMean: number | null
  targetN: number
  offN: number
  effect: number | null
  label: ConfidenceLabel
  /** Null unless `label` is `probable`. */
  weekCheck: WeekCheck | null
  weeklyPValue: number
  /** Oldest first; null when `label` is `needs_data`. */
  trend: TrendPoint[] | null
  /** Null when `source` is null. */
  peer: PeerComparison | null
}

/** For resting heart rate lower is better. */
export function isBetter(metric: Metric, isHigher: boolean): boolean {
  return metric === 'rhr' ? !isHigher : isHigher
}

function listTrendPoints(column: SeriesColumn, weeks: readonly ComparedWeek[]): TrendPoint[] {
  const firstIndex = Math.max(0, weeks.length - TREND_WEEK_COUNT)
  return weeks.slice(firstIndex).map((week, offset) => ({ ...week, mean: calculateMean(listComparedValues(column, week, firstIndex + offset)) }))
}

/** Compares `metric` over every week of `timeline`. */
export function compareMetric(timeline: Timeline, metric: Metric, profile: PeerProfile | null): MetricComparison {
  const { weeks, dayCount, endDate } = timeline
  const column = selectColumn(timeline.columns[metric], dayCount)
  const groups = column?.getGroups(weeks.length) ?? EMPTY_GROUPS
  const label = getConfidenceLabel(groups)
  return {
    metric,
    source: column && column.source,
    targetMean: getMean(groups.target.days),
    offMean: getMean(groups.off.days),
    targetN: groups.target.days.count,
    offN: groups.off.days.count,
    effect: calculateEffect(groups),
    label,
    weekCheck: getWeekCheck(groups),
    weeklyPValue: calculateConservativePValue(groups),
    trend: column && label !== 'needs_data' ? listTrendPoints(column, weeks) : null,
    peer: column && compareWithPeers({
      measure: metric === 'hrv' ? column.source.method! : metric,
      values: listValuesBefore(column, dayCount, RECENT_DAY_COUNT),
      profile,
      date: endDate,
    }),
  }
}
