import type { RecordResult } from 'react-native-health-connect'
import type { HealthPermission, HealthSource, SampleRange } from './health-source'
import type { HealthSample } from '@/domain/health/health-sample'
import { openURL } from 'expo-linking'
import { getGrantedPermissions, getSdkStatus, initialize, openHealthConnectSettings, readRecords, requestPermission, SdkAvailabilityStatus } from 'react-native-health-connect'
import { MS_PER_DAY, toInstant } from '@/domain/dates'
import { toHrvSample, toRhrSample, toSleepSamples } from './health-connect-samples'
import { HealthReadError } from './health-read-error'

const RECORD_TYPES = ['SleepSession', 'HeartRateVariabilityRmssd', 'RestingHeartRate'] as const
type ReadRecordType = typeof RECORD_TYPES[number]

const STORE_LISTING_URL = 'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata'
/** Without the history permission, this much of the past is always readable. */
const UNRESTRICTED_HISTORY_MS = 30 * MS_PER_DAY
/** The library exposes a rate limit only in the message. */
const RATE_LIMIT_PATTERN = /quota/i

/** Initializes the client and returns null, or returns why Health Connect cannot be used. */
async function initializeClient(): Promise<'unavailable' | 'update_required' | null> {
  const status = await getSdkStatus()
  if (status !== SdkAvailabilityStatus.SDK_AVAILABLE)
    return status === SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED ? 'update_required' : 'unavailable'
  await initialize()
  return null
}

async function listGrantedTypes(): Promise<ReadRecordType[]> {
  const permissions = await getGrantedPermissions()
  return RECORD_TYPES.filter(type => permissions.some(({ accessType, recordType }) => accessType === 'read' && recordType === type))
}

async function readAllPages<Type extends ReadRecordType>(recordType: Type, { startMs, endMs }: SampleRange): Promise<RecordResult<Type>[]> {
  const timeRangeFilter = { operator: 'between', startTime: toInstant(startMs), endTime: toInstant(endMs) } as const
  const pages = [await readRecords(recordType, { timeRangeFilter })]
  for (let pageToken = pages[0]?.pageToken; pageToken; pageToken = pages.at(-1)?.pageToken)
    pages.push(await readRecords(recordType, { timeRangeFilter, pageToken }))
  return pages.flatMap(page => page.records)
}

const RECORD_READERS: Record<ReadRecordType, (range: SampleRange) => Promise<HealthSample[]>> = {
  SleepSession: async range => (await readAllPages('SleepSession', range)).flatMap(toSleepSamples),
  HeartRateVariabilityRmssd: async range => (await readAllPages('HeartRateVariabilityRmssd', range)).map(toHrvSample),
  RestingHeartRate: async range => (await readAllPages('RestingHeartRate', range)).map(toRhrSample),
}

/**
 * Reads one type. A refusal of old records has the same code as one of a read from the background, so the read is
 * repeated inside the unrestricted period: if that is refused too, the cause is not the history limit.
 */
async function readPermittedHistory(recordType: ReadRecordType, range: SampleRange): Promise<HealthSample[]> {
  try {
    return await RECORD_READERS[recordType](range)
  }
  catch (error) {
    const startMs = Date.now() - UNRESTRICTED_HISTORY_MS
    if ((error as { code?: string }).code !== 'PERMISSION_ERROR' || range.startMs >= startMs)
      throw error
    return RECORD_READERS[recordType]({ startMs, endMs: Math.max(range.endMs, startMs + 1) })
  }
}

async function readSamples(range: SampleRange): Promise<HealthSample[]> {
  try {
    const grantedTypes = await listGrantedTypes()
    const sampleLists = await Promise.all(grantedTypes.map(recordType => readPermittedHistory(recordType, range)))
    return sampleLists.flat()
  }
  catch (error) {
    throw RATE_LIMIT_PATTERN.test(String(error)) ? new HealthReadError('rate_limited', error) : error
  }
}

/** `getPermission` initializes the client, so it comes before the first `readSamples`. */
export function createHealthConnectSource(): HealthSource {
  // Health Connect does not tell a denial from a question never asked. After a restart the app offers to ask again.
  let hasRequested = false

  async function getPermission(): Promise<HealthPermission> {
    const unusableReason = await initializeClient()
    if (unusableReason)
      return unusableReason
    const grantedCount = (await listGrantedTypes()).length
    if (grantedCount === 0)
      return hasRequested ? 'denied' : 'undetermined'
    return grantedCount === RECORD_TYPES.length ? 'granted' : 'partial'
  }

  return {
    name: 'Health Connect',
    getPermission,
    requestPermission: async () => {
      if (await initializeClient() === null) {
        await requestPermission([
          ...RECORD_TYPES.map(recordType => ({ accessType: 'read' as const, recordType })),
          { accessType: 'read', recordType: 'ReadHealthDataHistory' },
        ])
        hasRequested = true
      }
      return getPermission()
    },
    readSamples,
    openSettings: async () => openHealthConnectSettings(),
    openStoreListing: async () => {
      await openURL(STORE_LISTING_URL)
    },
  }
}
