import type { RecordResult } from 'react-native-health-connect'
import type { HealthSample, SleepStage } from '@/domain/health/health-sample'
import { MS_PER_SECOND, toInstant } from '@/domain/dates'

/** By Health Connect's stage number. 3 is out of bed and 7 awake in bed. An unknown stage (0) counts as `asleep`. */
const SLEEP_STAGES: Record<number, SleepStage> = { 1: 'awake', 2: 'asleep', 3: 'awake', 4: 'light', 5: 'deep', 6: 'rem', 7: 'awake' }

/** Health Connect identifies a source only by its package name. */
const APP_NAMES: Record<string, string> = {
  'com.fitbit.FitbitMobile': 'Fitbit',
  'com.garmin.android.apps.connectmobile': 'Garmin Connect',
  'com.google.android.apps.fitness': 'Google Fit',
  'com.huami.watch.hmwatchmanager': 'Zepp',
  'com.ouraring.oura': 'Oura',
  'com.sec.android.app.shealth': 'Samsung Health',
  'com.urbandroid.sleep': 'Sleep as Android',
  'com.whoop.android': 'Whoop',
  'com.withings.wiscale2': 'Withings',
  'com.xiaomi.wearable': 'Mi Fitness',
  'fi.polar.polarflow': 'Polar Flow',
}

interface ZoneOffset {
  id: string
  totalSeconds: number
}

/** The library sends a session's offsets, or null, but its types omit them. */
type SleepSession = RecordResult<'SleepSession'> & { startZoneOffset?: ZoneOffset | null, endZoneOffset?: ZoneOffset | null }

const OFFSET_ID_PATTERN = /^[+-]\d\d:\d\d$/

/**
 * Returns `time` with the offset at which it was recorded. The id `Z` counts as no offset, because some apps
 * write it wherever the user is.
 */
function toSampleInstant(time: string, zoneOffset: ZoneOffset | null | undefined): string {
  // Java prints up to nine fraction digits; a sample instant has three.
  const timeMs = Date.parse(time)
  return zoneOffset && OFFSET_ID_PATTERN.test(zoneOffset.id)
    ? toInstant(timeMs + zoneOffset.totalSeconds * MS_PER_SECOND).replace('Z', zoneOffset.id)
    : toInstant(timeMs)
}

function getSource({ metadata }: Pick<SleepSession, 'metadata'>): Pick<HealthSample, 'sourceId' | 'sourceName'> {
  const sourceId = metadata?.dataOrigin ?? 'unknown'
  return { sourceId, sourceName: APP_NAMES[sourceId] }
}

export function toSleepSamples(session: SleepSession): HealthSample[] {
  const createSample = (stage: SleepStage, { startTime, endTime }: { startTime: string, endTime: string }): HealthSample => ({
    ...getSource(session),
    kind: 'sleep',
    stage,
    startAt: toSampleInstant(startTime, session.startZoneOffset),
    endAt: toSampleInstant(endTime, session.endZoneOffset),
  })
  const stages = session.stages ?? []
  const samples = stages.map(interval => createSample(SLEEP_STAGES[interval.stage] ?? 'asleep', interval))
  // Some apps list only the awake stages. The rest of such a session is sleep, as is all of one without stages.
  const listsSleep = samples.some(sample => sample.kind === 'sleep' && sample.stage !== 'awake')
  return listsSleep ? samples : [createSample('asleep', session), ...samples]
}

export function toHrvSample(record: RecordResult<'HeartRateVariabilityRmssd'>): HealthSample {
  const instant = toSampleInstant(record.time, record.zoneOffset)
  return { ...getSource(record), kind: 'hrv', method: 'rmssd', value: record.heartRateVariabilityMillis, startAt: instant, endAt: instant }
}

export function toRhrSample(record: RecordResult<'RestingHeartRate'>): HealthSample {
  const instant = toSampleInstant(record.time, record.zoneOffset)
  return { ...getSource(record), kind: 'rhr', value: record.beatsPerMinute, startAt: instant, endAt: instant }
}
