import type { AggregationInput } from './aggregate-samples'
import type { SourceSamples } from './group-samples'
import type { HealthDays, SourceDay } from './health-days'
import type { TimeSpan } from './heart-readings'
import type { DayChanges } from './merge-days'
import type { DayRange } from './read-plan'
import type { OffsetLookup } from './wall-clock'
import { MS_PER_DAY } from '@/domain/dates'
import { aggregateSources } from './aggregate-samples'
import { groupSamplesBySource } from './group-samples'
import { hasValues, isSameSource } from './health-days'
import { MORNING_END_MS } from './heart-readings'
import { dayNumberToDate, toWallClockMs } from './wall-clock'

const HEART_TYPES = ['sdnn', 'rmssd', 'rhr'] as const
type SampleType = 'sleep' | typeof HEART_TYPES[number]

/**
 * A missing value can mean that its samples were deleted or excluded, or that they are hidden by a revoked
 * permission or a history limit. A sample of the same source and type that starts before this wall-clock time
 * of the date proves that they are not hidden.
 */
const VISIBILITY_DEADLINE_MS: Record<SampleType, number> = { sleep: 0, sdnn: MORNING_END_MS, rmssd: MORNING_END_MS, rhr: MS_PER_DAY }

export interface SliceResult {
  changes: DayChanges
  /** One key for each source and sample type that the read delivered. */
  deliveredKeys: string[]
}

function getDeliveredKey(sourceId: string, type: SampleType): string {
  return `${type}/${sourceId}`
}

function findEarliest<Sample extends TimeSpan>(samples: readonly Sample[]): Sample {
  return samples.reduce((earliest, sample) => sample.startMs < earliest.startMs ? sample : earliest)
}

/** Returns the wall-clock start of the first sample by delivered key. */
function findFirstSampleTimes(sources: readonly SourceSamples[], getPhoneOffset: OffsetLookup): Map<string, number> {
  const firstTimes = new Map<string, number>()
  for (const source of sources) {
    if (source.sleep.length > 0) {
      const { startAt, startMs } = findEarliest(source.sleep)
      firstTimes.set(getDeliveredKey(source.sourceId, 'sleep'), toWallClockMs(startAt, startMs, getPhoneOffset))
    }
    for (const type of HEART_TYPES.filter(heartType => source[heartType].length > 0))
      firstTimes.set(getDeliveredKey(source.sourceId, type), findEarliest(source[type]).startWallClockMs)
  }
  return firstTimes
}

/** Returns `read`, completed with the values of `cached` whose samples the read may have been unable to see. */
function keepHiddenValues(cached: SourceDay, read: SourceDay | undefined, isVisible: (type: SampleType) => boolean): SourceDay {
  const { night, sdnnMs, rmssdMs, rhr } = read ?? { night: null, sdnnMs: null, rmssdMs: null, rhr: null }
  return {
    ...read ?? cached,
    night: night ?? (isVisible('sleep') ? null : cached.night),
    sdnnMs: sdnnMs ?? (isVisible('sdnn') ? null : cached.sdnnMs),
    rmssdMs: rmssdMs ?? (isVisible('rmssd') ? null : cached.rmssdMs),
    rhr: rhr ?? (isVisible('rhr') ? null : cached.rhr),
  }
}

/** Returns how the dates of `slice` in `cachedDays` change after a read that delivered `input.samples`. */
export function reconcileSlice(cachedDays: HealthDays, slice: DayRange, input: Required<AggregationInput>): SliceResult {
  const { samples, origin, getPhoneOffset } = input
  const sources = groupSamplesBySource(samples, getPhoneOffset)
  const firstSampleTimes = findFirstSampleTimes(sources, getPhoneOffset)
  const readDays = aggregateSources(sources, input)
  const changes: DayChanges = {}
  for (let dayNumber = slice.firstDay; dayNumber <= slice.lastDay; dayNumber += 1) {
    const date = dayNumberToDate(dayNumber)
    const cached = cachedDays[date] ?? []
    const read = readDays[date] ?? []
    const updated = cached.map((cachedDay) => {
      const isVisible = (type: SampleType): boolean =>
        (firstSampleTimes.get(getDeliveredKey(cachedDay.sourceId, type)) ?? Infinity) < dayNumber * MS_PER_DAY + VISIBILITY_DEADLINE_MS[type]
      return cachedDay.origin === origin ? keepHiddenValues(cachedDay, read.find(readDay => isSameSource(readDay, cachedDay)), isVisible) : cachedDay
    })
    const added = read.filter(readDay => !cached.some(cachedDay => isSameSource(cachedDay, readDay)))
    const next = [...updated.filter(hasValues), ...added]
    if (JSON.stringify(next) !== JSON.stringify(cached))
      changes[date] = next
  }
  return { changes, deliveredKeys: [...firstSampleTimes.keys()] }
}
