import type { HealthPermission, HealthSource, SampleRange } from './health-source'
import type { HealthSample, HrvMethod, SleepStage } from '@/domain/health/health-sample'
import {
  AuthorizationRequestStatus,
  CategoryValueSleepAnalysis,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  isObjectTypeAvailable,
  queryCategorySamples,
  queryQuantitySamples,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit'
import { HealthReadError } from './health-read-error'

const SLEEP_TYPE = 'HKCategoryTypeIdentifierSleepAnalysis'
const RHR_TYPE = 'HKQuantityTypeIdentifierRestingHeartRate'
const HRV_TYPES = {
  sdnn: 'HKQuantityTypeIdentifierHeartRateVariabilitySDNN',
  /** Available from iOS 27. */
  rmssd: 'HKQuantityTypeIdentifierHeartRateVariabilityRMSSD',
} as const

type ReadType = typeof SLEEP_TYPE | typeof RHR_TYPE | typeof HRV_TYPES[HrvMethod]

const BASE_TYPES: readonly ReadType[] = [SLEEP_TYPE, RHR_TYPE, HRV_TYPES.sdnn]

const SLEEP_STAGES: Record<number, SleepStage> = {
  [CategoryValueSleepAnalysis.inBed]: 'in_bed',
  [CategoryValueSleepAnalysis.asleepUnspecified]: 'asleep',
  [CategoryValueSleepAnalysis.awake]: 'awake',
  [CategoryValueSleepAnalysis.asleepCore]: 'light',
  [CategoryValueSleepAnalysis.asleepDeep]: 'deep',
  [CategoryValueSleepAnalysis.asleepREM]: 'rem',
}

/** `HKError.errorDatabaseInaccessible`. The library exposes the code only in the message. */
const LOCKED_STORE_PATTERN = /\bCode=6\b/
const NO_LIMIT = 0

interface QueryOptions {
  limit: number
  filter: { date: { startDate: Date, endDate: Date } }
}

interface HealthKitSample {
  startDate: Date
  endDate: Date
  sourceRevision: { source: { name: string, bundleIdentifier: string } }
}

function toSampleBase({ startDate, endDate, sourceRevision: { source } }: HealthKitSample): Omit<HealthSample, 'kind'> {
  return { sourceId: source.bundleIdentifier, sourceName: source.name, startAt: startDate.toISOString(), endAt: endDate.toISOString() }
}

function listAvailableTypes(): readonly ReadType[] {
  return isObjectTypeAvailable(HRV_TYPES.rmssd) ? [...BASE_TYPES, HRV_TYPES.rmssd] : BASE_TYPES
}

/** HealthKit tells whether the user has answered, never what they answered. */
async function hasAnswered(toRead: readonly ReadType[]): Promise<boolean> {
  return await getRequestStatusForAuthorization({ toRead }) === AuthorizationRequestStatus.unnecessary
}

async function getPermission(): Promise<HealthPermission> {
  if (!isHealthDataAvailable())
    return 'unavailable'
  if (await hasAnswered(listAvailableTypes()))
    return 'granted'
  // An iOS update can add a type after the user answered for the others.
  return await hasAnswered(BASE_TYPES) ? 'partial' : 'undetermined'
}

async function requestPermission(): Promise<HealthPermission> {
  if (isHealthDataAvailable())
    await requestAuthorization({ toRead: listAvailableTypes() })
  return getPermission()
}

async function readSleep(options: QueryOptions): Promise<HealthSample[]> {
  const samples = await queryCategorySamples(SLEEP_TYPE, options)
  return samples.flatMap((sample) => {
    const stage = SLEEP_STAGES[sample.value]
    return stage ? { ...toSampleBase(sample), kind: 'sleep', stage } : []
  })
}

async function readHrv(method: HrvMethod, options: QueryOptions): Promise<HealthSample[]> {
  const samples = await queryQuantitySamples(HRV_TYPES[method], { ...options, unit: 'ms' })
  return samples.map(sample => ({ ...toSampleBase(sample), kind: 'hrv', method, value: sample.quantity }))
}

async function readRhr(options: QueryOptions): Promise<HealthSample[]> {
  const samples = await queryQuantitySamples(RHR_TYPE, { ...options, unit: 'count/min' })
  return samples.map(sample => ({ ...toSampleBase(sample), kind: 'rhr', value: sample.quantity }))
}

async function readSamples({ startMs, endMs }: SampleRange): Promise<HealthSample[]> {
  const options = { limit: NO_LIMIT, filter: { date: { startDate: new Date(startMs), endDate: new Date(endMs) } } }
  try {
    // A query for a type that the user was never asked about fails.
    const canReadRmssd = isObjectTypeAvailable(HRV_TYPES.rmssd) && await hasAnswered([HRV_TYPES.rmssd])
    const sampleLists = await Promise.all([readSleep(options), readRhr(options), readHrv('sdnn', options), canReadRmssd ? readHrv('rmssd', options) : []])
    return sampleLists.flat()
  }
  catch (error) {
    throw LOCKED_STORE_PATTERN.test(String(error)) ? new HealthReadError('locked', error) : error
  }
}

export function createHealthKitSource(): HealthSource {
  return { name: 'Apple Health', hiddenDenialPath: 'Health › your profile › Apps › Afterheat', getPermission, requestPermission, readSamples }
}
