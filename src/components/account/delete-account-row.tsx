import type { ReactNode } from 'react'
import CreditCard from 'lucide-react-native/icons/credit-card'
import Trash from 'lucide-react-native/icons/trash'
import { useState } from 'react'
import { toBackupFailure } from '@/api/api-error'
import { Banner } from '@/components/ui/banner'
import { ConfirmSheet } from '@/components/ui/confirm-sheet'
import { FieldError } from '@/components/ui/field-error'
import { ListRow } from '@/components/ui/list'
import { useDeleteAccountMutation } from '@/hooks/queries/use-account-mutations'
import { describeError } from '@/lib/backup-messages'
import { showToast } from '@/lib/toast'

export function DeleteAccountRow(): ReactNode {
  const deleteAccount = useDeleteAccountMutation()
  const [isConfirming, setIsConfirming] = useState(false)

  function openSheet(): void {
    deleteAccount.reset()
    setIsConfirming(true)
  }

  // A success unmounts this row, and the callbacks of `mutate` would not run after that.
  async function confirmDeletion(): Promise<void> {
    try {
      await deleteAccount.mutateAsync()
      showToast({ message: 'Account deleted. Your logs are still on this phone.' })
    }
    catch (error) {
      if (toBackupFailure(error).code === 'unauthorized') {
        setIsConfirming(false)
        showToast({ message: 'Sign in again to delete your account.' })
      }
    }
  }

  return (
    <>
      <ListRow icon={Trash} tone="danger" title="Delete account" onPress={openSheet} />
      <ConfirmSheet
        isVisible={isConfirming}
        title="Delete your account?"
        message="Your account and its backup are erased for good. The logs on this phone stay."
        confirmLabel="Delete account and backup"
        isDestructive
        isLoading={deleteAccount.isPending}
        onConfirm={confirmDeletion}
        onClose={() => !deleteAccount.isPending && setIsConfirming(false)}
      >
        <Banner icon={CreditCard} message="This does not cancel a subscription. You can cancel that in your phone’s app store." />
        <FieldError message={describeError(deleteAccount.error)} />
      </ConfirmSheet>
    </>
  )
}
