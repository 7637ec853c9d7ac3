import type { Moments } from './moments'
import { calculateMeanDifference, calculatePooledStandardError } from './moments'

/** A sample deviation needs two values. */
const MIN_GROUP_SIZE = 2

/**
 * Returns P(|T| ≥ |t|) for Student's distribution. For whole `degreesOfFreedom` it is a finite series
 * in the angle atan(|t| / √df), so no table or approximation is needed, and an infinite `t` gives 0.
 */
export function calculateTwoSidedPValue(t: number, degreesOfFreedom: number): number {
  const angle = Math.atan(Math.abs(t) / Math.sqrt(degreesOfFreedom))
  const cosine = Math.cos(angle)
  const isOdd = degreesOfFreedom % 2 === 1
  let sum = 0
  let term = isOdd ? cosine : 1
  for (let power = isOdd ? 1 : 0; power <= degreesOfFreedom - 2; power += 2) {
    sum += term
    term *= cosine * cosine * (power + 1) / (power + 2)
  }
  const series = Math.sin(angle) * sum
  return Math.max(0, 1 - (isOdd ? (angle + series) * 2 / Math.PI : series))
}

function hasTestableDifference(left: Moments, right: Moments): boolean {
  return left.count >= MIN_GROUP_SIZE && right.count >= MIN_GROUP_SIZE && calculateMeanDifference(left, right) !== 0
}

/** Returns the two-sided p-value of Student's t-test, which assumes equal variances; 1 when nothing can be tested. */
export function calculateStudentPValue(left: Moments, right: Moments): number {
  if (!hasTestableDifference(left, right))
    return 1
  const t = calculateMeanDifference(left, right) / calculatePooledStandardError(left, right)
  return calculateTwoSidedPValue(t, left.count + right.count - 2)
}

function calculateVarianceOfMean({ count, sumOfSquares }: Moments): number {
  return sumOfSquares / (count - 1) / count
}

/** Returns the two-sided p-value of Welch's t-test, which allows unequal variances; 1 when nothing can be tested. */
export function calculateWelchPValue(left: Moments, right: Moments): number {
  if (!hasTestableDifference(left, right))
    return 1
  const leftVariance = calculateVarianceOfMean(left)
  const rightVariance = calculateVarianceOfMean(right)
  const variance = leftVariance + rightVariance
  if (variance === 0)
    return 0
  const degreesOfFreedom = 1 / ((leftVariance / variance) ** 2 / (left.count - 1) + (rightVariance / variance) ** 2 / (right.count - 1))
  // Rounding the degrees of freedom down can only raise the p-value.
  return calculateTwoSidedPValue(calculateMeanDifference(left, right) / Math.sqrt(variance), Math.max(1, Math.floor(degreesOfFreedom)))
}
