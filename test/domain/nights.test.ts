import { aggregateSamples } from '@/domain/health/aggregate-samples'
import { getWinningNight } from '@/domain/health/series'
import { createSleepSample, createStageSamples, STRAP } from '../factories/samples'

const DATE = '2027-01-11'

function getNight(samples, date = DATE) {
  return getWinningNight(aggregateSamples({ samples, sessions: [], origin: 'health' }), date)
}

function createAsleep(start, end, source?) {
  return createSleepSample('asleep', `2027-01-${start}`, `2027-01-${end}`, source)
}

describe('periods', () => {
  it('joins two stretches 40 minutes apart into one night with one awakening', () => {
    expect(getNight([createAsleep('10T23:00', '11T02:30'), createAsleep('11T03:10', '11T07:00')]))
      .toMatchObject({ sleepMinutes: 440, awakeMinutes: 40, awakenings: 1 })
  })

  it('joins across a gap of exactly 90 minutes', () => {
    expect(getNight([createAsleep('10T23:00', '11T01:00'), createAsleep('11T02:30', '11T07:00')]).sleepMinutes).toBe(390)
  })

  it('takes the longer period when the gap is 91 minutes', () => {
    expect(getNight([createAsleep('10T23:00', '11T01:00'), createAsleep('11T02:31', '11T07:00')]).sleepMinutes).toBe(269)
  })

  it('joins across a long gap that the source recorded as awake', () => {
    expect(getNight(createStageSamples('2027-01-10T23:00', [['light', 120], ['awake', 120], ['light', 240]])))
      .toMatchObject({ sleepMinutes: 360, awakeMinutes: 120 })
  })

  it('does not add an afternoon nap to the night', () => {
    expect(getNight([createAsleep('11T01:00', '11T06:02'), createAsleep('11T15:00', '11T15:30')]).sleepMinutes).toBe(302)
  })

  it('gives no night for only an afternoon nap', () => {
    expect(getNight([createAsleep('11T15:00', '11T17:59')])).toBeNull()
  })

  it('counts three hours of daytime sleep as the night', () => {
    expect(getNight([createAsleep('11T09:00', '11T12:00')]).sleepMinutes).toBe(180)
  })

  it('counts a short period that overlaps 00:00 to 06:00', () => {
    expect(getNight([createAsleep('11T05:59', '11T07:00')]).sleepMinutes).toBe(61)
  })

  it.each([['11T06:00', '11T07:00'], ['10T22:00', '11T00:00']])('ignores a short period from %s to %s', (start, end) => {
    expect(getNight([createAsleep(start, end)])).toBeNull()
  })

  it.each(['in_bed', 'awake'] as const)('gives no night for only %s', (stage) => {
    expect(getNight([createSleepSample(stage, '2027-01-10T23:00', '2027-01-11T07:00')])).toBeNull()
  })

  it('ignores a recording of 24 hours', () => {
    expect(getNight([createAsleep('10T07:00', '11T07:00')])).toBeNull()
  })

  it('ignores a sample that ends before it starts', () => {
    expect(getNight([createAsleep('11T07:00', '11T01:00')])).toBeNull()
  })

  it('ignores sleep that rounds to 0 minutes', () => {
    expect(getNight([createAsleep('11T03:00:00', '11T03:00:20')])).toBeNull()
  })
})

describe('overlap within a source', () => {
  it('lets stages override asleep', () => {
    const stages = createStageSamples('2027-01-10T23:00', [['light', 200], ['awake', 11], ['deep', 89], ['rem', 120]])
    expect(getNight([createAsleep('10T23:00', '11T06:00'), ...stages]))
      .toMatchObject({ sleepMinutes: 409, awakeMinutes: 11, deepMinutes: 89, remMinutes: 120 })
  })

  it('counts overlapping time once', () => {
    expect(getNight([createAsleep('11T00:00', '11T04:00'), createAsleep('11T02:00', '11T06:00')]).sleepMinutes).toBe(360)
  })

  it('counts time that is both awake and deep as awake', () => {
    const samples = [createSleepSample('deep', '2027-01-11T00:00', '2027-01-11T06:00'), createSleepSample('awake', '2027-01-11T02:00', '2027-01-11T02:30')]
    expect(getNight(samples)).toMatchObject({ sleepMinutes: 330, deepMinutes: 330 })
  })
})

