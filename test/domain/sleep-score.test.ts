import fc from 'fast-check'
import { addDays } from '@/domain/dates'
import { aggregateSamples } from '@/domain/health/aggregate-samples'
import { calculateBedtimeDrift } from '@/domain/sleep/bedtime-drift'
import { getScoredNight, scoreNight, SLEEP_PARTS } from '@/domain/sleep/sleep-score'
import { createNight, createSleepSample, createSourceDay, createStageSamples } from '../factories/samples'

const TODAY = '2027-01-14'
const USUAL_ONSETS = ['23:00', '23:00', '23:00'].map(toClockMinute)

function toClockMinute(time) {
  const [hours, minutes] = time.split(':').map(Number)
  return hours * 60 + minutes
}

function getScore(nightFields, priorOnsets = USUAL_ONSETS) {
  return scoreNight(TODAY, createNight(nightFields), priorOnsets).score
}

/** `onsetsByDaysBack` maps a count of days before today to that night's onset. */
function getScoredNightAfter(onsetsByDaysBack) {
  const entries = Object.entries(onsetsByDaysBack).map(([daysBack, onset]) =>
    [addDays(TODAY, -Number(daysBack)), [createSourceDay({ night: createNight({ onsetClockMinute: toClockMinute(onset) }) })]])
  return getScoredNight(Object.fromEntries(entries), TODAY)
}

function scoreSamples(samples) {
  return getScoredNight(aggregateSamples({ samples, sessions: [], origin: 'health' }), TODAY)
}

describe('total', () => {
  it('is 100 for 480 minutes, 92% efficiency, 35% deep and REM, the median onset and 4 awakenings', () => {
    expect(getScore({ sleepMinutes: 480, awakeMinutes: 42, deepMinutes: 72, remMinutes: 96, awakenings: 4 }).total).toBe(100)
  })

  it('sums the rounded parts', () => {
    // Unrounded, performance is 18.4, restorative 18.4 and bedtime 19.4, which would total 96.
    expect(getScore({ sleepMinutes: 442, deepMinutes: 60, remMinutes: 82, onsetClockMinute: toClockMinute('23:03') }).total).toBe(95)
  })

  it('rescales four parts when the night has no stages', () => {
    expect(getScore({ sleepMinutes: 432, deepMinutes: null, remMinutes: null })).toMatchObject({ performance: 18, restorative: null, total: 98 })
  })

  it('is absent for a date with only time in bed', () => {
    expect(scoreSamples([createSleepSample('in_bed', '2027-01-13T23:00', '2027-01-14T07:00')])).toBeNull()
  })

  it('is absent for a date with only a nap', () => {
    expect(scoreSamples([createSleepSample('asleep', '2027-01-14T15:00', '2027-01-14T15:30')])).toBeNull()
  })
})

describe('parts', () => {
  it.each([[600, 20], [480, 20], [444, 19], [443, 18], [240, 10], [1, 0]])('scores performance for %i minutes as %i', (sleepMinutes, expected) => {
    expect(getScore({ sleepMinutes }).performance).toBe(expected)
  })

  it.each([[425, 75, 20], [400, 100, 19], [340, 160, 16], [170, 230, 10]])('scores efficiency for %i asleep and %i awake as %i', (sleepMinutes, awakeMinutes, expected) => {
    expect(getScore({ sleepMinutes, awakeMinutes }).efficiency).toBe(expected)
  })

  it('reports 93.75% efficiency for 450 minutes asleep and 30 awake', () => {
    expect(scoreSamples(createStageSamples('2027-01-13T23:00', [['light', 200], ['awake', 30], ['rem', 250]])).efficiencyPercent).toBe(93.75)
  })

  it.each([[100, 100, 20], [60, 80, 20], [30, 40, 10], [0, 0, 0]])('scores restorative for %i deep and %i REM of 400 minutes as %i', (deepMinutes, remMinutes, expected) => {
    expect(getScore({ sleepMinutes: 400, deepMinutes, remMinutes }).restorative).toBe(expected)
  })

  it.each([['23:00', 20], ['23:25', 15], ['22:35', 15], ['00:40', 0], ['04:00', 0]])('scores bedtime for an onset at %s against 23:00 as %i', (onset, expected) => {
    expect(getScore({ onsetClockMinute: toClockMinute(onset) }).bedtime).toBe(expected)
  })

  it.each([[0, 20], [5, 20], [6, 17], [11, 2], [12, 0]])('scores interruptions for %i awakenings as %i', (awakenings, expected) => {
    expect(getScore({ awakenings }).interruptions).toBe(expected)
  })
})

