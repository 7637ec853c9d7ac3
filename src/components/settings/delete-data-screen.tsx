import type { ReactNode } from 'react'
import CreditCard from 'lucide-react-native/icons/credit-card'
import HeartPulse from 'lucide-react-native/icons/heart-pulse'
import Smartphone from 'lucide-react-native/icons/smartphone'
import { useState } from 'react'
import { toBackupFailure } from '@/api/api-error'
import { ExportRow } from '@/components/transfer/export-row'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { ConfirmSheet } from '@/components/ui/confirm-sheet'
import { FactList } from '@/components/ui/fact-list'
import { FieldError } from '@/components/ui/field-error'
import { Screen } from '@/components/ui/screen'
import { useDeleteAllMutation } from '@/hooks/queries/use-delete-all-mutation'
import { useAccount } from '@/hooks/use-account'
import { describeFailure } from '@/lib/backup-messages'
import { showToast } from '@/lib/toast'
import { BackupChoice } from './backup-choice'

const FACTS = [
  { icon: Smartphone, tone: 'danger', title: 'Erased from this phone', text: 'Your profile, protocols, sessions, health values and settings. A running timer and its alarm are cancelled.' },
  { icon: HeartPulse, tone: 'success', title: 'Your health app keeps its data', text: 'Only Afterheat’s copy is erased.' },
  { icon: CreditCard, tone: 'secondary', title: 'A subscription keeps running', text: 'Cancel it in your App Store or Google Play account.' },
] as const

function getErrorMessage(error: Error): string {
  const failure = toBackupFailure(error)
  if (failure.code === 'device')
    return 'Couldn’t erase everything on this phone. Try again.'
  return `Nothing on this phone was deleted. ${describeFailure(failure)}`
}

function getConfirmMessage(isSignedIn: boolean, deletesBackup: boolean): string {
  if (deletesBackup)
    return 'This erases this phone’s data, your cloud backup and your account. It can’t be undone.'
  return `This erases this phone’s data and can’t be undone.${isSignedIn ? ' You’ll be signed out, and your cloud backup stays.' : ''}`
}

export function DeleteDataScreen(): ReactNode {
  const isSignedIn = useAccount(state => state.email !== null)
  const [isBackupSelected, setIsBackupSelected] = useState(false)
  const [isConfirming, setIsConfirming] = useState(false)
  const deletion = useDeleteAllMutation()
  const deletesBackup = isSignedIn && isBackupSelected

  function openSheet(): void {
    deletion.reset()
    setIsConfirming(true)
  }

  function closeSheet(): void {
    // The request cannot be withdrawn, so the sheet stays until its outcome is known.
    if (!deletion.isPending)
      setIsConfirming(false)
  }

  /** An expired token opens the sign-in screen, which the sheet would cover. */
  function handleError(error: Error): void {
    if (toBackupFailure(error).code !== 'unauthorized')
      return
    setIsConfirming(false)
    showToast({ message: getErrorMessage(error) })
  }

  return (
    <Screen title="Delete all data" footer={<Button title="Delete all data" variant="danger" onPress={openSheet} />}>
      <Card><FactList facts={FACTS} /></Card>
      <BackupChoice deletesBackup={deletesBackup} onChange={setIsBackupSelected} />
      <Card isList><ExportRow title="Export a copy first" /></Card>
      <ConfirmSheet
        isVisible={isConfirming}
        title="Delete everything?"
        message={getConfirmMessage(isSignedIn, deletesBackup)}
        confirmLabel="Delete everything"
        isDestructive
        isLoading={deletion.isPending}
        onConfirm={() => deletion.mutate({ deletesBackup }, { onError: handleError })}
        onClose={closeSheet}
      >
        {deletion.error && <FieldError message={getErrorMessage(deletion.error)} />}
      </ConfirmSheet>
    </Screen>
  )
}
