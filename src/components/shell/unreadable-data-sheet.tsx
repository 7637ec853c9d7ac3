import type { ReactNode } from 'react'
import { useState } from 'react'
import { AppText } from '@/components/ui/app-text'
import { Button } from '@/components/ui/button'
import { FieldError } from '@/components/ui/field-error'
import { Column } from '@/components/ui/layout'
import { Sheet } from '@/components/ui/sheet'
import { useServices } from '@/hooks/use-app-context'
import { usePreferences } from '@/hooks/use-preferences'
import { useHasTimer } from '@/hooks/use-timer'
import { trySave } from '@/lib/try-save'
import { listUnreadableDocuments } from '@/stores/document-storage'

/** Tells the user, once per document, that stored data could not be read and was kept. */
export function UnreadableDataSheet(): ReactNode {
  const { storage, healthStorage, fileExchange } = useServices()
  const acknowledgedCount = usePreferences(state => state.preferences.acknowledgedUnreadableCount)
  const savePreferences = usePreferences(state => state.savePreferences)
  const [documents] = useState(() => [storage, healthStorage].flatMap(listUnreadableDocuments))
  const [isVisible, setIsVisible] = useState(documents.length > acknowledgedCount)
  // This sheet is above every screen, so it would cover a ringing alarm.
  const hasTimer = useHasTimer()
  const [shareError, setShareError] = useState<string>()

  function acknowledge(): void {
    setIsVisible(false)
    trySave(() => savePreferences({ acknowledgedUnreadableCount: documents.length }))
  }

  function shareDocuments(): void {
    fileExchange.shareTextFile({ name: 'afterheat-unreadable-data.json', text: JSON.stringify(documents) })
      .catch(() => setShareError('Couldn’t create the file. Free up some space and try again.'))
  }

  return (
    <Sheet isVisible={isVisible && !hasTimer} title="Some saved data couldn’t be read" onClose={acknowledge}>
      <AppText color="secondary">
        It has been set aside on this phone exactly as it was, and nothing will overwrite it. If sessions are missing, sign in or import an export file to bring them back.
      </AppText>
      <FieldError message={shareError} />
      <Column gap="sm">
        <Button title="Save a copy" onPress={shareDocuments} />
        <Button title="Continue" variant="secondary" onPress={acknowledge} />
      </Column>
    </Sheet>
  )
}