describe('bedtime drift', () => {
  it.each([
    ['00:10', ['23:50', '23:50', '23:50'], 20],
    ['23:50', ['00:10', '00:10', '00:10'], -20],
    ['00:00', ['23:30', '23:50', '00:10', '00:30'], 0],
    ['23:00', ['22:50', '23:00', '04:00'], 0],
    ['12:00', ['11:50', '12:00', '12:10'], 0],
    ['11:05', ['22:40', '22:50', '23:10', '23:20'], -715],
  ])('puts %s against %j at %i minutes', (onset, priorOnsets, expected) => {
    expect(calculateBedtimeDrift(toClockMinute(onset), priorOnsets.map(toClockMinute))).toBe(expected)
  })

  it('gives provisional full points with two prior nights', () => {
    expect(getScoredNightAfter({ 0: '03:00', 1: '23:00', 2: '23:00' })).toMatchObject({ driftMinutes: null, score: { bedtime: 20 } })
  })

  it('uses a night from 14 days before', () => {
    expect(getScoredNightAfter({ 0: '23:30', 1: '23:00', 2: '23:00', 14: '23:00' }).driftMinutes).toBe(30)
  })

  it('ignores a night from 15 days before', () => {
    expect(getScoredNightAfter({ 0: '23:30', 1: '23:00', 2: '23:00', 15: '23:00' }).driftMinutes).toBeNull()
  })

  it('uses only the latest seven nights', () => {
    const onsets = { 0: '23:00', 1: '23:00', 2: '23:00', 3: '23:00', 4: '23:00', 5: '21:00', 6: '21:00', 7: '21:00', 8: '21:00' }
    expect(getScoredNightAfter(onsets).driftMinutes).toBe(0)
  })
})

describe('any night', () => {
  const options = { seed: 1, numRuns: 500 }
  const clockMinute = fc.nat(1439)
  const priorOnsets = fc.array(clockMinute, { maxLength: 7 })
  const nightFields = fc.record({
    sleepMinutes: fc.integer({ min: 1, max: 1440 }),
    awakeMinutes: fc.nat(900),
    deepMinutes: fc.option(fc.nat(400)),
    remMinutes: fc.nat(400),
    awakenings: fc.nat(200),
    onsetClockMinute: clockMinute,
  })

  it('has an integer total from 0 to 100', () => {
    fc.assert(fc.property(nightFields, priorOnsets, (fields, onsets) => {
      const { total } = getScore(fields, onsets)
      expect(Number.isInteger(total) && total >= 0 && total <= 100).toBe(true)
    }), options)
  })

  it('has integer parts from 0 to 20', () => {
    fc.assert(fc.property(nightFields, priorOnsets, (fields, onsets) => {
      const score = getScore(fields, onsets)
      const points = SLEEP_PARTS.map(part => score[part]).filter(value => value !== null)
      expect(points.every(value => Number.isInteger(value) && value >= 0 && value <= 20)).toBe(true)
    }), options)
  })

  it('keeps its bedtime points when every onset moves by the same time', () => {
    const nearbyOnsets = fc.array(fc.nat(600), { minLength: 3, maxLength: 7 })
    fc.assert(fc.property(clockMinute, nearbyOnsets, clockMinute, (onset, onsets, shift) => {
      const shiftMinute = minute => (minute + shift) % 1440
      expect(getScore({ onsetClockMinute: shiftMinute(onset) }, onsets.map(shiftMinute)).bedtime).toBe(getScore({ onsetClockMinute: onset }, onsets).bedtime)
    }), options)
  })
})
