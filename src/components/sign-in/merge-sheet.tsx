import type { ReactNode } from 'react'
import { ConfirmSheet } from '@/components/ui/confirm-sheet'
import { FieldError } from '@/components/ui/field-error'
import { useConfirmMergeMutation } from '@/hooks/queries/use-account-mutations'
import { describeError } from '@/lib/backup-messages'

export function MergeSheet({ email, isVisible, onCancel }: { email: string, isVisible: boolean, onCancel: () => void }): ReactNode {
  const confirmMerge = useConfirmMergeMutation()
  return (
    <ConfirmSheet
      isVisible={isVisible}
      title="Add this phone’s logs?"
      message={`The logs on this phone were backed up to a different account. Signing in adds them to the backup of ${email}. To keep them apart, cancel and delete this phone’s data in Settings first.`}
      confirmLabel="Add logs and sign in"
      isLoading={confirmMerge.isPending}
      onConfirm={() => confirmMerge.mutate()}
      onClose={onCancel}
    >
      <FieldError message={describeError(confirmMerge.error)} />
    </ConfirmSheet>
  )
}
