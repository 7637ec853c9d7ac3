import type { ReactNode } from 'react'
import { router } from 'expo-router'
import CalendarCheck from 'lucide-react-native/icons/calendar-check'
import { useState } from 'react'
import { AppText } from '@/components/ui/app-text'
import { Button } from '@/components/ui/button'
import { UnsavedChangesSheet } from '@/components/ui/confirm-sheet'
import { Screen } from '@/components/ui/screen'
import { StateView } from '@/components/ui/state-view'
import { useExitGuard } from '@/hooks/use-exit-guard'
import { useFirstStartDate } from '@/hooks/use-first-start-date'
import { useLogbook } from '@/hooks/use-logbook'
import { formatFullDate } from '@/lib/format'
import { navigateBack } from '@/lib/navigate-back'
import { trySave } from '@/lib/try-save'
import { StartDateEffects } from './start-date-effects'
import { StartDateFields } from './start-date-fields'

const TITLE = 'Start date'

function StartDateForm({ onSaved }: { onSaved: () => void }): ReactNode {
  const moveFirstStartDate = useLogbook(state => state.moveFirstStartDate)
  const currentStartDate = useFirstStartDate()
  const [startDate, setStartDate] = useState(currentStartDate)
  const isEarlier = startDate < currentStartDate
  const guard = useExitGuard(isEarlier)

  function saveStartDate(): void {
    if (trySave(() => moveFirstStartDate(startDate)))
      onSaved()
  }

  return (
    <Screen title={TITLE} footer={<Button title="Move start date" disabled={!isEarlier} onPress={saveStartDate} />}>
      <AppText color="secondary">
        Kept your protocol before you had Afterheat? Move your start date back and add those sessions, and Results can compare those weeks too.
      </AppText>
      <StartDateFields value={startDate} currentStartDate={currentStartDate} onChange={setStartDate} />
      {isEarlier && <StartDateEffects startDate={startDate} />}
      <UnsavedChangesSheet guard={guard} />
    </Screen>
  )
}

function StartDateSaved(): ReactNode {
  const startDate = useFirstStartDate()
  return (
    <Screen
      title={TITLE}
      footer={(
        <>
          {/* dismissTo returns to the session form when the user came from it, and opens it otherwise. */}
          <Button title="Add past sessions" onPress={() => router.dismissTo('/session/new')} />
          <Button title="Later" variant="secondary" onPress={navigateBack} />
        </>
      )}
    >
      <StateView
        icon={CalendarCheck}
        tone="success"
        title={`You now start on ${formatFullDate(startDate)}`}
        message="Next, add the sessions you remember. A week counts in Results once it has a session."
      />
    </Screen>
  )
}

export function StartDateScreen(): ReactNode {
  const [isSaved, setIsSaved] = useState(false)
  return isSaved ? <StartDateSaved /> : <StartDateForm onSaved={() => setIsSaved(true)} />
}
