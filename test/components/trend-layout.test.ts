import type { TrendPoint } from '@/domain/comparison/metric-comparison'
import { createTrendLayout, findColumnIndex, PLOT_HEIGHT } from '@/components/results/trend-layout'
import { getDate } from '../factories/report-input'

function createLayout(means: (number | null)[]) {
  const points = means.map((mean, index): TrendPoint => ({ weekStart: getDate(index), status: 'on_target', onTarget: true, comparedDayCount: 6, mean }))
  return createTrendLayout('hrv', points, 328)
}

describe('trend layout', () => {
  it('starts a new line after a gap', () => {
    expect(createLayout([50, 52, null, 54, 56, null, 51]).linePath.match(/[ML]/g)).toEqual(['M', 'L', 'M', 'L', 'M'])
  })

  it.each([['flat', [50, 50, 50]], ['sparse', [null, 50, null]], ['extreme', [1, 500, 1]]])('keeps a %s series inside the plot', (_name, means) => {
    const positions = createLayout(means).columns.flatMap(({ y }) => y ?? [])
    expect(Math.min(...positions)).toBeGreaterThan(0)
    expect(Math.max(...positions)).toBeLessThan(PLOT_HEIGHT)
  })

  it.each([[-20, 0], [127, 0], [129, 1], [900, 2]])('maps a touch at x=%i to column %i', (x, expectedIndex) => {
    expect(findColumnIndex(createLayout([50, 51, 52]), x)).toBe(expectedIndex)
  })
})
