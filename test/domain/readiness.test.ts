import fc from 'fast-check'
import { addDays } from '@/domain/dates'
import { getReadiness } from '@/domain/readiness/readiness'
import { describeCall } from '@/domain/readiness/readiness-text'
import { createDaysEndingOn, createMorning, NIGHT_SCORING_49, NIGHT_SCORING_50, NIGHT_SCORING_69, NIGHT_SCORING_70, repeatMorning } from '../factories/mornings'
import { createEnrollment, createLogbook, createSession } from '../factories/records'
import { createSourceDay, RING } from '../factories/samples'

const TODAY = '2027-01-14'
const USUAL_WEEK = repeatMorning(7)

function getReadinessAfter(priorDays, morningFields, logbook = createLogbook()) {
  return getReadiness(createDaysEndingOn(TODAY, [...priorDays, createMorning(morningFields)]), logbook, TODAY)
}

function createBankedLogbook(hotMinutes, enrollmentFields = {}) {
  return createLogbook({ enrollments: [createEnrollment(enrollmentFields)], sessions: [createSession('2027-01-12T18:00', { hotMinutes, sets: 3 })] })
}

describe('limits', () => {
  it.each([[72, 'go_hot'], [57.1, 'go_hot'], [57, 'go_gentle'], [51, 'go_gentle'], [50.9, 'skip'], [48, 'skip']])('calls HRV of %d against 60 ms %s', (hrvMs, expected) => {
    expect(getReadinessAfter(USUAL_WEEK, { hrvMs }).call).toBe(expected)
  })

  it.each([[40, 'go_hot'], [62, 'go_hot'], [62.1, 'skip']])('calls a resting heart rate of %d against 55 bpm %s', (rhrBpm, expected) => {
    expect(getReadinessAfter(USUAL_WEEK, { rhrBpm }).call).toBe(expected)
  })

  it.each([
    [70, 'go_hot', NIGHT_SCORING_70],
    [69, 'go_gentle', NIGHT_SCORING_69],
    [50, 'go_gentle', NIGHT_SCORING_50],
    [49, 'skip', NIGHT_SCORING_49],
  ])('calls a sleep score of %i %s', (score, call, night) => {
    expect(getReadinessAfter(USUAL_WEEK, { night })).toMatchObject({ call, inputs: { sleep: { value: score } } })
  })

  it.each([0.95, 0.85])('calls exactly %d of any HRV baseline Go gentle', (factor) => {
    fc.assert(fc.property(fc.integer({ min: 100, max: 2000 }), (tenths) => {
      expect(getReadinessAfter(repeatMorning(7, { hrvMs: tenths / 10 }), { hrvMs: factor * tenths / 10 }).call).toBe('go_gentle')
    }), { seed: 1 })
  })

  it('calls exactly 7 bpm above any baseline Go hot', () => {
    fc.assert(fc.property(fc.integer({ min: 400, max: 900 }), (tenths) => {
      expect(getReadinessAfter(repeatMorning(7, { rhrBpm: tenths / 10 }), { rhrBpm: (tenths + 70) / 10 }).call).toBe('go_hot')
    }), { seed: 1 })
  })

  it('lets Skip override Go gentle', () => {
    expect(getReadinessAfter(USUAL_WEEK, { hrvMs: 55, rhrBpm: 65 })).toMatchObject({ call: 'skip', decidingFactors: ['rhr'] })
  })
})

