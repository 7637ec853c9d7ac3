/**
 * The count, mean and spread of a list of values. Updates use Welford's and Chan's formulas, which
 * subtract no large sums: equal values give their exact mean and a spread of exactly 0.
 */
export interface Moments {
  count: number
  /** 0 when `count` is 0. */
  mean: number
  /** The sum of squared deviations from `mean`. */
  sumOfSquares: number
}

export const EMPTY_MOMENTS: Moments = { count: 0, mean: 0, sumOfSquares: 0 }

export function calculateMoments(values: readonly number[]): Moments {
  let count = 0
  let mean = 0
  let sumOfSquares = 0
  for (const value of values) {
    const deviation = value - mean
    count += 1
    mean += deviation / count
    sumOfSquares += deviation * (value - mean)
  }
  return { count, mean, sumOfSquares }
}

/** Returns the moments of both lists together. */
export function mergeMoments(left: Moments, right: Moments): Moments {
  if (right.count === 0)
    return left
  const count = left.count + right.count
  const rightShare = right.count / count
  const meanDifference = right.mean - left.mean
  return {
    count,
    mean: left.mean + meanDifference * rightShare,
    sumOfSquares: left.sumOfSquares + right.sumOfSquares + meanDifference ** 2 * left.count * rightShare,
  }
}

/** Returns null when `moments` describes no value. */
export function getMean(moments: Moments): number | null {
  return moments.count === 0 ? null : moments.mean
}

/** Returns `left.mean - right.mean`, or 0 when the means differ by rounding error alone. */
export function calculateMeanDifference(left: Moments, right: Moments): number {
  const difference = left.mean - right.mean
  return Math.abs(difference) < 1e-9 ? 0 : difference
}

/** Returns s × √(1/n₁ + 1/n₂), with s the pooled sample deviation. Each side needs at least 2 values. */
export function calculatePooledStandardError(left: Moments, right: Moments): number {
  const pooledVariance = (left.sumOfSquares + right.sumOfSquares) / (left.count + right.count - 2)
  return Math.sqrt(pooledVariance * (1 / left.count + 1 / right.count))
}
