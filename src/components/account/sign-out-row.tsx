import type { ReactNode } from 'react'
import LogOut from 'lucide-react-native/icons/log-out'
import { useState } from 'react'
import { ConfirmSheet } from '@/components/ui/confirm-sheet'
import { ListRow } from '@/components/ui/list'
import { formatCount } from '@/domain/plural'
import { useAccount } from '@/hooks/use-account'
import { showToast } from '@/lib/toast'
import { trySave } from '@/lib/try-save'

export function SignOutRow({ waitingCount }: { waitingCount: number }): ReactNode {
  const signOut = useAccount(state => state.signOut)
  const [isConfirming, setIsConfirming] = useState(false)
  const waitingText = waitingCount > 0 ? ` ${formatCount(waitingCount, 'change')} won’t be backed up until you sign in again.` : ''

  function confirmSignOut(): void {
    setIsConfirming(false)
    if (trySave(signOut))
      showToast({ message: 'Signed out. Your logs are still on this phone.' })
  }

  return (
    <>
      <ListRow icon={LogOut} title="Sign out" onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isVisible={isConfirming}
        title="Sign out?"
        message={`Your logs stay on this phone, and your backup stays in your account.${waitingText}`}
        confirmLabel="Sign out of this phone"
        onConfirm={confirmSignOut}
        onClose={() => setIsConfirming(false)}
      />
    </>
  )
}
