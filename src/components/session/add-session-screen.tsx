import type { ReactNode } from 'react'
import type { SessionDraft } from '@/domain/logbook/sessions'
import { useState } from 'react'
import { useFormState } from 'react-hook-form'
import { Button } from '@/components/ui/button'
import { UnsavedChangesSheet } from '@/components/ui/confirm-sheet'
import { Screen } from '@/components/ui/screen'
import { createPastSessionDraft } from '@/domain/logbook/past-session'
import { getSessionDate } from '@/domain/logbook/sessions'
import { useServices } from '@/hooks/use-app-context'
import { useExitGuard } from '@/hooks/use-exit-guard'
import { useLogbook, useSessionHistory } from '@/hooks/use-logbook'
import { useSessionForm } from '@/hooks/use-session-form'
import { formatLongDate } from '@/lib/format'
import { showToast } from '@/lib/toast'
import { trySave } from '@/lib/try-save'
import { BeforeStartNotice } from './before-start-notice'
import { SessionFields } from './session-fields'

export function AddSessionScreen(): ReactNode {
  const { createId } = useServices()
  const history = useSessionHistory()
  const saveSession = useLogbook(state => state.saveSession)
  // The id is fixed before the save, so a double tap writes one session.
  const [sessionId, setSessionId] = useState(createId)
  const [initial] = useState(() => createPastSessionDraft(history, Date.now()))
  const form = useSessionForm(sessionId, initial)
  const guard = useExitGuard(useFormState({ control: form.control }).isDirty)

  function saveDraft(draft: SessionDraft): boolean {
    const isSaved = trySave(() => saveSession(sessionId, draft))
    if (isSaved)
      showToast({ message: `Added ${formatLongDate(getSessionDate(draft))}` })
    return isSaved
  }

  function saveAndExit(draft: SessionDraft): void {
    if (saveDraft(draft))
      guard.exit()
  }

  function saveAndAddAnother(draft: SessionDraft): void {
    if (!saveDraft(draft))
      return
    setSessionId(createId())
    form.reset({ ...form.getValues(), note: '' })
  }

  return (
    <Screen
      title="Add past session"
      footer={(
        <>
          <Button title="Save" onPress={() => void form.handleSubmit(saveAndExit)()} />
          <Button title="Save and add another" variant="ghost" isCompact onPress={() => void form.handleSubmit(saveAndAddAnother)()} />
        </>
      )}
    >
      <SessionFields form={form} />
      <BeforeStartNotice form={form} />
      <UnsavedChangesSheet guard={guard} />
    </Screen>
  )
}