describe('baseline', () => {
  it('is the mean of the 7 days before today', () => {
    const priorDays = [200, 50, 50, 50, 60, 70, 70, 70].map(hrvMs => createMorning({ hrvMs }))
    expect(getReadinessAfter(priorDays, { hrvMs: 66 }).inputs.hrv).toEqual({ value: 66, baseline: 60, baselineDayCount: 7, delta: 10 })
  })

  it('exists with three days', () => {
    expect(getReadinessAfter(repeatMorning(3), { hrvMs: 40 }).call).toBe('skip')
  })

  it('reports its count, and decides nothing, with two days', () => {
    expect(getReadinessAfter(repeatMorning(2), { hrvMs: 40 })).toMatchObject({ call: 'go_hot', inputs: { hrv: { baselineDayCount: 2, delta: null } } })
  })

  it('does not compare a watch night with seven ring nights', () => {
    const ringWeek = USUAL_WEEK.map(day => ({ ...day, ...RING, origin: 'ring' }))
    expect(getReadinessAfter(ringWeek, { hrvMs: 45 })).toMatchObject({ call: 'go_hot', inputs: { hrv: { baselineDayCount: 0 } } })
  })

  it('uses the values of the same series on dates that the ring won', () => {
    const days = createDaysEndingOn(TODAY, repeatMorning(8, { hrvMs: 45 }))
    for (let daysBack = 1; daysBack <= 7; daysBack++)
      days[addDays(TODAY, -daysBack)].push(createSourceDay({ ...RING, origin: 'ring', rmssdMs: 60 }))
    expect(getReadiness(days, createLogbook(), TODAY).inputs.hrv).toMatchObject({ baseline: 45, delta: 0 })
  })

  it('does not compare RMSSD with SDNN from the same source', () => {
    const days = createDaysEndingOn(TODAY, [...USUAL_WEEK, createSourceDay({ rmssdMs: 40 })])
    expect(getReadiness(days, createLogbook(), TODAY).inputs.hrv.baseline).toBeNull()
  })

  it('compares the sleep score with the mean of the prior scores', () => {
    expect(getReadinessAfter(repeatMorning(7, { night: { awakenings: 7 } }), {}).inputs.sleep).toMatchObject({ value: 100, baseline: 94, delta: 6 })
  })
})

describe('missing inputs', () => {
  it('decides from resting heart rate when there is no HRV or sleep', () => {
    expect(getReadinessAfter(USUAL_WEEK, { hrvMs: null, night: null, rhrBpm: 63 })).toMatchObject({ call: 'skip', inputs: { hrv: null, sleep: null } })
  })

  it('decides from the sleep score on the first morning', () => {
    expect(getReadinessAfter([], { night: { awakenings: 12, deepMinutes: 0, remMinutes: 0 } })).toMatchObject({ call: 'go_gentle', decidingFactors: ['sleep'] })
  })

  it('gives no call without a value dated today', () => {
    const days = createDaysEndingOn(addDays(TODAY, -1), USUAL_WEEK)
    expect(getReadiness(days, createBankedLogbook(80), TODAY)).toMatchObject({ call: null, hasMorningData: false })
  })

  it('gives no call with values but no usable input', () => {
    expect(getReadinessAfter([], { night: null }, createBankedLogbook(80))).toMatchObject({ call: null, hasMorningData: true })
  })
})

describe('banked minutes', () => {
  it('cover today and the 6 days before', () => {
    const sessions = [['07T23:50', 1], ['08T00:10', 2], ['14T06:00', 4]].map(([time, hotMinutes]) => createSession(`2027-01-${time}`, { hotMinutes }))
    expect(getReadinessAfter(USUAL_WEEK, {}, createLogbook({ sessions })).bankedMinutes7d).toBe(6)
  })

  describe.each([
    [80, { protocolKey: 'laukkanen' }],
    [57, { protocolKey: 'soberg' }],
    [90, { protocolKey: 'totonou', weeklySessionTarget: 3 }],
    [20, { protocolKey: 'ramp', startDate: '2027-01-11' }],
    [45, { protocolKey: 'ramp', startDate: '2027-01-04' }],
    [80, { protocolKey: 'ramp', startDate: '2026-12-28' }],
  ])('with a target of %i for %j', (targetMinutes, enrollmentFields) => {
    it('give Go gentle at the target', () => {
      expect(getReadinessAfter(USUAL_WEEK, {}, createBankedLogbook(targetMinutes, enrollmentFields)).call).toBe('go_gentle')
    })

    it('leave Go hot one minute under it', () => {
      expect(getReadinessAfter(USUAL_WEEK, {}, createBankedLogbook(targetMinutes - 1, enrollmentFields)).call).toBe('go_hot')
    })
  })

  it('have no target without an enrollment', () => {
    expect(getReadinessAfter(USUAL_WEEK, {}, { ...createBankedLogbook(90), enrollments: [] })).toMatchObject({ call: 'go_hot', targetMinutes: null })
  })
})

