import type { BackupFailure } from '@/api/api-error'
import { toBackupFailure } from '@/api/api-error'
import { MS_PER_MINUTE, MS_PER_SECOND } from '@/domain/dates'

/** Lets a burst of edits share one request. */
export const CHANGE_DELAY_MS = MS_PER_SECOND
const FIRST_RETRY_DELAY_MS = 4 * MS_PER_SECOND
const MAX_RETRY_DELAY_MS = 5 * MS_PER_MINUTE

export interface SyncStatus {
  isSyncing: boolean
  /** Why the last sync failed, or null after a success. */
  failure: BackupFailure | null
}

export interface SyncLoop {
  /** Runs a sync now, or once more after the one in progress. Never rejects. */
  runSync: () => Promise<void>
  /** Syncs pending changes after `CHANGE_DELAY_MS`, unless a sync is in progress or already scheduled. */
  scheduleSync: () => void
  /** Drops the scheduled sync and makes `assertActive` throw in the one in progress. */
  cancelSync: () => void
  /** Syncs are scheduled, and failures retried, only while this is set. */
  setAutomatic: (isAutomatic: boolean) => void
}

interface SyncLoopOptions {
  sync: (assertActive: () => void) => Promise<void>
  hasPendingChanges: () => boolean
  onStatusChange: (status: Partial<SyncStatus>) => void
}

interface SyncRun {
  isRepeatRequested: boolean
  completion?: Promise<void>
}

/** Doubles with each failure. The jitter spreads the retries of many phones after an outage. */
function getRetryDelayMs(failure: BackupFailure, failureCount: number): number {
  const backoffMs = Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1)) * (1 - Math.random() / 2)
  return failure.code === 'rate_limited' ? Math.max(backoffMs, failure.retryAfterSeconds * MS_PER_SECOND) : backoffMs
}

export function createSyncLoop({ sync, hasPendingChanges, onStatusChange }: SyncLoopOptions): SyncLoop {
  let activeRun: SyncRun | null = null
  let timeoutId: ReturnType<typeof setTimeout> | undefined
  let failureCount = 0
  let isAutomatic = false

  function clearSchedule(): void {
    clearTimeout(timeoutId)
    timeoutId = undefined
  }

  function scheduleAfter(delayMs: number): void {
    if (isAutomatic && !activeRun && timeoutId === undefined)
      timeoutId = setTimeout(runSync, delayMs)
  }

  function scheduleSync(): void {
    if (hasPendingChanges())
      scheduleAfter(CHANGE_DELAY_MS)
  }

  async function executeRun(run: SyncRun): Promise<void> {
    function assertActive(): void {
      if (activeRun !== run)
        throw new Error('The sync was cancelled')
    }

    let failure: BackupFailure | null
    do {
      run.isRepeatRequested = false
      failure = await sync(assertActive).then(() => null, toBackupFailure)
      if (activeRun !== run)
        return
    } while (run.isRepeatRequested)

    activeRun = null
    failureCount = failure ? failureCount + 1 : 0
    onStatusChange({ isSyncing: false, failure })
    if (failure)
      scheduleAfter(getRetryDelayMs(failure, failureCount))
    else
      scheduleSync()
  }

  async function runSync(): Promise<void> {
    if (activeRun) {
      activeRun.isRepeatRequested = true
      return activeRun.completion
    }
    clearSchedule()
    activeRun = { isRepeatRequested: false }
    onStatusChange({ isSyncing: true })
    activeRun.completion = executeRun(activeRun)
    return activeRun.completion
  }

  return {
    runSync,
    scheduleSync,
    cancelSync: () => {
      clearSchedule()
      activeRun = null
      failureCount = 0
      onStatusChange({ isSyncing: false, failure: null })
    },
    setAutomatic: (value) => {
      isAutomatic = value
      clearSchedule()
    },
  }
}
