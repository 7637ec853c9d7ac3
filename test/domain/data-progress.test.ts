import type { WeekFixture } from '../factories/report-input'
import { describeDataProgress } from '@/domain/billing/data-progress'
import { getReportSoFar } from '@/domain/comparison/report'
import { createAlternatingWeeks, createOffWeek, createReportInput, createTargetWeek } from '../factories/report-input'

function describeWeeks(weeks: WeekFixture[]) {
  return describeDataProgress(getReportSoFar(createReportInput(weeks)))
}

describe('describeDataProgress', () => {
  it('names the metrics that have enough days', () => {
    expect(describeWeeks(createAlternatingWeeks('hrv', [60, 61, 62], [50, 51, 52])).detail).toBe('After 6 weeks, you have enough days to compare HRV.')
  })

  it('reads the same whatever the report finds', () => {
    const withDifference = describeWeeks(createAlternatingWeeks('hrv', [60, 61, 62], [50, 51, 52]))
    const withoutDifference = describeWeeks(createAlternatingWeeks('hrv', [50, 51, 52], [50, 51, 52]))

    expect(withDifference).toEqual(withoutDifference)
  })

  it('counts the days of the metric that is closest to a comparison', () => {
    const weeks = [createTargetWeek({ hrv: 60, sleep: 450 }), createOffWeek({ sleep: 440 })]

    expect(describeWeeks(weeks).dayCounts).toEqual({ targetN: 6, offN: 6 })
  })

  it('names a metric that the wearable does not write', () => {
    expect(describeWeeks([createTargetWeek({ rhr: 52, sleep: 450 })]).missingMetricsNote).toMatch(/^Results can’t include HRV until/)
  })

  it('has no day counts without health data', () => {
    expect(describeWeeks([createTargetWeek()])).toMatchObject({ title: 'No health data yet.', dayCounts: null, missingMetricsNote: null })
  })
})
