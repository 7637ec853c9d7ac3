import type { Session } from '@contracts/records'
import type { DateKey } from '@/domain/dates'
import { addDays, MS_PER_MINUTE, toDateKey } from '@/domain/dates'

/** The fields of a session that the user or the timer supplies. */
export type SessionDraft = Omit<Session, 'id' | 'updatedAt' | 'deleted'>

/** Returns the local date on which the session started, wherever the device is now. */
export function getSessionDate(session: Pick<Session, 'startedAt' | 'utcOffsetMinutes'>): DateKey {
  return toDateKey(Date.parse(session.startedAt), session.utcOffsetMinutes)
}

/** Returns the span of the session's hot, cold and rest minutes. */
export function getSessionWindow(session: SessionDraft): { startMs: number, endMs: number } {
  const startMs = Date.parse(session.startedAt)
  return { startMs, endMs: startMs + (session.hotMinutes + session.coldMinutes + session.restMinutes) * MS_PER_MINUTE }
}

/** Orders sessions oldest first. The id breaks ties, so every device has the same order. */
export function compareSessions(left: Session, right: Session): number {
  if (left.startedAt !== right.startedAt)
    return left.startedAt < right.startedAt ? -1 : 1
  return left.id < right.id ? -1 : 1
}

function findFirstIndexFrom(sortedSessions: readonly Session[], utcDate: DateKey): number {
  let low = 0
  let high = sortedSessions.length
  while (low < high) {
    const middle = (low + high) >>> 1
    if (sortedSessions[middle]!.startedAt < utcDate)
      low = middle + 1
    else
      high = middle
  }
  return low
}

/** Returns the sessions dated `from` through `to`. The binary search keeps the cost independent of history. */
export function selectSessionsBetween(sortedSessions: readonly Session[], from: DateKey, to: DateKey): Session[] {
  // A local date differs from the UTC date by at most one day.
  const startIndex = findFirstIndexFrom(sortedSessions, addDays(from, -1))
  const endIndex = findFirstIndexFrom(sortedSessions, addDays(to, 2))
  return sortedSessions.slice(startIndex, endIndex).filter((session) => {
    const date = getSessionDate(session)
    return date >= from && date <= to
  })
}
