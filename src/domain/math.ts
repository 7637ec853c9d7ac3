export function calculateSum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0)
}

/** Returns null for an empty list. */
export function calculateMean(values: readonly number[]): number | null {
  return values.length === 0 ? null : calculateSum(values) / values.length
}

export function clampToRange(value: number, range: { min: number, max: number }): number {
  return Math.min(range.max, Math.max(range.min, value))
}

/** Rounds to 9 decimals, so that floating-point error cannot move a value across a limit. Returns 0 for -0. */
export function removeFloatError(value: number): number {
  return Math.round(value * 1e9) / 1e9 + 0
}
