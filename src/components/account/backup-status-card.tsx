import type { ReactNode } from 'react'
import type { BackupStatus } from '@/lib/backup-status'
import { router } from 'expo-router'
import { AppText } from '@/components/ui/app-text'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Glow } from '@/components/ui/glow'
import { IconCircle } from '@/components/ui/icon'
import { Column, Divider, Row } from '@/components/ui/layout'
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
  const { icon, tone } = PHASE_STYLES[phase]
  return (
    <Card>
      <Glow tone={tone} />
      <IconCircle icon={icon} tone={tone} size={56} />
      <Column aria-live="polite" gap="xs">
        <AppText role="heading" variant="title">{title}</AppText>
        <AppText variant="small" color="secondary">{message}</AppText>
      </Column>
      <Divider />
      <Figure label="Last backup" value={lastBackupText} />
      <Figure label="Waiting" value={waitingCount === 0 ? 'Nothing' : formatCount(waitingCount, 'change')} />
      {phase === 'expired'
        ? <Button title="Sign in" onPress={() => router.navigate('/sign-in')} />
        : <Button title="Back up now" isLoading={phase === 'syncing'} onPress={syncNow} />}
    </Card>
  )
}
