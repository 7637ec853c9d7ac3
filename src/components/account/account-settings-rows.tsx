import type { ReactNode } from 'react'
import { router } from 'expo-router'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import { ListRow } from '@/components/ui/list'
import { useAccount } from '@/hooks/use-account'
import { useServices } from '@/hooks/use-app-context'
import { useBackupStatus } from '@/hooks/use-backup-status'
import { PHASE_STYLES } from './phase-styles'

function SignedInRow(): ReactNode {
  const { phase, summary } = useBackupStatus()
  return <ListRow {...PHASE_STYLES[phase]} title="Account and backup" subtitle={summary} onPress={() => router.navigate('/settings/account')} />
}

export function AccountSettingsRows(): ReactNode {
  const { api } = useServices()
  const hasAccount = useAccount(state => state.email !== null)
  if (!api)
    return <ListRow icon={CloudOff} title="Backup isn’t available" subtitle="Export your data to keep a copy." />
  if (hasAccount)
    return <SignedInRow />
  return <ListRow icon={CloudUpload} title="Sign in to back up" subtitle="Keep your logs when you change phones." onPress={() => router.navigate('/sign-in')} />
}
