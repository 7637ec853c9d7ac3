import type { WeekFixture } from '../factories/report-input'
import { findWeekReport, getReportSoFar } from '@/domain/comparison/report'
import { createSession } from '../factories/records'
import { addWeekValues, createAlternatingWeeks, createOffWeek, createReportInput, createTargetWeek, FIRST_MONDAY, getDate } from '../factories/report-input'
import { RING, STRAP } from '../factories/samples'

function compareHrv(weeks: WeekFixture[]) {
  return getReportSoFar(createReportInput(weeks)).metrics[0]!
}

describe('compared days', () => {
  it('run from the day after the first session through Sunday', () => {
    const week = createOffWeek({ sessionDays: [2], hrv: [10, 10, 10, 40, 50, 60, 70] })
    expect(compareHrv([week])).toMatchObject({ offN: 4, offMean: 55 })
  })

  it('count once however many sessions precede them', () => {
    expect(compareHrv([createTargetWeek({ hrv: 50 })]).targetN).toBe(6)
  })

  it('leave out a day without a value', () => {
    expect(compareHrv([createTargetWeek({ hrv: [50, 40, null, null, null, null, 60] })])).toMatchObject({ targetN: 2, targetMean: 50 })
  })

  it('leave out a week with no session, and report it', () => {
    const report = getReportSoFar(createReportInput([{ sessionDays: [], hrv: 50 }]))
    expect(report.metrics[0]).toMatchObject({ offN: 0, offMean: null })
    expect(report.weekCounts).toMatchObject({ withoutSessions: 1, sundayOnly: 0 })
  })

  it('leave out a week with only a Sunday session, and report it', () => {
    const report = getReportSoFar(createReportInput([{ sessionDays: [6], hrv: 50 }]))
    expect(report.metrics[0]!.offN).toBe(0)
    expect(report.weekCounts).toMatchObject({ offTarget: 1, sundayOnly: 1 })
  })

  it('leave out the current week, also on its Sunday', () => {
    const input = createReportInput([createTargetWeek({ hrv: 50 })])
    expect(getReportSoFar({ ...input, today: getDate(0, 6) }).metrics[0]!.targetN).toBe(0)
  })

  it('leave out weeks before the first enrollment', () => {
    const input = createReportInput([createTargetWeek({ hrv: 50 })])
    input.logbook.sessions = [createSession(`${getDate(-1)}T18:00`), ...input.logbook.sessions]
    addWeekValues(input.days, -1, { hrv: 90 })
    expect(getReportSoFar(input).metrics[0]).toMatchObject({ targetN: 6, offN: 0 })
  })

  it('follow the local date of a session logged in another time zone', () => {
    const input = createReportInput([{ sessionDays: [], hrv: 50 }])
    input.logbook.sessions = [createSession(`${FIRST_MONDAY}T15:00Z`, { utcOffsetMinutes: 600 })]
    expect(getReportSoFar(input).metrics[0]!.offN).toBe(5)
  })

  it('start from the earliest local date after a flight east across the date line', () => {
    const input = createReportInput([{ sessionDays: [], hrv: 50 }])
    input.logbook.sessions = [
      createSession(`${FIRST_MONDAY}T13:00Z`, { utcOffsetMinutes: 720 }),
      createSession(`${FIRST_MONDAY}T23:00Z`, { utcOffsetMinutes: -600 }),
    ]
    expect(getReportSoFar(input).metrics[0]!.offN).toBe(6)
  })
})

describe('confidence label', () => {
  const twoDays = (value: number) => [null, value, value]

  it('is needs_data for one target week and one off week, with means and no trend', () => {
    expect(compareHrv(createAlternatingWeeks('hrv', [60], [50]))).toMatchObject({ label: 'needs_data', targetMean: 60, offMean: 50, effect: 10, weekCheck: null, trend: null })
  })

  it('is needs_data with 13 off days', () => {
    expect(compareHrv(createAlternatingWeeks('hrv', [60, 60, 60], [50, 50, [null, 50]]))).toMatchObject({ offN: 13, label: 'needs_data' })
  })

  it('is needs_data with 13 target days', () => {
    expect(compareHrv(createAlternatingWeeks('hrv', [60, 60, [null, 60]], [50, 50, 50]))).toMatchObject({ targetN: 13, label: 'needs_data' })
  })

  it('is given from 14 days on each side', () => {
    expect(compareHrv(createAlternatingWeeks('hrv', [60, 60, twoDays(60)], [50, 50, twoDays(50)]))).toMatchObject({ targetN: 14, offN: 14, label: 'probable' })
  })

  // Each side has 18 values at ±3, so 1.96 standard errors are 1.96 × √(324 / 34 × 2 / 18) = 2.0168.
  it.each([[2.01, 'below_threshold'], [2.02, 'probable'], [-2.02, 'probable']])('for an effect of %f is %s', (effect, label) => {
    const createWeeks = (mean: number) => [0, 1, 2].map(() => [null, mean - 3, mean + 3, mean - 3, mean + 3, mean - 3, mean + 3])
    expect(compareHrv(createAlternatingWeeks('hrv', createWeeks(50 + effect), createWeeks(50))).label).toBe(label)
  })

  it('is below_threshold for a constant series', () => {
    expect(compareHrv(createAlternatingWeeks('hrv', [50.1, 50.1, 50.1], [50.1, 50.1, 50.1]))).toMatchObject({ label: 'below_threshold', effect: 0, weekCheck: null })
  })
})

