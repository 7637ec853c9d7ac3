import { CODE_LIFETIME_MINUTES } from '../contracts/api'

export const MINUTE_MS = 60_000
export const HOUR_MS = 60 * MINUTE_MS
export const DAY_MS = 24 * HOUR_MS

export const CODE_LIFETIME_MS = CODE_LIFETIME_MINUTES * MINUTE_MS
export const MAX_CODE_ATTEMPTS = 5
export const TOKEN_IDLE_LIFETIME_MS = 90 * DAY_MS

/** At most `maxCount` events in any span of `windowMs`. */
export interface RateLimit {
  maxCount: number
  windowMs: number
}

export const RATE_LIMITS = {
  codesPerEmail: [{ maxCount: 5, windowMs: HOUR_MS }, { maxCount: 10, windowMs: DAY_MS }],
  // Mobile carriers put many phones behind one IPv4 address.
  codesPerClient: [{ maxCount: 30, windowMs: HOUR_MS }],
  verificationsPerClient: [{ maxCount: 60, windowMs: HOUR_MS }],
} satisfies Record<string, RateLimit[]>

export const MAX_BODY_BYTES = 4 * 1024
/** Holds a full page of sessions whose notes are escaped at 6 bytes a character. */
export const MAX_SYNC_BODY_BYTES = 4 * 1024 * 1024

export const MAX_LIVE_ROWS_PER_ACCOUNT = 20_000
/** Live rows plus tombstones. */
export const MAX_ROWS_PER_ACCOUNT = 100_000
