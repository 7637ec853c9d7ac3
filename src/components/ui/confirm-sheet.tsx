import type { PropsWithChildren, ReactNode } from 'react'
import type { SheetProps } from './sheet'
import type { ExitGuard } from '@/hooks/use-exit-guard'
import { AppText } from './app-text'
import { Button } from './button'
import { Column } from './layout'
import { Sheet } from './sheet'

interface ConfirmSheetProps extends SheetProps {
  message: string
  confirmLabel: string
  cancelLabel?: string
  isDestructive?: boolean
  isLoading?: boolean
  onConfirm: () => void
}

export function ConfirmSheet({ message, confirmLabel, cancelLabel = 'Cancel', isDestructive, isLoading, onConfirm, children, ...sheet }: PropsWithChildren<ConfirmSheetProps>): ReactNode {
  return (
    <Sheet {...sheet}>
      <AppText color="secondary">{message}</AppText>
      {children}
      <Column gap="sm">
        <Button title={confirmLabel} variant={isDestructive ? 'danger' : 'primary'} isLoading={isLoading} onPress={onConfirm} />
        <Button title={cancelLabel} variant="secondary" onPress={sheet.onClose} />
      </Column>
    </Sheet>
  )
}

export function UnsavedChangesSheet({ guard }: { guard: ExitGuard }): ReactNode {
  return (
    <ConfirmSheet
      isVisible={guard.isConfirming}
      title="Discard your changes?"
      message="What you entered here hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={guard.confirmExit}
      onClose={guard.cancelExit}
    />
  )
}
