import type { SyncResponse } from '@contracts/api'
import type { RowSet } from '@contracts/records'
import type { EditContext } from '@/domain/logbook/edits'
import type { Logbook } from '@/domain/logbook/logbook'
import { EMPTY_LOGBOOK } from '@/domain/logbook/logbook'
import { listRowIds, putRows, putUnsentRows } from '@/domain/logbook/put-rows'
import { mergeServerRows } from './apply-sync-response'
import { selectEnrollmentHistory } from './enrollment-history'
import { listAllRows, NO_ROWS, queueAllRows } from './unsent-rows'

/** Every page of an account's first download, oldest first. */
export interface Backup {
  userId: string
  pages: SyncResponse[]
}

/** Returns the logbook without an account. Every row is queued for the next one. */
export function leaveAccount(logbook: Logbook): Logbook {
  return { ...queueAllRows(logbook), account: null }
}

/** Returns whether signing in as `userId` would move another account's logs into that account. */
export function holdsOtherAccountLogs(logbook: Logbook, userId: string): boolean {
  return logbook.account !== null && logbook.account.userId !== userId && listRowIds(logbook).length > 0
}

/** Returns the phone's rows that compete with the backup's by last write wins. */
function selectPhoneRows(logbook: Logbook, backupLogbook: Logbook, context: EditContext): RowSet {
  const rows = listAllRows(logbook)
  const backupIds = new Set(listRowIds(listAllRows(backupLogbook)))
  const isProfileReplaced = backupLogbook.profile !== null && backupLogbook.profile.id !== logbook.profile?.id
  const phoneOnlyRows = {
    enrollments: logbook.enrollments.filter(row => !backupIds.has(row.id)),
    sessions: logbook.sessions.filter(row => !backupIds.has(row.id)),
  }
  return {
    profile: isProfileReplaced ? null : rows.profile,
    enrollments: [
      ...rows.enrollments.filter(row => row.deleted || backupIds.has(row.id)),
      ...selectEnrollmentHistory(phoneOnlyRows, backupLogbook, context),
    ],
    sessions: rows.sessions,
  }
}

/**
 * Merges an account's whole backup into a logbook that has not synced with it. The backup's profile and
 * current protocol win whatever their age, because the phone's may be no more than onboarding answers.
 */
export function joinAccount(logbook: Logbook, { userId, pages }: Backup, context: EditContext): Logbook {
  // A row that changed during the download appears in two pages; putRows keeps the later one.
  const backupLogbook = pages.reduce<Logbook>(putRows, EMPTY_LOGBOOK)
  const phoneLogbook = putUnsentRows(EMPTY_LOGBOOK, selectPhoneRows(logbook, backupLogbook, context))
  return {
    ...mergeServerRows(phoneLogbook, listAllRows(backupLogbook), NO_ROWS),
    account: { userId, lastSyncAt: pages.at(-1)?.lastSyncAt ?? null },
  }
}
