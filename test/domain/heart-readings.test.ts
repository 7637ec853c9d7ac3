import { aggregateSamples } from '@/domain/health/aggregate-samples'
import { getDailyMetrics } from '@/domain/health/daily-metrics'
import { createSession } from '../factories/records'
import { createHrvSample, createRhrSample, createSleepSample, STRAP } from '../factories/samples'

const NIGHT = createSleepSample('asleep', '2027-01-10T23:00', '2027-01-11T07:00')

function getMetrics(samples, sessions = []) {
  return getDailyMetrics(aggregateSamples({ samples, sessions, origin: 'health' }), '2027-01-11')
}

describe('hrv', () => {
  it('is the mean of the samples inside the night, before midnight too', () => {
    const samples = [NIGHT, createHrvSample(50, '2027-01-10T23:30'), createHrvSample(70, '2027-01-11T04:00'), createHrvSample(20, '2027-01-11T08:00')]
    expect(getMetrics(samples).hrvMs).toBe(60)
  })

  it('uses 00:00 to 10:00 when the night has no sample', () => {
    const samples = [NIGHT, createHrvSample(20, '2027-01-10T22:00'), createHrvSample(44, '2027-01-11T08:00'), createHrvSample(48, '2027-01-11T10:00')]
    expect(getMetrics(samples).hrvMs).toBe(46)
  })

  it('uses 00:00 to 10:00 when there is no night', () => {
    expect(getMetrics([createHrvSample(44, '2027-01-11T00:00')]).hrvMs).toBe(44)
  })

  it('never counts a later sample', () => {
    expect(getMetrics([NIGHT, createHrvSample(44, '2027-01-11T10:01')]).hrvMs).toBeNull()
  })

  it('uses the night of another source', () => {
    expect(getMetrics([NIGHT, createHrvSample(50, '2027-01-10T23:30', STRAP), createHrvSample(20, '2027-01-11T09:00', STRAP)]).hrvMs).toBe(50)
  })

  it('finds a sample inside the night that another UTC offset dates a day later', () => {
    const night = createSleepSample('asleep', '2027-01-10T23:00:00-10:00', '2027-01-11T07:00:00-10:00')
    expect(getMetrics([night, createHrvSample(50, '2027-01-12T02:00:00+10:00')]).hrvMs).toBe(50)
  })

  it('takes one source, the one that recorded the night', () => {
    expect(getMetrics([NIGHT, createHrvSample(60, '2027-01-11T03:00'), createHrvSample(30, '2027-01-11T03:00', STRAP)]).hrvMs).toBe(60)
  })

  it('takes one method, RMSSD before SDNN', () => {
    const samples = [createHrvSample(60, '2027-01-11T03:00', STRAP, 'sdnn'), createHrvSample(30, '2027-01-11T03:00', STRAP, 'rmssd')]
    expect(getMetrics(samples)).toMatchObject({ hrvMs: 30, hrvMethod: 'rmssd' })
  })

  it.each([0, 0.9, 500.1, Number.NaN])('treats %d ms as missing', (value) => {
    expect(getMetrics([NIGHT, createHrvSample(value, '2027-01-11T03:00')]).hrvMs).toBeNull()
  })

  it.each([1, 500])('accepts %d ms', (value) => {
    expect(getMetrics([createHrvSample(value, '2027-01-11T03:00')]).hrvMs).toBe(value)
  })
})

describe('resting heart rate', () => {
  it('belongs to the date on which the sample starts', () => {
    expect(getMetrics([createRhrSample(55, '2027-01-11T22:00', '2027-01-12T09:00')]).rhrBpm).toBe(55)
  })

  it('is the sample that ends last', () => {
    expect(getMetrics([createRhrSample(55, '2027-01-11T00:05', '2027-01-11T23:00'), createRhrSample(60, '2027-01-11T08:00', '2027-01-11T12:00')]).rhrBpm).toBe(55)
  })

  it('is the sample that ends last across sources', () => {
    expect(getMetrics([createRhrSample(55, '2027-01-11T09:00'), createRhrSample(60, '2027-01-11T08:00', '2027-01-11T08:00', STRAP)]).rhrBpm).toBe(55)
  })

  it.each([24, 151, 255])('skips %d bpm', (value) => {
    expect(getMetrics([createRhrSample(55, '2027-01-11T07:00'), createRhrSample(value, '2027-01-11T09:00')]).rhrBpm).toBe(55)
  })

  it.each([25, 150])('accepts %d bpm', (value) => {
    expect(getMetrics([createRhrSample(value, '2027-01-11T07:00')]).rhrBpm).toBe(value)
  })
})

describe('session exclusion', () => {
  it('drops HRV measured during a session', () => {
    const samples = [NIGHT, createHrvSample(60, '2027-01-11T03:00'), createHrvSample(15, '2027-01-11T05:10')]
    expect(getMetrics(samples, [createSession('2027-01-11T05:00')]).hrvMs).toBe(60)
  })

  it.each([['04:59', 15], ['05:00', null], ['05:33', null], ['05:34', 15]])('for hot, cold and rest from 05:00 to 05:33, HRV at %s gives %s', (time, expectedHrvMs) => {
    const session = createSession('2027-01-11T05:00', { hotMinutes: 20, coldMinutes: 3, restMinutes: 10 })
    expect(getMetrics([NIGHT, createHrvSample(15, `2027-01-11T${time}`)], [session]).hrvMs).toBe(expectedHrvMs)
  })

  it('applies a long session that contains a shorter one', () => {
    const sessions = [createSession('2027-01-11T05:10', { hotMinutes: 5 }), createSession('2027-01-11T05:00', { hotMinutes: 60 })]
    expect(getMetrics([NIGHT, createHrvSample(15, '2027-01-11T05:40')], sessions).hrvMs).toBeNull()
  })

  it('keeps a resting heart rate that only overlaps a session', () => {
    expect(getMetrics([createRhrSample(55, '2027-01-11T00:05', '2027-01-11T23:00')], [createSession('2027-01-11T18:00')]).rhrBpm).toBe(55)
  })

  it('drops a resting heart rate that starts during a session', () => {
    expect(getMetrics([createRhrSample(55, '2027-01-11T07:00'), createRhrSample(95, '2027-01-11T18:10')], [createSession('2027-01-11T18:00')]).rhrBpm).toBe(55)
  })
})
