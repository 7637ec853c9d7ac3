import type { ReactNode } from 'react'
import Cloud from 'lucide-react-native/icons/cloud'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import { View } from 'react-native'
import { Banner } from '@/components/ui/banner'
import { ListSection } from '@/components/ui/list'
import { RadioRow } from '@/components/ui/radio'
import { formatCount } from '@/domain/plural'
import { useAccount } from '@/hooks/use-account'
import { useLogbook } from '@/hooks/use-logbook'

/** Says what deleting all data does to the cloud backup, and lets a signed-in user decide. */
export function BackupChoice({ deletesBackup, onChange }: { deletesBackup: boolean, onChange: (deletesBackup: boolean) => void }): ReactNode {
  const email = useAccount(state => state.email)
  const hasSyncedBefore = useLogbook(state => state.logbook.account !== null)
  const unsentCount = useLogbook(state => state.logbook.unsentIds.length)

  if (email === null) {
    return hasSyncedBefore
      ? <Banner icon={Cloud} tone="cold" title="Your cloud backup stays" message="You’re signed out. To delete the backup too, sign in first." />
      : <Banner icon={CloudOff} title="This phone isn’t backed up" message="Without an export file, there is no way to get this data back." />
  }

  const keepText = unsentCount > 0
    ? `${formatCount(unsentCount, 'change')} on this phone ${unsentCount === 1 ? 'isn’t' : 'aren’t'} backed up yet and will be lost.`
    : 'Sign in again to get your sessions back.'
  return (
    <ListSection title="Cloud backup" footer={`Signed in as ${email}`}>
      <View role="radiogroup" aria-label="Cloud backup">
        <RadioRow title="Keep my backup" subtitle={keepText} isSelected={!deletesBackup} onPress={() => onChange(false)} />
        <RadioRow title="Delete my backup and account" subtitle="Other phones are signed out and keep their own copy." isSelected={deletesBackup} onPress={() => onChange(true)} />
      </View>
    </ListSection>
  )
}
