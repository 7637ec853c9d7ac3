import type { ProtocolKey } from '@contracts/records'
import type { UserData } from './export-format'
import type { LocalData } from './local-data'
import { toDateKey } from '@/domain/dates'
import { mergeImportedDays } from '@/domain/health/merge-days'
import { listRowIds, putUnsentRows } from '@/domain/logbook/put-rows'
import { getCurrentGoal } from '@/domain/protocols/weekly-goal'
import { hasReplaceableSetup, selectImportedRows } from './select-imported-rows'

export interface ImportPreview {
  addedSessionCount: number
  updatedSessionCount: number
  /** Sessions of the file that stay deleted, because this device deleted them after the export. */
  deletedSessionCount: number
  changedEnrollmentCount: number
  /** The protocol in force after the import. */
  protocolKey: ProtocolKey
  /** Dates that gain at least one value. */
  healthDayCount: number
  changesProfile: boolean
  /** Whether the file's profile, enrollments and theme replace the device's. */
  replacesSetup: boolean
  hasChanges: boolean
}

export interface ImportPlan {
  /** The data after the import. A part that does not change keeps its identity. */
  merged: LocalData
  preview: ImportPreview
}

function countRowsWithIds(rows: { id: string }[], rowsWithIds: { id: string }[]): number {
  const ids = new Set(rowsWithIds.map(row => row.id))
  return rows.filter(row => ids.has(row.id)).length
}

/** Merges `imported` into `local`. Planning the same import on the result finds no change. */
export function planImport(local: LocalData, imported: UserData, nowMs: number): ImportPlan {
  const rows = selectImportedRows(local.logbook, imported, nowMs)
  const replacesSetup = hasReplaceableSetup(local.logbook, imported, nowMs)
  const merged: LocalData = {
    logbook: listRowIds(rows).length > 0 ? putUnsentRows(local.logbook, rows) : local.logbook,
    healthDays: mergeImportedDays(local.healthDays, imported.healthDays),
    theme: replacesSetup ? imported.theme : local.theme,
  }
  const updatedSessionCount = countRowsWithIds(rows.sessions, local.logbook.sessions)
  return {
    merged,
    preview: {
      addedSessionCount: rows.sessions.length - updatedSessionCount,
      updatedSessionCount,
      deletedSessionCount: countRowsWithIds(imported.sessions, merged.logbook.sessionTombstones),
      changedEnrollmentCount: rows.enrollments.filter(row => !row.deleted).length,
      protocolKey: getCurrentGoal(merged.logbook.enrollments, toDateKey(nowMs)).protocolKey,
      healthDayCount: Object.keys(merged.healthDays).filter(date => merged.healthDays[date] !== local.healthDays[date]).length,
      changesProfile: rows.profile !== null,
      replacesSetup,
      hasChanges: merged.logbook !== local.logbook || merged.healthDays !== local.healthDays,
    },
  }
}
