/** `unreachable` and `timeout` mean that the store did not answer. Every other code is the reason for a refusal. */
export type BillingErrorCode = 'unreachable' | 'timeout' | 'not_allowed' | 'payment_declined' | 'plan_unavailable' | 'unverified' | 'store_error'

export class BillingError extends Error {
  readonly code: BillingErrorCode

  constructor(code: BillingErrorCode, cause?: unknown) {
    super(`Billing request failed with code "${code}"`, { cause })
    this.name = 'BillingError'
    this.code = code
  }
}

/** Returns the `code` with which a native module rejected, or an empty string for any other error. */
export function getNativeCode(error: unknown): string {
  return error instanceof Error && 'code' in error ? String(error.code) : ''
}

/** Wraps `error` in a BillingError. A native code that `codes` does not list becomes `store_error`. */
export function toBillingError(error: unknown, codes: Record<string, BillingErrorCode>): BillingError {
  return error instanceof BillingError ? error : new BillingError(codes[getNativeCode(error)] ?? 'store_error', error)
}
