import type { DailyVitals, Morning, VitalsModel } from './daily-vitals'
import type { Random } from './seeded-random'
import type { SleepSegment } from './sleep-segments'
import type { DateKey } from '@/domain/dates'
import type { HealthSample, HrvMethod } from '@/domain/health/health-sample'
import { addDays, listDates, MS_PER_MINUTE, toDateKey, toInstant, toLocalMidnight } from '@/domain/dates'
import { calculateSum } from '@/domain/math'
import { generateDailyVitals, generateMorningVitals } from './daily-vitals'
import { createRandom } from './seeded-random'
import { generateSleepSegments } from './sleep-segments'

export interface Wearable {
  sourceId: string
  sourceName: string
  /** Null for a device that writes no HRV. `factor` is its calibration against other devices. */
  hrv: { method: HrvMethod, factor: number } | null
  hasStages: boolean
}

export interface SampleHistory extends VitalsModel {
  nowMs: number
  /** The number of dates with samples, ending on the date of `nowMs`. */
  dayCount: number
  wearable: Wearable
  /** Null when the wearable has not synced since yesterday. */
  morning: Morning | null
}

interface TimeRange {
  startMs: number
  endMs: number
}

export const WATCH: Wearable = { sourceId: 'com.example.watch', sourceName: 'Sample watch', hrv: { method: 'rmssd', factor: 1 }, hasStages: true }
export const RING: Wearable = { sourceId: 'com.example.ring', sourceName: 'Sample ring', hrv: { method: 'rmssd', factor: 0.85 }, hasStages: true }

const HRV_PAIR_COUNT = 3

function createSampleFields({ sourceId, sourceName }: Wearable, { startMs, endMs }: TimeRange): Pick<HealthSample, 'sourceId' | 'sourceName' | 'startAt' | 'endAt'> {
  return { sourceId, sourceName, startAt: toInstant(startMs), endAt: toInstant(endMs) }
}

function createSleepSamples(wearable: Wearable, night: TimeRange, segments: SleepSegment[]): HealthSample[] {
  const samples: HealthSample[] = [
    { ...createSampleFields(wearable, { ...night, startMs: night.startMs - 12 * MS_PER_MINUTE }), kind: 'sleep', stage: 'in_bed' },
  ]
  let startMs = night.startMs
  for (const { stage, minutes } of segments) {
    const endMs = startMs + minutes * MS_PER_MINUTE
    if (wearable.hasStages || stage !== 'awake')
      samples.push({ ...createSampleFields(wearable, { startMs, endMs }), kind: 'sleep', stage: wearable.hasStages ? stage : 'asleep' })
    startMs = endMs
  }
  return samples
}

/** Spreads readings over the night. They come in pairs around `hrvMs`, so their mean is the planned value. */
function createHrvSamples(wearable: Wearable, night: TimeRange, hrvMs: number, random: Random): HealthSample[] {
  const { hrv } = wearable
  if (!hrv)
    return []
  const deviations = Array.from({ length: HRV_PAIR_COUNT }, () => 2 * random.getNormal()).flatMap(deviation => [deviation, -deviation])
  return deviations.map((deviation, index) => {
    const startMs = night.startMs + (index + 1) * (night.endMs - night.startMs) / (deviations.length + 1)
    const value = Math.round(10 * hrv.factor * (hrvMs + deviation)) / 10
    return { ...createSampleFields(wearable, { startMs, endMs: startMs + MS_PER_MINUTE }), kind: 'hrv', method: hrv.method, value }
  })
}

/** Every night ends by the clock time of `nowMs`, so today has a finished night and a usual bedtime at any hour. */
function generateWakeMs(date: DateKey, nowMs: number, random: Random): number {
  const now = new Date(nowMs)
  const wakeMinute = Math.min(random.getInteger(6 * 60 + 25, 6 * 60 + 55), now.getHours() * 60 + now.getMinutes())
  return Math.min(toLocalMidnight(date).setHours(0, wakeMinute), nowMs)
}

function generateDaySamples({ seed, nowMs, wearable }: SampleHistory, date: DateKey, vitals: DailyVitals): HealthSample[] {
  const random = createRandom(seed, wearable.sourceId, date)
  const segments = generateSleepSegments(vitals, random)
  const wakeMs = generateWakeMs(date, nowMs, random)
  const night = { startMs: wakeMs - calculateSum(segments.map(segment => segment.minutes)) * MS_PER_MINUTE, endMs: wakeMs }
  const day = { startMs: toLocalMidnight(date).getTime(), endMs: Math.min(toLocalMidnight(date).setHours(23, 50), nowMs) }
  return [
    ...createSleepSamples(wearable, night, segments),
    ...createHrvSamples(wearable, night, vitals.hrvMs, random),
    { ...createSampleFields(wearable, day), kind: 'rhr', value: vitals.rhrBpm },
  ]
}

/** Returns the samples of `history` that overlap `range`, oldest date first. Other dates are not generated. */
export function generateSamples(history: SampleHistory, range: TimeRange = { startMs: 0, endMs: history.nowMs }): HealthSample[] {
  const today = toDateKey(history.nowMs)
  const firstDate = toDateKey(Math.max(range.startMs, toLocalMidnight(addDays(today, 1 - history.dayCount)).getTime()))
  // A night starts on the date before its own.
  const lastDate = addDays(toDateKey(Math.min(range.endMs, history.nowMs)), 1)
  return listDates(firstDate, lastDate)
    .flatMap((date) => {
      if (date < today)
        return generateDaySamples(history, date, generateDailyVitals(history, date))
      return date === today && history.morning ? generateDaySamples(history, date, generateMorningVitals(history, date, history.morning)) : []
    })
    .filter(sample => Date.parse(sample.endAt) >= range.startMs && Date.parse(sample.startAt) <= range.endMs)
}
