import { calculateMeanDifference, calculateMoments, calculatePooledStandardError, EMPTY_MOMENTS, mergeMoments } from '@/domain/comparison/moments'
import { calculateStudentPValue, calculateTwoSidedPValue, calculateWelchPValue } from '@/domain/comparison/t-test'

describe('moments', () => {
  it('gives the mean and the sum of squared deviations', () => {
    expect(calculateMoments([2, 4, 4, 4, 5, 5, 7, 9])).toEqual({ count: 8, mean: expect.closeTo(5), sumOfSquares: expect.closeTo(32) })
  })

  it('merges two lists into the moments of their concatenation', () => {
    const merged = mergeMoments(calculateMoments([2, 4, 4]), calculateMoments([4, 5, 5, 7, 9]))
    expect(merged).toEqual({ count: 8, mean: expect.closeTo(5), sumOfSquares: expect.closeTo(32) })
  })

  it('merges two empty lists into an empty one', () => {
    expect(mergeMoments(EMPTY_MOMENTS, EMPTY_MOMENTS)).toEqual(EMPTY_MOMENTS)
  })

  it('keeps a small spread around a large mean', () => {
    expect(calculateMoments([1e9 + 1, 1e9 + 2, 1e9 + 3]).sumOfSquares).toBe(2)
  })

  it('gives a constant list no spread', () => {
    const week = calculateMoments([50.1, 50.1, 50.1])
    expect(mergeMoments(mergeMoments(EMPTY_MOMENTS, week), week)).toEqual({ count: 6, mean: 50.1, sumOfSquares: 0 })
  })

  it('treats a difference from rounding error as none', () => {
    expect(calculateMeanDifference(calculateMoments([0.1 + 0.2]), calculateMoments([0.3]))).toBe(0)
  })

  it('pools the sample deviations for the standard error', () => {
    // Sums of squares 2 and 20 over 5 degrees of freedom.
    expect(calculatePooledStandardError(calculateMoments([1, 2, 3]), calculateMoments([2, 4, 6, 8]))).toBeCloseTo(Math.sqrt(22 / 5 * (1 / 3 + 1 / 4)), 12)
  })
})

describe('t distribution', () => {
  it.each([
    [12.7062, 1],
    [4.3027, 2],
    [3.1824, 3],
    [2.7764, 4],
    [2.3646, 7],
    [2.0423, 30],
    [1.9647, 500],
  ])('has its two-sided 5%% critical value at %f for %i degrees of freedom', (t, degreesOfFreedom) => {
    expect(calculateTwoSidedPValue(t, degreesOfFreedom)).toBeCloseTo(0.05, 4)
  })

  it('is symmetric', () => {
    expect(calculateTwoSidedPValue(-2, 9)).toBe(calculateTwoSidedPValue(2, 9))
  })
})

describe.each([['Student', calculateStudentPValue], ['Welch', calculateWelchPValue]])('%s t-test', (_name, calculatePValue) => {
  const calculateForLists = (left: number[], right: number[]) => calculatePValue(calculateMoments(left), calculateMoments(right))

  it('finds nothing in a group of one', () => {
    expect(calculateForLists([90], [50, 51, 52])).toBe(1)
  })

  it('finds nothing between equal constant groups', () => {
    expect(calculateForLists([50, 50], [50, 50])).toBe(1)
  })

  it('separates different constant groups', () => {
    expect(calculateForLists([60, 60, 60], [50, 50])).toBeCloseTo(0, 12)
  })
})

describe('unequal variances', () => {
  const narrow = calculateMoments([59, 60, 61, 59, 60, 61, 59, 60, 61])
  const wide = calculateMoments([50, 55, 60])

  it('pass the Student test', () => {
    expect(calculateStudentPValue(narrow, wide)).toBeLessThan(0.05)
  })

  it('fail the Welch test', () => {
    // t = 1.7235 on 2 degrees of freedom.
    expect(calculateWelchPValue(narrow, wide)).toBeCloseTo(0.2269, 3)
  })
})
