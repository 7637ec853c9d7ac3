import { getInputTrend } from '@/domain/readiness/input-trend'

describe('getInputTrend', () => {
  it.each([
    ['hrv', 4, 'above', 'better'],
    ['hrv', -4, 'below', 'worse'],
    ['sleep', 5, 'above', 'better'],
    ['rhr', 3, 'above', 'worse'],
    ['rhr', -1, 'below', 'better'],
    ['rhr', 0.4, 'level', 'neutral'],
  ])('reads %s at %d as %s and %s', (metric, delta, direction, effect) => {
    expect(getInputTrend(metric, delta)).toMatchObject({ direction, effect })
  })

  it.each([['hrv', -10.4, 10], ['hrv', 4.7, 5], ['hrv', -5, 5], ['rhr', -7.2, 7]])('rounds %s at %d to %d', (metric, delta, expected) => {
    expect(getInputTrend(metric, delta).amount).toBe(expected)
  })

  it.each([['hrv', -4.97, 4.9], ['hrv', -15.02, 15.1], ['rhr', 7.3, 7.3]])('keeps %s at %d on its side of the limit as %d', (metric, delta, expected) => {
    expect(getInputTrend(metric, delta).amount).toBe(expected)
  })
})
