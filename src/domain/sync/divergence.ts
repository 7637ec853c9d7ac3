import type { Logbook } from '@/domain/logbook/logbook'
import { updateChecksum } from '@contracts/checksum'
import { queueAllRows } from './unsent-rows'

/** Returns the checksum that the server reports when it holds the same rows as the logbook. */
export function computeChecksum({ profile, enrollments, sessions }: Logbook): number {
  return [...(profile ? [profile] : []), ...enrollments, ...sessions].reduce((checksum, row) => updateChecksum(checksum, row), 0)
}

/** Returns a logbook whose next sync uploads and downloads every row. */
export function resetSyncState(logbook: Logbook): Logbook {
  return { ...queueAllRows(logbook), account: logbook.account && { ...logbook.account, lastSyncAt: null } }
}
