import type { ReactNode } from 'react'
import { router } from 'expo-router'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import Mail from 'lucide-react-native/icons/mail'
import { Button } from '@/components/ui/button'
import { ListRow, ListSection } from '@/components/ui/list'
import { Screen } from '@/components/ui/screen'
import { StateView } from '@/components/ui/state-view'
import { useAccount } from '@/hooks/use-account'
import { useBackupStatus } from '@/hooks/use-backup-status'
import { BackupFacts } from './backup-facts'
import { BackupStatusCard } from './backup-status-card'
import { DeleteAccountRow } from './delete-account-row'
import { SignOutRow } from './sign-out-row'

const TITLE = 'Account and backup'

export function AccountScreen(): ReactNode {
  const email = useAccount(state => state.email)
  const status = useBackupStatus()

  if (email === null) {
    return (
      <Screen title={TITLE} footer={<Button title="Sign in" onPress={() => router.navigate('/sign-in')} />}>
        <StateView icon={CloudOff} title="Backup is off" message="New logs are kept on this phone only. Sign in to back them up." />
        <BackupFacts />
      </Screen>
    )
  }
  return (
    <Screen title={TITLE}>
      <BackupStatusCard status={status} />
      <ListSection title="Account" footer="HRV, resting heart rate and sleep stay on this phone. They are never uploaded.">
        <ListRow icon={Mail} title="Email address" subtitle={email} />
        <SignOutRow waitingCount={status.waitingCount} />
        <DeleteAccountRow />
      </ListSection>
    </Screen>
  )
}
