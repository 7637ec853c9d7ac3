import type { Context } from '../context'
import type { RateLimit } from '../limits'
import { sql } from 'kysely'
import { ApiError } from '../api-error'
import { RATE_LIMITS } from '../limits'
import { hashSha256 } from './secrets'

/** Throws `rate_limited` unless `limits` allow one more event at `nowMs`. `eventTimesMs` is in ascending order. */
export function assertWithinLimits(limits: RateLimit[], eventTimesMs: number[], nowMs: number): void {
  const allowedAtMs = Math.max(...limits.map(({ maxCount, windowMs }) => (eventTimesMs.at(-maxCount) ?? -Infinity) + windowMs))
  if (allowedAtMs <= nowMs)
    return
  const retryAfterSeconds = Math.ceil((allowedAtMs - nowMs) / 1000)
  throw new ApiError('rate_limited', `Too many requests. Retry after ${retryAfterSeconds} seconds.`, { retryAfterSeconds })
}

/** Counts one event for `subject` and returns the event's id. A refused event is not counted. */
export function consumeRateLimit({ database, getNowMs }: Context, limitName: keyof typeof RATE_LIMITS, subject: string): Promise<string> {
  const keyHash = hashSha256(`${limitName}:${subject}`)
  return database.transaction().execute(async (transaction) => {
    // Serializes the events of one key across requests and instances.
    await sql`select pg_advisory_xact_lock(${keyHash.readBigInt64BE()})`.execute(transaction)
    const events = await transaction.selectFrom('rate_limit_events').select('created_at').where('key_hash', '=', keyHash).orderBy('created_at').execute()
    const nowMs = getNowMs()
    assertWithinLimits(RATE_LIMITS[limitName], events.map(event => event.created_at.getTime()), nowMs)
    const event = await transaction.insertInto('rate_limit_events').values({ key_hash: keyHash, created_at: new Date(nowMs) }).returning('id').executeTakeFirstOrThrow()
    return event.id
  })
}

export async function refundRateLimit({ database }: Context, eventId: string): Promise<void> {
  await database.deleteFrom('rate_limit_events').where('id', '=', eventId).execute()
}
