import type { HealthSample, HrvMethod } from './health-sample'
import type { HeartReading } from './heart-readings'
import type { StageInterval } from './nights'
import type { OffsetLookup } from './wall-clock'
import { HRV_LIMITS_MS, RHR_LIMITS_BPM } from './heart-readings'
import { toWallClockMs } from './wall-clock'

/** The usable samples of one source. */
export interface SourceSamples extends Record<HrvMethod | 'rhr', HeartReading[]> {
  sourceId: string
  sourceName: string | undefined
  sleep: StageInterval[]
}

/** HealthKit gives every paired watch its own id under this one, and a new watch continues the old one's series. */
const APPLE_SOURCE_ID = 'com.apple.health'
/** Replaces the device names, which include the owner's name and differ between the merged sources. */
const APPLE_SOURCE_NAME = 'Apple Watch'

function addSample(source: SourceSamples, sample: HealthSample, getPhoneOffset: OffsetLookup): void {
  const { startAt, endAt } = sample
  const startMs = Date.parse(startAt)
  const endMs = endAt === startAt ? startMs : Date.parse(endAt)
  // Each comparison below is false for NaN, which drops an unparsable instant or value.
  if (sample.kind === 'sleep') {
    if (sample.stage !== 'in_bed' && endMs > startMs)
      source.sleep.push({ stage: sample.stage, startMs, endMs, startAt, endAt })
    return
  }
  const { min, max } = sample.kind === 'hrv' ? HRV_LIMITS_MS : RHR_LIMITS_BPM
  if (sample.value >= min && sample.value <= max && endMs >= startMs)
    source[sample.kind === 'hrv' ? sample.method : 'rhr'].push({ startMs, endMs, startWallClockMs: toWallClockMs(startAt, startMs, getPhoneOffset), value: sample.value })
}

/** Groups `samples` by source, sorted by `sourceId`, and drops `in_bed` and implausible samples. */
export function groupSamplesBySource(samples: readonly HealthSample[], getPhoneOffset: OffsetLookup): SourceSamples[] {
  const sources = new Map<string, SourceSamples>()
  for (const sample of samples) {
    const sourceId = sample.sourceId.startsWith(`${APPLE_SOURCE_ID}.`) ? APPLE_SOURCE_ID : sample.sourceId
    const sourceName = sourceId === APPLE_SOURCE_ID ? APPLE_SOURCE_NAME : sample.sourceName
    let source = sources.get(sourceId)
    if (!source) {
      source = { sourceId, sourceName: undefined, sleep: [], sdnn: [], rmssd: [], rhr: [] }
      sources.set(sourceId, source)
    }
    // An app that was renamed has two names. The first in string order is independent of sample order.
    if (sourceName && (source.sourceName === undefined || sourceName < source.sourceName))
      source.sourceName = sourceName
    addSample(source, sample, getPhoneOffset)
  }
  return [...sources.values()].sort((left, right) => left.sourceId < right.sourceId ? -1 : 1)
}
