import type { SyncResponse } from '@contracts/api'
import type { RowSet } from '@contracts/records'
import type { Logbook } from '@/domain/logbook/logbook'
import { listRowIds, putRows } from '@/domain/logbook/put-rows'
import { selectWinningRows } from '@/domain/logbook/select-winning-rows'
import { setUnsentIds } from './unsent-rows'

function hasEqualFields<Row extends object>(row: Row, other: Row | null | undefined): boolean {
  return !!other && (Object.keys(row) as (keyof Row)[]).every(field => row[field] === other[field])
}

/** Omits the rows that would change nothing, so that the echo of an upload invalidates no derived data. */
function omitUnchangedRows(logbook: Logbook, rows: RowSet): RowSet {
  function filterChanged<Row extends { id: string, deleted: boolean }>(incoming: Row[], liveRows: Row[]): Row[] {
    if (incoming.length === 0)
      return incoming
    const liveRowsById = new Map(liveRows.map(row => [row.id, row]))
    return incoming.filter(row => row.deleted ? liveRowsById.has(row.id) : !hasEqualFields(row, liveRowsById.get(row.id)))
  }

  return {
    profile: rows.profile && !hasEqualFields(rows.profile, logbook.profile) ? rows.profile : null,
    enrollments: filterChanged(rows.enrollments, logbook.enrollments),
    sessions: filterChanged(rows.sessions, logbook.sessions),
  }
}

/** Merges the server's rows by last write wins. `uploaded` rows leave the queue unless they were edited since. */
export function mergeServerRows(logbook: Logbook, serverRows: RowSet, uploaded: RowSet): Logbook {
  const winners = selectWinningRows(logbook, serverRows, 'incoming')
  // An edit made in flight has a later updatedAt, so the uploaded version loses to it.
  const acknowledged = selectWinningRows(logbook, uploaded, 'incoming')
  const settledIds = new Set([...listRowIds(winners), ...listRowIds(acknowledged)])
  // An account has one profile: the winner replaces the phone's even when their ids differ.
  if (winners.profile && logbook.profile)
    settledIds.add(logbook.profile.id)
  return setUnsentIds(putRows(logbook, omitUnchangedRows(logbook, winners)), logbook.unsentIds.filter(id => !settledIds.has(id)))
}

/** Returns the logbook after the response to an upload of `uploaded`: rows, queue and cursor together. */
export function applySyncResponse(logbook: Logbook, uploaded: RowSet, response: SyncResponse): Logbook {
  if (!logbook.account)
    throw new Error('applySyncResponse requires a logbook that has joined an account')
  const hasRows = listRowIds(uploaded).length + listRowIds(response).length > 0
  if (!hasRows && response.lastSyncAt === logbook.account.lastSyncAt)
    return logbook
  return { ...mergeServerRows(logbook, response, uploaded), account: { ...logbook.account, lastSyncAt: response.lastSyncAt } }
}
