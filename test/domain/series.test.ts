import { aggregateSamples } from '@/domain/health/aggregate-samples'
import { getDailyMetrics, listDailyMetrics } from '@/domain/health/daily-metrics'
import { listLatestValues } from '@/domain/health/latest-values'
import { getSeriesName, getSeriesValue, getWinningValue } from '@/domain/health/series'
import { createHrvSample, createMorningSamples, createNight, createSourceDay, RING, WATCH } from '../factories/samples'

const DATE = '2027-01-11'
const WATCH_DAY = createSourceDay({ night: createNight({ sleepMinutes: 480 }), sdnnMs: 45, rhr: { bpm: 55, endMs: 1 } })
const RING_DAY = createSourceDay({ origin: 'ring', ...RING, night: createNight({ sleepMinutes: 300 }), rmssdMs: 60, rhr: { bpm: 50, endMs: 2 } })
const BOTH = { [DATE]: [WATCH_DAY, RING_DAY] }

function aggregate(samples) {
  return aggregateSamples({ samples, sessions: [], origin: 'health' })
}

describe('a date with a ring and a health store', () => {
  it.each([['hrv', 60], ['sleep', 300]] as const)('takes %s from the ring', (metric, expectedValue) => {
    expect(getWinningValue(BOTH, DATE, metric).value).toBe(expectedValue)
  })

  it('takes resting heart rate from the health store', () => {
    expect(getWinningValue(BOTH, DATE, 'rhr').value).toBe(55)
  })

  it('takes a metric that the preferred origin lacks from the other', () => {
    const days = { [DATE]: [{ ...WATCH_DAY, rhr: null }, { ...RING_DAY, rmssdMs: null }] }
    expect(getDailyMetrics(days, DATE)).toMatchObject({ hrvMs: 45, rhrBpm: 50 })
  })

  it('keeps the losing value in its own series', () => {
    const { series } = getWinningValue({ [DATE]: [WATCH_DAY] }, DATE, 'hrv')
    expect(getSeriesValue(BOTH, DATE, series)).toBe(45)
  })

  it('flattens the winners into daily metrics', () => {
    expect(getDailyMetrics(BOTH, DATE)).toEqual({
      date: DATE,
      hrvMs: 60,
      hrvMethod: 'rmssd',
      rhrBpm: 55,
      sleepMinutes: 300,
      awakeMinutes: 20,
      deepMinutes: 72,
      remMinutes: 96,
      awakenings: 3,
      sleepOnset: new Date('2027-01-10T23:00').toISOString(),
      source: 'ring',
      hrvSourceId: RING.sourceId,
      rhrSourceId: WATCH.sourceId,
      sleepSourceId: RING.sourceId,
    })
  })
})

describe('series', () => {
  it('has no value on a date that only another series covers', () => {
    const { series } = getWinningValue({ [DATE]: [WATCH_DAY] }, DATE, 'hrv')
    expect(getSeriesValue({ [DATE]: [RING_DAY] }, DATE, series)).toBeNull()
  })

  it('differs by method within one source', () => {
    const days = { [DATE]: [createSourceDay({ sdnnMs: 45, rmssdMs: 38 })] }
    const { series } = getWinningValue(days, DATE, 'hrv')
    expect(['sdnn', 'rmssd'].map(method => getSeriesValue(days, DATE, { ...series, method }))).toEqual([45, 38])
  })

  it('treats every com.apple.health.* id as one source', () => {
    const days = aggregate([
      createHrvSample(40, '2027-01-11T02:00', { sourceId: 'com.apple.health.81A1', sourceName: 'Old watch' }),
      createHrvSample(60, '2027-01-11T04:00', { sourceId: 'com.apple.health.C7F2', sourceName: 'New watch' }),
    ])
    expect(days[DATE]).toMatchObject([{ sourceName: 'Apple Watch', sdnnMs: 50 }])
  })

  it('is named with its HRV method', () => {
    expect(getSeriesName(getWinningValue(BOTH, DATE, 'hrv').series)).toBe('Ring (RMSSD)')
  })

  it('is named after the source id when the source has no name', () => {
    const days = aggregate(createMorningSamples(DATE, { source: { sourceId: 'com.example.band' } }))
    expect(getSeriesName(getWinningValue(days, DATE, 'sleep').series)).toBe('com.example.band')
  })
})

describe('listDailyMetrics', () => {
  it('lists the dates that have values, oldest first', () => {
    const days = { '2027-01-13': [WATCH_DAY], '2027-01-11': [WATCH_DAY] }
    expect(listDailyMetrics(days).map(({ date }) => date)).toEqual(['2027-01-11', '2027-01-13'])
  })
})

describe('listLatestValues', () => {
  it('lists the values of one origin, including those that lost their date', () => {
    expect(listLatestValues(BOTH, 'health').map(({ latest }) => latest.value)).toEqual([45, 55, 480])
  })
})
