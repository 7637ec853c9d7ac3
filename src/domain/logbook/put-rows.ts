import type { RowSet, Tombstone } from '@contracts/records'
import type { Logbook } from './logbook'
import { compareSessions } from './sessions'

interface LiveRow { id: string, deleted: false }

function replaceById<Row extends LiveRow>(
  liveRows: Row[],
  tombstones: Tombstone[],
  replacements: (Row | Tombstone)[],
): [Row[], Tombstone[]] {
  if (replacements.length === 0)
    return [liveRows, tombstones]
  const replacementsById = new Map(replacements.map(row => [row.id, row]))
  const nextLiveRows = liveRows.filter(row => !replacementsById.has(row.id))
  const nextTombstones = tombstones.filter(row => !replacementsById.has(row.id))
  for (const row of replacementsById.values()) {
    if (row.deleted)
      nextTombstones.push(row)
    else
      nextLiveRows.push(row)
  }
  return [nextLiveRows, nextTombstones]
}

/** Inserts or replaces `rows` without comparing versions. Untouched collections keep their identity. */
export function putRows(logbook: Logbook, rows: Partial<RowSet>): Logbook {
  const [enrollments, enrollmentTombstones] = replaceById(logbook.enrollments, logbook.enrollmentTombstones, rows.enrollments ?? [])
  const [sessions, sessionTombstones] = replaceById(logbook.sessions, logbook.sessionTombstones, rows.sessions ?? [])
  return {
    ...logbook,
    profile: rows.profile ?? logbook.profile,
    enrollments,
    enrollmentTombstones,
    sessions: sessions === logbook.sessions ? sessions : sessions.sort(compareSessions),
    sessionTombstones,
  }
}

export function listRowIds({ profile, enrollments = [], sessions = [] }: Partial<RowSet>): string[] {
  return [...(profile ? [profile] : []), ...enrollments, ...sessions].map(row => row.id)
}

/** Applies `putRows` to rows that changed on this device, and queues them for the next sync. */
export function putUnsentRows(logbook: Logbook, rows: Partial<RowSet>): Logbook {
  return { ...putRows(logbook, rows), unsentIds: [...new Set([...logbook.unsentIds, ...listRowIds(rows)])] }
}
