export type HealthReadErrorReason = 'locked' | 'rate_limited'

/** A read failure that passes by itself. Any other error from a `HealthSource` has an unknown cause. */
export class HealthReadError extends Error {
  readonly reason: HealthReadErrorReason

  constructor(reason: HealthReadErrorReason, cause?: unknown) {
    super(`Health store read failed: reason=${reason}`, { cause })
    this.reason = reason
  }
}
