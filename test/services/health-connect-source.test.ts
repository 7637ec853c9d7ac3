import * as healthConnect from 'react-native-health-connect'
import { MS_PER_DAY, MS_PER_MINUTE, toInstant } from '@/domain/dates'
import { aggregateSamples } from '@/domain/health/aggregate-samples'
import { getWinningNight } from '@/domain/health/series'
import { createHealthConnectSource } from '@/services/health/health-connect-source'

jest.mock('react-native-health-connect', () => ({
  SdkAvailabilityStatus: jest.requireActual('react-native-health-connect').SdkAvailabilityStatus,
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  readRecords: jest.fn(),
  requestPermission: jest.fn(),
}))

const library = jest.mocked(healthConnect)
const SLEEP = 'SleepSession'
const HRV = 'HeartRateVariabilityRmssd'
const RHR = 'RestingHeartRate'
const PAGE_SIZE = 1000
const NOW_MS = Date.parse('2027-01-11T09:00:00Z')
const RANGE = { startMs: NOW_MS - 16 * MS_PER_DAY, endMs: NOW_MS }
const METADATA = { id: 'b1946ac9', clientRecordId: null, dataOrigin: 'com.fitbit.FitbitMobile', device: null, recordingMethod: 2 }
const SOURCE_FIELDS = { sourceId: 'com.fitbit.FitbitMobile', sourceName: 'Fitbit' }
const BRISBANE = { id: '+10:00', totalSeconds: 36_000 }

let grantedTypes: string[]
let records: Record<string, object[]>
let lastPageToken: string | null

function createRejection(code, message) {
  return Object.assign(new Error(message), { code })
}

function createHrvRecord(timeMs, fields = {}) {
  return { time: toInstant(timeMs), zoneOffset: null, heartRateVariabilityMillis: 38.5, metadata: METADATA, ...fields }
}

function createSleepSession(stages) {
  return { startTime: '2027-01-10T13:00:00Z', endTime: '2027-01-10T21:00:00Z', startZoneOffset: BRISBANE, endZoneOffset: BRISBANE, title: null, notes: null, stages, metadata: METADATA }
}

async function readPage(recordType, { pageToken }) {
  if (!grantedTypes.includes(recordType))
    throw createRejection('PERMISSION_ERROR', `Caller does not have permission to read ${recordType}`)
  const allRecords = records[recordType] ?? []
  const endIndex = Number(pageToken ?? 0) + PAGE_SIZE
  return { records: allRecords.slice(endIndex - PAGE_SIZE, endIndex), pageToken: endIndex < allRecords.length ? String(endIndex) : lastPageToken }
}

function readSamples(range = RANGE) {
  return createHealthConnectSource().readSamples(range)
}

async function readNight() {
  return getWinningNight(aggregateSamples({ samples: await readSamples(), sessions: [], origin: 'health' }), '2027-01-11')
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW_MS })
  jest.clearAllMocks()
  grantedTypes = [SLEEP, HRV, RHR]
  records = {}
  lastPageToken = null
  library.getSdkStatus.mockResolvedValue(3)
  library.initialize.mockResolvedValue(true)
  library.getGrantedPermissions.mockImplementation(async () => grantedTypes.map(recordType => ({ accessType: 'read', recordType })))
  library.readRecords.mockImplementation(readPage)
})

describe('permission', () => {
  it.each([[[SLEEP, HRV, RHR], 'granted'], [[SLEEP], 'partial'], [[], 'undetermined']])('for grants %j is %s', async (types, expectedPermission) => {
    grantedTypes = types
    expect(await createHealthConnectSource().getPermission()).toBe(expectedPermission)
  })

  it('is denied after a request that granted nothing', async () => {
    grantedTypes = []
    expect(await createHealthConnectSource().requestPermission()).toBe('denied')
  })

  it('asks to read three types and history', async () => {
    await createHealthConnectSource().requestPermission()
    expect(library.requestPermission).toHaveBeenCalledWith([SLEEP, HRV, RHR, 'ReadHealthDataHistory'].map(recordType => ({ accessType: 'read', recordType })))
  })

  it.each([[1, 'unavailable'], [2, 'update_required']])('for SDK status %i is %s, and the client is left alone', async (status, expectedPermission) => {
    library.getSdkStatus.mockResolvedValue(status)
    expect(await createHealthConnectSource().requestPermission()).toBe(expectedPermission)
    expect(library.initialize).not.toHaveBeenCalled()
  })
})

