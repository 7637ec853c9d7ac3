import type { BackupStatus } from '@/lib/backup-status'
import { useShallow } from 'zustand/react/shallow'
import { getBackupStatus } from '@/lib/backup-status'
import { useAccount } from './use-account'
import { useIsOffline } from './use-is-offline'
import { useLogbook } from './use-logbook'
import { useToday } from './use-today'

export function useBackupStatus(): BackupStatus {
  const account = useAccount(useShallow(({ isExpired, isSyncing, failure, lastBackupAt }) => ({ isExpired, isSyncing, failure, lastBackupAt })))
  const waitingCount = useLogbook(state => state.logbook.unsentIds.length)
  const isOffline = useIsOffline()
  const today = useToday()
  return getBackupStatus({ ...account, isOffline, waitingCount, today })
}
