import type { Headline } from '@/domain/comparison/headline'
import { describeHeadline } from '@/domain/comparison/headline-text'
import { getReportSoFar } from '@/domain/comparison/report'
import { createAlternatingWeeks, createReportInput } from '../factories/report-input'

function describeKind(headline: Headline) {
  return describeHeadline({ headline, metrics: [] })
}

describe('headline text', () => {
  it('states one finding', () => {
    expect(describeKind({ kind: 'difference', findings: [{ metric: 'hrv', isHigher: true }] }).title).toBe('Your HRV runs higher in weeks you hit your target.')
  })

  it('states better and worse findings together', () => {
    const findings = [{ metric: 'hrv', isHigher: true }, { metric: 'rhr', isHigher: false }, { metric: 'sleep', isHigher: false }] as const
    expect(describeKind({ kind: 'difference', findings: [...findings] })).toEqual({
      title: 'Your HRV runs higher, your resting heart rate runs lower and you sleep less in weeks you hit your target.',
      detail: 'That’s a better result for HRV and resting heart rate, and a worse result for sleep. It’s a pattern in your own data, not proof that sauna is the cause.',
    })
  })

  it.each(['early_sign', 'change_over_time', 'does_not_hold'] as const)('gives no direction for %s', (kind) => {
    expect(Object.values(describeKind({ kind, metrics: ['hrv'] })).join(' ')).not.toMatch(/higher|lower|better|worse/)
  })

  it('names only the compared metrics when it finds no difference', () => {
    const report = getReportSoFar(createReportInput(createAlternatingWeeks('rhr', [55, 55, 55], [55, 55, 55])))
    expect(describeHeadline(report).detail).toMatch(/^Any gap in resting heart rate is within/)
  })
})
