import type { ReactNode } from 'react'
import type { BackupStatus } from '@/lib/backup-status'
import { router } from 'expo-router'
import { AppText } from '@/components/ui/app-text'
import { Button } from '@/components/ui/button'
import { Divider, Row } from '@/components/ui/layout'
import { StatusCard } from '@/components/ui/status-card'
import { formatCount } from '@/domain/plural'
import { useAccount } from '@/hooks/use-account'
import { PHASE_STYLES } from './phase-styles'

function Figure({ label, value }: { label: string, value: string }): ReactNode {
  return (
    <Row gap="md" justify="space-between">
      <AppText variant="small" color="secondary">{label}</AppText>
      <AppText variant="smallStrong" align="right">{value}</AppText>
    </Row>
  )
}

export function BackupStatusCard({ status }: { status: BackupStatus }): ReactNode {
  const syncNow = useAccount(state => state.syncNow)
  const { phase, title, message, lastBackupText, waitingCount } = status
  return (
    <StatusCard {...PHASE_STYLES[phase]} title={title} message={message}>
      <Divider />
      <Figure label="Last backup" value={lastBackupText} />
      <Figure label="Waiting" value={waitingCount === 0 ? 'Nothing' : formatCount(waitingCount, 'change')} />
      {phase === 'expired'
        ? <Button title="Sign in" onPress={() => router.navigate('/sign-in')} />
        : <Button title="Back up now" isLoading={phase === 'syncing'} onPress={syncNow} />}
    </StatusCard>
  )
}
