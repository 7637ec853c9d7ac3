import * as healthKit from '@kingstinct/react-native-healthkit'
import { createHealthKitSource } from '@/services/health/health-kit-source'

jest.mock('@kingstinct/react-native-healthkit', () => ({
  ...jest.requireActual('@kingstinct/react-native-healthkit/types'),
  getRequestStatusForAuthorization: jest.fn(),
  isHealthDataAvailable: jest.fn(),
  isObjectTypeAvailable: jest.fn(),
  queryCategorySamples: jest.fn(),
  queryQuantitySamples: jest.fn(),
  requestAuthorization: jest.fn(),
}))

const library = jest.mocked(healthKit)
const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis'
const RHR = 'HKQuantityTypeIdentifierRestingHeartRate'
const SDNN = 'HKQuantityTypeIdentifierHeartRateVariabilitySDNN'
const RMSSD = 'HKQuantityTypeIdentifierHeartRateVariabilityRMSSD'
const START_AT = '2027-01-11T02:00:00.000Z'
const END_AT = '2027-01-11T03:00:00.000Z'
const RANGE = { startMs: Date.parse('2027-01-01'), endMs: Date.parse('2027-01-12') }
const SAMPLE_FIELDS = { sourceId: 'com.ouraring.oura', sourceName: 'Oura', startAt: START_AT, endAt: END_AT }

let answeredTypes: string[]
let nativeSamples: Record<string, object[]>

function createNativeSample(fields) {
  return {
    uuid: '5B0F3E0C-0C0B-4F0E-9D43-1C2F6B9A7E11',
    startDate: new Date(START_AT),
    endDate: new Date(END_AT),
    metadata: {},
    sourceRevision: { source: { name: 'Oura', bundleIdentifier: 'com.ouraring.oura' }, version: '1', operatingSystemVersion: '26.0.0' },
    ...fields,
  }
}

async function querySamples(type) {
  if (!answeredTypes.includes(type))
    throw new Error('Error Domain=com.apple.healthkit Code=5 "Authorization not determined"')
  return nativeSamples[type] ?? []
}

beforeEach(() => {
  jest.clearAllMocks()
  answeredTypes = [SLEEP, RHR, SDNN]
  nativeSamples = {}
  library.isHealthDataAvailable.mockReturnValue(true)
  library.isObjectTypeAvailable.mockReturnValue(false)
  library.getRequestStatusForAuthorization.mockImplementation(async ({ toRead }) => toRead.every(type => answeredTypes.includes(type)) ? 2 : 1)
  library.requestAuthorization.mockImplementation(async ({ toRead }) => {
    answeredTypes = [...toRead]
    return true
  })
  library.queryCategorySamples.mockImplementation(querySamples)
  library.queryQuantitySamples.mockImplementation(querySamples)
})

describe('permission', () => {
  it('is undetermined until the user has answered', async () => {
    answeredTypes = []
    expect(await createHealthKitSource().getPermission()).toBe('undetermined')
  })

  it('is granted once the user has answered', async () => {
    answeredTypes = []
    expect(await createHealthKitSource().requestPermission()).toBe('granted')
  })

  it('asks to read three types and to write none', async () => {
    await createHealthKitSource().requestPermission()
    expect(library.requestAuthorization).toHaveBeenCalledWith({ toRead: [SLEEP, RHR, SDNN] })
  })

  it('is unavailable, without a request, on a device without HealthKit', async () => {
    library.isHealthDataAvailable.mockReturnValue(false)
    expect(await createHealthKitSource().requestPermission()).toBe('unavailable')
    expect(library.requestAuthorization).not.toHaveBeenCalled()
  })
})

describe('readSamples', () => {
  it.each([[0, 'in_bed'], [1, 'asleep'], [2, 'awake'], [3, 'light'], [4, 'deep'], [5, 'rem']])('translates sleep value %i to %s', async (value, stage) => {
    nativeSamples[SLEEP] = [createNativeSample({ categoryType: SLEEP, value })]
    expect(await createHealthKitSource().readSamples(RANGE)).toEqual([{ ...SAMPLE_FIELDS, kind: 'sleep', stage }])
  })

  it('skips a sleep value that it does not know', async () => {
    nativeSamples[SLEEP] = [createNativeSample({ categoryType: SLEEP, value: 6 })]
    expect(await createHealthKitSource().readSamples(RANGE)).toEqual([])
  })

  it('translates heart samples', async () => {
    nativeSamples[SDNN] = [createNativeSample({ quantityType: SDNN, quantity: 47.5, unit: 'ms' })]
    nativeSamples[RHR] = [createNativeSample({ quantityType: RHR, quantity: 54, unit: 'count/min' })]
    expect(await createHealthKitSource().readSamples(RANGE)).toEqual([
      { ...SAMPLE_FIELDS, kind: 'rhr', value: 54 },
      { ...SAMPLE_FIELDS, kind: 'hrv', method: 'sdnn', value: 47.5 },
    ])
  })

  it('queries the range without a limit and with explicit units', async () => {
    await createHealthKitSource().readSamples(RANGE)
    const options = { limit: 0, filter: { date: { startDate: new Date(RANGE.startMs), endDate: new Date(RANGE.endMs) } } }
    expect([...library.queryCategorySamples.mock.calls, ...library.queryQuantitySamples.mock.calls])
      .toEqual([[SLEEP, options], [RHR, { ...options, unit: 'count/min' }], [SDNN, { ...options, unit: 'ms' }]])
  })

  it('rejects with reason locked while the store is locked', async () => {
    library.queryCategorySamples.mockRejectedValue(new Error('Error Domain=com.apple.healthkit Code=6 "Protected health data is inaccessible"'))
    await expect(createHealthKitSource().readSamples(RANGE)).rejects.toMatchObject({ reason: 'locked' })
  })

  it('passes any other error on', async () => {
    const error = new Error('Error Domain=com.apple.healthkit Code=600 "Unknown"')
    library.queryQuantitySamples.mockRejectedValue(error)
    await expect(createHealthKitSource().readSamples(RANGE)).rejects.toBe(error)
  })
})

describe('after an update to an iOS with RMSSD', () => {
  beforeEach(() => {
    library.isObjectTypeAvailable.mockReturnValue(true)
    nativeSamples[SDNN] = [createNativeSample({ quantity: 47 })]
    nativeSamples[RMSSD] = [createNativeSample({ quantity: 38 })]
  })

  it('has a partial permission until the user is asked again', async () => {
    expect(await createHealthKitSource().getPermission()).toBe('partial')
  })

  it('keeps reading the earlier types', async () => {
    expect(await createHealthKitSource().readSamples(RANGE)).toMatchObject([{ method: 'sdnn', value: 47 }])
  })

  it('reads RMSSD once the user has answered', async () => {
    const source = createHealthKitSource()
    await source.requestPermission()
    expect(await source.readSamples(RANGE)).toMatchObject([{ method: 'sdnn', value: 47 }, { method: 'rmssd', value: 38 }])
  })
})