describe('week check', () => {
  const targetWeeks = [60, 61, 62].map(hrv => createTargetWeek({ hrv }))
  const offWeeks = [50, 51, 52].map(hrv => createOffWeek({ hrv }))

  it('holds when the weekly means differ', () => {
    expect(compareHrv(createAlternatingWeeks('hrv', [60, 61, 62], [50, 51, 52])).weekCheck).toBe('holds')
  })

  it('does not hold when one week carries the difference', () => {
    expect(compareHrv(createAlternatingWeeks('hrv', [50, 80, 50], [50, 51, 49]))).toMatchObject({ label: 'probable', weekCheck: 'does_not_hold' })
  })

  it('does not hold when the weekly means differ in the other direction', () => {
    const fullWeeks = createAlternatingWeeks('hrv', [100, 100, 100], [[null, 50], [null, 50], [null, 50]])
    const sparseTargetWeeks = Array.from({ length: 30 }, () => createTargetWeek({ hrv: [null, 40] }))
    const moreOffWeeks = Array.from({ length: 60 }, () => createOffWeek({ hrv: 52 }))
    const comparison = compareHrv([...fullWeeks, ...sparseTargetWeeks, ...moreOffWeeks])
    expect(comparison.effect).toBeGreaterThan(0)
    expect(comparison).toMatchObject({ label: 'probable', weekCheck: 'does_not_hold' })
  })

  it('is not_interleaved when all target weeks come first', () => {
    expect(compareHrv([...targetWeeks, ...offWeeks]).weekCheck).toBe('not_interleaved')
  })

  it('is not_interleaved when all off weeks come first', () => {
    expect(compareHrv([...offWeeks, ...targetWeeks]).weekCheck).toBe('not_interleaved')
  })

  it('ignores a week without values when it checks the order', () => {
    expect(compareHrv([...offWeeks, ...targetWeeks, createOffWeek()]).weekCheck).toBe('not_interleaved')
  })
})

describe('series choice', () => {
  const ring = { ...RING, origin: 'ring' } as const

  it('takes the series with the most values in the last 28 days', () => {
    const watchWeeks = Array.from({ length: 8 }, () => createTargetWeek({ hrv: 40 }))
    const strapWeeks = Array.from({ length: 3 }, () => createTargetWeek({ hrv: 70, source: STRAP }))
    expect(compareHrv([...watchWeeks, ...strapWeeks])).toMatchObject({ source: { names: ['Strap'], method: 'rmssd' }, targetN: 18, targetMean: 70 })
  })

  it('keeps the two methods of one source apart', () => {
    const sdnnWeek = createTargetWeek({ source: { sdnnMs: 30 } })
    expect(compareHrv([createTargetWeek({ hrv: 70 }), sdnnWeek, sdnnWeek])).toMatchObject({ source: { method: 'sdnn' }, targetMean: 30 })
  })

  it('breaks a tie for the ring on HRV and for the health store on resting heart rate', () => {
    const input = createReportInput([createTargetWeek({ hrv: 40, rhr: 55 })])
    addWeekValues(input.days, 0, { hrv: 70, rhr: 48, source: ring })
    expect(getReportSoFar(input).metrics.map(({ targetMean }) => targetMean)).toEqual([70, 55, null])
  })

  it('takes the longest history when the last 28 days have no value', () => {
    const emptyWeeks = Array.from({ length: 5 }, () => createTargetWeek())
    const weeks = [createTargetWeek({ hrv: 40 }), createTargetWeek({ hrv: 40 }), createTargetWeek({ hrv: 70, source: ring }), ...emptyWeeks]
    expect(compareHrv(weeks).targetMean).toBe(40)
  })

  it('is made by each report for its own last 28 days', () => {
    const input = createReportInput([createTargetWeek({ hrv: 40 }), ...[0, 1].map(() => createTargetWeek({ hrv: 70, source: STRAP }))])
    expect(findWeekReport(input, FIRST_MONDAY)!.metrics[0]!.source!.names).toEqual(['Watch'])
  })

  it('compares each date’s winning night, in minutes asleep, across sources', () => {
    const input = createReportInput([createTargetWeek({ sleep: 400 }), createTargetWeek({ sleep: 400 })])
    addWeekValues(input.days, 1, { sleep: 440, source: ring })
    expect(getReportSoFar(input).metrics[2]).toMatchObject({ targetN: 12, targetMean: 420, source: { names: ['Watch', 'Ring'] } })
  })

  it('gives no source and no peers for a metric that no wearable writes', () => {
    expect(compareHrv([createTargetWeek({ sleep: 400 })])).toMatchObject({ source: null, peer: null, label: 'needs_data', targetMean: null, effect: null })
  })
})

describe('trend', () => {
  const earlierWeeks = createAlternatingWeeks('hrv', [60, 61, 62, 63], [50, 51, 52, 53])

  it('has the last 8 finished weeks, marked target or off', () => {
    const { trend } = compareHrv([...earlierWeeks, createTargetWeek({ hrv: 64 })])
    expect(trend!.map(({ mean, onTarget }) => [mean, onTarget])).toEqual([[50, false], [61, true], [51, false], [62, true], [52, false], [63, true], [53, false], [64, true]])
  })

  it('has a gap for a week without a value', () => {
    expect(compareHrv([...earlierWeeks, createTargetWeek()]).trend!.at(-1)).toMatchObject({ weekStart: getDate(8), mean: null })
  })

  it('averages the compared days only', () => {
    expect(compareHrv([...earlierWeeks, createOffWeek({ sessionDays: [4], hrv: [9, 9, 9, 9, 9, 50, 60] })]).trend!.at(-1)!.mean).toBe(55)
  })
})