describe('overlap across sources', () => {
  it('counts a night that two apps recorded once', () => {
    expect(getNight([createAsleep('11T00:00', '11T06:00'), createAsleep('11T00:00', '11T06:00', STRAP)]).sleepMinutes).toBe(360)
  })

  it('prefers a night with stages at exactly 80% of the longest', () => {
    expect(getNight([createAsleep('11T00:00', '11T07:30', STRAP), ...createStageSamples('2027-01-11T00:00', [['light', 360]])]).sleepMinutes).toBe(360)
  })

  it('prefers the longest night when the one with stages is under 80% of it', () => {
    expect(getNight([createAsleep('11T00:00', '11T07:30', STRAP), ...createStageSamples('2027-01-11T00:00', [['light', 359]])]).sleepMinutes).toBe(450)
  })

  it('prefers the longer of two nights with stages', () => {
    const samples = [...createStageSamples('2027-01-11T00:00', [['light', 400]], STRAP), ...createStageSamples('2027-01-11T00:00', [['light', 420]])]
    expect(getNight(samples).sleepMinutes).toBe(420)
  })
})

describe('awake time', () => {
  it('gives an efficiency of 93.75% for 450 asleep and 30 awake without in_bed', () => {
    const { sleepMinutes, awakeMinutes } = getNight(createStageSamples('2027-01-10T23:00', [['light', 200], ['awake', 30], ['rem', 250]]))
    expect(sleepMinutes / (sleepMinutes + awakeMinutes)).toBe(0.9375)
  })

  it('leaves out time before the first and after the last sleep', () => {
    const samples = [
      createSleepSample('in_bed', '2027-01-10T22:00', '2027-01-11T08:00'),
      ...createStageSamples('2027-01-10T22:30', [['awake', 30], ['light', 420], ['awake', 20]]),
    ]
    expect(getNight(samples)).toMatchObject({ awakeMinutes: 0, awakenings: 0, onsetMs: Date.parse('2027-01-10T23:00'), onsetClockMinute: 23 * 60 })
  })

  it.each([[89, 0], [90, 1]])('counts an awake run of %i seconds as %i awakenings', (seconds, expectedCount) => {
    expect(getNight(createStageSamples('2027-01-10T23:00', [['light', 200], ['awake', seconds / 60], ['light', 200]])).awakenings).toBe(expectedCount)
  })

  it('counts consecutive awake samples as one awakening', () => {
    expect(getNight(createStageSamples('2027-01-10T23:00', [['light', 200], ['awake', 1], ['awake', 1], ['light', 200]])).awakenings).toBe(1)
  })
})

describe('stages', () => {
  it('has null stage minutes when only asleep and awake were recorded', () => {
    expect(getNight(createStageSamples('2027-01-10T23:00', [['asleep', 200], ['awake', 5], ['asleep', 200]]))).toMatchObject({ deepMinutes: null, remMinutes: null })
  })

  it('has 0 stage minutes when only light sleep was recorded', () => {
    expect(getNight(createStageSamples('2027-01-10T23:00', [['light', 400]]))).toMatchObject({ deepMinutes: 0, remMinutes: 0 })
  })
})

describe('clocks', () => {
  it('measures 23:00 to 07:00 as 420 minutes when clocks go forward', () => {
    expect(getNight([createSleepSample('asleep', '2027-03-13T23:00:00-05:00', '2027-03-14T07:00:00-04:00')], '2027-03-14'))
      .toMatchObject({ sleepMinutes: 420, onsetClockMinute: 23 * 60 })
  })

  it('dates a night that ends at 07:00 on 11 January at UTC+10 as 11 January', () => {
    expect(getNight([createSleepSample('asleep', '2027-01-10T23:00:00+10:00', '2027-01-11T07:00:00+10:00')]).sleepMinutes).toBe(480)
  })

  it.each([['2027-03-13', '2027-03-14'], ['2027-10-02', '2027-10-03']])('keeps the device wall clock of the night after %s', (evening, morning) => {
    expect(getNight([createSleepSample('asleep', `${evening}T23:00`, `${morning}T07:00`)], morning).onsetClockMinute).toBe(23 * 60)
  })
})
