import { MS_PER_MINUTE, toInstant } from '@/domain/dates'

const OFFSET_LENGTH = '+00:00'.length

/** Returns the offset that `instant` ends with, reading `Z` as `+00:00`. */
export function getOffsetSuffix(instant: string): string {
  return instant.endsWith('Z') ? '+00:00' : instant.slice(-OFFSET_LENGTH)
}

/** Returns the minutes east of UTC that `instant` states. */
export function parseUtcOffsetMinutes(instant: string): number {
  return 0 - Date.parse(`1970-01-01T00:00${getOffsetSuffix(instant)}`) / MS_PER_MINUTE
}

/**
 * The app reads an instant that ends in `Z` in the device's time zone. This rewrites one with the
 * offset of `now`, which stands for the device, so that the machine's time zone has no effect.
 */
export function applyDefaultOffset(instant: string, now: string): string {
  if (!instant.endsWith('Z'))
    return instant
  return toInstant(Date.parse(instant) + parseUtcOffsetMinutes(now) * MS_PER_MINUTE).replace('Z', getOffsetSuffix(now))
}
