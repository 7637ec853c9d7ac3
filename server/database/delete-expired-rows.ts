import type { Database } from './schema'
import { RATE_LIMITS } from '../limits'

const LONGEST_WINDOW_MS = Math.max(...Object.values(RATE_LIMITS).flat().map(limit => limit.windowMs))

export async function deleteExpiredRows(database: Database, nowMs: number): Promise<void> {
  await database.deleteFrom('sign_in_codes').where('expires_at', '<=', new Date(nowMs)).execute()
  await database.deleteFrom('tokens').where('expires_at', '<=', new Date(nowMs)).execute()
  await database.deleteFrom('rate_limit_events').where('created_at', '<=', new Date(nowMs - LONGEST_WINDOW_MS)).execute()
}