describe('sentence', () => {
  it.each([
    [{ hrvMs: 63 }, 'Your HRV is above your usual week and you slept well.'],
    [{ hrvMs: 58, night: NIGHT_SCORING_70 }, 'Your HRV is close to your usual week and your sleep score is 70.'],
    [{ hrvMs: null }, 'Your resting heart rate is not raised and you slept well.'],
    [{ hrvMs: null, rhrBpm: 57, night: null }, 'Your resting heart rate is within 7 bpm of your usual week.'],
    [{ hrvMs: null, rhrBpm: 62, night: null }, 'Your resting heart rate is within 7 bpm of your usual week.'],
    [{ hrvMs: null, rhrBpm: null }, 'You slept well.'],
    [{ hrvMs: 54 }, 'Your HRV is 10% below your usual week.'],
    [{ night: NIGHT_SCORING_69 }, 'Your sleep score is low at 69.'],
    [{ hrvMs: 54, rhrBpm: 64 }, 'Your resting heart rate is 9 bpm above your usual week.'],
    [{ hrvMs: 48, night: NIGHT_SCORING_49 }, 'Your HRV is 20% below your usual week and your sleep score is low at 49.'],
    [{ night: { sleepMinutes: 359 } }, 'Your HRV is close to your usual week and your sleep score is 95, but last night was short.'],
    [{ night: { sleepMinutes: 360 } }, 'Your HRV is close to your usual week and you slept well.'],
    [{ hrvMs: 48, night: { sleepMinutes: 300 } }, 'Your HRV is 20% below your usual week and last night was short.'],
  ])('describes %j', (morningFields, expected) => {
    expect(describeCall(getReadinessAfter(USUAL_WEEK, morningFields))).toBe(expected)
  })

  it('names banked minutes', () => {
    expect(describeCall(getReadinessAfter(USUAL_WEEK, {}, createBankedLogbook(85)))).toBe('You have already banked 85 hot minutes in the last 7 days.')
  })

  it('is absent without a call', () => {
    expect(describeCall(getReadiness({}, createLogbook(), TODAY))).toBeNull()
  })
})

describe('any history', () => {
  const options = { seed: 1, numRuns: 300 }
  const morningFields = fc.record({
    hrvMs: fc.option(fc.double({ min: 1, max: 500, noNaN: true }), { freq: 3 }),
    rhrBpm: fc.option(fc.double({ min: 25, max: 150, noNaN: true }), { freq: 3 }),
    night: fc.option(fc.record({ sleepMinutes: fc.integer({ min: 1, max: 900 }), awakeMinutes: fc.nat(400), awakenings: fc.nat(30), onsetClockMinute: fc.nat(1439) }), { freq: 3 }),
  })
  const priorDays = fc.array(morningFields.map(createMorning), { maxLength: 10 })

  it('yields only finite numbers', () => {
    fc.assert(fc.property(priorDays, morningFields, (days, fields) => {
      const { inputs } = getReadinessAfter(days, fields)
      const values = Object.values(inputs).flatMap(input => Object.values(input ?? {})).filter(value => value !== null)
      expect(values.every(Number.isFinite)).toBe(true)
    }), options)
  })

  it('has one well-formed sentence for every call', () => {
    fc.assert(fc.property(priorDays, morningFields, (days, fields) => {
      const readiness = getReadinessAfter(days, fields)
      fc.pre(readiness.call !== null)
      expect(describeCall(readiness)).toMatch(/^You(?!.*(?:NaN|null|undefined|\. )).+\.$/)
    }), options)
  })

  it('is read on at most 22 dates', () => {
    const readDates = new Set()
    const days = new Proxy(createDaysEndingOn(TODAY, [...repeatMorning(100, { night: null }), ...repeatMorning(8)]), {
      get: (target, date) => readDates.add(date) && target[date],
      ownKeys: () => { throw new Error('getReadiness enumerated days') },
    })
    getReadiness(days, createLogbook(), TODAY)
    expect(readDates.size).toBe(22)
  })
})
