import type { Session } from '@contracts/records'
import type { ReactNode } from 'react'
import type { SessionDraft } from '@/domain/logbook/sessions'
import { useLocalSearchParams } from 'expo-router'
import SearchX from 'lucide-react-native/icons/search-x'
import Trash from 'lucide-react-native/icons/trash'
import { useState } from 'react'
import { useFormState } from 'react-hook-form'
import { Button } from '@/components/ui/button'
import { UnsavedChangesSheet } from '@/components/ui/confirm-sheet'
import { Screen } from '@/components/ui/screen'
import { StateView } from '@/components/ui/state-view'
import { useStores } from '@/hooks/use-app-context'
import { useExitGuard } from '@/hooks/use-exit-guard'
import { useLogbook } from '@/hooks/use-logbook'
import { useSessionForm } from '@/hooks/use-session-form'
import { navigateBack } from '@/lib/navigate-back'
import { showToast } from '@/lib/toast'
import { trySave } from '@/lib/try-save'
import { BeforeStartNotice } from './before-start-notice'
import { SessionFields } from './session-fields'

function SessionEditor({ session }: { session: Session }): ReactNode {
  const saveSession = useLogbook(state => state.saveSession)
  const deleteSession = useLogbook(state => state.deleteSession)
  const form = useSessionForm(session.id, session)
  const { isDirty } = useFormState({ control: form.control })
  const guard = useExitGuard(isDirty)

  // Saving an untouched form would stamp a stale copy over an edit from another phone.
  function saveAndExit(draft: SessionDraft): void {
    if (!isDirty || trySave(() => saveSession(session.id, draft)))
      guard.exit()
  }

  function deleteAndExit(): void {
    trySave(() => {
      const undoDelete = deleteSession(session)
      showToast({ message: 'Session deleted', action: { label: 'Undo', onPress: () => trySave(undoDelete) } })
      guard.exit()
    })
  }

  return (
    <Screen
      title="Edit session"
      footer={(
        <>
          <Button title="Save" onPress={() => void form.handleSubmit(saveAndExit)()} />
          <Button title="Delete session" icon={Trash} variant="ghost" isCompact onPress={deleteAndExit} />
        </>
      )}
    >
      <SessionFields form={form} />
      <BeforeStartNotice form={form} />
      <UnsavedChangesSheet guard={guard} />
    </Screen>
  )
}

export function EditSessionScreen(): ReactNode {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>()
  const logbookStore = useStores().logbook
  // Read once: a sync or the delete button must not remove the form while it is on screen.
  const [session] = useState(() => logbookStore.getState().logbook.sessions.find(({ id }) => id === sessionId))

  if (session)
    return <SessionEditor session={session} />
  return (
    <Screen title="Edit session">
      <StateView icon={SearchX} title="Session not found" message="It may have been deleted on this phone or another one.">
        <Button title="Go back" variant="secondary" onPress={navigateBack} />
      </StateView>
    </Screen>
  )
}
