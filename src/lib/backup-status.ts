import type { BackupFailure } from '@/api/api-error'
import type { DateKey } from '@/domain/dates'
import { addDays, toDateKey } from '@/domain/dates'
import { formatCount } from '@/domain/plural'
import { describeFailure } from './backup-messages'
import { formatClockTime, formatFullDate } from './format'

export interface BackupInputs {
  isExpired: boolean
  isSyncing: boolean
  isOffline: boolean
  failure: BackupFailure | null
  lastBackupAt: string | null
  waitingCount: number
  today: DateKey
}

export type BackupPhase = 'expired' | 'offline' | 'syncing' | 'failed' | 'waiting' | 'current'

export interface BackupStatus {
  phase: BackupPhase
  title: string
  message: string
  /** One line for a settings row. */
  summary: string
  lastBackupText: string
  waitingCount: number
}

const PHASE_TEXTS: Record<BackupPhase, { title: string, message: string }> = {
  expired: { title: 'Sign in again', message: 'Your sign-in has expired, so backup is paused. Everything you logged is still on this phone.' },
  offline: { title: 'No connection', message: 'Your logs are safe on this phone. Backup continues by itself once it can connect.' },
  syncing: { title: 'Backing up…', message: 'You can keep using Afterheat while this finishes.' },
  failed: { title: 'Backup didn’t finish', message: 'Your logs are safe on this phone.' },
  waiting: { title: 'Waiting to back up', message: 'Your latest changes will be backed up in a moment.' },
  current: { title: 'Backed up', message: 'Your sessions, protocol and profile are saved to your account.' },
}

function getPhase({ isExpired, isSyncing, isOffline, failure, lastBackupAt, waitingCount }: BackupInputs): BackupPhase {
  if (isExpired)
    return 'expired'
  if (isSyncing)
    return 'syncing'
  if (isOffline || failure?.code === 'offline')
    return 'offline'
  if (failure)
    return 'failed'
  return waitingCount > 0 || lastBackupAt === null ? 'waiting' : 'current'
}

function formatBackupTime(instant: string, today: DateKey): string {
  const timeMs = Date.parse(instant)
  const date = toDateKey(timeMs)
  const dayText = { [today]: 'Today', [addDays(today, -1)]: 'Yesterday' }[date] ?? formatFullDate(date)
  return `${dayText}, ${formatClockTime(timeMs)}`
}

export function getBackupStatus(inputs: BackupInputs): BackupStatus {
  const { failure, lastBackupAt, waitingCount, today } = inputs
  const phase = getPhase(inputs)
  const { title, message } = PHASE_TEXTS[phase]
  const lastBackupText = lastBackupAt === null ? 'Not yet' : formatBackupTime(lastBackupAt, today)
  const waitingText = waitingCount > 0 && `${formatCount(waitingCount, 'change')} waiting`
  const summary = phase === 'waiting' ? waitingText || title : [title, phase === 'current' ? lastBackupText : waitingText].filter(Boolean).join(' · ')
  return { phase, title, message: phase === 'failed' && failure ? `${describeFailure(failure)} ${message}` : message, summary, lastBackupText, waitingCount }
}
