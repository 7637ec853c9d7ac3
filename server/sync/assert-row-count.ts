import { SYNC_PAGE_SIZE } from '../../contracts/api'
import { ApiError } from '../api-error'

/** Throws `request_too_large` for too many rows. It takes the raw body, so no time is spent on validating them. */
export function assertRowCount(body: unknown): void {
  const { enrollments, sessions } = (body ?? {}) as Record<string, unknown>
  const rowCount = [enrollments, sessions].filter(Array.isArray).reduce((total, rows) => total + rows.length, 0)
  if (rowCount > SYNC_PAGE_SIZE)
    throw new ApiError('request_too_large', `Expected at most ${SYNC_PAGE_SIZE} enrollments and sessions, received ${rowCount}.`)
}