describe('heart records', () => {
  it('translates HRV as RMSSD', async () => {
    records[HRV] = [createHrvRecord(0, { time: '2027-01-11T02:00:00.123456789Z' })]
    const instant = '2027-01-11T02:00:00.123Z'
    expect(await readSamples()).toEqual([{ ...SOURCE_FIELDS, kind: 'hrv', method: 'rmssd', value: 38.5, startAt: instant, endAt: instant }])
  })

  it('translates resting heart rate with the offset at which it was recorded', async () => {
    records[RHR] = [{ time: '2027-01-10T14:00:00Z', zoneOffset: BRISBANE, beatsPerMinute: 54, metadata: METADATA }]
    const instant = '2027-01-11T00:00:00.000+10:00'
    expect(await readSamples()).toEqual([{ ...SOURCE_FIELDS, kind: 'rhr', value: 54, startAt: instant, endAt: instant }])
  })

  it.each([null, ''])('reads 1,500 records in two pages when the last token is %j', async (token) => {
    lastPageToken = token
    records[HRV] = Array.from({ length: 1500 }, (_, index) => createHrvRecord(NOW_MS - (1500 - index) * MS_PER_MINUTE))
    expect((await readSamples()).map(({ startAt }) => startAt)).toEqual(records[HRV].map(({ time }) => time))
  })

  it('reads only the granted types', async () => {
    grantedTypes = [HRV]
    records[HRV] = [createHrvRecord(NOW_MS)]
    expect(await readSamples()).toHaveLength(1)
  })
})

describe('sleep sessions', () => {
  it.each([[0, 'asleep'], [1, 'awake'], [2, 'asleep'], [3, 'awake'], [4, 'light'], [5, 'deep'], [6, 'rem'], [7, 'awake']])('translates stage %i to %s', async (stage, expectedStage) => {
    records[SLEEP] = [createSleepSession([{ startTime: '2027-01-10T14:00:00Z', endTime: '2027-01-10T15:00:00Z', stage }])]
    expect(await readSamples())
      .toContainEqual({ ...SOURCE_FIELDS, kind: 'sleep', stage: expectedStage, startAt: '2027-01-11T00:00:00.000+10:00', endAt: '2027-01-11T01:00:00.000+10:00' })
  })

  it('is asleep throughout without stages', async () => {
    records[SLEEP] = [createSleepSession([])]
    expect(await readNight()).toMatchObject({ sleepMinutes: 480, deepMinutes: null, onsetClockMinute: 23 * 60 })
  })

  it('is asleep around its stages when they are all awake', async () => {
    records[SLEEP] = [createSleepSession([{ startTime: '2027-01-10T16:00:00Z', endTime: '2027-01-10T16:20:00Z', stage: 1 }])]
    expect(await readNight()).toMatchObject({ sleepMinutes: 460, awakeMinutes: 20 })
  })

  it('does not count time outside its sleep stages as sleep', async () => {
    records[SLEEP] = [createSleepSession([{ startTime: '2027-01-10T13:30:00Z', endTime: '2027-01-10T21:00:00Z', stage: 4 }])]
    expect((await readNight()).sleepMinutes).toBe(450)
  })
})

describe('failures', () => {
  const OLD_RANGE = { startMs: NOW_MS - 40 * MS_PER_DAY, endMs: NOW_MS - 22 * MS_PER_DAY }

  it('rejects with reason rate_limited when the quota is exceeded', async () => {
    library.readRecords.mockRejectedValue(createRejection('UNDERLYING_ERROR', 'API call quota exceeded, availableQuota: 0.41 requested: 1'))
    await expect(readSamples()).rejects.toMatchObject({ reason: 'rate_limited' })
  })

  it('reads the permitted part of a range whose history is refused', async () => {
    records[HRV] = [createHrvRecord(NOW_MS - 25 * MS_PER_DAY)]
    library.readRecords.mockImplementation(async (recordType, options) => {
      if (Date.parse(options.timeRangeFilter.startTime) < NOW_MS - 30 * MS_PER_DAY)
        throw createRejection('PERMISSION_ERROR', 'Caller does not have permission to read history')
      return readPage(recordType, options)
    })
    expect(await readSamples(OLD_RANGE)).toHaveLength(1)
  })

  it('rejects when every read is refused, as in the background', async () => {
    const error = createRejection('PERMISSION_ERROR', 'Caller must be in foreground to read')
    library.readRecords.mockRejectedValue(error)
    await expect(readSamples(OLD_RANGE)).rejects.toBe(error)
  })
})
