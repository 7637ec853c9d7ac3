import type { ReactNode } from 'react'
import type { ProtocolChoice } from '@/domain/logbook/edits'
import { useState } from 'react'
import { ProtocolPicker } from '@/components/protocols/protocol-picker'
import { AppText } from '@/components/ui/app-text'
import { Button } from '@/components/ui/button'
import { ConfirmSheet } from '@/components/ui/confirm-sheet'
import { Screen } from '@/components/ui/screen'
import { DEFAULT_TOTONOU_TARGET, getCurrentGoal, PROTOCOL_NAMES } from '@/domain/protocols/weekly-goal'
import { useLogbook, useProfile } from '@/hooks/use-logbook'
import { useToday } from '@/hooks/use-today'
import { navigateBack } from '@/lib/navigate-back'
import { showToast } from '@/lib/toast'
import { trySave } from '@/lib/try-save'
import { WeekChangeCard } from './week-change-card'

export function ProtocolScreen(): ReactNode {
  const { unit } = useProfile()
  const enrollments = useLogbook(state => state.logbook.enrollments)
  const startEnrollment = useLogbook(state => state.startEnrollment)
  const currentKey = getCurrentGoal(enrollments, useToday()).protocolKey
  const [protocolKey, setProtocolKey] = useState(currentKey)
  const [isConfirming, setIsConfirming] = useState(false)
  const choice: ProtocolChoice = { protocolKey, weeklySessionTarget: protocolKey === 'totonou' ? DEFAULT_TOTONOU_TARGET : null }
  const name = PROTOCOL_NAMES[protocolKey]
  const isCurrent = protocolKey === currentKey

  function switchProtocol(): void {
    setIsConfirming(false)
    // The sheet accepts a second tap while it closes.
    if (isCurrent || !trySave(() => startEnrollment(choice)))
      return
    showToast({ message: `You’re now on ${name}.` })
    navigateBack()
  }

  return (
    <Screen
      title="Protocol"
      footer={<Button title={isCurrent ? 'Your current protocol' : `Switch to ${name}`} disabled={isCurrent} onPress={() => setIsConfirming(true)} />}
    >
      <AppText color="secondary">A new protocol applies to all of this week. Finished weeks keep their result.</AppText>
      <ProtocolPicker value={protocolKey} unit={unit} onChange={setProtocolKey} />
      <ConfirmSheet
        isVisible={isConfirming}
        title={`Switch to ${name}?`}
        message="This week is counted again from Monday, with the sessions you’ve already logged."
        confirmLabel="Switch protocol"
        onConfirm={switchProtocol}
        onClose={() => setIsConfirming(false)}
      >
        <WeekChangeCard choice={choice} />
      </ConfirmSheet>
    </Screen>
  )
}
