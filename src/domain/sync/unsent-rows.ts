import type { RowSet } from '@contracts/records'
import type { Logbook } from '@/domain/logbook/logbook'
import { listRowIds } from '@/domain/logbook/put-rows'

/** With the longest notes, a request of this many rows stays under a proxy's usual 1 MB body limit. */
export const UPLOAD_PAGE_SIZE = 100

export const NO_ROWS: RowSet = { profile: null, enrollments: [], sessions: [] }

/** Returns every row of the logbook. Tombstones come first: a full account needs them before it takes a new row. */
export function listAllRows(logbook: Logbook): RowSet {
  return {
    profile: logbook.profile,
    enrollments: [...logbook.enrollmentTombstones, ...logbook.enrollments],
    sessions: [...logbook.sessionTombstones, ...logbook.sessions],
  }
}

/** Returns the next page to upload. Enrollments go first, so that a partial backup can judge its sessions. */
export function selectUploadPage(logbook: Logbook): RowSet {
  if (logbook.unsentIds.length === 0)
    return NO_ROWS
  const unsentIds = new Set(logbook.unsentIds)
  const rows = listAllRows(logbook)
  const enrollments = rows.enrollments.filter(row => unsentIds.has(row.id)).slice(0, UPLOAD_PAGE_SIZE)
  return {
    profile: rows.profile && unsentIds.has(rows.profile.id) ? rows.profile : null,
    enrollments,
    sessions: rows.sessions.filter(row => unsentIds.has(row.id)).slice(0, UPLOAD_PAGE_SIZE - enrollments.length),
  }
}

export function queueAllRows(logbook: Logbook): Logbook {
  return { ...logbook, unsentIds: listRowIds(listAllRows(logbook)) }
}

/** Replaces the queue with `unsentIds` and purges the tombstones that left it. */
export function setUnsentIds(logbook: Logbook, unsentIds: string[]): Logbook {
  const unsentIdSet = new Set(unsentIds)
  return {
    ...logbook,
    unsentIds,
    enrollmentTombstones: logbook.enrollmentTombstones.filter(row => unsentIdSet.has(row.id)),
    sessionTombstones: logbook.sessionTombstones.filter(row => unsentIdSet.has(row.id)),
  }
}
