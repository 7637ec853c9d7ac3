import type { SourceSamples } from './group-samples'
import type { HealthDays, HealthOrigin, SourceDay } from './health-days'
import type { HealthSample, HrvMethod } from './health-sample'
import type { HeartReading, TimeSpan } from './heart-readings'
import type { NightSpan } from './nights'
import type { OffsetLookup } from './wall-clock'
import type { SessionDraft } from '@/domain/logbook/sessions'
import { getUtcOffsetMinutes } from '@/domain/dates'
import { getSessionWindow } from '@/domain/logbook/sessions'
import { groupSamplesBySource } from './group-samples'
import { hasValues } from './health-days'
import { calculateNightHrv, findLatestEndingReading, groupReadingsByDay } from './heart-readings'
import { findNights } from './nights'
import { selectSleepSource } from './series'
import { dayNumberToDate } from './wall-clock'

export interface AggregationInput {
  samples: readonly HealthSample[]
  /** Heart samples that start inside one of these are excluded. */
  sessions: readonly SessionDraft[]
  origin: HealthOrigin
  /** Dates the samples that state no UTC offset; by default in the device's current time zone. */
  getPhoneOffset?: OffsetLookup
}

/** One source's nights and heart readings by day number. */
interface IndexedSource extends Record<HrvMethod | 'rhr', Map<number, HeartReading[]>> {
  sourceId: string
  sourceName: string
  nights: Map<number, NightSpan>
}

function indexSource(source: SourceSamples, sortedSessionWindows: readonly TimeSpan[], getPhoneOffset: OffsetLookup): IndexedSource {
  return {
    sourceId: source.sourceId,
    sourceName: source.sourceName ?? source.sourceId,
    nights: findNights(source.sleep, getPhoneOffset),
    sdnn: groupReadingsByDay(source.sdnn, sortedSessionWindows),
    rmssd: groupReadingsByDay(source.rmssd, sortedSessionWindows),
    rhr: groupReadingsByDay(source.rhr, sortedSessionWindows),
  }
}

function aggregateDay(sources: readonly IndexedSource[], dayNumber: number, origin: HealthOrigin): SourceDay[] {
  const withoutHrv = sources.map(({ sourceId, sourceName, nights, rhr }): SourceDay => {
    const rhrReadings = rhr.get(dayNumber)
    const rhrReading = rhrReadings && findLatestEndingReading(rhrReadings)
    return {
      origin,
      sourceId,
      sourceName,
      night: nights.get(dayNumber)?.night ?? null,
      sdnnMs: null,
      rmssdMs: null,
      rhr: rhrReading ? { bpm: rhrReading.value, endMs: rhrReading.endMs } : null,
    }
  })
  // Every source's HRV uses the winning night, so a chest strap that records no sleep still gets one.
  const sleepSourceId = selectSleepSource(withoutHrv)?.sourceId
  const night = sources.find(({ sourceId }) => sourceId === sleepSourceId)?.nights.get(dayNumber)
  return sources
    .map(({ sdnn, rmssd }, index) => ({
      ...withoutHrv[index]!,
      sdnnMs: calculateNightHrv(sdnn, dayNumber, night),
      rmssdMs: calculateNightHrv(rmssd, dayNumber, night),
    }))
    .filter(hasValues)
}

/** Continues `aggregateSamples` from samples that are already grouped. */
export function aggregateSources(sourceSamples: readonly SourceSamples[], { sessions, origin, getPhoneOffset }: Required<Omit<AggregationInput, 'samples'>>): HealthDays {
  const sessionWindows = sessions.map(getSessionWindow).sort((left, right) => left.startMs - right.startMs)
  const sources = sourceSamples.map(source => indexSource(source, sessionWindows, getPhoneOffset))
  const dayNumbers = new Set(sources.flatMap(({ nights, sdnn, rmssd, rhr }) => [...nights.keys(), ...sdnn.keys(), ...rmssd.keys(), ...rhr.keys()]))
  const days: HealthDays = {}
  for (const dayNumber of dayNumbers) {
    const sourceDays = aggregateDay(sources, dayNumber, origin)
    if (sourceDays.length > 0)
      days[dayNumberToDate(dayNumber)] = sourceDays
  }
  return days
}

/** Reduces raw samples to each source's values per date. Sample order and duplicates have no effect. */
export function aggregateSamples({ samples, sessions, origin, getPhoneOffset = getUtcOffsetMinutes }: AggregationInput): HealthDays {
  return aggregateSources(groupSamplesBySource(samples, getPhoneOffset), { sessions, origin, getPhoneOffset })
}
