import fc from 'fast-check'
import { listAxisTicks } from '@/domain/comparison/trend-axis'
import { METRICS } from '@/domain/health/series'

describe('trend axis', () => {
  it('has round ticks', () => {
    expect(listAxisTicks('hrv', [52.1, 59.4])).toEqual([50, 55, 60])
  })

  it('centers a flat series', () => {
    expect(listAxisTicks('rhr', [55, 55])).toEqual([54, 55, 56])
  })

  it('keeps a minimum range around a nearly flat series', () => {
    expect(listAxisTicks('sleep', [421, 422])).toEqual([405, 420, 435])
  })

  it('encloses any values with 3 or 4 ticks that are not negative', () => {
    fc.assert(fc.property(fc.constantFrom(...METRICS), fc.array(fc.double({ min: 1, max: 3000, noNaN: true }), { minLength: 1, maxLength: 8 }), (metric, values) => {
      const ticks = listAxisTicks(metric, values)
      expect([3, 4]).toContain(ticks.length)
      expect(ticks[0]).toBeGreaterThanOrEqual(0)
      expect(ticks[0]).toBeLessThanOrEqual(Math.min(...values))
      expect(ticks.at(-1)).toBeGreaterThanOrEqual(Math.max(...values))
    }), { seed: 1, numRuns: 500 })
  })
})
