import type { ReactNode } from 'react'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import { Button } from '@/components/ui/button'
import { Screen } from '@/components/ui/screen'
import { StateView } from '@/components/ui/state-view'
import { navigateBack } from '@/lib/navigate-back'

export function BackupUnavailableScreen(): ReactNode {
  return (
    <Screen title="" footer={<Button title="Go back" onPress={navigateBack} />}>
      <StateView
        icon={CloudOff}
        title="Backup isn’t available"
        message="This version of Afterheat keeps your logs on this phone only. To move them, export a file in Settings and import it on the new phone."
      />
    </Screen>
  )
}
