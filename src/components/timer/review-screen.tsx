import type { ReactNode } from 'react'
import type { SessionDraft } from '@/domain/logbook/sessions'
import type { Timer } from '@/domain/timer/timer'
import Check from 'lucide-react-native/icons/check'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import Trash from 'lucide-react-native/icons/trash'
import { useState } from 'react'
import { SessionFields } from '@/components/session/session-fields'
import { AppText } from '@/components/ui/app-text'
import { Button, IconButton } from '@/components/ui/button'
import { ConfirmSheet } from '@/components/ui/confirm-sheet'
import { Glow } from '@/components/ui/glow'
import { IconCircle } from '@/components/ui/icon'
import { Column, Row } from '@/components/ui/layout'
import { Screen } from '@/components/ui/screen'
import { proposeSession } from '@/domain/timer/propose-session'
import { useReviewForm } from '@/hooks/use-review-form'
import { useTimer } from '@/hooks/use-timer'
import { navigateBack } from '@/lib/navigate-back'
import { showToast } from '@/lib/toast'
import { trySave } from '@/lib/try-save'

function ReviewHeading({ timer }: { timer: Timer }): ReactNode {
  const hasIncompleteSets = proposeSession(timer).sets < timer.plan.sets
  return (
    <Row gap="md">
      <IconCircle icon={Check} tone="hot" size={48} />
      <Column fill>
        <AppText role="heading" variant="title">Session done</AppText>
        <AppText variant="small" color="secondary">{hasIncompleteSets ? 'Only the sets you completed are counted.' : 'Check the times, then save.'}</AppText>
      </Column>
    </Row>
  )
}

export function ReviewScreen({ timer, onDone }: { timer: Timer, onDone: () => void }): ReactNode {
  const form = useReviewForm(timer)
  const saveReview = useTimer(state => state.saveReview)
  const discardTimer = useTimer(state => state.discardTimer)
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false)

  function saveAndClose(draft: SessionDraft): void {
    if (!trySave(() => saveReview(draft)))
      return
    onDone()
    showToast({ message: 'Session saved' })
  }

  function discardAndClose(): void {
    setIsConfirmingDiscard(false)
    if (trySave(discardTimer))
      onDone()
  }

  return (
    <Screen
      title="Review"
      headerLeft={<IconButton icon={ChevronDown} label="Review later" onPress={navigateBack} />}
      headerRight={<IconButton icon={Trash} label="Discard session" onPress={() => setIsConfirmingDiscard(true)} />}
      background={<Glow tone="hot" origin="top" />}
      footer={<Button title="Save session" onPress={() => void form.handleSubmit(saveAndClose)()} />}
    >
      <ReviewHeading timer={timer} />
      <SessionFields form={form} />
      <ConfirmSheet
        isVisible={isConfirmingDiscard}
        title="Discard this session?"
        message="It won’t be added to your log or count toward your week."
        confirmLabel="Discard"
        cancelLabel="Keep it"
        isDestructive
        onConfirm={discardAndClose}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </Screen>
  )
}
