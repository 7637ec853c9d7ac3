import type { Night } from './health-days'
import type { SleepStage } from './health-sample'
import type { OffsetLookup } from './wall-clock'
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '@/domain/dates'
import { getDayNumber, toWallClockMs } from './wall-clock'

export type RecordedStage = Exclude<SleepStage, 'in_bed'>

export interface StageInterval {
  stage: RecordedStage
  startMs: number
  endMs: number
  /** The sample's instants, for their UTC offsets. */
  startAt: string
  endAt: string
}

/** A night with the span from its first to its last sleep. */
export interface NightSpan {
  night: Night
  startMs: number
  endMs: number
}

const MAX_GAP_MS = 90 * MS_PER_MINUTE
const MIN_DAYTIME_PERIOD_MS = 3 * MS_PER_HOUR
const NIGHT_WINDOW_END_MS = 6 * MS_PER_HOUR
const MIN_AWAKENING_MS = 90 * MS_PER_SECOND
/** A period this long is a recording that was left running. The limit also bounds how far one date depends on others. */
const IMPLAUSIBLE_PERIOD_MS = MS_PER_DAY

/** Where one source's samples overlap, the stage with the highest priority applies. */
const STAGE_PRIORITY: Record<RecordedStage, number> = { asleep: 0, light: 1, rem: 2, deep: 3, awake: 4 }

function compareIntervals(left: StageInterval, right: StageInterval): number {
  return left.startMs - right.startMs || left.endMs - right.endMs || STAGE_PRIORITY[left.stage] - STAGE_PRIORITY[right.stage]
}

/** Joins intervals that are at most `MAX_GAP_MS` apart. Each period is sorted by start. */
function joinPeriods(intervals: StageInterval[]): StageInterval[][] {
  const periods: { intervals: StageInterval[], startMs: number, endMs: number }[] = []
  for (const interval of intervals.sort(compareIntervals)) {
    const period = periods[periods.length - 1]
    if (period && interval.startMs - period.endMs <= MAX_GAP_MS) {
      period.intervals.push(interval)
      period.endMs = Math.max(period.endMs, interval.endMs)
    }
    else {
      periods.push({ intervals: [interval], startMs: interval.startMs, endMs: interval.endMs })
    }
  }
  return periods.filter(({ startMs, endMs }) => endMs - startMs < IMPLAUSIBLE_PERIOD_MS).map(period => period.intervals)
}

interface SleepSegment {
  startMs: number
  endMs: number
  interval: StageInterval
}

/** Cuts a period into segments that do not overlap, and returns those spent asleep, in order. */
function listSleepSegments(period: readonly StageInterval[]): SleepSegment[] {
  const segments: SleepSegment[] = []
  let active: StageInterval[] = []
  let nextIndex = 0
  let cursorMs = 0
  while (active.length > 0 || nextIndex < period.length) {
    if (active.length === 0)
      cursorMs = period[nextIndex]!.startMs
    while (period[nextIndex]?.startMs === cursorMs)
      active.push(period[nextIndex++]!)
    const interval = active.reduce((top, other) => STAGE_PRIORITY[other.stage] > STAGE_PRIORITY[top.stage] ? other : top)
    const endMs = Math.min(interval.endMs, period[nextIndex]?.startMs ?? Infinity)
    if (interval.stage !== 'awake')
      segments.push({ startMs: cursorMs, endMs, interval })
    active = active.filter(other => other.endMs > endMs)
    cursorMs = endMs
  }
  return segments
}

function toMinutes(durationMs: number): number {
  return Math.round(durationMs / MS_PER_MINUTE)
}

function summarizeSegments(segments: readonly SleepSegment[], onsetWallClockMs: number): Night {
  const stageMs: Record<RecordedStage, number> = { asleep: 0, light: 0, deep: 0, rem: 0, awake: 0 }
  const onsetMs = segments[0]!.startMs
  let awakenings = 0
  let previousEndMs = onsetMs
  for (const { startMs, endMs, interval } of segments) {
    stageMs[interval.stage] += endMs - startMs
    stageMs.awake += startMs - previousEndMs
    if (startMs - previousEndMs >= MIN_AWAKENING_MS)
      awakenings += 1
    previousEndMs = endMs
  }
  const stagedMs = stageMs.light + stageMs.deep + stageMs.rem
  return {
    sleepMinutes: toMinutes(stageMs.asleep + stagedMs),
    awakeMinutes: toMinutes(stageMs.awake),
    deepMinutes: stagedMs > 0 ? toMinutes(stageMs.deep) : null,
    remMinutes: stagedMs > 0 ? toMinutes(stageMs.rem) : null,
    awakenings,
    onsetMs,
    onsetClockMinute: Math.floor((onsetWallClockMs - getDayNumber(onsetWallClockMs) * MS_PER_DAY) / MS_PER_MINUTE),
  }
}

/** Returns the period as a night with the day number on which it ends, or null for a nap. */
function measurePeriod(period: readonly StageInterval[], getPhoneOffset: OffsetLookup): (NightSpan & { dayNumber: number }) | null {
  const segments = listSleepSegments(period)
  const first = segments[0]
  const last = segments[segments.length - 1]
  if (!first || !last)
    return null
  // A segment can be shorter than its sample, so each end moves by the part that was cut.
  const startWallClockMs = toWallClockMs(first.interval.startAt, first.interval.startMs, getPhoneOffset) + first.startMs - first.interval.startMs
  const endWallClockMs = toWallClockMs(last.interval.endAt, last.interval.endMs, getPhoneOffset) + last.endMs - last.interval.endMs
  const dayNumber = getDayNumber(endWallClockMs)
  const midnightMs = dayNumber * MS_PER_DAY
  const overlapsNightWindow = endWallClockMs > midnightMs && startWallClockMs < midnightMs + NIGHT_WINDOW_END_MS
  const isNap = last.endMs - first.startMs < MIN_DAYTIME_PERIOD_MS && !overlapsNightWindow
  const night = summarizeSegments(segments, startWallClockMs)
  return isNap || night.sleepMinutes === 0 ? null : { night, dayNumber, startMs: first.startMs, endMs: last.endMs }
}

/** Returns one source's nights by day number. Every interval has a positive length. Sorts `intervals` in place. */
export function findNights(intervals: StageInterval[], getPhoneOffset: OffsetLookup): Map<number, NightSpan> {
  const nights = new Map<number, NightSpan>()
  for (const period of joinPeriods(intervals)) {
    const candidate = measurePeriod(period, getPhoneOffset)
    if (!candidate)
      continue
    const longest = nights.get(candidate.dayNumber)
    if (!longest || candidate.endMs - candidate.startMs > longest.endMs - longest.startMs)
      nights.set(candidate.dayNumber, candidate)
  }
  return nights
}
