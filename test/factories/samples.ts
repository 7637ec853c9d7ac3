import type { DateKey } from '@/domain/dates'
import type { Night, SourceDay } from '@/domain/health/health-days'
import type { HealthSample, HrvMethod, SleepStage } from '@/domain/health/health-sample'
import { addDays, MS_PER_MINUTE, toInstant } from '@/domain/dates'

export interface SampleSource {
  sourceId: string
  sourceName?: string
}

export const WATCH = { sourceId: 'com.example.watch', sourceName: 'Watch' }
export const STRAP = { sourceId: 'com.example.strap', sourceName: 'Strap' }
export const RING = { sourceId: 'com.example.ring', sourceName: 'Ring' }

/** A time without an offset, such as `2027-01-11T03:00`, is in the test's time zone. One with an offset keeps it. */
function toSampleInstant(time: string) {
  return /[+-]\d\d:\d\d$/.test(time) ? time : toInstant(Date.parse(time))
}

export function createSleepSample(stage: SleepStage, start: string, end: string, source: SampleSource = WATCH): HealthSample {
  return { ...source, kind: 'sleep', stage, startAt: toSampleInstant(start), endAt: toSampleInstant(end) }
}

export function createHrvSample(value: number, time: string, source: SampleSource = WATCH, method: HrvMethod = 'sdnn'): HealthSample {
  return { ...source, kind: 'hrv', method, value, startAt: toSampleInstant(time), endAt: toSampleInstant(time) }
}

export function createRhrSample(value: number, start: string, end: string = start, source: SampleSource = WATCH): HealthSample {
  return { ...source, kind: 'rhr', value, startAt: toSampleInstant(start), endAt: toSampleInstant(end) }
}

/** Returns consecutive samples from `start`, one for each pair of stage and minutes. */
export function createStageSamples(start: string, stages: [SleepStage, number][], source: SampleSource = WATCH): HealthSample[] {
  let endMs = Date.parse(start)
  return stages.map(([stage, minutes]) => {
    const startMs = endMs
    endMs += minutes * MS_PER_MINUTE
    return createSleepSample(stage, toInstant(startMs), toInstant(endMs), source)
  })
}

interface MorningValues {
  /** Null omits the metric. */
  hrvMs?: number | null
  rhrBpm?: number | null
  sleepMinutes?: number | null
  source?: SampleSource
}

/** Returns the samples of `date`: an unbroken night from 23:00 with 15% deep and 20% REM, HRV at 02:00 and a resting heart rate. */
export function createMorningSamples(date: DateKey, { hrvMs = 60, rhrBpm = 55, sleepMinutes = 480, source = WATCH }: MorningValues = {}): HealthSample[] {
  const night = sleepMinutes === null
    ? []
    : createStageSamples(`${addDays(date, -1)}T23:00`, [['deep', sleepMinutes * 0.15], ['light', sleepMinutes * 0.65], ['rem', sleepMinutes * 0.2]], source)
  return [
    ...night,
    ...(hrvMs === null ? [] : [createHrvSample(hrvMs, `${date}T02:00`, source)]),
    ...(rhrBpm === null ? [] : [createRhrSample(rhrBpm, `${date}T00:05`, `${date}T07:00`, source)]),
  ]
}

export function createNight(overrides: Partial<Night> = {}): Night {
  return { sleepMinutes: 480, awakeMinutes: 20, deepMinutes: 72, remMinutes: 96, awakenings: 3, onsetMs: Date.parse('2027-01-10T23:00'), onsetClockMinute: 23 * 60, ...overrides }
}

/** Returns a watch's day with only the values in `overrides`. */
export function createSourceDay(overrides: Partial<SourceDay> = {}): SourceDay {
  return { origin: 'health', ...WATCH, night: null, sdnnMs: null, rmssdMs: null, rhr: null, ...overrides }
}
