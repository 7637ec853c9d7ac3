import type { WeekFixture } from '../factories/report-input'
import fc from 'fast-check'
import { isBetter } from '@/domain/comparison/metric-comparison'
import { findWeekReport, getReportSoFar, listReports } from '@/domain/comparison/report'
import { createAlternatingWeeks, createOffWeek, createReportInput, createTargetWeek, FIRST_MONDAY, getDate } from '../factories/report-input'
import { STRAP, WATCH } from '../factories/samples'

function getHeadline(weeks: WeekFixture[]) {
  return getReportSoFar(createReportInput(weeks)).headline
}

describe('headline', () => {
  // The weekly t-test gives t = 3.06 on 4 degrees of freedom, p = 0.038.
  const marginalWeeks = createAlternatingWeeks('hrv', [53, 55, 57], [48, 50, 52])

  it('states a difference that holds week by week', () => {
    expect(getHeadline(createAlternatingWeeks('hrv', [60, 61, 62], [50, 51, 52]))).toEqual({ kind: 'difference', findings: [{ metric: 'hrv', isHigher: true }] })
  })

  it('states a worse result like a better one', () => {
    expect(getHeadline(createAlternatingWeeks('sleep', [400, 401, 402], [450, 451, 452]))).toEqual({ kind: 'difference', findings: [{ metric: 'sleep', isHigher: false }] })
  })

  it('states a marginal difference when it is the only metric compared', () => {
    expect(getHeadline(marginalWeeks).kind).toBe('difference')
  })

  it('calls a marginal difference an early sign when three metrics are compared', () => {
    expect(getHeadline(marginalWeeks.map(week => ({ ...week, rhr: 55, sleep: 420 })))).toEqual({ kind: 'early_sign', metrics: ['hrv'] })
  })

  it('calls a difference an early sign when it holds only under equal variances', () => {
    const steadyTargetWeeks = [59, 60, 61, 59, 60, 61].map(hrv => createTargetWeek({ hrv }))
    expect(getHeadline([...createAlternatingWeeks('hrv', [59, 60, 61], [50, 55, 60]), ...steadyTargetWeeks]).kind).toBe('early_sign')
  })

  it('states no difference that does not hold week by week', () => {
    expect(getHeadline(createAlternatingWeeks('hrv', [50, 80, 50], [50, 51, 49]))).toEqual({ kind: 'does_not_hold', metrics: ['hrv'] })
  })

  it('states no difference that could be a change over time', () => {
    const weeks = [...[50, 51, 52].map(hrv => createOffWeek({ hrv })), ...[60, 61, 62].map(hrv => createTargetWeek({ hrv }))]
    expect(getHeadline(weeks)).toEqual({ kind: 'change_over_time', metrics: ['hrv'] })
  })

  it('finds no difference in a constant series', () => {
    expect(getHeadline(createAlternatingWeeks('rhr', [55, 55, 55], [55, 55, 55]))).toEqual({ kind: 'no_difference' })
  })

  it.each([
    ['no_health_data', [createTargetWeek(), createOffWeek()]],
    ['never_missed', [createTargetWeek({ hrv: 50 }), createTargetWeek({ hrv: 50 })]],
    ['no_off_week', [createTargetWeek({ hrv: 50 }), { sessionDays: [], hrv: 50 }]],
    ['no_target_week', [createOffWeek({ hrv: 50 })]],
    ['too_few_days', createAlternatingWeeks('hrv', [60], [50])],
  ])('names the shortage %s', (shortage, weeks) => {
    expect(getHeadline(weeks)).toEqual({ kind: 'needs_data', shortage })
  })

  it('names the shortage no_finished_week in the first week', () => {
    const input = createReportInput([createTargetWeek({ hrv: 50 })])
    expect(getReportSoFar({ ...input, today: getDate(0, 3) }).headline).toEqual({ kind: 'needs_data', shortage: 'no_finished_week' })
  })
})

describe('isBetter', () => {
  it.each([['hrv', true], ['sleep', true], ['rhr', false]] as const)('for a higher %s is %s', (metric, expected) => {
    expect(isBetter(metric, true)).toBe(expected)
  })
})

describe('report of a week', () => {
  const input = createReportInput(createAlternatingWeeks('hrv', [60, 70], [50, 40]))

  it('covers every week from the first through that one', () => {
    expect(findWeekReport(input, getDate(2))).toMatchObject({ span: { from: FIRST_MONDAY, to: getDate(2, 6) }, metrics: [{ targetMean: 65, offMean: 50 }, {}, {}] })
  })

  it.each([['the current week', getDate(4)], ['a week before the first', getDate(-1)], ['a Tuesday', getDate(0, 1)], ['other text', 'latest']])('is null for %s', (_name, weekStart) => {
    expect(findWeekReport(input, weekStart)).toBeNull()
  })
})

describe('report list', () => {
  const dayValues = fc.array(fc.option(fc.integer({ min: 40, max: 43 })), { minLength: 7, maxLength: 7 })
  const anyWeeks = fc.array(fc.record({
    sessionDays: fc.constantFrom([], [6], [0], [2, 4], [0, 1, 2, 3], [0, 2, 4, 6]),
    hrv: dayValues,
    rhr: fc.constantFrom(55, 56),
    sleep: dayValues,
    source: fc.constantFrom(WATCH, WATCH, STRAP),
  }), { maxLength: 24, size: 'max' })

  it('has a "So far" report before any week has finished', () => {
    expect(listReports(createReportInput([]))).toMatchObject({ soFar: { weekStart: FIRST_MONDAY, span: null }, weeks: [] })
  })

  it('has a "So far" report when travel west puts today before the first week', () => {
    expect(listReports({ ...createReportInput([]), today: getDate(-1, 6) }).soFar.weekCounts.finished).toBe(0)
  })

  it('lists finished weeks newest first with their status', () => {
    const { weeks } = listReports(createReportInput([createTargetWeek(), createOffWeek(), { sessionDays: [] }]))
    expect(weeks.map(({ weekStart, status }) => [weekStart, status])).toEqual([[getDate(2), 'no_sessions'], [getDate(1), 'off_target'], [getDate(0), 'on_target']])
  })

  it('gives each week the labels of its own report', () => {
    fc.assert(fc.property(anyWeeks, (weeks) => {
      const input = createReportInput(weeks)
      for (const { weekStart, labels } of listReports(input).weeks)
        expect(Object.values(labels)).toEqual(findWeekReport(input, weekStart)!.metrics.map(({ label }) => label))
    }), { seed: 1, numRuns: 40 })
  })

  it('holds only finite numbers', () => {
    fc.assert(fc.property(anyWeeks, (weeks) => {
      const text = JSON.stringify(listReports(createReportInput(weeks)), (_key, value) => typeof value === 'number' ? String(value) : value)
      expect(text).not.toMatch(/NaN|Infinity/)
    }), { seed: 2, numRuns: 100 })
  })
})
